import { scaleLinear } from 'd3-scale';

import { COURT, THREE_POINT_LINES, type ThreePointArc } from '@/constants/court';

/** `x` runs from 0 to 1 across the court, `y` from 0 at the baseline to 1 at half court. */
export type CourtLocation = { x: number; y: number };
export type ShotValue = 2 | 3;

const LOCATION_PRECISION = 1000;

/** The depth in feet at which a corner segment of the three-point line meets its arc. */
export function getCornerDepth(arc: ThreePointArc): number {
  const { arcRadius, cornerDistance } = THREE_POINT_LINES[arc];
  return COURT.basketDepth + Math.sqrt(arcRadius ** 2 - cornerDistance ** 2);
}

/** A shot from on the three-point line is worth two. */
export function getShotValue(location: CourtLocation, arc: ThreePointArc): ShotValue {
  const { arcRadius, cornerDistance } = THREE_POINT_LINES[arc];
  const lateralDistance = Math.abs(location.x - 0.5) * COURT.width;
  const depth = location.y * COURT.depth;
  if (depth <= getCornerDepth(arc)) return lateralDistance > cornerDistance ? 3 : 2;
  return Math.hypot(lateralDistance, depth - COURT.basketDepth) > arcRadius ? 3 : 2;
}

/**
 * Converts a point in a view to a court location. The view draws the court centred and
 * top-aligned, as large as fits with `visibleDepth` feet showing.
 */
export function getCourtLocation(
  point: { x: number; y: number },
  viewSize: { width: number; height: number },
  visibleDepth: number,
): CourtLocation {
  const pointsPerFoot = Math.min(viewSize.width / COURT.width, viewSize.height / visibleDepth);
  const left = (viewSize.width - COURT.width * pointsPerFoot) / 2;
  const scaleX = scaleLinear([left, viewSize.width - left], [0, 1]).clamp(true);
  const scaleY = scaleLinear([0, COURT.depth * pointsPerFoot], [0, 1]).clamp(true);
  return {
    x: Math.round(scaleX(point.x) * LOCATION_PRECISION) / LOCATION_PRECISION,
    y: Math.round(scaleY(point.y) * LOCATION_PRECISION) / LOCATION_PRECISION,
  };
}
