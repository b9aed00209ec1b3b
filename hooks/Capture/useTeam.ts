import { useShallow } from 'zustand/react/shallow';

import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { getTeam } from '@/utils/gameSides';
import { EMPTY_STAT_LINE } from '@/utils/scoring/statLine';
import type { Side, StatLine } from '@/utils/scoring/types';

/** The team's identity, which keeps its reference when the game is fetched again. */
export function useTeam(side: Side) {
  return useLocalGame(
    useShallow(({ game }) => {
      const { id, name, color, logoUrl } = getTeam(game, side);
      return { id, name, color, logoUrl };
    }),
  );
}

/** The two counts that a player's button shows. Minutes change with every play, and are left out. */
export function usePlayerCounts(side: Side, playerId: string): Pick<StatLine, 'points' | 'fouls'> {
  return useLocalGame(
    useShallow(({ teams }) => {
      const { points, fouls } = teams[side].playerLines[playerId] ?? EMPTY_STAT_LINE;
      return { points, fouls };
    }),
  );
}

export function useFoulOutCount(): number {
  return useLocalGame(({ rules }) => rules.foulOutCount);
}
