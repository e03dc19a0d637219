import { normalizeDegrees } from '../geometry/angles';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The nearest of the eight compass points, as a key of the `north.points` texts. */
export function getCompassPoint(bearingDeg: number): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length];
}
