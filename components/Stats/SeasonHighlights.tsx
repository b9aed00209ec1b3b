import { View } from 'react-native';

import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import {
  formatPercentage,
  getFieldGoals,
  getFreeThrows,
  getThreePointers,
} from '@/utils/statFormat';

import { StatStrip } from './StatStrip';

/** A season's headline averages and shooting percentages. */
export function SeasonHighlights({ averages, totals }: Schema<'StatSummary'>) {
  const styles = useStyles();
  const perGameStats = (['points', 'rebounds', 'assists'] as const).map((stat) => ({
    label: stat,
    spokenLabel: `${stat} per game`,
    value: averages[stat].toFixed(1),
  }));
  return (
    <View style={styles.card}>
      <StatStrip variant="display" stats={perGameStats} />
      <View style={styles.rule} />
      <StatStrip
        stats={[
          { label: 'Field goals', value: formatPercentage(getFieldGoals(totals)) },
          { label: 'Threes', value: formatPercentage(getThreePointers(totals)) },
          { label: 'Free throws', value: formatPercentage(getFreeThrows(totals)) },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
  rule: { height: 1, backgroundColor: colors.divider },
}));
