import type { IconName } from '@/components/ui/Icon';
import type { SyncStatus } from '@/services/playQueue/types';
import { formatCount } from '@/utils/formatCount';

export type SyncDescription = {
  icon: IconName;
  color: 'green' | 'yellow' | 'red';
  label: string;
  /** Fits a 64 pt button. */
  shortLabel: string;
  explanation: string;
};

function describeSaved(count: number): string {
  if (count === 0) return 'You can keep scoring: plays are saved on this device';
  return `${formatCount(count, 'play')} ${count === 1 ? 'is' : 'are'} saved on this device`;
}

export function describeSync(status: SyncStatus): SyncDescription {
  const { pendingCount, rejectedCount, unsavedCount } = status;
  const savedSuffix = pendingCount > 0 ? ` · ${pendingCount} saved` : '';
  switch (status.state) {
    case 'sent':
      return {
        icon: 'cloud-done-outline',
        color: 'green',
        label: 'All plays sent',
        shortLabel: 'Sent',
        explanation: 'Tallyhoop has every play that counts from this device.',
      };
    case 'sending':
      return {
        icon: 'cloud-upload-outline',
        color: 'yellow',
        label: `Sending ${pendingCount}`,
        shortLabel: `${pendingCount} saved`,
        explanation: `${describeSaved(pendingCount)} and on the way.`,
      };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        color: 'yellow',
        label: `Offline${savedSuffix}`,
        shortLabel: pendingCount > 0 ? `${pendingCount} saved` : 'Offline',
        explanation: `${describeSaved(pendingCount)} and will be sent when the connection returns.`,
      };
    case 'signInRequired':
      return {
        icon: 'log-in-outline',
        color: 'yellow',
        label: `Sign in${savedSuffix}`,
        shortLabel: 'Sign in',
        explanation: `${describeSaved(pendingCount)} and will be sent when you sign in again.`,
      };
    case 'needsReview':
      return {
        icon: 'alert-circle-outline',
        color: 'red',
        label: `Needs review · ${rejectedCount}`,
        shortLabel: 'Review',
        explanation: `Tallyhoop didn’t accept ${formatCount(rejectedCount, 'play')}. Nothing was deleted, and the score leaves ${rejectedCount === 1 ? 'it' : 'them'} out.`,
      };
    case 'saveFailed':
      return {
        icon: 'warning-outline',
        color: 'red',
        label: 'Not saved',
        shortLabel: 'Not saved',
        explanation: `This device couldn’t save ${unsavedCount > 0 ? formatCount(unsavedCount, 'play') : 'your last change'}. Keep the app open and free up some storage.`,
      };
  }
}
