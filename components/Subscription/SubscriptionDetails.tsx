import { useLocalSearchParams } from 'expo-router';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useExportVerifiedCopy } from '@/hooks/Sheets/useSheetMutations';
import { getErrorMessage } from '@/services/apiError';
import type { Plan } from '@/services/billing';
import { showToast } from '@/store/toastStore';
import type { Schema } from '@/types/api';
import { goBack } from '@/utils/navigation';
import { formatLongDate } from '@/utils/scheduleDates';

import { PlanCard } from './PlanCard';
import { PurchaseControls } from './PurchaseControls';
import { QuotaMeter } from './QuotaMeter';

type Entitlement = Schema<'CoachEntitlement'>;
type SubscriptionDetailsProps = { subscription: Schema<'Subscription'>; plan: Plan | null };

function describePlan({ coachActive, expiresAt }: Entitlement, plan: Plan | null) {
  if (coachActive && expiresAt) {
    return { headline: 'Active', detail: `Paid through ${formatLongDate(expiresAt)}` };
  }
  if (plan) return { headline: plan.price, detail: `a ${plan.period}` };
  return { headline: 'Coming soon', detail: 'Purchases are not available yet' };
}

export function SubscriptionDetails({ subscription, plan }: SubscriptionDetailsProps) {
  const { entitlement, quota } = subscription;
  // Set when the quota blocked an export, which continues after the purchase.
  const { blockedSheetId } = useLocalSearchParams<{ blockedSheetId?: string }>();
  const exportCopy = useExportVerifiedCopy();

  function continueExport() {
    if (blockedSheetId) exportCopy.mutate(blockedSheetId, { onSuccess: goBack });
  }

  function completePurchase() {
    showToast('Your subscription is active', 'success');
    continueExport();
  }

  return (
    <>
      {blockedSheetId && !entitlement.coachActive && (
        <Notice
          tone="warning"
          message={`You’ve used all ${quota.limit} free verified exports this season.`}
        />
      )}
      {exportCopy.isPending && <Notice message="Exporting your verified copy…" />}
      {exportCopy.error && (
        <Notice
          tone="error"
          message={`The export didn’t finish. ${getErrorMessage(exportCopy.error)}`}
          action={{ label: 'Try again', onPress: continueExport }}
        />
      )}
      {entitlement.expiresAt && !entitlement.coachActive && (
        <Notice message={`Your subscription ended on ${formatLongDate(entitlement.expiresAt)}.`} />
      )}
      <PlanCard name={plan?.name ?? 'Coach plan'} {...describePlan(entitlement, plan)} />
      {plan && (
        <PurchaseControls
          plan={plan}
          isSubscribed={entitlement.coachActive}
          onSubscribed={completePurchase}
        />
      )}
      {!entitlement.coachActive && <QuotaMeter quota={quota} />}
      <ListGroup>
        <ListRow
          icon="heart-outline"
          title="Always free"
          description="Scoring, live box scores, career stats, e-mailed sheets and CSV files"
        />
      </ListGroup>
    </>
  );
}
