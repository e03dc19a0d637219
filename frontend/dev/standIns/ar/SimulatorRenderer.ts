import {
  BoxGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  Raycaster,
  Vector2,
  Vector3,
  WebGLRenderer,
} from 'three';
import { toRadians } from '../../../geometry/angles';
import {
  getModelToPlot,
  type RigidTransform,
  transformDirection,
  transformGroundPoint,
  transformPlacement,
  transformPool,
} from '../../../geometry/frames';
import type { CameraPose, Ray } from '../../../geometry/rays';
import type { GroundPoint, Vector3 as Point } from '../../../geometry/types';
import { EYE_HEIGHT_M } from '../../../geometry/walking';
import type { ArScene, ScreenPoint } from '../../../native/adapters/ar';
import { disposeObject } from '../../../scene/disposeObject';
import type { House } from '../../../scene/House';
import { configureRenderer, PlotScene } from '../../../scene/PlotScene';
import { createFootprintOutline } from './footprintOutline';
import { createScenery } from './scenery';
import type { SimulatedDevice } from './simulatedDevice';

const VERTICAL_FIELD_OF_VIEW_DEG = 76;

function createMarker(): Mesh {
  return new Mesh(new BoxGeometry(0.09, 1.6, 0.09), new MeshBasicMaterial({ color: '#f59e0b' }));
}

/** Draws the simulated plot and the AR scene on it, in the world frame, and only after a change. */
export class SimulatorRenderer {
  house: House | null = null;
  onRender: (() => void) | null = null;
  private readonly renderer: WebGLRenderer;
  private readonly plotScene = new PlotScene();
  private readonly camera = new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW_DEG);
  private readonly markers = [createMarker(), createMarker()];
  private outline = new Group();
  private outlinePolygon: GroundPoint[] | null = null;
  private frameRequestId: number | null = null;

  constructor(readonly canvas: HTMLCanvasElement) {
    this.renderer = new WebGLRenderer({ canvas, antialias: true });
    configureRenderer(this.renderer);
    this.plotScene.scene.add(createScenery(), ...this.markers);
    this.resize();
  }

  resize(): void {
    const { clientWidth, clientHeight } = this.canvas;
    if (clientWidth === 0 || clientHeight === 0) return;
    this.renderer.setPixelRatio(Math.min(window.devicePixelRatio, 2));
    this.renderer.setSize(clientWidth, clientHeight, false);
    this.camera.aspect = clientWidth / clientHeight;
    this.camera.updateProjectionMatrix();
    this.requestRender();
  }

  setViewpoint({ position, bearingDeg, pitchDeg }: SimulatedDevice): void {
    this.camera.position.set(position.x, EYE_HEIGHT_M, position.z);
    this.camera.rotation.set(toRadians(pitchDeg), -toRadians(bearingDeg), 0, 'YXZ');
    this.camera.updateMatrixWorld();
    this.requestRender();
  }

  setScene(scene: ArScene, plotToWorld: RigidTransform): void {
    const placement = transformPlacement(plotToWorld, scene.placement);
    placement.elevationM += plotToWorld.y;
    this.plotScene.setHouse(this.house, scene.houseSize);
    this.plotScene.setPlacement(scene.isHouseVisible ? placement : null);
    this.plotScene.setPool(scene.pool && transformPool(plotToWorld, scene.pool), scene.isPoolOverlapping);
    this.plotScene.setSunDirection(transformDirection(plotToWorld, scene.sunDirection));
    this.plotScene.setIndoorFraction(scene.isViewerInside ? 1 : 0);

    if (scene.footprintPolygon !== this.outlinePolygon) {
      disposeObject(this.outline.removeFromParent());
      this.outlinePolygon = scene.footprintPolygon;
      this.outline = createFootprintOutline(scene.footprintPolygon);
      this.plotScene.scene.add(this.outline);
    }
    this.outline.visible = scene.isOutlineVisible;
    this.outline.position.set(placement.offsetX, 0, placement.offsetZ);
    this.outline.rotation.y = toRadians(getModelToPlot(placement).yawDeg);

    this.markers.forEach((marker, index) => {
      const point = scene.markers.at(index);
      marker.visible = point !== undefined;
      if (point) marker.position.copy({ ...transformGroundPoint(plotToWorld, point), y: 0 });
    });
    this.requestRender();
  }

  getCameraPose(): CameraPose {
    const toWorldDirection = (y: number, z: number): Point =>
      new Vector3(0, y, z).applyQuaternion(this.camera.quaternion);
    return {
      position: this.camera.position.clone(),
      forward: toWorldDirection(0, -1),
      up: toWorldDirection(1, 0),
    };
  }

  getRay({ x, y }: ScreenPoint): Ray {
    const { clientWidth, clientHeight } = this.canvas;
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2((2 * x) / clientWidth - 1, 1 - (2 * y) / clientHeight), this.camera);
    return raycaster.ray;
  }

  /** Returns null for a point outside the view. */
  projectPoint(point: Point): ScreenPoint | null {
    const { x, y, z } = new Vector3().copy(point).project(this.camera);
    if (Math.max(Math.abs(x), Math.abs(y), Math.abs(z)) > 1) return null;
    return { x: ((x + 1) / 2) * this.canvas.clientWidth, y: ((1 - y) / 2) * this.canvas.clientHeight };
  }

  /** The canvas is readable only in the task that called this. */
  render(): void {
    this.cancelRender();
    this.plotScene.render(this.renderer, this.camera);
    this.onRender?.();
  }

  dispose(): void {
    this.cancelRender();
    this.plotScene.dispose();
    this.renderer.dispose();
  }

  private requestRender(): void {
    this.frameRequestId ??= requestAnimationFrame(() => this.render());
  }

  private cancelRender(): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
  }
}
