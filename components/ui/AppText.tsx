import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  textVariants,
  type TextVariant,
} from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { getLineCenteringStyle } from './lineCentering';

const MIN_DISPLAY_FONT_SIZE = 17;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function AppText({ variant = 'body', color = 'text', align, style, ...rest }: AppTextProps) {
  const { colors } = useTheme();
  const isDisplay = textVariants[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;
  const textStyle = [textVariants[variant], { color: colors[color], textAlign: align }, style];
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      style={[getLineCenteringStyle(textStyle), textStyle]}
      {...rest}
    />
  );
}
