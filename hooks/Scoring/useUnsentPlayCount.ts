import { use, useCallback, useSyncExternalStore } from 'react';

import { PlayQueueContext } from '@/contexts/PlayQueueContext';

/** Counts the current user's plays that the server does not have, in one game or in all. */
export function useUnsentPlayCount(gameId?: string): number {
  const { queue } = use(PlayQueueContext);
  const subscribe = useCallback(
    (onChange: () => void) => queue?.subscribe(onChange) ?? (() => {}),
    [queue],
  );
  return useSyncExternalStore(
    subscribe,
    () => (gameId ? queue?.getGame(gameId) : queue)?.countUnsentEntries() ?? 0,
  );
}
