import { router } from 'expo-router';

import { AlertsBell } from '@/components/Alerts/AlertsBell';
import { SignInGate } from '@/components/SignIn/SignInGate';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

import { FollowedGames } from './FollowedGames';

export function FollowingScreen() {
  const actions = (
    <>
      <IconButton
        icon="options-outline"
        label="Alert settings"
        onPress={() => router.push('/alert-settings')}
      />
      <AlertsBell />
    </>
  );
  return (
    <Screen isTabRoot title="Following" actions={actions}>
      <SignInGate
        icon="star-outline"
        title="Never miss a game"
        message="Follow teams, games and events to keep them here and hear about tip-offs and finals."
      >
        <FollowedGames />
      </SignInGate>
    </Screen>
  );
}
