import { useExportVerifiedCopy } from '@/hooks/Sheets/useSheetMutations';
import { useSubscription } from '@/hooks/Subscription/useSubscription';
import type { StatSheet } from '@/services/api/sheets';
import { hasErrorStatus } from '@/services/apiError';
import type { Schema } from '@/types/api';
import { formatCount } from '@/utils/formatCount';

import { DownloadRow } from './DownloadRow';

type VerifiedCopyRowProps = { sheet: StatSheet; onQuotaExceeded: () => void };

function describeExport(subscription: Schema<'Subscription'> | undefined): string {
  const benefit = 'With a code that anyone can check';
  if (!subscription || subscription.entitlement.coachActive) return benefit;
  const { limit, usedCount } = subscription.quota;
  return `${benefit}\n${formatCount(limit - usedCount, 'free export')} left this season`;
}

export function VerifiedCopyRow({ sheet, onQuotaExceeded }: VerifiedCopyRowProps) {
  const subscription = useSubscription().data;
  const { mutate, isPending, error } = useExportVerifiedCopy();
  const text = sheet.verifiedCopy
    ? { title: 'Verified copy', description: 'Already exported, so it’s free to open again' }
    : { title: 'Export verified copy', description: describeExport(subscription) };

  function exportCopy() {
    mutate(sheet.id, { onError: (failure) => hasErrorStatus(failure, 402) && onQuotaExceeded() });
  }

  return (
    <DownloadRow
      {...text}
      icon="shield-checkmark-outline"
      isBusy={isPending}
      error={error}
      onPress={exportCopy}
    />
  );
}
