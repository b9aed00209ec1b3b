import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSetFollow } from '@/hooks/Following/useFollowMutations';
import type { Follow } from '@/services/api/follows';
import { getErrorMessage } from '@/services/apiError';
import { getFollowName } from '@/utils/follows';

import { AlertToggleList } from './AlertToggleList';

export function FollowAlertsSheet({ follow, onClose }: { follow: Follow; onClose: () => void }) {
  const target = { type: follow.targetType, id: follow.targetId };
  const setFollow = useSetFollow(target);
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={getFollowName(follow)}
      subtitle={`Alerts for this ${target.type}`}
    >
      <AlertToggleList savedToggles={follow.alerts} target={target} />
      {setFollow.error && <Notice tone="error" message={getErrorMessage(setFollow.error)} />}
      <Button
        variant="outline"
        label="Unfollow"
        isBusy={setFollow.isPending}
        onPress={() => setFollow.mutate(false)}
      />
    </Sheet>
  );
}
