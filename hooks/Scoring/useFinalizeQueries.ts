import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { fetchReopenings, fetchSheetRecipients } from '@/services/api/scoring';

import { scoringKeys } from './scoringKeys';

export function useSheetRecipients(gameId: string) {
  const api = useApiClient();
  return useQuery({
    queryKey: scoringKeys.recipients(gameId),
    queryFn: () => fetchSheetRecipients(api, gameId),
  });
}

export function useReopenings(gameId: string) {
  const api = useApiClient();
  return useQuery({
    queryKey: scoringKeys.reopenings(gameId),
    queryFn: () => fetchReopenings(api, gameId),
  });
}
