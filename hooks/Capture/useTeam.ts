import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { getTeam } from '@/utils/gameSides';
import type { Side, StatLine } from '@/utils/scoring/types';

export function useTeam(side: Side) {
  return useLocalGame(({ game }) => getTeam(game, side));
}

/** Selects the two counts that a button shows, because the whole line changes with every play. */
export function usePlayerCounts(side: Side, playerId: string): Pick<StatLine, 'points' | 'fouls'> {
  return {
    points: useLocalGame(({ teams }) => teams[side].playerLines[playerId]?.points ?? 0),
    fouls: useLocalGame(({ teams }) => teams[side].playerLines[playerId]?.fouls ?? 0),
  };
}

export function useFoulOutCount(): number {
  return useLocalGame(({ rules }) => rules.foulOutCount);
}
