/** The coach plan, in the store's own wording and currency. */
export type Plan = { name: string; price: string; period: string; renewalTerms: string };

/** The store's record of a subscription. Only the server turns its receipt into access. */
export type StoreEntitlement = { coachActive: boolean; expiresAt: string; receipt: string };

export type Billing = {
  /** Resolves to null when nothing is for sale. */
  getPlan(): Promise<Plan | null>;
  /** Resolves to null when the user cancels. */
  purchase(): Promise<StoreEntitlement | null>;
  /** Asks the store for earlier purchases. Resolves to null when there are none. */
  restore(): Promise<StoreEntitlement | null>;
  /** Reads what the store last reported, without prompting the user. */
  entitlement(): Promise<StoreEntitlement | null>;
};

/** Production's Billing until it has a vendor. */
export const unconfiguredBilling: Billing = {
  getPlan: async () => null,
  purchase: async () => null,
  restore: async () => null,
  entitlement: async () => null,
};
