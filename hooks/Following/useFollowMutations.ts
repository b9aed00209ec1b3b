import {
  useMutation,
  useMutationState,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { useApiClient } from '@/contexts/ApiClientContext';
import {
  addFollow,
  changeAlertToggles,
  removeFollow,
  type AlertToggles,
  type FollowTarget,
} from '@/services/api/follows';

import { followKeys } from './followKeys';

/** Changes that share a scope reach the server in the order of the taps. */
const MUTATION_SCOPE = { id: 'follows' };

async function refetchFollows(queryClient: QueryClient): Promise<void> {
  // Invalidating alone would keep a first fetch that started before the change, as at sign-in.
  await queryClient.cancelQueries({ queryKey: followKeys.all });
  await queryClient.invalidateQueries({ queryKey: followKeys.all });
}

/** Stays pending until the lists show the change. */
export function useSetFollow(target: FollowTarget) {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (isFollowing: boolean) => (isFollowing ? addFollow : removeFollow)(api, target),
    onSuccess: () => refetchFollows(queryClient),
  });
}

/** Shows changes over `savedToggles` while they are sent, so a failed one reverts by itself. */
export function useAlertToggles(savedToggles: AlertToggles, target?: FollowTarget) {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const mutationKey = followKeys.toggleChange(target);
  const { mutate, error } = useMutation({
    mutationKey,
    scope: MUTATION_SCOPE,
    mutationFn: (change: Partial<AlertToggles>) => changeAlertToggles(api, change, target),
    onSuccess: () => refetchFollows(queryClient),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const toggles: AlertToggles = Object.assign({}, savedToggles, ...pendingChanges);
  return { toggles, changeToggles: mutate, error };
}
