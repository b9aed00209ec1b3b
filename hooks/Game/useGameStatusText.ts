import { useCoarseTime } from '@/hooks/useCoarseTime';
import type { Schema } from '@/types/api';
import { getGameStatusText } from '@/utils/gameStatus';

export function useGameStatusText(game: Schema<'GameSummary'>) {
  return getGameStatusText(game, useCoarseTime());
}
