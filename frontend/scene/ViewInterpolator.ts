import { Vector3 } from 'three';
import { FRAME_INTERVAL_MS, type ViewState } from '../../backend/src/rules/cast';
import { getViewAxes, interpolateCamera } from './cameraView';
import { LAST_STAGE_INDEX } from './stages';

/** An empty lawn under a low sun. */
export const IDLE_VIEW: ViewState = {
  placement: null,
  pool: null,
  plot: null,
  sunDirection: getViewAxes(32, 11).forward,
  stageIndex: LAST_STAGE_INDEX,
  cutHeightM: null,
  isIndoors: false,
  camera: { position: { x: 0, y: 2, z: 0 }, ...getViewAxes(0, 10), fovDeg: 50 },
};

/** Longer than the interval between frames, so that network jitter does not stop the camera. */
const INTERPOLATION_S = (1.5 * FRAME_INTERVAL_MS) / 1000;

/** Turns the view states that a phone sends ten times a second into continuous movement. */
export class ViewInterpolator {
  private start = IDLE_VIEW;
  private goal = IDLE_VIEW;
  private fraction = 1;

  /** Returns false if `goal` only repeats the current one, as a heartbeat does. */
  setGoal(goal: ViewState): boolean {
    if (JSON.stringify(goal) === JSON.stringify(this.goal)) return false;
    this.start = this.getView();
    this.goal = goal;
    this.fraction = 0;
    return true;
  }

  /** Returns true until the goal is reached. */
  advance(elapsedS: number): boolean {
    this.fraction = Math.min(this.fraction + elapsedS / INTERPOLATION_S, 1);
    return this.fraction < 1;
  }

  getView(): ViewState {
    const { start, goal, fraction } = this;
    if (fraction === 1) return goal;
    const { x, y, z } = new Vector3().copy(start.sunDirection).lerp(goal.sunDirection, fraction);
    return {
      ...goal,
      sunDirection: { x, y, z },
      camera: interpolateCamera(start.camera, goal.camera, fraction),
    };
  }
}
