import { use } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  LIMITED_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
} from '@/constants/tokens';
import { MinTargetSizeContext } from '@/contexts/MinTargetSizeContext';
import { createStyles, useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onInverse',
  outline: 'text',
  text: 'text',
  destructive: 'onStatus',
} satisfies Record<string, ColorName>;

const MIN_HEIGHTS = { compact: MIN_TOUCH_TARGET, regular: 48, large: 64 };

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof MIN_HEIGHTS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'regular', icon, isBusy, disabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const minHeight = Math.max(MIN_HEIGHTS[size], use(MinTargetSizeContext));
  const contentColor = disabled ? 'textMuted' : CONTENT_COLORS[variant];
  const disabledStyle = disabled && variant !== 'text' && styles.disabled;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        { minHeight },
        size === 'compact' && styles.compact,
        styles[variant],
        disabledStyle,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant={size === 'compact' ? 'bodyMedium' : 'label'}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={size === 'compact' ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  label: { flexShrink: 1 },
  compact: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.inverse },
  outline: { borderColor: colors.outline },
  text: { paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.red },
  disabled: { backgroundColor: colors.card, borderColor: colors.divider },
}));
