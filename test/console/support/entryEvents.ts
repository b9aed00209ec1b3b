import { IDLE_ENTRY, reduceEntry } from '@/store/entry/reduceEntry';
import type { EntryContext, EntryEvent, Stat, Target } from '@/store/entry/types';
import type { PlayDraft } from '@/utils/scoring/types';

export const LAYUP: EntryEvent = { type: 'courtTapped', location: { x: 0.5, y: 0.15 } };
export const LONG_SHOT: EntryEvent = { type: 'courtTapped', location: { x: 0.5, y: 0.7 } };
export const FREE_THROW: EntryEvent = { type: 'freeThrowSelected' };
export const OFFENSIVE: EntryEvent = { type: 'variantToggled', variant: 'offensive' };
export const TECHNICAL: EntryEvent = { type: 'variantToggled', variant: 'technical' };
export const EXPIRE: EntryEvent = { type: 'expired' };
export const CANCEL: EntryEvent = { type: 'cancelled' };

/** "home-12" is a player, and "home" is the team. */
function parseTarget(name: string): Target {
  return {
    side: name.startsWith('home') ? 'home' : 'away',
    playerId: name.includes('-') ? name : null,
  };
}

export const selectStat = (stat: Stat): EntryEvent => ({ type: 'statSelected', stat });
export const tapTarget = (name: string): EntryEvent => ({
  type: 'targetTapped',
  target: parseTarget(name),
});
export const tapMade = (name: string): EntryEvent => ({
  type: 'resultTapped',
  isMade: true,
  target: parseTarget(name),
});
export const tapMiss = (name: string): EntryEvent => ({
  type: 'resultTapped',
  isMade: false,
  target: parseTarget(name),
});

export function runEvents(events: EntryEvent[], { hasAwayRoster = true } = {}) {
  const actions: PlayDraft[][] = [];
  let entry = IDLE_ENTRY;
  let isRefused = false;
  for (const event of events) {
    const context: EntryContext = {
      arc: 'high_school',
      teams: {
        home: { id: 'home', hasRoster: true },
        away: { id: 'away', hasRoster: hasAwayRoster },
      },
      activePlays: actions.flat().map(({ type, teamId = null }) => ({ type, teamId })),
    };
    const transition = reduceEntry(entry, event, context);
    if (transition.drafts) actions.push(transition.drafts);
    entry = transition.entry;
    isRefused = transition.isRefused ?? false;
  }
  const plays = actions.flat().map((draft) => `${draft.type} ${draft.playerId ?? draft.teamId}`);
  return { entry, isRefused, actions, plays };
}
