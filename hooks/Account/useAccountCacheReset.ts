import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import type { SessionStore } from '@/services/sessionStore';

/**
 * Discards an account's cached data when it is replaced, and refetches after any other session
 * change. As an effect, it runs after signed-in screens have unmounted or disabled their queries.
 */
export function useAccountCacheReset(store: SessionStore): void {
  const queryClient = useQueryClient();
  const userId = useStore(store, (state) => state.user?.id);
  const status = useStore(store, (state) => state.status);
  const previousSessionRef = useRef({ userId, status });

  useEffect(() => {
    const previous = previousSessionRef.current;
    previousSessionRef.current = { userId, status };
    if (previous.userId && previous.userId !== userId) void queryClient.resetQueries();
    else if (previous.status !== status) void queryClient.invalidateQueries();
  }, [queryClient, status, userId]);
}
