import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { fetchGameRecord } from '@/services/api/games';

export function useGameRecord(gameId: string) {
  const api = useApiClient();
  const { status } = useSession();
  return useQuery({
    queryKey: manageKeys.game(gameId),
    queryFn: () => fetchGameRecord(api, gameId),
    enabled: status === 'signedIn',
    staleTime: 0,
  });
}
