import type { Schema } from '@/types/api';

import { LineScore } from '../LineScore';

export function GameLineScore({ game }: { game: Schema<'GameDocument'> }) {
  return (
    <LineScore
      periodCount={game.periods}
      away={{ name: game.awayTeam.name, periodScores: game.away.periodScores }}
      home={{ name: game.homeTeam.name, periodScores: game.home.periodScores }}
    />
  );
}
