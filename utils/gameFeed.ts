import type { Schema } from '@/types/api';

type Feed = Schema<'GameFeed'>;
type FeedTail = Pick<
  Schema<'GameDocument'>,
  'gameVersion' | 'feedVersion' | 'feedLength' | 'latestPlays'
>;

/** The rows at the end of a feed that can still gain an assist or a rebound. */
const OPEN_ROW_COUNT = 2;

/** Brings `feed` up to the version of `game`, or returns null if it must be fetched again. */
export function mergeLatestPlays(feed: Feed | undefined, game: FeedTail): Feed | null {
  const { gameVersion, feedVersion, feedLength, latestPlays } = game;
  if (feed && feed.gameVersion >= gameVersion) return feed;
  const olderRowCount = feedLength - latestPlays.length;
  if (olderRowCount === 0) return { gameVersion, feedVersion, plays: latestPlays };
  if (feed?.feedVersion !== feedVersion) return null;
  if (feed.plays.length - OPEN_ROW_COUNT < olderRowCount) return null;
  const plays = [...feed.plays.slice(0, olderRowCount), ...latestPlays];
  return { gameVersion, feedVersion, plays };
}
