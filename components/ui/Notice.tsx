import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { LIMITED_FONT_SCALE, MAX_FONT_SCALE, radius, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', content: 'textSecondary', fill: 'card' },
  warning: { icon: 'warning-outline', content: 'yellow', fill: 'yellowTint' },
  error: { icon: 'alert-circle-outline', content: 'red', fill: 'redTint' },
} satisfies Record<string, { icon: IconName; content: ColorName; fill: ColorName }>;

type NoticeProps = {
  tone?: keyof typeof TONES;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function Notice({ tone = 'info', message, action }: NoticeProps) {
  const { colors } = useTheme();
  const { icon, content, fill } = TONES[tone];
  const isError = tone === 'error';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={20} color={content} />
      <AppText
        role={isError ? 'alert' : undefined}
        color={content}
        style={styles.message}
        maxFontSizeMultiplier={action ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      >
        {message}
      </AppText>
      {action && <Button variant="outline" size="compact" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  message: { flex: 1 },
});
