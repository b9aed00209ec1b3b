import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EventBadge } from '@/components/Event/EventBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';
import { findRulePreset } from '@/utils/rulePresets';
import { formatDayRange } from '@/utils/scheduleDates';

export function EventSummary({ event }: { event: Schema<'EventRecord'> }) {
  const presetName = findRulePreset(event.rules)?.name ?? 'Custom';
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <EventBadge size={56} />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {event.name}
          </AppText>
          <AppText color="textSecondary">
            {formatDayRange(event.startDate, event.endDate)} · {presetName} rules
          </AppText>
          {event.publishFullNames && (
            <Chip tone="yellow" icon="eye-outline" label="Shows full names" />
          )}
        </View>
      </View>
      <View style={styles.row}>
        <Button
          variant="outline"
          size="compact"
          icon="create-outline"
          label="Edit event"
          onPress={() => router.push(`/events/${event.id}/edit`)}
          style={styles.button}
        />
        <Button
          variant="outline"
          size="compact"
          icon="globe-outline"
          label="Public page"
          onPress={() => router.push(`/e/${event.slug}`)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  button: { flex: 1 },
});
