import { skipToken, useQuery } from '@tanstack/react-query';
import { use } from 'react';

import { PlayQueueContext } from '@/contexts/PlayQueueContext';
import { useSession } from '@/contexts/SessionContext';

import { scoringKeys } from './scoringKeys';

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** The games that the user scores. Fetching them also stores them for scoring offline. */
export function useAssignedGames() {
  const { queue } = use(PlayQueueContext);
  const { status, user } = useSession();
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: scoringKeys.assignedGames(user?.id),
    queryFn: queue && status === 'signedIn' ? () => queue.refreshAssignedGames() : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const assignedGames = data ?? queue?.getStoredGames() ?? [];
  // A game stays listed while it has unsent plays, so that the scorer can reach their review.
  const unlistedGames = (queue?.getUnsentGames() ?? []).filter(
    (game) => !assignedGames.some(({ id }) => id === game.id),
  );
  const games = [...unlistedGames, ...assignedGames];
  return { data: games.length > 0 ? games : data, error, fetchStatus, refetch };
}
