import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useApiClient } from '@/contexts/ApiClientContext';
import { PlayQueueContext } from '@/contexts/PlayQueueContext';
import { useBeforeSignOut, useSession, useSessionStore } from '@/contexts/SessionContext';
import { useAssignedGames } from '@/hooks/Scoring/useAssignedGames';
import { PlayQueue } from '@/services/playQueue/PlayQueue';
import { RetryingTask } from '@/services/playQueue/RetryingTask';
import { createTransport } from '@/services/playQueue/transport';

/** Loads each user's queue once. It outlives a sign-out, because it may hold unwritten plays. */
function useLoadedQueue(userId: string | undefined) {
  const api = useApiClient();
  const sessionStore = useSessionStore();
  const [queuesByUserId, setQueuesByUserId] = useState<Record<string, PlayQueue>>({});
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const queue = (userId && queuesByUserId[userId]) || null;

  useEffect(() => {
    if (!userId || queue) return;
    const dependencies = {
      userId,
      storage: AsyncStorage,
      transport: createTransport(api, sessionStore, userId),
      getDeviceTime: () => Date.now(),
      createId: randomUUID,
    };
    const loadTask = new RetryingTask(async () => {
      const loadedQueue = await PlayQueue.load(dependencies).catch(() => null);
      setHasLoadFailed(loadedQueue === null);
      if (loadedQueue) setQueuesByUserId((queues) => ({ [userId]: loadedQueue, ...queues }));
      return loadedQueue !== null;
    });
    void loadTask.run();
    return () => loadTask.cancelTimer();
  }, [api, sessionStore, userId, queue]);

  return { queue, hasLoadFailed };
}

function AssignedGamesPrefetcher() {
  useAssignedGames();
  return null;
}

/** Runs the signed-in user's play queue, so that it drains on any screen. */
export function PlayQueueProvider({ children }: PropsWithChildren) {
  const { status, user } = useSession();
  const state = useLoadedQueue(user?.id);
  const { queue } = state;

  useBeforeSignOut(async () => queue?.prepareSignOut());

  // `status` restarts the queue, so that it sends at once after a new sign-in.
  useEffect(() => {
    if (!queue) return;
    queue.start();
    const syncGames = () => void queue.syncGames();
    const unsubscribers = [onlineManager.subscribe(syncGames), focusManager.subscribe(syncGames)];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      queue.stop();
    };
  }, [queue, status]);

  return (
    <PlayQueueContext value={state}>
      <AssignedGamesPrefetcher />
      {children}
    </PlayQueueContext>
  );
}
