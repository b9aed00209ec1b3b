import { getShotValue, type CourtLocation } from '@/utils/court';

import { isFieldGoal, isSubstitution } from './playTypes';
import type { GameRules, Play, PlayType } from './types';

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
