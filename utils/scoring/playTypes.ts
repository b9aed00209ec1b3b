import type { Play, PlayType } from './types';

const POINTS_BY_TYPE: Partial<Record<PlayType, number>> = { fg2_made: 2, fg3_made: 3, ft_made: 1 };

/** Returns the points of a made shot, and 0 for any other type. */
export function getShotPoints(type: PlayType): number {
  return POINTS_BY_TYPE[type] ?? 0;
}

/** Returns the change in the team's score, which is negative for some adjustments. */
export function getPoints(play: Pick<Play, 'type' | 'pointDelta'>): number {
  return play.pointDelta ?? getShotPoints(play.type);
}

export function isFieldGoal(type: PlayType): boolean {
  return type.startsWith('fg');
}

export function isSubstitution(type: PlayType): boolean {
  return type === 'sub_in' || type === 'sub_out';
}
