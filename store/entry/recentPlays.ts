import { isSubstitution } from '@/utils/scoring/playTypes';
import type { PlayType, Side } from '@/utils/scoring/types';

import type { EntryContext } from './types';

const FREE_THROW_TYPES: readonly PlayType[] = ['ft_made', 'ft_miss'];
const MISS_TYPES: readonly PlayType[] = ['fg2_miss', 'fg3_miss', 'ft_miss'];
/** Plays that can be logged between a miss and its rebound. */
const LOOSE_BALL_TYPES: readonly PlayType[] = ['blk', 'deflection', 'foul'];
/** Plays that can be logged between a foul and its free throws. */
const DEAD_BALL_TYPES: readonly PlayType[] = [...FREE_THROW_TYPES, 'timeout'];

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

/** Whether the latest play is a free throw by `side`. */
export function isAfterFreeThrow(side: Side, context: EntryContext): boolean {
  const play = findLatestPlay(context, ['timeout']);
  return play?.teamId === context.teams[side].id && FREE_THROW_TYPES.includes(play.type);
}

/** One team's part of a play that involves both, such as the steal of a turnover. */
type LinkedPlay = { side: Side; types: readonly PlayType[] };

/** Whether the log ends with more plays of `counterpart` than of `own`. */
export function hasUnpairedCounterpart(
  own: LinkedPlay,
  counterpart: LinkedPlay,
  context: EntryContext,
): boolean {
  const { activePlays, teams } = context;
  const isPartOf = ({ side, types }: LinkedPlay, play: (typeof activePlays)[number]) =>
    play.teamId === teams[side].id && types.includes(play.type);
  const lastUnrelatedIndex = activePlays.findLastIndex(
    (play) => !isPartOf(own, play) && !isPartOf(counterpart, play),
  );
  const latestPlays = activePlays.slice(lastUnrelatedIndex + 1);
  const countOccurrences = (linkedPlay: LinkedPlay) =>
    latestPlays.filter((play) => isPartOf(linkedPlay, play) && play.type === linkedPlay.types[0])
      .length;
  return countOccurrences(counterpart) > countOccurrences(own);
}
