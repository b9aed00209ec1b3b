import { router } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';

export function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <StateView
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be mistyped or out of date. Ask the sender for a new one."
        action={{ label: 'See live games', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
