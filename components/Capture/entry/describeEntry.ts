import type { ConsoleButtonTone } from '@/components/Capture/controls/ConsoleButton';
import type {
  Entry,
  EntryEvent,
  FreeThrowEntry,
  Prompt,
  ShotEntry,
  Stat,
  StatEntry,
  StatVariant,
} from '@/store/entry/types';

type EntryOption = {
  label: string;
  event: EntryEvent;
  tone?: ConsoleButtonTone;
  isSelected?: boolean;
};

export type EntryDescription = { message: string; options: EntryOption[] };

const CANCEL: EntryOption = { label: 'Cancel', event: { type: 'cancelled' } };
const DONE: EntryOption = { label: 'Done', event: { type: 'cancelled' } };
const RESULTS: EntryOption[] = [
  { label: 'Made', event: { type: 'resultTapped', isMade: true }, tone: 'made' },
  { label: 'Miss', event: { type: 'resultTapped', isMade: false }, tone: 'outline' },
];

const PROMPT_MESSAGES: Record<Prompt['kind'], string> = {
  assist: 'Assist? Tap the passer, or carry on.',
  rebound: 'Rebound? Tap who got it, or carry on.',
  steal: 'Stolen? Tap who took it, or carry on.',
  turnover: 'Turnover? Tap who lost it, or carry on.',
  charge: 'Charge? Tap who took it, or carry on.',
  offensiveFoul: 'Offensive foul? Tap who fouled, or carry on.',
};

const STAT_MESSAGES: Record<Stat, string> = {
  rebound: 'Who got the rebound?',
  assist: 'Who made the assist?',
  steal: 'Who stole it?',
  block: 'Who blocked it?',
  turnover: 'Who lost the ball?',
  foul: 'Who fouled?',
  charge: 'Who took the charge?',
  deflection: 'Who deflected it?',
};

const STAT_VARIANTS: Partial<Record<Stat, StatVariant[]>> = {
  foul: ['offensive', 'technical'],
  rebound: ['offensive'],
};
const VARIANT_LABELS = { offensive: 'Offensive', technical: 'Technical' };

function describeShot({ value }: ShotEntry, shooterName: string | null): EntryDescription {
  if (shooterName) {
    return { message: `${shooterName}, ${value}\u2011pointer`, options: [...RESULTS, CANCEL] };
  }
  const label = `Make it a ${value === 2 ? 3 : 2}`;
  return {
    message: `${value}-pointer. Who shot it?`,
    options: [{ label, event: { type: 'shotValueToggled' } }, CANCEL],
  };
}

function describeFreeThrow(entry: FreeThrowEntry, shooterName: string | null): EntryDescription {
  const options = shooterName ? [...RESULTS, DONE] : [entry.shooter ? DONE : CANCEL];
  if (entry.isReboundOpen) return { message: 'Next attempt, or tap the rebounder.', options };
  if (shooterName) return { message: `${shooterName} at the line`, options };
  const message = entry.shooter
    ? 'Tap the next free throw, or carry on.'
    : 'Free throw. Who shot it?';
  return { message, options };
}

function describeStat({ stat, variant }: StatEntry): EntryDescription {
  const variantOptions = (STAT_VARIANTS[stat] ?? []).map((option): EntryOption => ({
    label: VARIANT_LABELS[option],
    event: { type: 'variantToggled', variant: option },
    isSelected: option === variant,
  }));
  return { message: STAT_MESSAGES[stat], options: [...variantOptions, CANCEL] };
}

/**
 * Returns what the prompt bar shows for `entry`, or null when nothing is pending. `shooterName`
 * is given on layouts whose Made and Miss buttons are in the bar.
 */
export function describeEntry(entry: Entry, shooterName: string | null): EntryDescription | null {
  switch (entry.mode) {
    case 'idle':
      return null;
    case 'hint':
      return { message: 'First tap the court or a stat, then the player.', options: [] };
    case 'prompt':
      return { message: PROMPT_MESSAGES[entry.prompt.kind], options: [] };
    case 'shot':
      return describeShot(entry, shooterName);
    case 'freeThrow':
      return describeFreeThrow(entry, shooterName);
    case 'stat':
      return describeStat(entry);
  }
}
