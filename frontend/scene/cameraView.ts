import { MathUtils, Matrix4, Quaternion, Vector3 } from 'three';
import type { ViewState } from '../../backend/src/rules/cast';
import { getBearingVector, toRadians } from '../geometry/angles';
import type { Vector3 as Point } from '../geometry/types';

export type CameraView = ViewState['camera'];

const ORIGIN = new Vector3();

/** A positive `pitchDeg` looks up. */
export function getViewAxes(bearingDeg: number, pitchDeg: number): Pick<CameraView, 'forward' | 'up'> {
  const cosine = Math.cos(toRadians(pitchDeg));
  const sine = Math.sin(toRadians(pitchDeg));
  return {
    forward: { ...getBearingVector(bearingDeg, cosine), y: sine },
    up: { ...getBearingVector(bearingDeg, -sine), y: cosine },
  };
}

export function getOrientation({ forward, up }: CameraView): Quaternion {
  const rotation = new Matrix4().lookAt(ORIGIN, new Vector3().copy(forward), new Vector3().copy(up));
  return new Quaternion().setFromRotationMatrix(rotation);
}

function toPoint({ x, y, z }: Vector3): Point {
  return { x, y, z };
}

export function interpolateCamera(from: CameraView, to: CameraView, fraction: number): CameraView {
  if (fraction >= 1) return to;
  const orientation = getOrientation(from).slerp(getOrientation(to), fraction);
  return {
    position: toPoint(new Vector3().copy(from.position).lerp(to.position, fraction)),
    forward: toPoint(new Vector3(0, 0, -1).applyQuaternion(orientation)),
    up: toPoint(new Vector3(0, 1, 0).applyQuaternion(orientation)),
    fovDeg: MathUtils.lerp(from.fovDeg, to.fovDeg, fraction),
  };
}

/** Converts a field of view across the shorter side to the vertical one that three.js takes. */
export function getVerticalFovDeg(fovDeg: number, aspectRatio: number): number {
  return MathUtils.radToDeg(2 * Math.atan(Math.tan(toRadians(fovDeg) / 2) / Math.min(aspectRatio, 1)));
}
