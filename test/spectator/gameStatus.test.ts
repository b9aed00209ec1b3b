import type { Schema } from '@/types/api';
import { getGameStatusText, getLastUpdatedText, getLosingSide } from '@/utils/gameStatus';
import { formatDayRange, formatStartDay } from '@/utils/scheduleDates';

import { buildGame } from './support/games';

const NOW_MS = Date.parse('2027-01-09T18:00:00Z');
const CLOCK = { period: 1, clockSec: 300, isRunning: true, deviceTs: '2027-01-09T18:00:00Z' };

function getTimeBefore(minutes: number): string {
  return new Date(NOW_MS - minutes * 60_000).toISOString();
}

test.each<[string, Partial<Schema<'GameDocument'>>]>([
  ['3rd', { currentPeriod: 3 }],
  ['Halftime', { currentPeriod: 2, isPeriodBreak: true }],
  ['Final', { status: 'final', currentPeriod: 4 }],
  ['Final/2OT', { status: 'final', currentPeriod: 6 }],
  ['Forfeit', { status: 'final', resultType: 'forfeit' }],
  ['Unofficial', { lastActivityAt: getTimeBefore(6 * 60 + 1) }],
  ['Tomorrow', { status: 'scheduled', startAt: '2027-01-10T15:00:00Z' }],
])('a game is labelled "%s"', (expectedLabel, fields) => {
  expect(getGameStatusText(buildGame(fields), NOW_MS).label).toBe(expectedLabel);
});

test('a game scored without the clock shows none', () => {
  const game = buildGame({ clock: CLOCK, tracksClock: false });

  expect(getGameStatusText(game, NOW_MS).clock).toBeNull();
});

test.each([
  [2, null],
  [4, 'Last updated 4 min ago'],
  [130, 'Last updated 2 hr ago'],
  [3 * 24 * 60, 'Last updated 3 days ago'],
])('after %d quiet minutes the notice is %p', (minutes, expectedText) => {
  const game = buildGame({ lastActivityAt: getTimeBefore(minutes) });

  expect(getLastUpdatedText(game, NOW_MS)).toBe(expectedText);
});

test('a final game has no "Last updated" notice', () => {
  const game = buildGame({ status: 'final', lastActivityAt: getTimeBefore(60) });

  expect(getLastUpdatedText(game, NOW_MS)).toBeNull();
});

test('a team that trails in a live game has not lost', () => {
  expect(getLosingSide(buildGame({ homeScore: 10, awayScore: 12 }))).toBeNull();
});

test('the start day is the day at the venue', () => {
  expect(formatStartDay('2027-01-10T03:00:00Z', 'America/Chicago', NOW_MS)).toBe('Today');
});

test.each([
  ['2027-01-09', '2027-01-09', 'Jan 9, 2027'],
  ['2027-01-08', '2027-01-09', 'Jan 8–9, 2027'],
  ['2027-01-30', '2027-02-01', 'Jan 30 – Feb 1, 2027'],
])('the days from %s to %s read "%s"', (startDay, endDay, expectedText) => {
  expect(formatDayRange(startDay, endDay)).toBe(expectedText);
});
