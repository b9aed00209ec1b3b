import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { fetchOrganizations } from '@/services/api/organizations';

import { manageKeys } from './manageKeys';

export function useOrganizations() {
  const api = useApiClient();
  const { status } = useSession();
  return useQuery({
    queryKey: manageKeys.organizations(),
    queryFn: () => fetchOrganizations(api),
    enabled: status === 'signedIn',
    meta: { persist: true },
  });
}
