import { useState, type PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

type ScreenScrollViewProps = PropsWithChildren<{
  onRefresh?: () => Promise<unknown>;
  maxWidth?: number;
}>;

export function ScreenScrollView(props: ScreenScrollViewProps) {
  const { onRefresh, maxWidth = CONTENT_MAX_WIDTH, children } = props;
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  // An offline refetch stays paused until the connection returns, so it shows no spinner.
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshContent}
      tintColor={colors.textMuted}
    />
  );
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { maxWidth, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.md,
  },
});
