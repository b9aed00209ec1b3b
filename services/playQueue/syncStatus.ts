import { hasErrorStatus } from '@/services/apiError';

import { countEntries } from './outbox';
import type { GameQueueState, QueuedAction, SyncStatus } from './types';

/** A scorer sees an action once the device or the server has stored it, never earlier. */
export function isDurable(action: QueuedAction, state: GameQueueState): boolean {
  return action.index < state.firstUnsavedIndex || action.status === 'acknowledged';
}

export function getSyncStatus(state: GameQueueState): SyncStatus {
  const { outbox } = state.record;
  const pending = outbox.filter(
    (action) => action.status === 'pending' && isDurable(action, state),
  );
  const unsaved = state.hasSaveFailed ? outbox.filter((action) => !isDurable(action, state)) : [];
  const rejectedCount = countEntries(outbox.filter((action) => action.status === 'rejected'));
  const pendingCount = countEntries(pending);

  const getState = (): SyncStatus['state'] => {
    if (unsaved.length > 0) return 'saveFailed';
    if (hasErrorStatus(state.syncError, 401)) return 'signInRequired';
    if (rejectedCount > 0) return 'needsReview';
    if (state.syncError) return 'offline';
    return pendingCount > 0 ? 'sending' : 'sent';
  };

  return {
    state: getState(),
    pendingCount,
    rejectedCount,
    unsavedCount: countEntries(unsaved),
    hasPendingActions: pending.length + unsaved.length > 0,
  };
}
