import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { JerseyDisc } from '@/components/ui/JerseyDisc';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';
import { MISSING_VALUE } from '@/utils/statFormat';

const LEADER_STATS = ['points', 'rebounds', 'assists'] as const;

type LeaderProps = {
  game: Schema<'GameDocument'>;
  side: Schema<'Side'>;
  stat: (typeof LEADER_STATS)[number];
};

function Leader({ game, side, stat }: LeaderProps) {
  const styles = useStyles();
  const { players, leaders } = game[side];
  const player = leaders[stat] === null ? undefined : players[leaders[stat]];
  const team = getTeam(game, side);
  const style = [styles.leader, side === 'home' && styles.mirrored];
  const align = side === 'home' ? 'right' : 'left';
  if (!player) {
    return (
      <View aria-hidden style={style}>
        <AppText color="textMuted">{MISSING_VALUE}</AppText>
      </View>
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={`${team.name} leader in ${stat}, ${player.displayName}, ${player.stats[stat]}`}
      onPress={() => router.push(`/player/${player.id}`)}
      style={style}
    >
      <JerseyDisc jersey={player.jersey} color={team.color} size={40} />
      <View style={styles.texts}>
        <AppText variant="statValue" align={align}>
          {player.stats[stat]}
        </AppText>
        <AppText
          variant="cell"
          color="textSecondary"
          align={align}
          numberOfLines={2}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {player.displayName}
        </AppText>
      </View>
    </Touchable>
  );
}

export function GameLeaders({ game }: { game: Schema<'GameDocument'> }) {
  const styles = useStyles();
  const stats = LEADER_STATS.filter((stat) =>
    DISPLAY_SIDES.some((side) => game[side].leaders[stat] !== null),
  );
  if (stats.length === 0) return null;
  return (
    <Section title="Leaders">
      <Panel>
        {stats.map((stat, index) => (
          <View key={stat} style={[styles.row, index > 0 && styles.ruled]}>
            <Leader game={game} side="away" stat={stat} />
            <AppText
              aria-hidden
              variant="overline"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              color="textSecondary"
            >
              {stat}
            </AppText>
            <Leader game={game} side="home" stat={stat} />
          </View>
        ))}
      </Panel>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider },
  leader: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mirrored: { flexDirection: 'row-reverse' },
  texts: { flex: 1 },
}));
