import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';
import { useSession } from '@/contexts/SessionContext';
import { useGameQueue, useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { isRefusal } from '@/services/playQueue/outbox';

import { describeSync } from './sync/describeSync';
import { SyncSheet } from './SyncSheet';

function useAlert(openSheet: () => void): Parameters<typeof Notice>[0] | null {
  const gameQueue = useGameQueue();
  const { requireSignIn } = useSession();
  const sync = useLocalGame((game) => game.sync);
  const refusal = useLocalGame(({ syncError }) =>
    isRefusal(syncError) ? syncError.message : null,
  );
  const isRetired = useLocalGame(({ devices, deviceId }) =>
    devices.some((device) => device.deviceId === deviceId && device.isRetired),
  );

  if (sync.state === 'saveFailed') {
    const action = { label: 'Try again', onPress: () => void gameQueue.store.saveRecord() };
    return { tone: 'error', message: describeSync(sync).explanation, action };
  }
  if (sync.state === 'signInRequired') {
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

/** A banner for the problems that do not pass by themselves. */
export function SyncAlert() {
  const [isOpen, setIsOpen] = useState(false);
  const alert = useAlert(() => setIsOpen(true));
  return (
    <>
      {alert && (
        <View style={styles.alert}>
          <Notice {...alert} />
        </View>
      )}
      <SyncSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  alert: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
