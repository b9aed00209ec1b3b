import { useOpenOverlay } from '@/hooks/Capture/useConsole';
import type { ConsoleOverlay } from '@/store/consoleStore';

import { ConsoleButton, type ConsoleButtonProps } from './ConsoleButton';

type OverlayButtonProps = Omit<ConsoleButtonProps, 'onPress'> & { overlay: ConsoleOverlay };

/** A button that opens one of the console's sheets or menus. */
export function OverlayButton({ overlay, ...buttonProps }: OverlayButtonProps) {
  const openOverlay = useOpenOverlay();
  return <ConsoleButton {...buttonProps} onPress={() => openOverlay(overlay)} />;
}
