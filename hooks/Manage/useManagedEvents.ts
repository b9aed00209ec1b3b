import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { fetchManagedEvents } from '@/services/api/organizations';

import { manageKeys } from './manageKeys';

export function useManagedEvents(organizationId: string) {
  const api = useApiClient();
  return useQuery({
    queryKey: manageKeys.events(organizationId),
    queryFn: () => fetchManagedEvents(api, organizationId),
    meta: { persist: true },
  });
}
