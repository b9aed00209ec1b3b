import { getCourtLocation, getShotValue } from '@/utils/court';

function createLocation(feetFromCenter: number, feetFromBaseline: number) {
  return { x: 0.5 + feetFromCenter / 50, y: feetFromBaseline / 42 };
}

describe('getShotValue', () => {
  test.each([
    ['a layup', 0, 5, 'high_school', 2],
    ['a shot just inside the top of the high school arc', 0, 24.9, 'high_school', 2],
    ['a shot just beyond the top of the high school arc', 0, 25.1, 'high_school', 3],
    ['a baseline shot inside the high school corner', -19.6, 0.5, 'high_school', 2],
    ['a baseline shot beyond the high school corner', -19.9, 0.5, 'high_school', 3],
    ['a shot between the two arcs under FIBA rules', 0, 26, 'fiba', 2],
    ['a FIBA corner shot that is nearer than the arc radius', 21.9, 5.25, 'fiba', 3],
  ] as const)('values %s', (_name, feetFromCenter, feetFromBaseline, arc, expectedValue) => {
    expect(getShotValue(createLocation(feetFromCenter, feetFromBaseline), arc)).toBe(expectedValue);
  });
});

describe('getCourtLocation', () => {
  test('scales a point in a view that the court fills', () => {
    const location = getCourtLocation({ x: 125, y: 210 }, { width: 500, height: 320 }, 30);

    expect(location).toEqual({ x: 0.25, y: 0.5 });
  });

  test('accounts for the margins of a view that is wider than the court', () => {
    const location = getCourtLocation({ x: 225, y: 210 }, { width: 700, height: 300 }, 30);

    expect(location).toEqual({ x: 0.25, y: 0.5 });
  });

  test('clamps a point outside the court to its edge', () => {
    const location = getCourtLocation({ x: 690, y: -4 }, { width: 700, height: 300 }, 30);

    expect(location).toEqual({ x: 1, y: 0 });
  });
});
