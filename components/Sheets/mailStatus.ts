import type { StatSheet } from '@/services/api/sheets';

export const DELIVERY_CHIPS = {
  failedTo: { label: 'Not delivered', tone: 'red', icon: 'alert-circle' },
  pendingTo: { label: 'Sending', tone: 'yellow', icon: 'time-outline' },
  sentTo: { label: 'Sent', tone: 'green', icon: 'checkmark-circle' },
} as const;

/** The fields of a sheet that list addresses, the most urgent first. */
export const DELIVERY_FIELDS = Object.keys(DELIVERY_CHIPS) as (keyof typeof DELIVERY_CHIPS)[];

/** Null for a team without coach addresses. */
export function getMailChip(sheet: StatSheet) {
  const field = DELIVERY_FIELDS.find((name) => sheet[name].length > 0);
  return field ? DELIVERY_CHIPS[field] : null;
}
