import { getOppositeSide } from '@/utils/gameSides';
import type { PlayType } from '@/utils/scoring/types';

import { hasOpenMiss, hasUnpairedCounterpart } from './recentPlays';
import { recordRebound } from './shots';
import { buildDraft, canAnswerPrompt } from './targets';
import type { Entry, EntryContext, Prompt, Stat, StatEntry, Target, Transition } from './types';

/** A stat, or the foul variant that stands for more than a personal foul. */
type StatKind = Exclude<Stat, 'rebound'> | 'offensiveFoul' | 'technicalFoul';

const PLAY_TYPES: Record<StatKind, PlayType[]> = {
  assist: ['ast'],
  steal: ['stl'],
  block: ['blk'],
  turnover: ['to'],
  foul: ['foul'],
  offensiveFoul: ['foul', 'to'],
  technicalFoul: ['technical_foul'],
  charge: ['charge'],
  deflection: ['deflection'],
};

/** What the other team did in the same play. */
const COUNTERPARTS = {
  steal: 'turnover',
  turnover: 'steal',
  offensiveFoul: 'charge',
  charge: 'offensiveFoul',
} as const;

/** A block precedes the rebound of its shot, and an and-one foul can precede the assist. */
const RESUMED_PROMPT_KINDS: Partial<Record<Stat, Prompt['kind']>> = {
  block: 'rebound',
  foul: 'assist',
};

function buildDrafts(kind: StatKind, target: Target, context: EntryContext) {
  return PLAY_TYPES[kind].map((type) => buildDraft(type, target, context));
}

function hasCounterpart(kind: StatKind): kind is keyof typeof COUNTERPARTS {
  return kind in COUNTERPARTS;
}

function buildCounterpartPrompt(kind: StatKind, target: Target, context: EntryContext) {
  if (!hasCounterpart(kind)) return null;
  const side = getOppositeSide(target.side);
  const prompt: Prompt = { kind: COUNTERPARTS[kind], side };
  const ownPlay = { side: target.side, types: PLAY_TYPES[kind] };
  // Asking for a counterpart that is already in the log would record it twice.
  if (hasUnpairedCounterpart(ownPlay, { side, types: PLAY_TYPES[COUNTERPARTS[kind]] }, context))
    return null;
  const canBeAnswered =
    context.teams[side].hasRoster || canAnswerPrompt(prompt, { side, playerId: null });
  return canBeAnswered ? prompt : null;
}

export function getPromptEntry(prompt: Prompt | null): Entry {
  return prompt ? { mode: 'prompt', prompt } : { mode: 'idle' };
}

/** Returns the prompt of `entry` if it is to resume after `stat`. */
export function getResumablePrompt(entry: Entry, stat: Stat): Prompt | null {
  const isResumable = entry.mode === 'prompt' && entry.prompt.kind === RESUMED_PROMPT_KINDS[stat];
  return isResumable ? entry.prompt : null;
}

export function recordStat(entry: StatEntry, target: Target, context: EntryContext): Transition {
  const { stat, variant, suspendedPrompt } = entry;
  if (stat === 'rebound') {
    const isOffensive = variant === 'offensive' || hasOpenMiss(target.side, context);
    return recordRebound(target, isOffensive, context);
  }
  const kind = stat === 'foul' && variant ? (`${variant}Foul` as const) : stat;
  return {
    entry: getPromptEntry(buildCounterpartPrompt(kind, target, context) ?? suspendedPrompt),
    drafts: buildDrafts(kind, target, context),
  };
}

export function answerPrompt(prompt: Prompt, target: Target, context: EntryContext): Transition {
  if (!canAnswerPrompt(prompt, target)) return { entry: getPromptEntry(prompt), isRefused: true };
  if (prompt.kind === 'rebound') {
    return recordRebound(target, target.side === prompt.shot.shooter.side, context);
  }
  return { entry: { mode: 'idle' }, drafts: buildDrafts(prompt.kind, target, context) };
}
