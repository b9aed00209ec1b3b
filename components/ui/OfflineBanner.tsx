import { useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AppText } from './AppText';
import { Icon } from './Icon';

const MESSAGE = 'You’re offline. This may be out of date.';

export function OfflineBanner() {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useChangeAnnouncement(isFocused && !isOnline ? MESSAGE : null);
  if (isOnline) return null;
  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="yellow" />
      <AppText variant="bodyMedium" color="yellow" style={styles.message}>
        {MESSAGE}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.yellowTint,
  },
  message: { flexShrink: 1 },
}));
