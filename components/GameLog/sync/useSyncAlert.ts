import { useSession } from '@/contexts/SessionContext';
import { useGameQueue, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { isRefusal } from '@/services/playQueue/outbox';

import { describeSync } from './describeSync';

type SyncAlertContent = {
  tone: 'warning' | 'error';
  message: string;
  action: { label: string; onPress: () => void };
};

/** A sync problem that does not pass by itself. `openSheet` opens the SyncSheet. */
export function useSyncAlert(openSheet: () => void): SyncAlertContent | null {
  const gameQueue = useGameQueue();
  const { requireSignIn } = useSession();
  // Selected narrowly, because `sync` itself changes with every play that is recorded or sent.
  const saveFailure = useLocalGame(({ sync }) =>
    sync.state === 'saveFailed' ? describeSync(sync).explanation : null,
  );
  const isSignInRequired = useLocalGame(({ sync }) => sync.state === 'signInRequired');
  const refusal = useLocalGame(({ syncError }) =>
    isRefusal(syncError) ? syncError.message : null,
  );
  const isRetired = useLocalGame(({ devices, deviceId }) =>
    devices.some((device) => device.deviceId === deviceId && device.isRetired),
  );

  if (saveFailure) {
    const action = { label: 'Try again', onPress: () => void gameQueue.store.saveRecord() };
    return { tone: 'error', message: saveFailure, action };
  }
  if (isSignInRequired) {
    const message = 'Your sign-in has run out. Plays are saved here until you sign in again.';
    return { tone: 'warning', message, action: { label: 'Sign in', onPress: requireSignIn } };
  }
  const action = { label: 'Details', onPress: openSheet };
  if (isRetired) {
    const message = 'Another device took over. Plays from this one are held for review.';
    return { tone: 'error', message, action };
  }
  return refusal ? { tone: 'error', message: refusal, action } : null;
}
