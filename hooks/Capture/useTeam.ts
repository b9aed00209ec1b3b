import { useDeferredValue } from 'react';

import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { getTeam } from '@/utils/gameSides';
import type { Side, StatLine } from '@/utils/scoring/types';

export function useTeam(side: Side) {
  return useLocalGame(({ game }) => getTeam(game, side));
}

/**
 * Selects the two counts that a button shows, because the whole line changes with every play.
 * They are deferred, so that the score and the prompt paint first.
 */
export function usePlayerCounts(side: Side, playerId: string): Pick<StatLine, 'points' | 'fouls'> {
  const points = useLocalGame(({ teams }) => teams[side].playerLines[playerId]?.points ?? 0);
  const fouls = useLocalGame(({ teams }) => teams[side].playerLines[playerId]?.fouls ?? 0);
  return { points: useDeferredValue(points), fouls: useDeferredValue(fouls) };
}

export function useFoulOutCount(): number {
  return useLocalGame(({ rules }) => rules.foulOutCount);
}
