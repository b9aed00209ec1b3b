import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { browseKeys } from '@/hooks/Browse/browseKeys';
import { POLL_INTERVAL_MS } from '@/hooks/Browse/polling';
import { fetchGameFeed } from '@/services/api/browse';
import type { Schema } from '@/types/api';
import { mergeLatestPlays } from '@/utils/gameFeed';

/** Every play of `game`, oldest first. Fetches only while the document cannot update the cache. */
export function useGameFeed(game: Schema<'GameDocument'>) {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: browseKeys.gameFeed(game.id),
    queryFn: () => fetchGameFeed(api, game.id),
    enabled: (query) => mergeLatestPlays(query.state.data, game) === null,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => {
    const mergedFeed = mergeLatestPlays(data, game);
    if (mergedFeed && mergedFeed !== data) {
      queryClient.setQueryData(browseKeys.gameFeed(game.id), mergedFeed);
    }
  }, [data, game, queryClient]);

  // An outdated feed may name a player who has opted out, so it shows only until its refetch ends.
  const outdatedFeed = error || fetchStatus === 'paused' ? undefined : data;
  const feed = mergeLatestPlays(data, game) ?? outdatedFeed;
  return { data: feed?.plays, error, fetchStatus, refetch };
}
