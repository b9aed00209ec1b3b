/** Half-court measurements in feet, from the left sideline and from the baseline. */
export const COURT = {
  width: 50,
  depth: 42,
  basketDepth: 5.25,
  rimRadius: 0.75,
  backboardDepth: 4,
  backboardWidth: 6,
  laneWidth: 12,
  freeThrowLineDepth: 19,
  circleRadius: 6,
} as const;

/** Distances in feet from the basket's centre to the arc and to its straight corner segments. */
export const THREE_POINT_LINES = {
  high_school: { arcRadius: 19.75, cornerDistance: 19.75 },
  fiba: { arcRadius: 22 + 1.75 / 12, cornerDistance: 21 + 8 / 12 },
} as const;

export type ThreePointArc = keyof typeof THREE_POINT_LINES;
