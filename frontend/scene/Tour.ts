import type { WebGLRenderer } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ViewState } from '../../backend/src/rules/cast';
import type { GroundPoint, Vector3 } from '../geometry/types';
import type { WalkArea } from '../geometry/WalkableFloor';
import { FrameLoop } from './FrameLoop';
import type { House } from './House';
import { configureRenderer, DEFAULT_SUN_DIRECTION } from './PlotScene';
import { createScaleFigure } from './scaleFigure';
import { LAST_STAGE_INDEX } from './stages';
import { TourCamera, type TourMode } from './TourCamera';
import { getFloorFraming, getOverviewFraming, type TourSite } from './tourSite';
import { ViewRenderer } from './ViewRenderer';

/** What the controls show. It changes on a command or on entering a room, never on mere movement. */
interface TourStatus {
  mode: TourMode;
  stageIndex: number;
  /** The floor shown without what is above it, or null for the whole house. */
  openFloorIndex: number | null;
  walkerFloorIndex: number;
  areaKind: WalkArea['kind'];
  roomName: string | null;
}

/** A renderer, and the call that shows what it has drawn. */
export interface Surface {
  renderer: WebGLRenderer;
  presentFrame: () => void;
}

/** Just above door heads and below any ceiling. */
const CUT_HEIGHT_M = 2;
const FOUNDATION_STAGE_INDEX = 0;
const INSTANT_S = 60;

/** One interactive view of a house. Input goes straight to it, so camera movement bypasses React. */
export class Tour {
  camera: TourCamera;
  readonly status: StoreApi<TourStatus>;
  readonly frameLoop = new FrameLoop((elapsedS) => this.drawFrame(elapsedS));
  private readonly viewRenderer = new ViewRenderer();
  private readonly viewListeners = new Set<(view: ViewState) => void>();
  private surface: Surface | null = null;
  private sunDirection = DEFAULT_SUN_DIRECTION;
  private stageIndex = LAST_STAGE_INDEX;
  private freeAreaCenter = 0.5;
  private openFloorIndex: number | null = null;

  /** Takes ownership of `house`. */
  constructor(
    public site: TourSite,
    house: House,
    private readonly isMotionReduced = false,
  ) {
    this.camera = new TourCamera(site);
    this.status = createStore(() => this.getStatus());
    this.viewRenderer.plotScene.setHouse(house, site.layout);
    if (site.hasScaleFigure) this.viewRenderer.plotScene.scene.add(createScaleFigure(house, site.placement));
  }

  /** Android replaces the GL context when the view is detached, so a tour can have several in turn. */
  setSurface(surface: Surface | null): void {
    this.surface = surface;
    if (surface) configureRenderer(surface.renderer);
    this.viewRenderer.plotScene.invalidateShadows();
    this.frameLoop.requestFrame();
  }

  /** Calls `listener` now and after every frame. Returns the function that unsubscribes. */
  subscribeToView(listener: (view: ViewState) => void): () => void {
    this.viewListeners.add(listener);
    listener(this.getView());
    return () => this.viewListeners.delete(listener);
  }

  setSunDirection(sunDirection: Vector3): void {
    this.sunDirection = sunDirection;
    this.commitChange();
  }

  /** Turns the house under the orbit camera, which stays where it is. A walker returns to the view from above. */
  setHeading(headingDeg: number): void {
    if (headingDeg === this.site.placement.headingDeg) return;
    this.site = { ...this.site, placement: { ...this.site.placement, headingDeg } };
    this.camera = new TourCamera(this.site, this.camera.orbit);
    this.camera.walker.hasWalls = this.stageIndex !== FOUNDATION_STAGE_INDEX;
    this.commitChange();
  }

  /** `centerFraction` is the middle of the area that no control covers, as a fraction from the top. */
  setFreeAreaCenter(centerFraction: number): void {
    this.freeAreaCenter = centerFraction;
    this.commitChange();
  }

  setMode(mode: TourMode): void {
    if (mode === this.camera.mode) return;
    if (mode === 'above') this.camera.showAbove();
    else if (this.openFloorIndex === null) this.camera.standAtEntrance();
    else this.camera.standAt(this.getBuiltFloorIndex(this.openFloorIndex), { x: 0, z: 0 });
    this.commitChange();
  }

