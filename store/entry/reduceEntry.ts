import { getShotValue } from '@/utils/court';

import { recordFieldGoal, recordFreeThrow, recordRebound } from './shots';
import { answerPrompt, getPromptEntry, getResumablePrompt, recordStat } from './stats';
import { buildDraft } from './targets';
import type { Entry, EntryContext, EntryEvent, Stat, Target, Transition } from './types';

type EventOf<Type> = Extract<EntryEvent, { type: Type }>;

export const IDLE_ENTRY: Entry = { mode: 'idle' };

/** Whether `entry` is an offer that lapses by itself, as opposed to a play in progress. */
export function canExpire(entry: Entry): boolean {
  if (entry.mode === 'freeThrow') return entry.isReboundOpen;
  return entry.mode === 'prompt' || entry.mode === 'hint';
}

function tapTarget(entry: Entry, target: Target, context: EntryContext): Transition {
  switch (entry.mode) {
    case 'idle':
    case 'hint':
      return { entry: { mode: 'hint' }, isRefused: true };
    case 'shot':
      return { entry: { ...entry, shooter: target } };
    case 'freeThrow':
      return entry.isReboundOpen
        ? recordRebound(target, target.side === entry.shooter?.side, context)
        : { entry: { ...entry, shooter: target } };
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

function tapQuickPlay(entry: Entry, event: EventOf<'quickPlayTapped'>, context: EntryContext) {
  const resumedPrompt = event.playType === 'foul' ? getResumablePrompt(entry, 'foul') : null;
  return {
    entry: getPromptEntry(resumedPrompt),
    drafts: [buildDraft(event.playType, { side: event.side, playerId: null }, context)],
  };
}

function cancelEntry(entry: Entry): Entry {
  return getPromptEntry(entry.mode === 'stat' ? entry.suspendedPrompt : null);
}

function selectStat(entry: Entry, stat: Stat): Entry {
  if (entry.mode === 'stat' && entry.stat === stat) return cancelEntry(entry);
  const suspendedPrompt = getResumablePrompt(entry, stat);
  return { mode: 'stat', stat, variant: null, suspendedPrompt };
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
