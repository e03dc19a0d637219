import { getBearing, getBearingVector, toDegrees } from './angles';
import { intersectGround, MAX_GROUND_DISTANCE_M, type Ray } from './rays';
import type { GroundPoint } from './types';
import { addPoints, getDistance } from './vectors';

/** Up to this distance a finger on the ground can steer precisely enough to be followed exactly. */
const MAX_DIRECT_DISTANCE_M = 15;
const MIN_ORBIT_DISTANCE_M = 4;
/** Raising the finger by this angle doubles the distance of an item that was grabbed above the ground. */
const DOUBLING_PITCH_DEG = 20;

function getPitch({ direction }: Ray): number {
  return toDegrees(Math.atan2(direction.y, Math.hypot(direction.x, direction.z)));
}

/**
 * Returns the function that maps the rays of one drag to ground points.
 *
 * A drag that starts on nearby ground follows the ground. Most of a house is above the horizon,
 * where a ray never meets the ground, so any other drag keeps the finger's bearing and scales
 * the distance to `itemPoint` by the finger's height.
 */
export function createDragProjection(
  startRay: Ray,
  groundY: number,
  itemPoint: GroundPoint,
): (ray: Ray) => GroundPoint | null {
  const startPoint = intersectGround(startRay, groundY);
  if (startPoint && getDistance(startRay.origin, startPoint) <= MAX_DIRECT_DISTANCE_M) {
    return (ray) => intersectGround(ray, groundY);
  }

  const startDistanceM = Math.max(getDistance(startRay.origin, itemPoint), MIN_ORBIT_DISTANCE_M);
  return (ray) => {
    const distanceM = startDistanceM * 2 ** ((getPitch(ray) - getPitch(startRay)) / DOUBLING_PITCH_DEG);
    const limitM = Math.max(MAX_GROUND_DISTANCE_M, startDistanceM);
    return addPoints(ray.origin, getBearingVector(getBearing(ray.direction), Math.min(distanceM, limitM)));
  };
}
