import { toRadians } from './angles';
import type { GroundPoint } from './types';

export function addPoints(first: GroundPoint, second: GroundPoint): GroundPoint {
  return { x: first.x + second.x, z: first.z + second.z };
}

export function subtractPoints(first: GroundPoint, second: GroundPoint): GroundPoint {
  return { x: first.x - second.x, z: first.z - second.z };
}

export function getMidpoint(first: GroundPoint, second: GroundPoint): GroundPoint {
  return { x: (first.x + second.x) / 2, z: (first.z + second.z) / 2 };
}

/** Returns the horizontal distance in metres. */
export function getDistance(first: GroundPoint, second: GroundPoint): number {
  return Math.hypot(first.x - second.x, first.z - second.z);
}

/** Rotates `point` about +Y. A positive `yawDeg` is anticlockwise from above, so it reduces bearings. */
export function rotatePoint(point: GroundPoint, yawDeg: number): GroundPoint {
  const cosine = Math.cos(toRadians(yawDeg));
  const sine = Math.sin(toRadians(yawDeg));
  return { x: point.x * cosine + point.z * sine, z: point.z * cosine - point.x * sine };
}
