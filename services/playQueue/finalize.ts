import { ApiError } from '@/services/apiError';
import type { Play } from '@/utils/scoring/types';

import type { GameQueue } from './GameQueue';
import type { LocalGame } from './types';

export type FinalizeBlocker =
  'notStarted' | 'unsentPlays' | 'needsReview' | 'signInRequired' | 'offline';

const UNSENT_ERROR = new ApiError({
  kind: 'network',
  message: 'Some plays haven’t been accepted yet, so the game can’t be finalized.',
});

/** Lists what has to change before the game can be finalized. */
export function getFinalizeBlockers({ game, sync, syncError }: LocalGame): FinalizeBlocker[] {
  const isSignInRequired = sync.state === 'signInRequired';
  const conditions: [FinalizeBlocker, boolean][] = [
    // The game becomes live with its first stored play, so queued plays may be all that it lacks.
    ['notStarted', game.status === 'scheduled' && sync.pendingCount === 0],
    ['unsentPlays', sync.hasPendingActions],
    ['needsReview', sync.rejectedCount > 0],
    ['signInRequired', isSignInRequired],
    ['offline', syncError !== null && !isSignInRequired],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([blocker]) => blocker);
}

/** Returns the latest period that has plays, and whether it has its `period_end`. */
export function getLastPeriod(activePlays: readonly Play[]): { period: number; isEnded: boolean } {
  const period = activePlays.reduce((latest, play) => Math.max(latest, play.period), 1);
  const isEnded = activePlays.some((play) => play.type === 'period_end' && play.period === period);
  return { period, isEnded };
}

async function syncFully(gameQueue: GameQueue): Promise<LocalGame> {
  await gameQueue.sync.run();
  const localGame = gameQueue.getLocalGame();
  if (localGame?.syncError) throw localGame.syncError;
  if (!localGame || gameQueue.countUnsentEntries() > 0) throw UNSENT_ERROR;
  return localGame;
}

/**
 * Sends the last `period_end` if it is missing, and returns the play count to finalize with.
 * If plays have arrived since `reviewedPlayCount`, it adds none and the server refuses the count.
 */
export async function endGame(gameQueue: GameQueue, reviewedPlayCount: number): Promise<number> {
  const { game, activePlays, storedPlayCount } = await syncFully(gameQueue);
  const canEnd = game.status === 'live' && storedPlayCount === reviewedPlayCount;
  const { period, isEnded } = getLastPeriod(activePlays);
  if (!canEnd || isEnded) return reviewedPlayCount;

  gameQueue.actions.endPeriod({ startsNextPeriod: false, period });
  await syncFully(gameQueue);
  return reviewedPlayCount + 1;
}
