import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { fetchEventRecord } from '@/services/api/events';

export function useEventRecord(eventId: string) {
  const api = useApiClient();
  const { status } = useSession();
  return useQuery({
    queryKey: manageKeys.event(eventId),
    queryFn: () => fetchEventRecord(api, eventId),
    enabled: status === 'signedIn',
    staleTime: 0,
    meta: { persist: true },
  });
}
