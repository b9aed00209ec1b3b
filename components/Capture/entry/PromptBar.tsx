import { View } from 'react-native';

import { ConsoleButton } from '@/components/Capture/controls/ConsoleButton';
import { ConsoleText } from '@/components/Capture/controls/ConsoleText';
import { layoutStyles } from '@/components/Capture/controls/layoutStyles';
import { CONSOLE_TARGET_SIZE } from '@/constants/console';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';

import { usePromptContent } from './usePromptContent';

const TEXT_COLORS = {
  idle: 'textSecondary',
  active: 'onInverse',
  warning: 'yellow',
  error: 'red',
} as const;

/** Says what the next tap does. On a phone it also holds Made and Miss. */
export function PromptBar({ isPhone = false }: { isPhone?: boolean }) {
  const styles = useStyles();
  const { tone, message, buttons } = usePromptContent(isPhone);
  useChangeAnnouncement(message);
  const isCrowded = buttons.length > 2;
  return (
    <View style={isPhone ? layoutStyles.phoneRow : layoutStyles.tabletRow}>
      <View style={[styles.message, styles[tone], isCrowded && styles.crowdedMessage]}>
        <ConsoleText
          testID="prompt"
          variant={isPhone ? 'bodyMedium' : 'label'}
          color={TEXT_COLORS[tone]}
          align={tone === 'idle' ? 'center' : 'left'}
          numberOfLines={isPhone ? 3 : 2}
          style={!isPhone && tone !== 'idle' && styles.largeText}
        >
          {message}
        </ConsoleText>
      </View>
      {buttons.map((button) => (
        <ConsoleButton
          key={button.label}
          {...button}
          isCompact={isCrowded && !button.tone}
          style={isCrowded ? styles.crowdedButton : styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  message: {
    flex: 1,
    height: CONSOLE_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
  },
  largeText: { fontSize: 18 },
  crowdedMessage: { paddingHorizontal: spacing.sm },
  idle: { borderWidth: 1, borderColor: colors.divider },
  active: { backgroundColor: colors.inverse },
  warning: { backgroundColor: colors.yellowTint },
  error: { backgroundColor: colors.redTint },
  button: { width: 88 },
  crowdedButton: { width: 68 },
}));
