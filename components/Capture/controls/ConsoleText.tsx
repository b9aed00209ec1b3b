import type { ComponentProps } from 'react';

import { AppText } from '@/components/ui/AppText';

export const CONSOLE_MAX_FONT_SCALE = 1.15;

/** One line of text in a control whose size and position are fixed, so it scales less. */
export function ConsoleText(props: ComponentProps<typeof AppText>) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={CONSOLE_MAX_FONT_SCALE} {...props} />;
}
