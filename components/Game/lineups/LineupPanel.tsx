import { View } from 'react-native';

import { StatStrip } from '@/components/Stats/StatStrip';
import { AppText } from '@/components/ui/AppText';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { Panel } from '@/components/ui/Panel';
import type { ColorName } from '@/constants/colors';
import { LIMITED_FONT_SCALE, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { formatClock } from '@/utils/gameClock';
import { formatSigned, MISSING_VALUE } from '@/utils/statFormat';

type LineupPanelProps = {
  lineup: Schema<'BoxScoreLineup'>;
  players: Schema<'BoxScorePlayer'>[];
  color: string;
};

const HIDDEN_PLAYER = { displayName: 'Player', jersey: null };

function getPlusMinusColor(plusMinus: number): ColorName {
  if (plusMinus === 0) return 'text';
  return plusMinus > 0 ? 'green' : 'red';
}

export function LineupPanel({ lineup, players, color }: LineupPanelProps) {
  const styles = useStyles();
  const { playerIndexes, secondsPlayed, pointsFor, pointsAgainst, plusMinus } = lineup;
  const members = playerIndexes.map((index) => (index !== null && players[index]) || HIDDEN_PLAYER);
  return (
    <Panel>
      <View
        accessible
        aria-label={`Lineup: ${members.map(({ displayName }) => displayName).join(', ')}`}
        style={styles.members}
      >
        {members.map(({ displayName, jersey }, index) => (
          <View key={index} style={styles.member}>
            <JerseyDisc jersey={jersey} color={color} size={40} />
            <AppText
              variant="caption"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.name}
            >
              {displayName}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.stats}>
        <StatStrip
          stats={[
            {
              label: 'Min',
              spokenLabel: 'Minutes',
              value: secondsPlayed === null ? MISSING_VALUE : formatClock(secondsPlayed),
            },
            { label: 'For', spokenLabel: 'Points for', value: String(pointsFor) },
            { label: 'Against', spokenLabel: 'Points against', value: String(pointsAgainst) },
            {
              label: '+/-',
              spokenLabel: 'Plus-minus',
              value: formatSigned(plusMinus),
              color: getPlusMinusColor(plusMinus),
            },
          ]}
        />
      </View>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  members: { flexDirection: 'row', paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  member: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  name: { alignSelf: 'stretch' },
  stats: { paddingVertical: spacing.sm, backgroundColor: colors.card },
}));
