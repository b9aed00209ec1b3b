import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAssignedGames } from '@/hooks/Scoring/useAssignedGames';

import { manageKeys } from './manageKeys';

/** Refetches the portal whenever its tab regains focus, and returns the same refresh for a pull. */
export function usePortalRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const { refetch: refetchAssignedGames } = useAssignedGames();

  const refreshPortal = useCallback(() => {
    const options = { cancelRefetch: false };
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: manageKeys.all }, options),
      refetchAssignedGames(options),
    ]);
  }, [queryClient, refetchAssignedGames]);

  useFocusEffect(useCallback(() => void refreshPortal(), [refreshPortal]));
  return refreshPortal;
}
