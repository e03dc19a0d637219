import { MathUtils, PerspectiveCamera, Raycaster, Vector2, Vector4, type WebGLRenderer } from 'three';
import type { ViewState } from '../../backend/src/rules/cast';
import type { Ray } from '../geometry/rays';
import { getOrientation, getVerticalFovDeg } from './cameraView';
import { dampValue } from './damping';
import { PlotScene } from './PlotScene';
import { LAST_STAGE_INDEX } from './stages';

const STAGES_PER_S = 1.1;
const CENTER_DAMPING_PER_S = 10;
const EXPOSURE_DAMPING_PER_S = 5;

/** Compares flat objects by value, because each message from a phone carries new copies. */
function hasChanged<Value extends object>(previous: Value | null | undefined, next: Value | null): boolean {
  if (previous === next) return false;
  if (!previous || !next) return true;
  return (Object.keys(next) as (keyof Value)[]).some((key) => previous[key] !== next[key]);
}

/** Draws a `ViewState`. The phone and the TV both use it, so equal states give equal pictures. */
export class ViewRenderer {
  readonly plotScene = new PlotScene();
  /** Where the camera's axis meets the picture, as a fraction from the top. */
  centerGoal = 0.5;
  private center = 0.5;
  private readonly camera = new PerspectiveCamera();
  private readonly viewport = new Vector4();
  private view: ViewState | null = null;
  private stageProgress = LAST_STAGE_INDEX;
  private indoorFraction = 0;

  /** Applies `view` and animates its stage and exposure by `elapsedS`. Returns true until they settle. */
  advance(view: ViewState, elapsedS: number): boolean {
    const { plotScene, view: previous } = this;
    if (hasChanged(previous?.placement, view.placement)) plotScene.setPlacement(view.placement);
    if (hasChanged(previous?.pool, view.pool)) plotScene.setPool(view.pool);
    if (hasChanged(previous?.plot, view.plot)) plotScene.setPlot(view.plot);
    if (hasChanged(previous?.sunDirection, view.sunDirection)) plotScene.setSunDirection(view.sunDirection);
    this.view = view;

    const maxStep = STAGES_PER_S * elapsedS;
    const remaining = view.stageIndex - this.stageProgress;
    this.stageProgress =
      Math.abs(remaining) <= maxStep
        ? view.stageIndex
        : this.stageProgress + MathUtils.clamp(remaining, -maxStep, maxStep);
    plotScene.setVisibleParts(this.stageProgress, view.cutHeightM);

    const indoorGoal = Number(view.isIndoors);
    this.indoorFraction = dampValue(this.indoorFraction, indoorGoal, EXPOSURE_DAMPING_PER_S, elapsedS);
    plotScene.setIndoorFraction(this.indoorFraction);

    this.center = dampValue(this.center, this.centerGoal, CENTER_DAMPING_PER_S, elapsedS);
    return (
      this.stageProgress !== view.stageIndex ||
      this.indoorFraction !== indoorGoal ||
      this.center !== this.centerGoal
    );
  }

  render(renderer: WebGLRenderer): void {
    if (!this.view) return;
    const { camera, view } = this;
    renderer.getViewport(this.viewport);
    const { width, height } = this.viewport;
    camera.setViewOffset(width, height, 0, (0.5 - this.center) * height, width, height);
    camera.fov = getVerticalFovDeg(view.camera.fovDeg, width / height);
    camera.position.copy(view.camera.position);
    camera.quaternion.copy(getOrientation(view.camera));
    this.plotScene.render(renderer, camera);
  }

  /** Returns the ray through a point of the last picture, given as fractions from its top left corner. */
  getRay(xFraction: number, yFraction: number): Ray {
    const raycaster = new Raycaster();
    raycaster.setFromCamera(new Vector2(2 * xFraction - 1, 1 - 2 * yFraction), this.camera);
    return raycaster.ray;
  }
}
