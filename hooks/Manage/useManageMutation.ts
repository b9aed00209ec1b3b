import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useApiClient } from '@/contexts/ApiClientContext';

import { manageKeys } from './manageKeys';

/**
 * A write to managed data. It settles once the visible records have been refetched, so the next
 * screen shows the change. Names and games appear on most screens, so all other queries go stale.
 */
export function useManageMutation<Result, Variables = void>(
  request: (api: AxiosInstance, variables: Variables) => Promise<Result>,
) {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => request(api, variables),
    onSuccess: () => {
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== manageKeys.all[0],
      });
      return queryClient.invalidateQueries({ queryKey: manageKeys.all });
    },
  });
}
