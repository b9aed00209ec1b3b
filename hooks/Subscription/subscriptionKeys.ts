export const subscriptionKeys = {
  status: ['subscription', 'status'] as const,
  plan: ['subscription', 'plan'] as const,
};
