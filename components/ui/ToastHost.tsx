import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORM_MAX_WIDTH, radius, spacing, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { hideToast, useToastStore } from '@/store/toastStore';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DISPLAY_DURATION_MS = { success: 3000, error: 6000 };

/** Shows the current toast at the top, where the keyboard and the tab bar cannot cover it. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const isError = toast.tone === 'error';
  const contentColor = isError ? 'onStatus' : 'onInverse';
  return (
    <View style={[styles.host, { top: insets.top + spacing.sm }]}>
      <Animated.View
        entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
        style={[styles.toast, isError && styles.errorToast]}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color={contentColor} />
        <AppText role="status" variant="bodyMedium" color={contentColor} style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: FORM_MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  errorToast: { backgroundColor: colors.red },
  message: { flexShrink: 1 },
}));
