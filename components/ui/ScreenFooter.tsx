import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORM_MAX_WIDTH, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

/** A bar for a screen's main actions, below its scrolling content and above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.page },
  content: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
}));
