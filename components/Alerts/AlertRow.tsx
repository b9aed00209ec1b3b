import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/tokens';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { formatStartTime } from '@/utils/scheduleDates';
import { getDeviceTimeZone } from '@/utils/timeZones';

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
    <Touchable
      aria-label={`${alert.title}. ${alert.body} ${time}${alert.isRead ? '' : ', new'}`}
      onPress={() => router.push(`/g/${alert.gameId}`)}
      style={styles.row}
    >
      <View style={[styles.disc, { backgroundColor: colors[DISC_COLORS[type].fill] }]}>
        <Icon name={ALERT_TYPES[type].icon} size={22} color={DISC_COLORS[type].icon} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.title}>
            {alert.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
          {!alert.isRead && <View style={styles.unreadDot} />}
        </View>
        <AppText color="textSecondary">{alert.body}</AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: spacing.lg },
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.blue },
}));
