import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useSession } from '@/contexts/SessionContext';
import { manageKeys } from '@/hooks/Manage/manageKeys';
import { fetchSchedulableTeams } from '@/services/api/games';
import { fetchManagedEvents } from '@/services/api/organizations';

/** The teams and events that an organization can choose from for a game. */
export function useGameSetupOptions(organizationId: string) {
  const api = useApiClient();
  const { status } = useSession();
  return useQuery({
    queryKey: manageKeys.gameSetupOptions(organizationId),
    queryFn: async () => {
      const [teams, events] = await Promise.all([
        fetchSchedulableTeams(api, organizationId),
        fetchManagedEvents(api, organizationId),
      ]);
      return { organizationId, teams, events };
    },
    enabled: status === 'signedIn',
    // A new game takes its defaults from the first data that it sees, so none may be cached.
    gcTime: 0,
  });
}

export type GameSetupOptions = NonNullable<ReturnType<typeof useGameSetupOptions>['data']>;
