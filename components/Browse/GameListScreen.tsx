import { useLocalSearchParams } from 'expo-router';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { useGameList } from '@/hooks/Browse/useBrowseQueries';
import type { GameListFilter } from '@/services/api/browse';
import { mergePages } from '@/services/api/pagination';

import { GameSectionList } from './GameSectionList';
import { RefreshFailureNotice } from './RefreshFailureNotice';

const TEXTS = {
  live: { title: 'Live now', emptyTitle: 'No live games right now' },
  scheduled: { title: 'Upcoming', emptyTitle: 'No upcoming games' },
  final: { title: 'Finals', emptyTitle: 'No finished games yet' },
};

/** Every game in one status, behind the "See all" links of Home and Team. */
export function GameListScreen() {
  const params = useLocalSearchParams<Partial<GameListFilter>>();
  const status = params.status && params.status in TEXTS ? params.status : 'live';
  const query = useGameList({ status, teamId: params.teamId });

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const nextPageQuery = {
    data: undefined,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: loadNextPage,
  };
  return (
    <Screen title={TEXTS[status].title}>
      <RefreshFailureNotice query={query} />
      <QueryState query={query} skeleton={<SkeletonList hasGutter rowHeight={106} />}>
        {({ pages }) => (
          <GameSectionList
            sections={[{ key: status, games: mergePages(pages) }]}
            emptyState={<StateView icon="basketball-outline" title={TEXTS[status].emptyTitle} />}
            footer={
              query.hasNextPage ? (
                <QueryState query={nextPageQuery}>{() => null}</QueryState>
              ) : undefined
            }
            onRefresh={query.refetch}
            onEndReached={loadNextPage}
          />
        )}
      </QueryState>
    </Screen>
  );
}
