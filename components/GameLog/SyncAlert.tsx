import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';

import { useSyncAlert } from './sync/useSyncAlert';
import { SyncSheet } from './SyncSheet';

/** The sync alert as a banner. The console shows it in the prompt bar, so that no button moves. */
export function SyncAlert() {
  const [isOpen, setIsOpen] = useState(false);
  const alert = useSyncAlert(() => setIsOpen(true));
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
