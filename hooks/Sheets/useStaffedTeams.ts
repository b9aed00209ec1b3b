import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { fetchStaffedTeams } from '@/services/api/sheets';

/** The teams that the signed-in user coaches or operates. */
export function useStaffedTeams() {
  const api = useApiClient();
  const { status } = useSession();
  return useQuery({
    queryKey: ['staffedTeams'],
    queryFn: () => fetchStaffedTeams(api),
    enabled: status === 'signedIn',
    meta: { persist: true },
  });
}
