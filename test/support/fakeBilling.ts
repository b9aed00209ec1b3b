import { randomUUID } from 'expo-crypto';

import type { Billing, Plan, StoreEntitlement } from '@/services/billing';

const YEAR_MS = 365 * 86_400_000;

export const FAKE_PLAN: Plan = {
  name: 'Tallyhoop Coach',
  price: '$29.99',
  period: 'year',
  renewalTerms: 'Renews every year until you cancel. This is a test purchase, and costs nothing.',
};

/** A store in memory. The development server's receipt verifier accepts its receipts. */
export function createFakeBilling(): Billing & { expire(): void } {
  const subscriptionId = randomUUID();
  let entitlement: StoreEntitlement | null = null;

  function setExpiry(offsetMs: number): StoreEntitlement {
    const expiresAt = new Date(Date.now() + offsetMs).toISOString();
    const receipt = JSON.stringify({ subscriptionId, expiresAt });
    entitlement = { coachActive: offsetMs > 0, expiresAt, receipt };
    return entitlement;
  }

  return {
    getPlan: async () => FAKE_PLAN,
    purchase: async () => setExpiry(YEAR_MS),
    restore: async () => entitlement,
    entitlement: async () => entitlement,
    expire: () => void setExpiry(-1000),
  };
}
