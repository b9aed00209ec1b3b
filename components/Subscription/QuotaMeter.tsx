import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';

export function QuotaMeter({ quota }: { quota: Schema<'ExportQuota'> }) {
  const styles = useStyles();
  const { usedCount, limit, seasonKey } = quota;
  return (
    <Panel accessible style={styles.panel}>
      <View style={styles.titleRow}>
        <AppText variant="label">Verified exports</AppText>
        <AppText variant="heading">{`${usedCount} of ${limit} used`}</AppText>
      </View>
      <View style={styles.segments}>
        {Array.from({ length: limit }, (_, index) => (
          <View key={index} style={[styles.segment, index < usedCount && styles.usedSegment]} />
        ))}
      </View>
      <AppText variant="cell" color="textSecondary">
        Free for {seasonKey}. Resets on August 1.
      </AppText>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.full, backgroundColor: colors.divider },
  usedSegment: { backgroundColor: colors.inverse },
}));
