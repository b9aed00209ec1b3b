import { mergeLatestPlays } from '@/utils/gameFeed';

import { buildFeedRow, buildFeedRows, buildGame } from './support/games';

const FEED = { gameVersion: 1, feedVersion: 1, plays: buildFeedRows(1, 10) };

function buildNextVersion(firstRow: number, lastRow: number, feedVersion = 1) {
  const latestPlays = buildFeedRows(firstRow, lastRow);
  return buildGame({ gameVersion: 2, feedVersion, feedLength: lastRow, latestPlays });
}

test('new plays are appended', () => {
  expect(mergeLatestPlays(FEED, buildNextVersion(8, 12))?.plays).toEqual(buildFeedRows(1, 12));
});

test('the last play gains its assist', () => {
  const game = buildNextVersion(6, 10);
  game.latestPlays[4] = buildFeedRow('Play 10', { detail: 'Assist: #7' });

  expect(mergeLatestPlays(FEED, game)?.plays.at(-1)?.detail).toBe('Assist: #7');
});

test('a document that holds the whole feed needs no fetched feed', () => {
  expect(mergeLatestPlays(undefined, buildNextVersion(1, 3))?.plays).toEqual(buildFeedRows(1, 3));
});

test('a changed feed version needs a refetch', () => {
  expect(mergeLatestPlays(FEED, buildNextVersion(6, 10, 2))).toBeNull();
});

test('a feed whose open rows are older than the latest plays needs a refetch', () => {
  expect(mergeLatestPlays(FEED, buildNextVersion(10, 14))).toBeNull();
});

test('a feed that is newer than the document is kept', () => {
  const newerFeed = { ...FEED, gameVersion: 3, feedVersion: 2 };

  expect(mergeLatestPlays(newerFeed, buildNextVersion(5, 9))).toBe(newerFeed);
});
