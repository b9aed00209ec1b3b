import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { LIMITED_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  neutral: { content: 'text', fill: 'card' },
  green: { content: 'green', fill: 'greenTint' },
  yellow: { content: 'yellow', fill: 'yellowTint' },
  red: { content: 'red', fill: 'redTint' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

type ChipProps = {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  onPress?: () => void;
  onRemove?: () => void;
};

/** A small status label, or a full-size touch target when it has onPress or onRemove. */
export function Chip({ label, tone = 'neutral', icon, onPress, onRemove }: ChipProps) {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  const pressHandler = onRemove ?? onPress;
  const fillStyle = { backgroundColor: colors[fill] };
  const children = (
    <>
      {icon && <Icon name={icon} size={pressHandler ? 18 : 14} color={content} />}
      <AppText
        variant={pressHandler ? 'bodyMedium' : 'captionMedium'}
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {onRemove && <Icon name="close" size={18} color="textSecondary" />}
    </>
  );
  if (!pressHandler) return <View style={[styles.chip, fillStyle]}>{children}</View>;
  return (
    <Touchable
      aria-label={onRemove ? `Remove ${label}` : label}
      onPress={() => pressHandler()}
      style={[styles.chip, styles.pressable, fillStyle]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  pressable: { minHeight: MIN_TOUCH_TARGET, gap: spacing.sm, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
