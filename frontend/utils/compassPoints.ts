import type { TFunction } from 'i18next';
import { normalizeDegrees } from '../geometry/angles';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const CARDINAL_POINTS = ['n', 'e', 's', 'w'] as const;

/** The name of the nearest of the eight compass points. */
export function getDirectionName(t: TFunction, bearingDeg: number): string {
  const point = COMPASS_POINTS[Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length];
  return t(`north.points.${point}`);
}
