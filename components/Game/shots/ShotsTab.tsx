import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShotChart } from '@/components/Shots/ShotChart';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Select } from '@/components/ui/Select';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { spacing } from '@/constants/tokens';
import { useGameFeed } from '@/hooks/Game/useGameFeed';
import type { Schema } from '@/types/api';
import { getTeam } from '@/utils/gameSides';
import { getPeriodName } from '@/utils/periods';
import { formatNameWithJersey } from '@/utils/playerNames';
import { selectShots } from '@/utils/shotZones';

import { TeamPanes } from '../TeamPanes';

type TeamShotsProps = {
  game: Schema<'GameDocument'>;
  side: Schema<'Side'>;
  plays: Schema<'FeedRow'>[];
};

function TeamShots({ game, side, plays }: TeamShotsProps) {
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const [period, setPeriod] = useState<number | null>(null);
  const { players, periodScores } = game[side];
  // The selected player leaves the box score if their family opts them out.
  const playerId = players.some(({ id }) => id === selectedPlayerId) ? selectedPlayerId : null;
  const playerOptions = players.map((player) => ({
    value: player.id,
    label: formatNameWithJersey(player),
  }));
  const periodOptions = periodScores.map((_, index) => ({
    value: index + 1,
    label: getPeriodName(index + 1, game.periods),
  }));
  return (
    <>
      <View style={styles.filters}>
        <View style={styles.filter}>
          <Select<string | null>
            label="Player"
            options={[{ value: null, label: 'All players' }, ...playerOptions]}
            value={playerId}
            onChange={setSelectedPlayerId}
          />
        </View>
        <View style={styles.filter}>
          <Select<number | null>
            label="Period"
            options={[{ value: null, label: 'All periods' }, ...periodOptions]}
            value={period}
            onChange={setPeriod}
          />
        </View>
      </View>
      <ShotChart
        shots={selectShots(plays, { side, playerId, period })}
        color={getTeam(game, side).color}
        arc={game.rules.threePointArc}
      />
    </>
  );
}

export function ShotsTab({ game }: { game: Schema<'GameDocument'> }) {
  const feed = useGameFeed(game);
  return (
    <ScreenScrollView>
      <QueryState query={feed} skeleton={<SkeletonList rowCount={2} rowHeight={240} />}>
        {(plays) => (
          <TeamPanes game={game}>
            {(side) => <TeamShots game={game} side={side} plays={plays} />}
          </TeamPanes>
        )}
      </QueryState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: spacing.sm },
  filter: { flex: 1 },
});
