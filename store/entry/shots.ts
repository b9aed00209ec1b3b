import { isAfterTechnicalFoul } from './recentPlays';
import { buildDraft } from './targets';
import type { EntryContext, ShotEntry, Target, Transition } from './types';

type Attempt = { shooter: Target; isMade: boolean };

export function recordFieldGoal(
  { value, location }: ShotEntry,
  { shooter, isMade }: Attempt,
  context: EntryContext,
): Transition {
  const type = `fg${value}_${isMade ? 'made' : 'miss'}` as const;
  const drafts = [{ ...buildDraft(type, shooter, context), ...location }];
  if (isMade && !context.teams[shooter.side].hasRoster) return { entry: { mode: 'idle' }, drafts };
  const kind = isMade ? 'assist' : 'rebound';
  return { entry: { mode: 'prompt', prompt: { kind, shot: { shooter, location } } }, drafts };
}

export function recordFreeThrow({ shooter, isMade }: Attempt, context: EntryContext): Transition {
  const isReboundOpen = !isMade && !isAfterTechnicalFoul(context);
  return {
    entry: { mode: 'freeThrow', shooter, isReboundOpen },
    drafts: [buildDraft(isMade ? 'ft_made' : 'ft_miss', shooter, context)],
  };
}

export function recordRebound(
  rebounder: Target,
  isOffensive: boolean,
  context: EntryContext,
): Transition {
  const drafts = [buildDraft(isOffensive ? 'oreb' : 'dreb', rebounder, context)];
  return { entry: { mode: 'idle' }, drafts };
}
