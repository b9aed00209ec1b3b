import { useInfiniteQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { fetchManagedGames, type ManagedGameFilter } from '@/services/api/organizations';
import { mergePages } from '@/services/api/pagination';

import { manageKeys } from './manageKeys';

const DEFAULT_PAGE_SIZE = 6;

/** An organization's games, a page at a time. `data` is the flat list of the loaded pages. */
export function useManagedGames(
  organizationId: string,
  filter: ManagedGameFilter,
  pageSize = DEFAULT_PAGE_SIZE,
) {
  const api = useApiClient();
  return useInfiniteQuery({
    queryKey: manageKeys.games(organizationId, filter),
    queryFn: ({ pageParam }) =>
      fetchManagedGames(api, organizationId, { ...filter, offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (lastPage) => lastPage.nextOffset,
    select: ({ pages }) => mergePages(pages),
    meta: { persist: !filter.teamName },
  });
}
