import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import type { PlayContext } from '@/utils/scoring/describePlay';

/** Selects the teams one by one: the game itself changes with every play that is sent. */
export function usePlayContext(): PlayContext {
  const homeTeam = useLocalGame(({ game }) => game.homeTeam);
  const awayTeam = useLocalGame(({ game }) => game.awayTeam);
  const periods = useLocalGame(({ rules }) => rules.periods);
  const players = useLocalGame((game) => game.players);
  return { game: { homeTeam, awayTeam, periods }, players };
}
