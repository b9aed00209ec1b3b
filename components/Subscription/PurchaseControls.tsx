import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/tokens';
import { usePurchase, type PurchaseAction } from '@/hooks/Subscription/useSubscription';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/apiError';
import type { Plan } from '@/services/billing';

type PurchaseControlsProps = { plan: Plan; isSubscribed: boolean; onSubscribed: () => void };

export function PurchaseControls({ plan, isSubscribed, onSubscribed }: PurchaseControlsProps) {
  const purchase = usePurchase();
  const isOnline = useIsOnline();

  function getButtonProps(action: PurchaseAction) {
    const isBusy = purchase.isPending && purchase.variables === action;
    return {
      isBusy,
      disabled: !isOnline || (purchase.isPending && !isBusy),
      onPress: () =>
        purchase.mutate(action, { onSuccess: (isActive) => isActive && onSubscribed() }),
    };
  }

  return (
    <View style={styles.controls}>
      {purchase.error && (
        <Notice
          tone="error"
          message={`${getErrorMessage(purchase.error)} If you were charged, use Restore purchase.`}
        />
      )}
      {purchase.variables === 'restore' && purchase.data === false && (
        <Notice message="Your store account has no active subscription to restore." />
      )}
      {!isSubscribed && (
        <>
          <Button
            label={`Subscribe for ${plan.price} a ${plan.period}`}
            {...getButtonProps('purchase')}
          />
          <Button variant="text" label="Restore purchase" {...getButtonProps('restore')} />
        </>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {plan.renewalTerms} Manage or cancel your subscription in your store account.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
