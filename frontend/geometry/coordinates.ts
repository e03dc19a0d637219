import { normalizeDegrees, toDegrees, toRadians } from './angles';
import type { Coordinates } from './sunPosition';

const EARTH_RADIUS_M = 6_371_009;

/** The great-circle distance, and the initial bearing clockwise from true north. */
export function getDistanceAndBearing(
  from: Coordinates,
  to: Coordinates,
): { distanceM: number; bearingDeg: number } {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const deltaLngRad = toRadians(to.lng - from.lng);
  const east = Math.cos(toLatRad) * Math.sin(deltaLngRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLngRad);
  const up =
    Math.sin(fromLatRad) * Math.sin(toLatRad) +
    Math.cos(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLngRad);
  return {
    distanceM: EARTH_RADIUS_M * Math.atan2(Math.hypot(east, north), up),
    bearingDeg: normalizeDegrees(toDegrees(Math.atan2(east, north))),
  };
}

/** Maps a longitude from a repeated copy of the world to [−180, 180). */
export function wrapLongitude(lng: number): number {
  return normalizeDegrees(lng + 180) - 180;
}
