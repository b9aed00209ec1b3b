import * as Haptics from 'expo-haptics';

import { useSession } from '@/contexts/SessionContext';
import { useRequestPushPermission } from '@/hooks/Alerts/usePushRegistration';
import type { FollowTarget } from '@/services/api/follows';
import { getErrorMessage } from '@/services/apiError';
import { showToast } from '@/store/toastStore';

import { useSetFollow } from './useFollowMutations';
import { useFollows } from './useFollowQueries';

const DENIED_MESSAGE = 'Following. Notifications are off, so alerts will only show in the app.';

/** An anonymous user signs in first, and the follow is applied afterwards. */
export function useFollowToggle(target: FollowTarget) {
  const { requireSignIn } = useSession();
  const follows = useFollows();
  const mutation = useSetFollow(target);
  const requestPushPermission = useRequestPushPermission();
  const isSaved = follows.data?.some((follow) => follow.targetId === target.id) ?? false;
  const isFollowing = mutation.isPending ? mutation.variables : isSaved;

  async function confirmFollow() {
    const isGranted = (await requestPushPermission()) === 'granted';
    showToast(isGranted ? `Following this ${target.type}` : DENIED_MESSAGE, 'success');
  }

  function setFollow(shouldFollow: boolean) {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    mutation.mutate(shouldFollow, {
      onSuccess: shouldFollow ? confirmFollow : undefined,
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });
  }

  return { isFollowing, toggleFollow: () => requireSignIn(() => setFollow(!isFollowing)) };
}
