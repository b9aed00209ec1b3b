import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH, spacing } from '@/constants/tokens';

import { useRefreshControl } from './useRefreshControl';

/** Keeps a focused input, and the button below it, above the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = 96;

type ScreenScrollViewProps = PropsWithChildren<{
  onRefresh?: () => Promise<unknown>;
  maxWidth?: number;
}>;

export function ScreenScrollView(props: ScreenScrollViewProps) {
  const { onRefresh, maxWidth = CONTENT_MAX_WIDTH, children } = props;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { maxWidth, paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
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
