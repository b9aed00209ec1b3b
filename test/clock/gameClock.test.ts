import { formatClock, getRemainingSeconds } from '@/utils/gameClock';
import { getBreakLabel, getPeriodLabel, getPeriodName } from '@/utils/periods';

const START_MS = Date.parse('2027-01-09T18:00:00Z');
const RUNNING_CLOCK = { clockSec: 300, isRunning: true, deviceTs: '2027-01-09T18:00:00Z' };

describe('getRemainingSeconds', () => {
  test('subtracts the whole seconds since a running clock was stored', () => {
    expect(getRemainingSeconds(RUNNING_CLOCK, START_MS + 10_900)).toBe(290);
  });

  test('holds the value of a stopped clock', () => {
    const stoppedClock = { ...RUNNING_CLOCK, isRunning: false };

    expect(getRemainingSeconds(stoppedClock, START_MS + 60_000)).toBe(300);
  });

  test('stops at zero', () => {
    expect(getRemainingSeconds(RUNNING_CLOCK, START_MS + 400_000)).toBe(0);
  });

  test('never exceeds the stored value on a device whose time is behind', () => {
    expect(getRemainingSeconds(RUNNING_CLOCK, START_MS - 5000)).toBe(300);
  });
});

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [960, '16:00'],
])('formats %i seconds as %s', (seconds, expectedText) => {
  expect(formatClock(seconds)).toBe(expectedText);
});

test.each([
  [1, 4, '1st', '1st quarter', 'End 1st'],
  [2, 4, '2nd', '2nd quarter', 'Halftime'],
  [1, 2, '1st', '1st half', 'Halftime'],
  [3, 6, '3rd', '3rd period', 'Halftime'],
  [3, 2, 'OT', 'Overtime', 'End OT'],
  [6, 4, '2OT', '2OT', 'End 2OT'],
])('labels period %i of %i as %s', (period, periodCount, ...expectedLabels) => {
  const labels = [getPeriodLabel, getPeriodName, getBreakLabel].map((getLabel) =>
    getLabel(period, periodCount),
  );

  expect(labels).toEqual(expectedLabels);
});
