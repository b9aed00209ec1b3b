import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { fetchTeamRecord } from '@/services/api/teams';

export function useTeamRecord(teamId: string) {
  const api = useApiClient();
  const { status } = useSession();
  return useQuery({
    queryKey: manageKeys.team(teamId),
    queryFn: () => fetchTeamRecord(api, teamId),
    enabled: status === 'signedIn',
    meta: { persist: true },
  });
}
