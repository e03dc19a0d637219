import { MathUtils } from 'three';
import { getBearing, getBearingVector } from '../geometry/angles';
import { transformBearing, transformPoint, type RigidTransform } from '../geometry/frames';
import type { GroundPoint } from '../geometry/types';
import { addPoints, subtractPoints } from '../geometry/vectors';
import type { WalkableFloor, WalkArea } from '../geometry/WalkableFloor';
import { EYE_HEIGHT_M, moveWalker } from '../geometry/walking';
import { getViewAxes, type CameraView } from './cameraView';
import { dampValue } from './damping';

const FOV_DEG = 58;
const INITIAL_PITCH_DEG = -4;
const MAX_PITCH_DEG = 70;
const INDOOR_SPEED_M_PER_S = 1.5;
const OUTDOOR_SPEED_M_PER_S = 2.6;
const STEP_DAMPING_PER_S = 9;

/** A camera at eye height. Its position and bearing are in the model frame. */
export class WalkRig {
  position: GroundPoint = { x: 0, z: 0 };
  bearingDeg = 0;
  area: WalkArea;
  /** False while the construction view shows no walls. */
  hasWalls = true;
  private pitchDeg = INITIAL_PITCH_DEG;
  private elevationM = 0;
  private joystick = { right: 0, forward: 0 };

  /** The walker stays within `rangeM` of the house on each axis. */
  constructor(
    private floor: WalkableFloor,
    private readonly modelToPlot: RigidTransform,
    private readonly rangeM: number,
  ) {
    this.area = floor.getArea(this.position);
  }

  /**
   * Stands as near to `target` as walls allow. Returns false, and stays, if `floor` has no room there.
   * Without `bearingDeg`, the walker faces the open part of a room or, outdoors, the house.
   */
  standAt(floor: WalkableFloor, target: GroundPoint, bearingDeg?: number): boolean {
    const position = floor.findStandingPoint(this.clampToRange(target));
    if (!position) return false;
    this.floor = floor;
    this.position = position;
    this.pitchDeg = INITIAL_PITCH_DEG;
    this.area = floor.getArea(position);
    this.elevationM = this.area.elevationM;
    const towardsHouse = { x: -position.x, z: -position.z };
    this.bearingDeg =
      bearingDeg ??
      (this.area.kind === 'indoors' ? floor.findOpenBearing(position) : getBearing(towardsHouse));
    return true;
  }

  /** Both arguments range from -1 to 1. */
  setJoystick(right: number, forward: number): void {
    this.joystick = { right, forward };
  }

  rotateBy(bearingDeg: number, pitchDeg: number): void {
    this.bearingDeg += bearingDeg;
    this.pitchDeg = MathUtils.clamp(this.pitchDeg + pitchDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG);
  }

  /** Moves by a distance relative to the view direction. */
  moveBy(rightM: number, forwardM: number): void {
    const displacement = addPoints(
      getBearingVector(this.bearingDeg, forwardM),
      getBearingVector(this.bearingDeg + 90, rightM),
    );
    const goal = this.clampToRange(addPoints(this.position, displacement));
    this.position = this.hasWalls
      ? moveWalker(this.floor.walls, this.position, subtractPoints(goal, this.position))
      : goal;
    this.area = this.floor.getArea(this.position);
  }

  /** Returns true while the camera is moving. */
  advance(elapsedS: number): boolean {
    const { right, forward } = this.joystick;
    const isWalking = right !== 0 || forward !== 0;
    if (isWalking) {
      const speedMPerS = this.area.kind === 'garden' ? OUTDOOR_SPEED_M_PER_S : INDOOR_SPEED_M_PER_S;
      this.moveBy(right * speedMPerS * elapsedS, forward * speedMPerS * elapsedS);
    }
    this.elevationM = dampValue(this.elevationM, this.area.elevationM, STEP_DAMPING_PER_S, elapsedS);
    return isWalking || this.elevationM !== this.area.elevationM;
  }

  getCamera(): CameraView {
    return {
      position: transformPoint(this.modelToPlot, { ...this.position, y: this.elevationM + EYE_HEIGHT_M }),
      ...getViewAxes(transformBearing(this.modelToPlot, this.bearingDeg), this.pitchDeg),
      fovDeg: FOV_DEG,
    };
  }

  private clampToRange({ x, z }: GroundPoint): GroundPoint {
    return {
      x: MathUtils.clamp(x, -this.rangeM, this.rangeM),
      z: MathUtils.clamp(z, -this.rangeM, this.rangeM),
    };
  }
}
