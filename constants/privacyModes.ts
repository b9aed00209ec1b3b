import type { Schema } from '@/types/api';

/** Ordered from the loosest to the strictest. */
export const PRIVACY_MODES = ['default', 'jersey_only', 'hidden'] as const;

export const PRIVACY_MODE_LABELS: Record<Schema<'PrivacyMode'>, string> = {
  default: 'Name',
  jersey_only: 'Jersey only',
  hidden: 'Hidden',
};

export const PRIVACY_MODE_DESCRIPTIONS: Record<Schema<'PrivacyMode'>, string> = {
  default:
    'First name, last initial, jersey and stats are public. An event can choose to publish full names.',
  jersey_only: 'Only the jersey number and stats are public. The name never appears.',
  hidden:
    'No name, number, stat line or player page. Their plays read “Player” and count in team totals.',
};
