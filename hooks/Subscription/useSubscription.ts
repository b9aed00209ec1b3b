import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useApiClient } from '@/contexts/ApiClientContext';
import { useServices } from '@/contexts/ServicesContext';
import { fetchSubscription, submitReceipt } from '@/services/api/subscription';
import type { Billing } from '@/services/billing';

import { subscriptionKeys } from './subscriptionKeys';

export type PurchaseAction = 'purchase' | 'restore';

/**
 * Passes a renewal or an expiry on to the server. An account that never subscribed is left alone,
 * because the store's purchase may belong to another account on this device.
 */
async function syncSubscription(api: AxiosInstance, billing: Billing) {
  const subscription = await fetchSubscription(api);
  const { expiresAt } = subscription.entitlement;
  if (!expiresAt) return subscription;
  try {
    const stored = await billing.entitlement();
    const hasChanged = stored && Date.parse(stored.expiresAt) !== Date.parse(expiresAt);
    return hasChanged ? await submitReceipt(api, { receipt: stored.receipt }) : subscription;
  } catch {
    // The server's record still decides access, and the next refetch tries again.
    return subscription;
  }
}

export function useSubscription() {
  const api = useApiClient();
  const { billing } = useServices();
  return useQuery({
    queryKey: subscriptionKeys.status,
    queryFn: () => syncSubscription(api, billing),
    meta: { persist: true },
  });
}

export function usePlan() {
  const { billing } = useServices();
  return useQuery({ queryKey: subscriptionKeys.plan, queryFn: () => billing.getPlan() });
}

/** Resolves to whether the user now subscribes. */
export function usePurchase() {
  const api = useApiClient();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(action: PurchaseAction) {
      const stored = await billing[action]();
      if (!stored?.coachActive) return false;
      const subscription = await submitReceipt(api, { receipt: stored.receipt });
      await queryClient.cancelQueries({ queryKey: subscriptionKeys.status });
      queryClient.setQueryData(subscriptionKeys.status, subscription);
      return subscription.entitlement.coachActive;
    },
  });
}
