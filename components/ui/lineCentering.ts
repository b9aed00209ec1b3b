import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { fonts } from '@/constants/tokens';

const DISPLAY_FONTS: string[] = [fonts.displayMedium, fonts.displayBold];
/** Oswald's ascent plus descent, in em. */
const DISPLAY_FONT_LINE_HEIGHT = 1.482;

/**
 * Centres display text in a lineHeight below the font's own. Android trims such a line equally
 * at both ends. iOS trims only its top, which raises the glyphs and clips their accents.
 */
export function getLineCenteringStyle(style: StyleProp<TextStyle>): TextStyle | undefined {
  if (Platform.OS !== 'ios') return undefined;
  const { fontFamily = '', fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  const offset = (DISPLAY_FONT_LINE_HEIGHT * fontSize - lineHeight) / 2;
  if (!DISPLAY_FONTS.includes(fontFamily) || offset <= 0) return undefined;
  return { paddingTop: offset, marginBottom: -offset };
}
