import { View } from 'react-native';

import { HalfCourt } from '@/components/Court/HalfCourt';
import { ShotMarker } from '@/components/Court/ShotMarker';
import { StatTable } from '@/components/Stats/StatTable';
import { AppText } from '@/components/ui/AppText';
import { COURT } from '@/constants/court';
import { radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { countShots, getZoneTotals, type Shot } from '@/utils/shotZones';
import type { StatColumn } from '@/utils/statColumns';
import { formatPercentage, formatShooting, type Shooting } from '@/utils/statFormat';

type ShotChartProps = { shots: Shot[]; color: string; arc: Schema<'ThreePointArc'> };

/** The court is cut off at this many feet, unless a shot was taken from further out. */
const USUAL_DEPTH = 34;

const ZONE_COLUMNS: StatColumn<Shooting>[] = [
  {
    label: 'Made',
    width: 64,
    format: formatShooting,
    describe: ({ made, attempted }) => `${made} of ${attempted}`,
  },
  { label: 'FG%', width: 64, format: formatPercentage, describe: formatPercentage },
];

export function ShotChart({ shots, color, arc }: ShotChartProps) {
  const styles = useStyles();
  const markers = shots.flatMap(({ x, y, isMade }) =>
    x === null || y === null ? [] : [{ x, y, isMade, color }],
  );
  const hasDeepShot = markers.some(({ y }) => y * COURT.depth > USUAL_DEPTH - 1);
  const total = countShots(shots);
  const rows = getZoneTotals(shots).map(({ name, shooting }) => ({
    key: name,
    name,
    stats: shooting,
  }));
  return (
    <View style={styles.chart}>
      <HalfCourt
        arc={arc}
        label={`Shot chart: ${total.made} of ${total.attempted} made`}
        visibleDepth={hasDeepShot ? COURT.depth : USUAL_DEPTH}
      >
        {markers.map((marker, index) => (
          <ShotMarker key={index} shot={marker} radius={0.8} />
        ))}
      </HalfCourt>
      <View aria-hidden style={styles.legend}>
        <View style={[styles.marker, styles.madeMarker]} />
        <AppText variant="caption" color="textSecondary" style={styles.legendText}>
          Made
        </AppText>
        <View style={styles.marker} />
        <AppText variant="caption" color="textSecondary">
          Missed
        </AppText>
      </View>
      <StatTable
        nameHeading="Zone"
        columns={ZONE_COLUMNS}
        rows={[...rows, { key: 'total', name: 'All shots', isTotal: true, stats: total }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.md },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  legendText: { marginRight: spacing.md },
  marker: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    borderRadius: radius.full,
  },
  madeMarker: { backgroundColor: colors.textSecondary },
}));
