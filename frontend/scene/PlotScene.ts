import {
  Fog,
  MathUtils,
  NeutralToneMapping,
  PCFSoftShadowMap,
  Scene,
  Vector3,
  type Object3D,
  type PerspectiveCamera,
  type WebGLRenderer,
} from 'three';
import type { Pool } from '../../backend/src/rules/pool';
import { toRadians } from '../geometry/angles';
import { getModelToPlot } from '../geometry/frames';
import { fitShadowBox, type HouseSize } from '../geometry/shadowBox';
import type { HousePlacement, Vector3 as Direction } from '../geometry/types';
import { getDaylightColors } from './daylight';
import { disposeObject } from './disposeObject';
import type { House } from './House';
import { Lawn } from './Lawn';
import { Lighting } from './Lighting';
import { PlotOutline, type PlotRectangle } from './PlotOutline';
import { PoolModel } from './PoolModel';
import { Sky } from './Sky';
import { LAST_STAGE_INDEX } from './stages';
import { createTreeLine } from './treeLine';

/** The plot frame coincides with the model frame. */
export const ORIGIN_PLACEMENT: HousePlacement = { offsetX: 0, offsetZ: 0, elevationM: 0, headingDeg: 180 };
/** An afternoon sun on the front façade of a house at `ORIGIN_PLACEMENT`. */
export const DEFAULT_SUN_DIRECTION: Direction = { x: -0.48, y: 0.6, z: 0.64 };

const EMPTY_HOUSE_SIZE: HouseSize = { footprintWidthM: 1, footprintDepthM: 1, heightM: 1 };
const MIN_NEAR_M = 0.12;
const FOG_START_M = 45;
const FOG_END_M = 300;

export function configureRenderer(renderer: WebGLRenderer): void {
  renderer.toneMapping = NeutralToneMapping;
  renderer.shadowMap.enabled = true;
  renderer.shadowMap.type = PCFSoftShadowMap;
  renderer.localClippingEnabled = true;
}

/** Sky, lawn, plot, house and pool. World coordinates are the plot frame. */
export class PlotScene {
  readonly scene = new Scene();
  private readonly fog = new Fog(0, FOG_START_M, FOG_END_M);
  private readonly sky = new Sky();
  private readonly lawn = new Lawn();
  private readonly pool = new PoolModel();
  private readonly lighting = new Lighting();
  private readonly cameraInModelFrame = new Vector3();
  private plotOutline: PlotOutline | null = null;
  private house: House | null = null;
  private houseSize = EMPTY_HOUSE_SIZE;
  private placement: HousePlacement | null = ORIGIN_PLACEMENT;
  private sunDirection = DEFAULT_SUN_DIRECTION;
  private stageProgress = LAST_STAGE_INDEX;
  private cutHeightM: number | null = null;

  constructor() {
    this.scene.fog = this.fog;
    this.scene.add(this.sky.object, this.lawn.object, this.pool.object, this.lighting.object);
    this.scene.add(createTreeLine());
    this.setSunDirection(DEFAULT_SUN_DIRECTION);
  }

  /** Takes ownership of `house` and disposes the previous one. A manifest is a valid `size`. */
  setHouse(house: House | null, size: HouseSize = EMPTY_HOUSE_SIZE): void {
    if (house !== this.house) this.replaceObject(this.house?.object, house?.object);
    this.house = house;
    this.houseSize = size;
    this.updateHouse();
  }

  /** `null` hides the house. */
  setPlacement(placement: HousePlacement | null): void {
    this.placement = placement;
    this.updateHouse();
  }

  /** See `House.setVisibleParts`. */
  setVisibleParts(stageProgress: number, cutHeightM: number | null): void {
    if (stageProgress === this.stageProgress && cutHeightM === this.cutHeightM) return;
    this.stageProgress = stageProgress;
    this.cutHeightM = cutHeightM;
    this.updateHouse();
  }

  setPool(pool: Pool | null, isOverlapping = false): void {
    this.pool.setPool(pool, isOverlapping);
    this.lawn.setOpening(this.pool.getOpening());
  }

  setPlot(plot: PlotRectangle | null): void {
    const plotOutline = plot && new PlotOutline(plot);
    this.replaceObject(this.plotOutline?.object, plotOutline?.object);
    this.plotOutline = plotOutline;
  }

  /** `sunDirection` is a unit vector towards the sun. Below the horizon there is no direct light. */
  setSunDirection(sunDirection: Direction): void {
    this.sunDirection = sunDirection;
    const daylight = getDaylightColors(MathUtils.radToDeg(Math.asin(MathUtils.clamp(sunDirection.y, -1, 1))));
    this.sky.setDaylight(daylight, sunDirection);
    this.lighting.setDaylight(daylight);
    this.fog.color.copy(daylight.horizonColor);
    this.updateShadowBox();
  }

  /** See `Lighting.setIndoorFraction`. */
  setIndoorFraction(indoorFraction: number): void {
    this.lighting.setIndoorFraction(indoorFraction);
  }

  /** Redraws the shadow map in the next frame; needed for a new GL context or a moved extra object. */
  invalidateShadows(): void {
    this.lighting.invalidateShadows();
  }

  /** Sets the clip distances of `camera` and draws. `renderer` must have passed `configureRenderer`. */
  render(renderer: WebGLRenderer, camera: PerspectiveCamera): void {
    const heightM = Math.max(camera.position.y, 0);
    this.fog.near = FOG_START_M + 2 * heightM;
    this.fog.far = FOG_END_M + 2 * heightM;
    // The near plane is as distant as possible, because Android's depth buffer has only 16 bits.
    camera.near = Math.max(MIN_NEAR_M, 0.6 * Math.min(heightM, this.getDistanceToHouse(camera.position)));
    camera.far = this.fog.far;
    camera.updateProjectionMatrix();
    this.lighting.setViewerPosition(camera.position);
    this.plotOutline?.turnLabelsTowards(camera);
    renderer.render(this.scene, camera);
  }

  dispose(): void {
    disposeObject(this.scene);
    this.lighting.dispose();
  }

  private getDistanceToHouse(position: Vector3): number {
    if (!this.house) return Infinity;
    const point = this.house.object.worldToLocal(this.cameraInModelFrame.copy(position));
    return this.house.bounds.distanceToPoint(point);
  }

  private replaceObject(previous: Object3D | undefined, next: Object3D | undefined): void {
    if (previous) disposeObject(previous.removeFromParent());
    if (next) this.scene.add(next);
  }

  private updateHouse(): void {
    if (this.house) {
      const modelToPlot = getModelToPlot(this.placement ?? ORIGIN_PLACEMENT);
      this.house.object.visible = this.placement !== null;
      this.house.object.position.copy(modelToPlot);
      this.house.object.rotation.y = toRadians(modelToPlot.yawDeg);
      this.house.setVisibleParts(this.stageProgress, this.cutHeightM);
    }
    this.updateShadowBox();
  }

  private updateShadowBox(): void {
    const placement = this.placement ?? ORIGIN_PLACEMENT;
    this.lighting.setShadowBox(fitShadowBox(this.houseSize, placement, this.sunDirection));
  }
}
