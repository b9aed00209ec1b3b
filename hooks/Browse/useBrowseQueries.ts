import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/contexts/ApiClientContext';
import {
  fetchEventPage,
  fetchGameList,
  fetchHomePage,
  fetchPlayerPage,
  fetchSearchResults,
  fetchTeamPage,
  type GameListFilter,
} from '@/services/api/browse';

import { browseKeys } from './browseKeys';
import { getPollInterval } from './polling';

/** A page is stored for offline use, and fetched again whenever its screen returns to the top. */
function usePageOptions() {
  return { subscribed: useIsFocused(), meta: { persist: true } };
}

export function useHomePage() {
  const api = useApiClient();
  return useQuery({
    ...usePageOptions(),
    queryKey: browseKeys.home,
    queryFn: () => fetchHomePage(api),
    refetchInterval: getPollInterval,
  });
}

export function useGameList(filter: GameListFilter) {
  const api = useApiClient();
  return useInfiniteQuery({
    ...usePageOptions(),
    queryKey: browseKeys.gameList(filter),
    queryFn: ({ pageParam }) => fetchGameList(api, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    refetchInterval: filter.status === 'live' && getPollInterval,
  });
}

export function useSearchResults(query: string) {
  const api = useApiClient();
  return useQuery({
    queryKey: browseKeys.search(query),
    queryFn: () => fetchSearchResults(api, query),
    placeholderData: keepPreviousData,
  });
}

/** Without `day`, the server picks today or the nearest day that has games. */
export function useEventPage(slug: string, day?: string) {
  const api = useApiClient();
  return useQuery({
    ...usePageOptions(),
    queryKey: browseKeys.event(slug, day),
    queryFn: () => fetchEventPage(api, slug, day),
    refetchInterval: getPollInterval,
  });
}

export function useTeamPage(teamId: string) {
  const api = useApiClient();
  return useQuery({
    ...usePageOptions(),
    queryKey: browseKeys.team(teamId),
    queryFn: () => fetchTeamPage(api, teamId),
    refetchInterval: getPollInterval,
  });
}

export function usePlayerPage(playerId: string) {
  const api = useApiClient();
  return useQuery({
    ...usePageOptions(),
    queryKey: browseKeys.player(playerId),
    queryFn: () => fetchPlayerPage(api, playerId),
  });
}
