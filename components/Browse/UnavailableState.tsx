import { router } from 'expo-router';

import { StateView } from '@/components/ui/StateView';

/** What a link to something deleted, or to a hidden player, opens. */
export function UnavailableState({ noun }: { noun: 'game' | 'team' | 'player' }) {
  return (
    <StateView
      icon="basketball-outline"
      title={`This ${noun} is no longer available`}
      message="The page was removed, or the link is incomplete."
      action={{ label: 'See live games', onPress: () => router.dismissTo('/') }}
    />
  );
}
