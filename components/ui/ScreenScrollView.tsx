import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';

import { useRefreshControl } from './useRefreshControl';

type ScreenScrollViewProps = PropsWithChildren<{
  onRefresh?: () => Promise<unknown>;
  maxWidth?: number;
}>;

export function ScreenScrollView(props: ScreenScrollViewProps) {
  const { onRefresh, maxWidth = CONTENT_MAX_WIDTH, children } = props;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const refreshControl = useRefreshControl(onRefresh);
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