  setOpenFloor(floorIndex: number | null): void {
    this.openFloorIndex = floorIndex;
    const { site } = this;
    this.camera.orbit.setFraming(
      floorIndex === null ? getOverviewFraming(site) : getFloorFraming(site, floorIndex),
    );
    this.commitChange();
  }

  setStage(stageIndex: number): void {
    const { camera } = this;
    this.stageIndex = stageIndex;
    const hasWalls = stageIndex !== FOUNDATION_STAGE_INDEX;
    if (hasWalls !== camera.walker.hasWalls && camera.mode === 'walk') {
      // An upper floor disappears under the walker, or a wall appears where the walker stands.
      camera.standAt(
        this.getBuiltFloorIndex(camera.floorIndex),
        camera.walker.position,
        camera.walker.bearingDeg,
      );
    }
    camera.walker.hasWalls = hasWalls;
    this.commitChange();
  }

  /** `target` is in the model frame. Without it the walker goes straight up or down. */
  standOnFloor(floorIndex: number, target: GroundPoint = this.camera.walker.position): void {
    this.camera.standAt(this.getBuiltFloorIndex(floorIndex), target);
    this.commitChange();
  }

  /** Takes a point of the picture, as fractions from its top left corner. */
  standAtScreenPoint(xFraction: number, yFraction: number): void {
    if (this.camera.mode !== 'above') return;
    const floorIndex = this.getBuiltFloorIndex(this.openFloorIndex ?? this.camera.entranceFloorIndex);
    this.camera.standAtRay(this.viewRenderer.getRay(xFraction, yFraction), floorIndex);
    this.commitChange();
  }

  /** Applies an input to the camera and draws the result. */
  moveCamera(move: (camera: TourCamera) => void): void {
    move(this.camera);
    this.commitChange();
  }

  /** Advances the camera and the animations without drawing. Returns true while anything moves. */
  advance(elapsedS: number): boolean {
    const animationS = this.isMotionReduced ? INSTANT_S : elapsedS;
    const isCameraMoving = this.camera.advance(elapsedS, animationS);
    const view = this.getView();
    this.viewRenderer.centerGoal = this.camera.mode === 'above' ? this.freeAreaCenter : 0.5;
    const isSceneChanging = this.viewRenderer.advance(view, animationS);
    this.publishStatus();
    this.viewListeners.forEach((listener) => listener(view));
    return isCameraMoving || isSceneChanging;
  }

  /** Returns true while another frame is needed. */
  drawFrame(elapsedS: number): boolean {
    if (!this.surface) return false;
    const isAnimating = this.advance(elapsedS);
    this.viewRenderer.render(this.surface.renderer);
    this.surface.presentFrame();
    return isAnimating;
  }

  dispose(): void {
    this.frameLoop.pause();
    this.viewRenderer.plotScene.dispose();
  }

  private getBuiltFloorIndex(floorIndex: number): number {
    return this.stageIndex === FOUNDATION_STAGE_INDEX ? this.camera.entranceFloorIndex : floorIndex;
  }

  private getView(): ViewState {
    const { camera, openFloorIndex, site } = this;
    const isOpen = openFloorIndex !== null && (camera.mode === 'above' || camera.isInTransition);
    const isUnderRoof = camera.mode === 'walk' && this.stageIndex >= LAST_STAGE_INDEX - 1;
    return {
      placement: site.placement,
      pool: site.pool,
      plot: site.plot,
      sunDirection: this.sunDirection,
      stageIndex: this.stageIndex,
      cutHeightM: isOpen ? site.layout.floors[openFloorIndex].elevationM + CUT_HEIGHT_M : null,
      isIndoors: isUnderRoof && camera.walker.area.kind === 'indoors',
      camera: camera.getCamera(),
    };
  }

  private getStatus(): TourStatus {
    const { mode, floorIndex, walker } = this.camera;
    return {
      mode,
      stageIndex: this.stageIndex,
      openFloorIndex: this.openFloorIndex,
      walkerFloorIndex: floorIndex,
      areaKind: walker.area.kind,
      roomName: walker.area.roomName,
    };
  }

  private publishStatus(): void {
    const status = this.getStatus();
    if (!shallow(status, this.status.getState())) this.status.setState(status);
  }

  private commitChange(): void {
    this.publishStatus();
    this.frameLoop.requestFrame();
  }
}
