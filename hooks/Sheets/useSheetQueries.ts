import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { mergePages } from '@/services/api/pagination';
import { fetchSheets, fetchStaffedTeams } from '@/services/api/sheets';

import { sheetKeys } from './sheetKeys';

const PENDING_MAIL_POLL_INTERVAL_MS = 3000;

/** The teams that the user coaches or operates, the one with the newest sheet first. */
export function useStaffedTeams() {
  const api = useApiClient();
  return useQuery({
    queryKey: sheetKeys.staffedTeams,
    queryFn: () => fetchStaffedTeams(api),
    enabled: useSession().status === 'signedIn',
    meta: { persist: true },
  });
}

export function useSheets(teamId: string) {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: sheetKeys.list(teamId),
    queryFn: ({ pageParam }) => fetchSheets(api, teamId, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => mergePages(pages),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => {
      const sheets = mergePages(state.data?.pages ?? []);
      return sheets.some((sheet) => sheet.pendingTo.length > 0) && PENDING_MAIL_POLL_INTERVAL_MS;
    },
    meta: { persist: true },
  });
}
