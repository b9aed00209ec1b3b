import { router } from 'expo-router';

import { QuotaMeter } from '@/components/Subscription/QuotaMeter';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { useSubscription } from '@/hooks/Subscription/useSubscription';

function openSubscription() {
  router.push('/subscription');
}

export function ExportAllowance() {
  const { data: subscription, isLoading } = useSubscription();
  if (!subscription) return isLoading ? <Skeleton height={96} /> : null;
  if (subscription.entitlement.coachActive) {
    return (
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title="Unlimited verified exports"
          description="Your subscription is active"
          onPress={openSubscription}
        />
      </ListGroup>
    );
  }
  return (
    <Touchable accessibilityHint="Opens Subscription" onPress={openSubscription}>
      <QuotaMeter quota={subscription.quota} />
    </Touchable>
  );
}
