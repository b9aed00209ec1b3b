import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useSession } from '@/contexts/SessionContext';
import { scoringKeys } from '@/hooks/Scoring/scoringKeys';

import { manageKeys } from './manageKeys';

/** Refetches the portal whenever its tab regains focus, and returns the same refresh for a pull. */
export function usePortalRefresh(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;

  const refreshPortal = useCallback(() => {
    const options = { cancelRefetch: false };
    return Promise.all([
      queryClient.invalidateQueries({ queryKey: manageKeys.all }, options),
      queryClient.invalidateQueries({ queryKey: scoringKeys.assignedGames(userId) }, options),
    ]);
  }, [queryClient, userId]);

  useFocusEffect(useCallback(() => void refreshPortal(), [refreshPortal]));
  return refreshPortal;
}
