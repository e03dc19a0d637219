import { type ImageTarget, measureImageTarget } from '../../../geometry/anchorRecord';
import type { RigidTransform } from '../../../geometry/frames';
import { intersectGround } from '../../../geometry/rays';
import { getDistance } from '../../../geometry/vectors';
import { getCornerPoints } from '../../../utils/getCornerPoints';
import type { SimulatorRenderer } from './SimulatorRenderer';

const STORAGE_KEY = 'simulator.photographedGround';
const MAX_DETECTION_DISTANCE_M = 3;

function readPhotographedGround(): ImageTarget[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

/** The simulator does no image recognition. It remembers, across reloads, where each downward photo was taken. */
export function rememberPhotographedGround(renderer: SimulatorRenderer): void {
  const { clientWidth, clientHeight } = renderer.canvas;
  const [first, second, third, fourth] = getCornerPoints({ width: clientWidth, height: clientHeight }).map(
    (point) => intersectGround(renderer.getRay(point), 0),
  );
  const target = first && second && third && fourth && measureImageTarget([first, second, third, fourth]);
  if (target) localStorage.setItem(STORAGE_KEY, JSON.stringify([target, ...readPhotographedGround()]));
}

/** Returns the world pose of the latest photographed patch that is `widthM` wide, if it is near and in view. */
export function findImageTarget(renderer: SimulatorRenderer, widthM: number): RigidTransform | null {
  const pose = readPhotographedGround().find(
    (target) => Math.abs(target.widthM - widthM) < 0.01,
  )?.targetToPlot;
  if (!pose || !renderer.projectPoint(pose)) return null;
  return getDistance(renderer.getCameraPose().position, pose) <= MAX_DETECTION_DISTANCE_M ? pose : null;
}
