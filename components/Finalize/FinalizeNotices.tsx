import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncSheet } from '@/components/GameLog/SyncSheet';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';
import { useSession } from '@/contexts/SessionContext';
import { useLocalGame } from '@/hooks/Scoring/useLocalGame';
import { useOtherDevices, type OtherDevice } from '@/hooks/Scoring/useOtherDevices';
import {
  getFinalizeBlockers,
  getLastPeriod,
  type FinalizeBlocker,
} from '@/services/playQueue/finalize';
import type { LocalGame } from '@/services/playQueue/types';
import { formatCount } from '@/utils/formatCount';
import { getPeriodName } from '@/utils/periods';

function describeBlocker(blocker: FinalizeBlocker, { sync, syncError }: LocalGame): string {
  const { pendingCount, unsavedCount, rejectedCount } = sync;
  const unsentCount = pendingCount + unsavedCount;
  switch (blocker) {
    case 'notStarted':
      return 'This game hasn’t started. Record a play before you finalize.';
    case 'unsentPlays':
      return `${unsentCount > 0 ? formatCount(unsentCount, 'play') : 'Your latest change'} must be sent before you finalize.`;
    case 'needsReview':
      return `${formatCount(rejectedCount, 'play')} must be resent or set aside before you finalize.`;
    case 'signInRequired':
      return 'Your sign-in has run out. Sign in again to finalize.';
    case 'offline':
      return syncError?.kind === 'api'
        ? syncError.message
        : 'Finalizing needs a connection. Your plays are safe on this device.';
  }
}

/** Reasons to look again, none of which prevents finalizing. */
function listWarnings({ teams, rules, activePlays }: LocalGame, devices: OtherDevice[]): string[] {
  if (activePlays.length === 0) return [];
  const { period } = getLastPeriod(activePlays);
  const points = teams.home.totals.points;
  const isTied = points === teams.away.totals.points;
  const staleDevices = devices.filter((device) => !device.isRecent && !device.isRetired);
  return [
    ...(isTied
      ? [`The score is tied at ${points}. Go back to play overtime, or finalize it as a tie.`]
      : []),
    ...(period < rules.periods
      ? [
          `Plays stop in the ${getPeriodName(period, rules.periods)}. Finalizing ends the game early.`,
        ]
      : []),
    ...staleDevices.map(
      ({ name, lastSyncText }) =>
        `${name} last synced ${lastSyncText}, and may have plays that aren’t counted here.`,
    ),
  ];
}

export function FinalizeNotices() {
  const localGame = useLocalGame((game) => game);
  const { requireSignIn } = useSession();
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const warnings = listWarnings(localGame, useOtherDevices());
  const blockers = getFinalizeBlockers(localGame);
  const actions: Partial<Record<FinalizeBlocker, { label: string; onPress: () => void }>> = {
    needsReview: { label: 'Review', onPress: () => setIsReviewOpen(true) },
    signInRequired: { label: 'Sign in', onPress: requireSignIn },
  };
  return (
    <>
      {blockers.length + warnings.length > 0 && (
        <View style={styles.notices}>
          {blockers.map((blocker) => (
            <Notice
              key={blocker}
              tone="error"
              message={describeBlocker(blocker, localGame)}
              action={actions[blocker]}
            />
          ))}
          {warnings.map((message, index) => (
            <Notice key={index} tone="warning" message={message} />
          ))}
        </View>
      )}
      <SyncSheet isOpen={isReviewOpen} onClose={() => setIsReviewOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
