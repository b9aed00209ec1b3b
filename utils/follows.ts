import type { Schema } from '@/types/api';

import { getMatchupName } from './gameStatus';

export function getFollowName({ game, team, event }: Schema<'FollowDetails'>): string {
  return game ? getMatchupName(game) : ((team ?? event)?.name ?? '');
}
