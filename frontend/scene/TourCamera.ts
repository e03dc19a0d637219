import { MathUtils } from 'three';
import { isPointInPolygon } from '../../backend/src/rules/groundPolygon';
import { getEntranceFloorIndex } from '../geometry/floors';
import { getModelToPlot, invertTransform, transformGroundPoint } from '../geometry/frames';
import { intersectGround, type Ray } from '../geometry/rays';
import type { GroundPoint } from '../geometry/types';
import { type WalkableFloor } from '../geometry/WalkableFloor';
import { interpolateCamera, type CameraView } from './cameraView';
import type { OrbitRig } from './OrbitRig';
import { createOrbitRig, createWalkableFloor, getSiteRangeM, type TourSite } from './tourSite';
import { WalkRig } from './WalkRig';

export type TourMode = 'above' | 'walk';

const TRANSITION_S = 0.8;
const MIN_APPROACH_DISTANCE_M = 10;

/** Switches between the orbit and the walking camera, with a short flight from one to the other. */
export class TourCamera {
  mode: TourMode = 'above';
  readonly entranceFloorIndex: number;
  /** The floor that the walker is on. */
  floorIndex: number;
  readonly walker: WalkRig;
  private readonly floors = new Map<number, WalkableFloor>();
  private transitionStart: CameraView | null = null;
  private transitionFraction = 0;

  constructor(
    private readonly site: TourSite,
    readonly orbit: OrbitRig = createOrbitRig(site),
  ) {
    this.entranceFloorIndex = this.floorIndex = getEntranceFloorIndex(site.layout);
    const modelToPlot = getModelToPlot(site.placement);
    this.walker = new WalkRig(this.getFloor(this.floorIndex), modelToPlot, getSiteRangeM(site));
  }

  get isInTransition(): boolean {
    return this.transitionStart !== null;
  }

  showAbove(): void {
    this.startTransition(this.getCamera(), 'above');
    this.walker.setJoystick(0, 0);
  }

  /** Stands in the garden, facing the front door. */
  standAtEntrance(): void {
    const { footprintDepthM, heightM } = this.site.layout;
    const x = this.getFloor(this.entranceFloorIndex).findFrontDoorX();
    const z = footprintDepthM / 2 + Math.max(MIN_APPROACH_DISTANCE_M, heightM * 1.6);
    this.standAt(this.entranceFloorIndex, { x, z }, 0);
  }

  /** `target` and `bearingDeg` are in the model frame. */
  standAt(floorIndex: number, target: GroundPoint, bearingDeg?: number): void {
    const start = this.getCamera();
    if (!this.walker.standAt(this.getFloor(floorIndex), target, bearingDeg)) return;
    this.floorIndex = floorIndex;
    this.startTransition(start, 'walk');
  }

  /** Stands where `ray` meets the floor, or in the garden if it misses the house. */
  standAtRay(ray: Ray, floorIndex: number): void {
    const { placement, layout } = this.site;
    const plotToModel = invertTransform(getModelToPlot(placement));
    const intersectLevel = (y: number): GroundPoint | null => {
      const hit = intersectGround(ray, y);
      return hit && transformGroundPoint(plotToModel, hit);
    };
    const floor = layout.floors[floorIndex];
    const floorPoint = intersectLevel(placement.elevationM + floor.elevationM);
    const gardenPoint = intersectLevel(0);

    if (floorPoint && isPointInPolygon(floorPoint, floor.outlinePolygon)) {
      this.standAt(floorIndex, floorPoint);
    } else if (gardenPoint) {
      this.standAt(this.entranceFloorIndex, gardenPoint);
    }
  }

  /** Returns true while the camera is moving. Animations advance by `animationS` and walking by `elapsedS`. */
  advance(elapsedS: number, animationS: number): boolean {
    const isMoving = this.mode === 'above' ? this.orbit.advance(animationS) : this.walker.advance(elapsedS);
    this.transitionFraction += animationS / TRANSITION_S;
    if (this.transitionFraction >= 1) this.transitionStart = null;
    return isMoving || this.isInTransition;
  }

  getCamera(): CameraView {
    const camera = (this.mode === 'above' ? this.orbit : this.walker).getCamera();
    if (!this.transitionStart) return camera;
    return interpolateCamera(
      this.transitionStart,
      camera,
      MathUtils.smoothstep(this.transitionFraction, 0, 1),
    );
  }

  private startTransition(start: CameraView, mode: TourMode): void {
    // A flight from one room to another would pass through walls, so the walker jumps.
    this.transitionStart = mode === this.mode ? null : start;
    this.transitionFraction = 0;
    this.mode = mode;
  }

  private getFloor(floorIndex: number): WalkableFloor {
    const floor = this.floors.get(floorIndex) ?? createWalkableFloor(this.site, floorIndex);
    this.floors.set(floorIndex, floor);
    return floor;
  }
}
