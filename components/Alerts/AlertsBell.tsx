import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { radius } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import { useUnreadAlertCount } from '@/hooks/Alerts/useAlertQueries';

const MAX_SHOWN_COUNT = 9;

export function AlertsBell() {
  const styles = useStyles();
  const unreadCount = useUnreadAlertCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount ? `Alerts, ${unreadCount} unread` : 'Alerts'}
        onPress={() => router.push('/alerts')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="overline" color="onTeam" maxFontSizeMultiplier={1}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: 1,
    left: 22,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.full,
    backgroundColor: colors.live,
    pointerEvents: 'none',
  },
}));
