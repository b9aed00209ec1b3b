import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { POLL_INTERVAL_MS } from '@/hooks/Browse/polling';
import { fetchAlertSettings, fetchFollowedGames, fetchFollows } from '@/services/api/follows';

import { followKeys } from './followKeys';

const FOLLOWS_STALE_TIME_MS = 60_000;

export function useFollows() {
  const api = useApiClient();
  return useQuery({
    queryKey: followKeys.list,
    queryFn: () => fetchFollows(api),
    enabled: useSession().status === 'signedIn',
    staleTime: FOLLOWS_STALE_TIME_MS,
    meta: { persist: true },
  });
}

export function useFollowedGames() {
  const api = useApiClient();
  return useQuery({
    queryKey: followKeys.games,
    queryFn: () => fetchFollowedGames(api),
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useAlertSettings() {
  const api = useApiClient();
  return useQuery({
    queryKey: followKeys.alertSettings,
    queryFn: () => fetchAlertSettings(api),
    meta: { persist: true },
  });
}
