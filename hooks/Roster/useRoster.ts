import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { fetchRoster } from '@/services/api/players';

/** Not persisted: the records hold children's full names and claim codes. */
export function useRoster(teamId: string) {
  const api = useApiClient();
  return useQuery({ queryKey: manageKeys.roster(teamId), queryFn: () => fetchRoster(api, teamId) });
}
