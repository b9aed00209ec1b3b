import type { ComponentProps } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useClockValue } from '@/hooks/useClockValue';
import { formatClock, type ClockReading } from '@/utils/gameClock';

type ClockTextProps = Omit<ComponentProps<typeof AppText>, 'children'> & {
  clock: ClockReading;
  /** The current time on the server's clock. Defaults to the device's time. */
  getNowMs?: () => number;
};

/** The time left as m:ss. A tick re-renders this component and nothing else. */
export function ClockText({ clock, getNowMs = Date.now, ...textProps }: ClockTextProps) {
  const text = useClockValue(clock, getNowMs, formatClock);
  return <AppText {...textProps}>{text}</AppText>;
}
