import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/tokens';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { formatStartTime, getDeviceTimeZone } from '@/utils/scheduleDates';

import { ALERT_TYPES, type AlertType } from './alertTypes';

const DISC_COLORS: Record<AlertType, { fill: ColorName; icon: ColorName }> = {
  tipoff: { fill: 'greenTint', icon: 'green' },
  close: { fill: 'redTint', icon: 'red' },
  final: { fill: 'inverse', icon: 'onInverse' },
  buzzer: { fill: 'gold', icon: 'onGold' },
};

export function AlertRow({ alert }: { alert: Schema<'Alert'> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const type = alert.isBuzzer ? 'buzzer' : alert.kind;
  const time = formatStartTime(alert.createdAt, getDeviceTimeZone());
  return (
    <ListRow
      title={alert.title}
      description={alert.body}
      accessibilityLabel={`${alert.title}. ${alert.body} ${time}${alert.isRead ? '' : ', new'}`}
      leading={
        <View style={[styles.disc, { backgroundColor: colors[DISC_COLORS[type].fill] }]}>
          <Icon name={ALERT_TYPES[type].icon} size={22} color={DISC_COLORS[type].icon} />
        </View>
      }
      trailing={
        <View style={styles.status}>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
          {!alert.isRead && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={() => router.push(`/g/${alert.gameId}`)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  status: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.sm, paddingTop: 3 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.blue },
}));
