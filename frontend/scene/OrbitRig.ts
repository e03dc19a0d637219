import { MathUtils } from 'three';
import { getBearingVector, toRadians } from '../geometry/angles';
import type { Vector3 } from '../geometry/types';
import { getViewAxes, type CameraView } from './cameraView';
import { dampValue } from './damping';

/** A target, and how steeply and from how far the camera looks at it. */
export interface Framing extends Vector3 {
  pitchDeg: number;
  distanceM: number;
}

interface Orbit extends Framing {
  bearingDeg: number;
}

const ORBIT_KEYS = ['x', 'y', 'z', 'bearingDeg', 'pitchDeg', 'distanceM'] as const;
const FOV_DEG = 36;
const MIN_PITCH_DEG = -88;
const MAX_PITCH_DEG = -4;
const MIN_DISTANCE_M = 5;
const DAMPING_PER_S = 10;

/** Returns the distance at which a sphere of `radiusM` fills the shorter side of the view. */
export function getFramingDistanceM(radiusM: number): number {
  return radiusM / Math.tan(toRadians(FOV_DEG / 2));
}

/** A camera that circles a target in the plot frame. Input moves a goal, and the camera follows it. */
export class OrbitRig {
  private readonly goal: Orbit;
  private readonly current: Orbit;

  /** `rangeM` is the radius around the origin that the user can pan to and zoom out on. */
  constructor(
    initial: Orbit,
    private readonly rangeM: number,
  ) {
    this.goal = { ...initial };
    this.current = { ...initial };
  }

  setFraming(framing: Framing): void {
    Object.assign(this.goal, framing);
  }

  rotateBy(bearingDeg: number, pitchDeg: number): void {
    this.goal.bearingDeg += bearingDeg;
    this.goal.pitchDeg = MathUtils.clamp(this.goal.pitchDeg + pitchDeg, MIN_PITCH_DEG, MAX_PITCH_DEG);
  }

  /** A `scale` above 1 moves closer. */
  zoomBy(scale: number): void {
    const maxDistanceM = getFramingDistanceM(this.rangeM) * 1.3;
    this.goal.distanceM = MathUtils.clamp(this.goal.distanceM / scale, MIN_DISTANCE_M, maxDistanceM);
  }

  /** Drags the ground with the fingers. Both arguments are fractions of the view's shorter side. */
  panBy(rightFraction: number, downFraction: number): void {
    const viewSpanM = 2 * this.goal.distanceM * Math.tan(toRadians(FOV_DEG / 2));
    const sideways = getBearingVector(this.goal.bearingDeg + 90, -rightFraction * viewSpanM);
    const forwards = getBearingVector(this.goal.bearingDeg, downFraction * viewSpanM);
    this.goal.x = MathUtils.clamp(this.goal.x + sideways.x + forwards.x, -this.rangeM, this.rangeM);
    this.goal.z = MathUtils.clamp(this.goal.z + sideways.z + forwards.z, -this.rangeM, this.rangeM);
  }

  /** Returns true while the camera is moving. */
  advance(elapsedS: number): boolean {
    for (const key of ORBIT_KEYS) {
      this.current[key] = dampValue(this.current[key], this.goal[key], DAMPING_PER_S, elapsedS);
    }
    return ORBIT_KEYS.some((key) => this.current[key] !== this.goal[key]);
  }

  getCamera(): CameraView {
    const { x, y, z, bearingDeg, pitchDeg, distanceM } = this.current;
    const { forward, up } = getViewAxes(bearingDeg, pitchDeg);
    const position = {
      x: x - forward.x * distanceM,
      y: y - forward.y * distanceM,
      z: z - forward.z * distanceM,
    };
    return { position, forward, up, fovDeg: FOV_DEG };
  }
}
