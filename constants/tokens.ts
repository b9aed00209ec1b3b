import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const TABLET_BREAKPOINT = 768;
export const FORM_MAX_WIDTH = 560;
export const CONTENT_MAX_WIDTH = 1040;
export const TRANSITION_DURATION_MS = 220;
export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that shares a row of fixed width with other content. */
export const LIMITED_FONT_SCALE = 1.3;

/** Each weight is its own font family, so styles never set fontWeight. */
export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  displayMedium: 'Oswald_500Medium',
  displayBold: 'Oswald_700Bold',
} as const;

export const textVariants = {
  scoreLarge: { fontFamily: fonts.displayBold, fontSize: 48, lineHeight: 60 },
  score: { fontFamily: fonts.displayBold, fontSize: 36, lineHeight: 46 },
  scoreSmall: { fontFamily: fonts.displayBold, fontSize: 24, lineHeight: 32 },
  display: { fontFamily: fonts.displayBold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.displayMedium, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fonts.displayMedium, fontSize: 20, lineHeight: 28 },
  statValue: { fontFamily: fonts.displayBold, fontSize: 20, lineHeight: 28 },
  tab: {
    fontFamily: fonts.displayMedium,
    fontSize: 17,
    lineHeight: 24,
    textTransform: 'uppercase',
  },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  cell: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
