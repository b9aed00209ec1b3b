import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { BoxScoreTable } from '@/components/Stats/BoxScoreTable';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import type { Schema } from '@/types/api';
import { DISPLAY_SIDES, getTeam } from '@/utils/gameSides';

export function BoxScores({ game }: { game: Schema<'GameDocument'> }) {
  const getPlayers = (side: Schema<'Side'>) =>
    game[side].players.map((player) => ({
      ...player,
      isOnCourt: player.isOnCourt && game.status === 'live',
    }));
  const hasPlayerOnCourt = DISPLAY_SIDES.flatMap(getPlayers).some(({ isOnCourt }) => isOnCourt);
  return (
    <View style={styles.tables}>
      {DISPLAY_SIDES.map((side) => (
        <BoxScoreTable
          key={side}
          team={getTeam(game, side)}
          players={getPlayers(side)}
          teamStats={game[side].teamStats}
          totals={game[side].totals}
          onPlayerPress={(playerId) => router.push(`/player/${playerId}`)}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {hasPlayerOnCourt && 'A green dot marks the players on court. '}
        CHG is charges taken and DEFL is deflections. Totals count every player, listed or not.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tables: { gap: spacing.md } });
