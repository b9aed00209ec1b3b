import type { ComponentProps } from 'react';

import { AppText } from '@/components/ui/AppText';

export const CONSOLE_MAX_FONT_SCALE = 1.15;

/** One line of text in a control whose size and position are fixed, so it scales less. */
export function ConsoleText(props: ComponentProps<typeof AppText>) {
  return <AppText numberOfLines={1} maxFontSizeMultiplier={CONSOLE_MAX_FONT_SCALE} {...props} />;
}

/** A number or short word that always fits, which is cheaper to draw without truncation. */
export function UntruncatedText(props: ComponentProps<typeof AppText>) {
  return <AppText maxFontSizeMultiplier={CONSOLE_MAX_FONT_SCALE} {...props} />;
}
