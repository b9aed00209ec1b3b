import { allocateTileRows, getLayoutName } from '@/components/Capture/layouts/layoutMetrics';
import { getLineupSlots } from '@/utils/lineupSlots';

test.each([
  [1024, 768, 'tabletLandscape'],
  [1133, 700, 'tabletLandscape'],
  [744, 1089, 'tabletPortrait'],
  [600, 960, 'phonePortrait'],
  [360, 640, 'phonePortrait'],
  [960, 600, 'phoneLandscape'],
  [640, 360, 'phoneLandscape'],
])('a %i×%i window gets the %s layout', (width, height, expectedLayout) => {
  expect(getLayoutName({ width, height })).toBe(expectedLayout);
});

describe('allocateTileRows', () => {
  test('gives each team the rows that it needs when they fit', () => {
    expect(allocateTileRows({ away: 12, home: 4 }, 4)).toEqual({ away: 3, home: 1 });
  });

  test('takes rows from the larger team when they do not fit', () => {
    expect(allocateTileRows({ away: 10, home: 15 }, 4)).toEqual({ away: 2, home: 2 });
  });

  test('keeps one row for each team', () => {
    expect(allocateTileRows({ away: 12, home: 12 }, 0)).toEqual({ away: 1, home: 1 });
  });
});

describe('getLineupSlots', () => {
  /** Applies changes such as "-b +f" to starters a to e. */
  function getSlotsAfter(changes: string) {
    const plays = `+a +b +c +d +e ${changes}`.split(' ').map((change) => ({
      type: change.startsWith('+') ? ('sub_in' as const) : ('sub_out' as const),
      teamId: 'home',
      playerId: change.slice(1),
    }));
    return getLineupSlots(plays, 'home');
  }

  test('a substitute takes the slot of the player who left', () => {
    expect(getSlotsAfter('-b +f')).toEqual(['a', 'f', 'c', 'd', 'e']);
  });

  test('a player who is not replaced leaves a vacancy', () => {
    expect(getSlotsAfter('-b')).toEqual(['a', null, 'c', 'd', 'e']);
  });

  test('a sixth player gets an extra slot', () => {
    expect(getSlotsAfter('+f')).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });

  test('a sixth player moves into the slot that is freed afterwards', () => {
    expect(getSlotsAfter('+f -b')).toEqual(['a', 'f', 'c', 'd', 'e']);
  });
});
