import { isSubstitution } from '@/utils/scoring/playTypes';
import type { PlayType, Side } from '@/utils/scoring/types';

import type { EntryContext } from './types';

const MISS_TYPES: readonly PlayType[] = ['fg2_miss', 'fg3_miss', 'ft_miss'];
/** Plays that can be logged between a miss and its rebound. */
const LOOSE_BALL_TYPES: readonly PlayType[] = ['blk', 'deflection', 'foul'];
/** Plays that can be logged between a foul and its free throws. */
const DEAD_BALL_TYPES: readonly PlayType[] = ['ft_made', 'ft_miss', 'timeout'];

function findLatestPlay({ activePlays }: EntryContext, ignoredTypes: readonly PlayType[]) {
  return activePlays.findLast(({ type }) => !ignoredTypes.includes(type) && !isSubstitution(type));
}

/** Whether `side` has a miss that nobody has rebounded yet. */
export function hasOpenMiss(side: Side, context: EntryContext): boolean {
  const play = findLatestPlay(context, LOOSE_BALL_TYPES);
  return play?.teamId === context.teams[side].id && MISS_TYPES.includes(play.type);
}

/** Free throws for a technical foul are not rebounded. */
export function isAfterTechnicalFoul(context: EntryContext): boolean {
  return findLatestPlay(context, DEAD_BALL_TYPES)?.type === 'technical_foul';
}
