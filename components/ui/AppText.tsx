import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { mapValues } from '@/utils/mapValues';

import { getLineCenteringStyle } from './lineCentering';

const MIN_DISPLAY_FONT_SIZE = 17;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({ variant = 'body', color = 'text', align, style, ...rest }: AppTextProps) {
  const colorStyles = useColorStyles();
  const isDisplay = textVariants[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;
  const textStyle = [
    variantStyles[variant],
    colorStyles[color],
    align && alignStyles[align],
    style,
  ];
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      style={[getLineCenteringStyle(textStyle), textStyle]}
      {...rest}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);
const useColorStyles = createStyles(({ colors }) => mapValues(colors, (color) => ({ color })));
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
