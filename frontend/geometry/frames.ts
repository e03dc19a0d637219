import type { Pool } from '../../backend/src/rules/pool';
import { normalizeDegrees } from './angles';
import type { CameraPose } from './rays';
import type { GroundPoint, HousePlacement, Vector3 } from './types';
import { addPoints, rotatePoint } from './vectors';

/** Maps a child frame to its parent: a rotation of `yawDeg` about +Y, then a translation by x, y, z. */
export interface RigidTransform extends Vector3 {
  yawDeg: number;
}

export const IDENTITY_TRANSFORM: RigidTransform = { x: 0, y: 0, z: 0, yawDeg: 0 };

export function transformGroundPoint(transform: RigidTransform, point: GroundPoint): GroundPoint {
  return addPoints(rotatePoint(point, transform.yawDeg), transform);
}

export function transformPoint(transform: RigidTransform, point: Vector3): Vector3 {
  return { ...transformGroundPoint(transform, point), y: point.y + transform.y };
}

export function transformDirection(transform: RigidTransform, direction: Vector3): Vector3 {
  return { ...rotatePoint(direction, transform.yawDeg), y: direction.y };
}

export function transformCameraPose(transform: RigidTransform, camera: CameraPose): CameraPose {
  return {
    position: transformPoint(transform, camera.position),
    forward: transformDirection(transform, camera.forward),
    up: transformDirection(transform, camera.up),
  };
}

export function transformBearing(transform: RigidTransform, bearingDeg: number): number {
  return normalizeDegrees(bearingDeg - transform.yawDeg);
}

export function invertTransform(transform: RigidTransform): RigidTransform {
  const { x, z } = rotatePoint(transform, -transform.yawDeg);
  return { x: -x, y: -transform.y, z: -z, yawDeg: normalizeDegrees(-transform.yawDeg) };
}

/** Returns the transform that applies `inner` and then `outer`. */
export function composeTransforms(outer: RigidTransform, inner: RigidTransform): RigidTransform {
  return { ...transformPoint(outer, inner), yawDeg: normalizeDegrees(outer.yawDeg + inner.yawDeg) };
}

export function getModelToPlot(placement: HousePlacement): RigidTransform {
  return {
    x: placement.offsetX,
    y: placement.elevationM,
    z: placement.offsetZ,
    yawDeg: normalizeDegrees(180 - placement.headingDeg),
  };
}

/** The pool's own frame has its width along X and its length along Z, centred at ground level. */
export function getPoolToPlot(pool: Pool): RigidTransform {
  return { x: pool.offsetX, y: 0, z: pool.offsetZ, yawDeg: normalizeDegrees(-pool.rotationDeg) };
}

/** Expresses `placement` in the parent frame of `transform`. The elevation stays relative to the ground. */
export function transformPlacement(transform: RigidTransform, placement: HousePlacement): HousePlacement {
  const { x, z } = transformGroundPoint(transform, { x: placement.offsetX, z: placement.offsetZ });
  return {
    ...placement,
    offsetX: x,
    offsetZ: z,
    headingDeg: transformBearing(transform, placement.headingDeg),
  };
}

/** Expresses `pool` in the parent frame of `transform`. */
export function transformPool(transform: RigidTransform, pool: Pool): Pool {
  const { x, z } = transformGroundPoint(transform, { x: pool.offsetX, z: pool.offsetZ });
  return { ...pool, offsetX: x, offsetZ: z, rotationDeg: transformBearing(transform, pool.rotationDeg) };
}

/**
 * Returns the transform from the plot frame of `oldPlotToSession` to that of `newPlotToSession`.
 * Applying it to plot coordinates keeps their session pose, which is what a north correction needs.
 */
export function getFrameChange(
  oldPlotToSession: RigidTransform,
  newPlotToSession: RigidTransform,
): RigidTransform {
  return composeTransforms(invertTransform(newPlotToSession), oldPlotToSession);
}

/** Returns the bearing of true north in the session frame, clockwise from the session's -Z axis. */
export function getNorthBearing(plotToSession: RigidTransform): number {
  return transformBearing(plotToSession, 0);
}

/** Turns the plot frame about its origin so that north has the session bearing `northBearingDeg`. */
export function withNorthBearing(plotToSession: RigidTransform, northBearingDeg: number): RigidTransform {
  return { ...plotToSession, yawDeg: normalizeDegrees(-northBearingDeg) };
}
