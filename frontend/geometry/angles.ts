import type { GroundPoint } from './types';

export const SNAP_STEP_DEG = 15;
const SNAP_TOLERANCE_DEG = 3;

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Rounds to a whole degree from 0 to 359. */
export function roundBearing(bearingDeg: number): number {
  return normalizeDegrees(Math.round(bearingDeg));
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`, in [-180, 180). */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Returns the bearing of `direction`, clockwise from its frame's -Z axis (north in the plot frame). */
export function getBearing(direction: GroundPoint): number {
  return normalizeDegrees(toDegrees(Math.atan2(direction.x, -direction.z)));
}

/** Returns the horizontal vector of length `lengthM` that has the bearing `bearingDeg`. */
export function getBearingVector(bearingDeg: number, lengthM = 1): GroundPoint {
  const bearingRad = toRadians(bearingDeg);
  return { x: Math.sin(bearingRad) * lengthM, z: -Math.cos(bearingRad) * lengthM };
}

/** Rounds `angleDeg` to a multiple of SNAP_STEP_DEG when it is within SNAP_TOLERANCE_DEG of one. */
export function snapAngle(angleDeg: number): { angleDeg: number; isSnapped: boolean } {
  const nearestStepDeg = Math.round(angleDeg / SNAP_STEP_DEG) * SNAP_STEP_DEG;
  const isSnapped = Math.abs(angleDeg - nearestStepDeg) <= SNAP_TOLERANCE_DEG;
  return { angleDeg: normalizeDegrees(isSnapped ? nearestStepDeg : angleDeg), isSnapped };
}
