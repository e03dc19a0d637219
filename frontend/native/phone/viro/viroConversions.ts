import { getBearing, normalizeDegrees, toRadians } from '../../../geometry/angles';
import type { RigidTransform } from '../../../geometry/frames';
import type { Vector3 } from '../../../geometry/types';

export type ViroVector = [number, number, number];

export function toViroVector({ x, y, z }: Vector3): ViroVector {
  return [x, y, z];
}

export function fromViroVector([x, y, z]: ViroVector): Vector3 {
  return { x, y, z };
}

/** Viro's rotations are Euler angles in degrees, anticlockwise positive like `yawDeg`. */
export function toViroPose(transform: RigidTransform): { position: ViroVector; rotation: ViroVector } {
  return { position: toViroVector(transform), rotation: [0, transform.yawDeg, 0] };
}

/**
 * Viro rotates about X, then Y, then Z, and limits the Y angle to ±90°, so it reports a yaw
 * of 150° as [180, 30, 180]. The yaw is therefore read from the direction of the rotated X axis.
 */
export function fromViroPose(position: ViroVector, [, yDeg, zDeg]: ViroVector): RigidTransform {
  const xAxis = { x: Math.cos(toRadians(yDeg)) * Math.cos(toRadians(zDeg)), z: -Math.sin(toRadians(yDeg)) };
  return { ...fromViroVector(position), yawDeg: normalizeDegrees(90 - getBearing(xAxis)) };
}
