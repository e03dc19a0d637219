import { getBearing } from './angles';
import type { Vector3 } from './types';

export interface Ray {
  origin: Vector3;
  direction: Vector3;
}

/** `forward` and `up` are the unit vectors of the view direction and the screen's top edge. */
export interface CameraPose {
  position: Vector3;
  forward: Vector3;
  up: Vector3;
}

/** Near the horizon one pixel spans many metres, so ground points are limited to this distance. */
export const MAX_GROUND_DISTANCE_M = 100;

/**
 * Returns where `ray` meets the level plane at `groundY`, or null when it points away from the plane.
 * A hit beyond MAX_GROUND_DISTANCE_M is moved back along the ground to that distance.
 */
export function intersectGround({ origin, direction }: Ray, groundY: number): Vector3 | null {
  const hitParameter = (groundY - origin.y) / direction.y;
  if (!Number.isFinite(hitParameter) || hitParameter <= 0) return null;

  const parameter = Math.min(hitParameter, MAX_GROUND_DISTANCE_M / Math.hypot(direction.x, direction.z));
  return { x: origin.x + direction.x * parameter, y: groundY, z: origin.z + direction.z * parameter };
}

/** Returns the ground point at the centre of the screen. */
export function getAimPoint(camera: CameraPose, groundY: number): Vector3 | null {
  return intersectGround({ origin: camera.position, direction: camera.forward }, groundY);
}

/**
 * Returns the bearing that the user faces. It is derived from the screen's right edge,
 * which stays horizontal whether the phone is upright or flat.
 */
export function getCameraBearing({ forward, up }: CameraPose): number {
  const rightX = forward.y * up.z - forward.z * up.y;
  const rightZ = forward.x * up.y - forward.y * up.x;
  return getBearing({ x: rightZ, z: -rightX });
}
