import { SignInGate } from '@/components/SignIn/SignInGate';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { FORM_MAX_WIDTH } from '@/constants/tokens';
import { usePlan, useSubscription } from '@/hooks/Subscription/useSubscription';

import { SubscriptionDetails } from './SubscriptionDetails';

const SKELETON = <SkeletonList rowCount={2} rowHeight={200} />;

function Subscription() {
  const subscriptionQuery = useSubscription();
  const planQuery = usePlan();
  return (
    <ScreenScrollView maxWidth={FORM_MAX_WIDTH}>
      <QueryState query={subscriptionQuery} skeleton={SKELETON}>
        {(subscription) => (
          <QueryState query={planQuery} skeleton={SKELETON}>
            {(plan) => <SubscriptionDetails subscription={subscription} plan={plan} />}
          </QueryState>
        )}
      </QueryState>
    </ScreenScrollView>
  );
}

export function SubscriptionScreen() {
  return (
    <Screen title="Subscription">
      <SignInGate
        icon="ribbon-outline"
        title="For coaches"
        message="Sign in to see your verified exports and the coach subscription."
      >
        <Subscription />
      </SignInGate>
    </Screen>
  );
}
