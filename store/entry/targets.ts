import type { PlayDraft, PlayType } from '@/utils/scoring/types';

import type { Entry, EntryContext, Prompt, Target } from './types';

function isSameTarget(first: Target | null, second: Target): boolean {
  return first?.side === second.side && first.playerId === second.playerId;
}

export function buildDraft(type: PlayType, target: Target, context: EntryContext): PlayDraft {
  return { type, teamId: context.teams[target.side].id, playerId: target.playerId };
}

export function canAnswerPrompt(prompt: Prompt, target: Target): boolean {
  const isPlayer = target.playerId !== null;
  switch (prompt.kind) {
    case 'rebound':
      return true;
    case 'assist': {
      const { shooter } = prompt.shot;
      return isPlayer && target.side === shooter.side && target.playerId !== shooter.playerId;
    }
    case 'steal':
    case 'charge':
      return isPlayer && target.side === prompt.side;
    case 'turnover':
    case 'offensiveFoul':
      return target.side === prompt.side;
  }
}

/** Whether one tap on `target` answers an open prompt. */
export function isSuggested(entry: Entry, target: Target): boolean {
  if (entry.mode === 'freeThrow')
    return entry.isReboundOpen && !isSameTarget(entry.shooter, target);
  return entry.mode === 'prompt' && canAnswerPrompt(entry.prompt, target);
}

export function isSelectedShooter(entry: Entry, target: Target): boolean {
  const isShooting = entry.mode === 'shot' || entry.mode === 'freeThrow';
  return isShooting && isSameTarget(entry.shooter, target);
}

/** Whether every row splits into Made and Miss. */
export function isAwaitingShooter(entry: Entry): boolean {
  return entry.mode === 'shot' || (entry.mode === 'freeThrow' && entry.shooter === null);
}

/**
 * After a free throw only its shooter's row stays split, so that a late tap on the rebounder
 * cannot score a point.
 */
export function isFreeThrowShooter(entry: Entry, target: Target): boolean {
  return entry.mode === 'freeThrow' && isSameTarget(entry.shooter, target);
}
