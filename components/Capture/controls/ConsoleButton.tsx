import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { mapValues } from '@/utils/mapValues';

import { ConsoleText } from './ConsoleText';

const TONES = {
  plain: { fill: 'card', border: 'card', content: 'text' },
  outline: { fill: 'page', border: 'text', content: 'text' },
  inverse: { fill: 'inverse', border: 'inverse', content: 'onInverse' },
  header: { fill: 'teamOverlay', border: 'transparent', content: 'onTeam' },
  green: { fill: 'card', border: 'green', content: 'green' },
  orange: { fill: 'card', border: 'orange', content: 'orange' },
  red: { fill: 'card', border: 'red', content: 'red' },
  made: { fill: 'green', border: 'green', content: 'onStatus' },
  disabled: { fill: 'page', border: 'divider', content: 'textMuted' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

export type ConsoleButtonTone = keyof typeof TONES;

export type ConsoleButtonProps = {
  label: string;
  onPress: () => void;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  tone?: ConsoleButtonTone;
  /** Smaller text, for a button that is only as wide as the minimum. */
  isCompact?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function ConsoleButton(props: ConsoleButtonProps) {
  const { label, detail, icon, tone = 'plain', isCompact, isSelected, disabled } = props;
  const toneStyles = useToneStyles();
  const enabledTone = isSelected ? 'inverse' : tone;
  const shownTone = disabled ? 'disabled' : enabledTone;
  const { content } = TONES[shownTone];
  const canWrap = !icon && !detail && label.includes(' ');
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => props.onPress()}
      style={[styles.button, toneStyles[shownTone], props.style]}
    >
      {icon && <Icon name={icon} size={20} color={content} />}
      <ConsoleText
        variant={isCompact ? 'captionMedium' : 'bodyMedium'}
        color={content}
        align="center"
        numberOfLines={canWrap ? 2 : 1}
        adjustsFontSizeToFit={!canWrap}
        style={!isCompact && styles.label}
      >
        {label}
      </ConsoleText>
      {detail ? (
        <ConsoleText
          variant="caption"
          color={content === 'text' ? 'textSecondary' : content}
          style={isCompact && styles.compactDetail}
        >
          {detail}
        </ConsoleText>
      ) : null}
    </Touchable>
  );
}

const useToneStyles = createStyles(({ colors }) =>
  mapValues(TONES, ({ fill, border }) => ({
    backgroundColor: colors[fill],
    borderColor: colors[border],
  })),
);

const styles = StyleSheet.create({
  button: {
    minWidth: CONSOLE_TARGET_SIZE,
    minHeight: CONSOLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  label: { fontSize: 15 },
  compactDetail: { fontSize: 11, lineHeight: 14 },
});
