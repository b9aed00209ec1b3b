import { router } from 'expo-router';
import { use, useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { SignInGate } from '@/components/SignIn/SignInGate';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { StateView } from '@/components/ui/StateView';
import { GameQueueContext, PlayQueueContext } from '@/contexts/PlayQueueContext';
import { useSession } from '@/contexts/SessionContext';
import type { ApiError } from '@/services/apiError';
import type { GameQueue } from '@/services/playQueue/GameQueue';
import { isRefusal, isUnsent } from '@/services/playQueue/outbox';

function UnavailableState({ error, onRetry }: { error: ApiError; onRetry: () => void }) {
  if (!isRefusal(error)) {
    return (
      <StateView
        icon="cloud-offline-outline"
        title="This game isn’t on this device yet"
        message={
          error.kind === 'network'
            ? 'Connect once to download its rosters. After that you can score it offline.'
            : error.message
        }
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (error.status === 403) {
    return (
      <StateView
        icon="lock-closed-outline"
        title="You’re not a scorer for this game"
        message="Ask its organizer to add you, or for a scorer code."
        action={{ label: 'Enter a scorer code', onPress: () => router.replace('/join') }}
      />
    );
  }
  return <StateView icon="basketball-outline" title="This game is no longer available" />;
}

function GateScreen({ children }: PropsWithChildren) {
  return (
    <Screen title="Score game">
      <SignInGate
        icon="basketball-outline"
        title="Sign in to score"
        message="Only this game’s scorers can record its plays."
      >
        {children}
      </SignInGate>
    </Screen>
  );
}

function WatchedGame({ gameQueue, children }: PropsWithChildren<{ gameQueue: GameQueue }>) {
  const { state } = gameQueue.store;
  // A refused game stays open while it has unsent plays, so that the scorer can review them.
  const isAvailable = useStore(
    state,
    ({ record, syncError }) =>
      record.game !== null && (!isRefusal(syncError) || record.outbox.some(isUnsent)),
  );
  const error = useStore(state, ({ syncError }) => (isAvailable ? null : syncError));

  useEffect(() => gameQueue.sync.watch(), [gameQueue]);

  if (isAvailable) return <GameQueueContext value={gameQueue}>{children}</GameQueueContext>;
  return (
    <GateScreen>
      {error ? (
        <UnavailableState error={error} onRetry={() => void gameQueue.sync.run()} />
      ) : (
        <SkeletonList hasGutter />
      )}
    </GateScreen>
  );
}

/** Renders its children once the game is on the device, also offline or with an expired session. */
export function LocalGameGate({ gameId, children }: PropsWithChildren<{ gameId: string }>) {
  const { queue, hasLoadFailed } = use(PlayQueueContext);
  const { user } = useSession();
  if (queue) {
    return (
      <WatchedGame key={`${user?.id}/${gameId}`} gameQueue={queue.getGame(gameId)}>
        {children}
      </WatchedGame>
    );
  }
  return (
    <GateScreen>
      {hasLoadFailed ? (
        <StateView
          icon="alert-circle-outline"
          title="Can’t open this device’s storage"
          message="Free up some space. Tallyhoop keeps trying, and nothing has been deleted."
        />
      ) : (
        <SkeletonList hasGutter />
      )}
    </GateScreen>
  );
}
