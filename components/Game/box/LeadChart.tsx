import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { TeamBadge } from '@/components/ui/TeamBadge';
import { spacing } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';
import {
  buildLeadChart,
  countLeadChanges,
  getLargestLeads,
  getPeriodLengths,
} from '@/utils/leadChart';
import { getPeriodLabel } from '@/utils/periods';
import { formatCount } from '@/utils/formatCount';

type Game = Schema<'GameDocument'>;

const PLOT_HEIGHT = 132;

function describeLargestLead(game: Game, side: Schema<'Side'>): string {
  const lead = getLargestLeads(game.leadHistory)[side];
  if (lead > 0) return `Led by as many as ${lead}`;
  return game.status === 'final' ? 'Never led' : 'No lead yet';
}

function LargestLead({ game, side }: { game: Game; side: Schema<'Side'> }) {
  const team = getTeam(game, side);
  const text = describeLargestLead(game, side);
  return (
    <View accessible aria-label={`${team.name}: ${text}`} style={styles.largestLead}>
      <TeamBadge team={team} size={24} />
      <AppText variant="cell" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

function LeadPlot({ game }: { game: Game }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const chart = buildLeadChart(game, { width, height: PLOT_HEIGHT });
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {chart.periodBoundaries.map((x, index) => (
          <Line key={index} x1={x} x2={x} y2="100%" stroke={colors.divider} strokeDasharray="3 3" />
        ))}
        {DISPLAY_SIDES.map((side) => (
          <Path key={side} d={chart.areas[side]} fill={getTeam(game, side).color} />
        ))}
        <Line x2="100%" y1={chart.axisY} y2={chart.axisY} stroke={colors.outline} />
        <Path d={chart.line} fill="none" stroke={colors.text} strokeLinejoin="round" />
      </Svg>
      <View style={styles.periods}>
        {getPeriodLengths(game).map((seconds, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textMuted"
            align="center"
            style={{ flex: seconds }}
          >
            {getPeriodLabel(index + 1, game.periods)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function LeadChart({ game }: { game: Game }) {
  if (game.leadHistory.length === 0) return null;
  return (
    <Section title="Game flow">
      <Panel style={styles.panel}>
        <View style={styles.summary}>
          <LargestLead game={game} side="away" />
          <AppText variant="captionMedium">
            {formatCount(countLeadChanges(game.leadHistory), 'lead change')}
          </AppText>
        </View>
        <LeadPlot game={game} />
        <LargestLead game={game} side="home" />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  largestLead: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  periods: { flexDirection: 'row', marginTop: spacing.xs },
});
