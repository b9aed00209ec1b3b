import { getShotValue, type CourtLocation } from '@/utils/court';

import { getShotPoints, isFieldGoal, isSubstitution } from './playTypes';
import type { GameRules, Play, PlayDraft, PlayType } from './types';

export type PlayChanges = Partial<Pick<Play, 'type' | 'teamId' | 'playerId' | 'x' | 'y'>>;

const SHOT_TYPES: PlayType[] = [
  'fg2_made',
  'fg3_made',
  'ft_made',
  'fg2_miss',
  'fg3_miss',
  'ft_miss',
];
const STAT_TYPES: PlayType[] = [
  'oreb',
  'dreb',
  'ast',
  'stl',
  'blk',
  'to',
  'foul',
  'technical_foul',
  'charge',
  'deflection',
];
const OPPOSITE_REBOUNDS: Partial<Record<PlayType, PlayType>> = { oreb: 'dreb', dreb: 'oreb' };

export const INSERTABLE_TYPES: PlayType[] = [...SHOT_TYPES, ...STAT_TYPES, 'sub_in', 'sub_out'];

/** Returns the types that a play of `type` can be corrected to, or none. */
export function getAlternativeTypes(type: PlayType): PlayType[] {
  return [SHOT_TYPES, STAT_TYPES].find((types) => types.includes(type)) ?? [];
}

export function canHavePlayer(type: PlayType): boolean {
  return INSERTABLE_TYPES.includes(type);
}

export function canBeTeamPlay(type: PlayType): boolean {
  return type !== 'period_end' && !isSubstitution(type);
}

/** A rebound that moves to the other team changes its kind. */
export function changeActor(play: Play, actor: Pick<Play, 'teamId' | 'playerId'>): PlayChanges {
  const type = actor.teamId === play.teamId ? undefined : OPPOSITE_REBOUNDS[play.type];
  return { ...actor, type: type ?? play.type };
}

export function changeType(type: PlayType): PlayChanges {
  return isFieldGoal(type) ? { type } : { type, x: null, y: null };
}

/** The new location decides between two and three points. */
export function changeLocation(play: Play, location: CourtLocation, rules: GameRules): PlayChanges {
  const result = play.type.endsWith('made') ? 'made' : 'miss';
  return { ...location, type: `fg${getShotValue(location, rules.threePointArc)}_${result}` };
}

function hasSameActor(play: Play, other: Play): boolean {
  return play.teamId === other.teamId && play.playerId === other.playerId;
}

function buildCorrection(corrected: Play): PlayDraft {
  const { id, type, teamId, playerId, x, y, pointDelta, period, clockSec } = corrected;
  return { type, teamId, playerId, x, y, pointDelta, period, clockSec, replacesPlayId: id };
}

/** A new actor also gets the old one's other plays of the action: an offensive foul's turnover. */
export function buildCorrections(
  activePlays: readonly Play[],
  play: Play,
  changes: PlayChanges,
): PlayDraft[] {
  const corrected = { ...play, ...changes };
  if (hasSameActor(play, corrected)) return [buildCorrection(corrected)];
  const { teamId, playerId } = corrected;
  const movedPlays = activePlays
    .filter(({ id, actionId }) => actionId === play.actionId && id !== play.id)
    .filter((other) => hasSameActor(other, play))
    .map((other) => ({ ...other, teamId, playerId }));
  return [corrected, ...movedPlays].map(buildCorrection);
}

export function isAssistFor(assist: Play, shot: Play): boolean {
  const isBasket = isFieldGoal(shot.type) && getShotPoints(shot.type) > 0;
  const isByTeammate = assist.teamId === shot.teamId && assist.playerId !== shot.playerId;
  return assist.type === 'ast' && isBasket && isByTeammate;
}

/** An assist is its team's next play after the basket. The other team's foul may precede it. */
export function findAssist(activePlays: readonly Play[], shot: Play): Play | undefined {
  const shotIndex = activePlays.findIndex(({ id }) => id === shot.id);
  if (shotIndex === -1) return undefined;
  const nextPlay = activePlays.slice(shotIndex + 1).find(({ teamId }) => teamId === shot.teamId);
  return nextPlay && isAssistFor(nextPlay, shot) ? nextPlay : undefined;
}
