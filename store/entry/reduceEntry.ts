import { getShotValue } from '@/utils/court';

import { isAfterFreeThrow } from './recentPlays';
import { recordFieldGoal, recordFreeThrow, recordRebound } from './shots';
import { answerPrompt, getPromptEntry, getResumablePrompt, recordStat } from './stats';
import { buildDraft, isSelectedShooter } from './targets';
import type {
  Entry,
  EntryContext,
  EntryEvent,
  FreeThrowEntry,
  Stat,
  StatEntry,
  Target,
  Transition,
} from './types';

type EventOf<Type> = Extract<EntryEvent, { type: Type }>;

export const IDLE_ENTRY: Entry = { mode: 'idle' };
const HINT: Transition = { entry: { mode: 'hint' }, isRefused: true };

/** Whether `entry` is an offer that lapses by itself, as opposed to a play in progress. */
export function canExpire(entry: Entry): boolean {
  if (entry.mode === 'freeThrow') return entry.isReboundOpen;
  return entry.mode === 'prompt' || entry.mode === 'hint';
}

function tapTargetDuringFreeThrows(
  entry: FreeThrowEntry,
  target: Target,
  context: EntryContext,
): Transition {
  const { shooter } = entry;
  // The shooter is tapped again for the next attempt. Their own rebound takes the Rebound button.
  if (isSelectedShooter(entry, target)) return { entry };
  if (entry.isReboundOpen) return recordRebound(target, target.side === shooter?.side, context);
  const isLateRebounder =
    shooter && shooter.side !== target.side && isAfterFreeThrow(shooter.side, context);
  return isLateRebounder ? HINT : { entry: { ...entry, shooter: target } };
}

function tapTarget(entry: Entry, target: Target, context: EntryContext): Transition {
  switch (entry.mode) {
    case 'idle':
    case 'hint':
      return HINT;
    case 'shot':
      return { entry: { ...entry, shooter: target } };
    case 'freeThrow':
      return tapTargetDuringFreeThrows(entry, target, context);
    case 'stat':
      return recordStat(entry, target, context);
    case 'prompt':
      return answerPrompt(entry.prompt, target, context);
  }
}

function tapResult(entry: Entry, event: EventOf<'resultTapped'>, context: EntryContext) {
  if (entry.mode !== 'shot' && entry.mode !== 'freeThrow') return { entry, isRefused: true };
  const shooter = event.target ?? entry.shooter;
  if (!shooter) return { entry, isRefused: true };
  const attempt = { shooter, isMade: event.isMade };
  return entry.mode === 'shot'
    ? recordFieldGoal(entry, attempt, context)
    : recordFreeThrow(attempt, context);
}

function startStat(entry: Entry, stat: Stat): StatEntry {
  return { mode: 'stat', stat, variant: null, suspendedPrompt: getResumablePrompt(entry, stat) };
}

function tapQuickPlay(entry: Entry, event: EventOf<'quickPlayTapped'>, context: EntryContext) {
  const target = { side: event.side, playerId: null };
  if (event.playType !== 'foul') {
    return { entry: IDLE_ENTRY, drafts: [buildDraft(event.playType, target, context)] };
  }
  const isFoulSelected = entry.mode === 'stat' && entry.stat === 'foul';
  return recordStat(isFoulSelected ? entry : startStat(entry, 'foul'), target, context);
}

function cancelEntry(entry: Entry): Entry {
  return getPromptEntry(entry.mode === 'stat' ? entry.suspendedPrompt : null);
}

function selectStat(entry: Entry, stat: Stat): Entry {
  const isSelected = entry.mode === 'stat' && entry.stat === stat;
  return isSelected ? cancelEntry(entry) : startStat(entry, stat);
}

/** Ends any offer, but keeps Free throw selected for the next attempt. */
function closeOffer(entry: Entry): Entry {
  return entry.mode === 'freeThrow' ? { ...entry, isReboundOpen: false } : IDLE_ENTRY;
}

/** Returns the entry that follows a tap, and the plays that the tap completes. */
export function reduceEntry(entry: Entry, event: EntryEvent, context: EntryContext): Transition {
  switch (event.type) {
    case 'courtTapped': {
      const value = getShotValue(event.location, context.arc);
      const shooter = entry.mode === 'shot' ? entry.shooter : null;
      return { entry: { mode: 'shot', location: event.location, value, shooter } };
    }
    case 'unlocatedShotSelected':
      return { entry: { mode: 'shot', location: null, value: event.value, shooter: null } };
    case 'shotValueToggled':
      if (entry.mode !== 'shot') return { entry };
      return { entry: { ...entry, value: entry.value === 2 ? 3 : 2 } };
    case 'freeThrowSelected':
      // Not a toggle: a scorer who taps Free throw before each attempt must stay in this mode.
      return { entry: { mode: 'freeThrow', shooter: null, isReboundOpen: false } };
    case 'statSelected':
      return { entry: selectStat(entry, event.stat) };
    case 'variantToggled':
      if (entry.mode !== 'stat') return { entry };
      return {
        entry: { ...entry, variant: entry.variant === event.variant ? null : event.variant },
      };
    case 'targetTapped':
      return tapTarget(entry, event.target, context);
    case 'resultTapped':
      return tapResult(entry, event, context);
    case 'quickPlayTapped':
      return tapQuickPlay(entry, event, context);
    case 'undoTapped':
      return { entry: closeOffer(entry) };
    case 'expired':
      return { entry: canExpire(entry) ? closeOffer(entry) : entry };
    case 'cancelled':
      return { entry: cancelEntry(entry) };
  }
}
