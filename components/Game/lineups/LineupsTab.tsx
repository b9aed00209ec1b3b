import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import type { Schema } from '@/types/api';
import { getTeam } from '@/utils/gameSides';

import { TeamPanes } from '../TeamPanes';
import { LineupPanel } from './LineupPanel';

function TeamLineups({ game, side }: { game: Schema<'GameDocument'>; side: Schema<'Side'> }) {
  const { lineups, players } = game[side];
  if (!lineups?.length) {
    return (
      <StateView
        icon="people-outline"
        title="No lineups"
        message="Lineups appear when the scorer records this team’s substitutions."
      />
    );
  }
  return lineups.map((lineup, index) => (
    <LineupPanel key={index} lineup={lineup} players={players} color={getTeam(game, side).color} />
  ));
}

export function LineupsTab({ game }: { game: Schema<'GameDocument'> }) {
  return (
    <ScreenScrollView>
      <TeamPanes game={game}>{(side) => <TeamLineups game={game} side={side} />}</TeamPanes>
    </ScreenScrollView>
  );
}
