import { snapAngle } from '../../geometry/angles';
import { getFacadePoint, moveBy, placeAtFacade } from '../../geometry/placement';
import { getCameraBearing } from '../../geometry/rays';
import type { GroundPoint } from '../../geometry/types';
import { rotatePoint } from '../../geometry/vectors';
import type { ArStore, HouseShape, Layout } from './arStore';

const MAX_UNDO_COUNT = 50;

function recordUndo(store: ArStore, previous: Layout): void {
  store.setState(({ undoStack }) => ({
    undoStack: [...undoStack, previous].slice(-MAX_UNDO_COUNT),
    hasUnsavedChanges: true,
  }));
}

/** Applies one undoable change. */
export function editLayout(store: ArStore, change: Partial<Layout>): void {
  const { placement, pool } = store.getState();
  recordUndo(store, { placement, pool });
  store.setState(change);
}

export function undoEdit(store: ArStore): void {
  const { undoStack } = store.getState();
  const previous = undoStack.at(-1);
  if (previous) store.setState({ ...previous, undoStack: undoStack.slice(0, -1), hasUnsavedChanges: true });
}

/** Until `endGesture`, changes to the layout form one undo step. Returns the layout at the start. */
export function beginGesture(store: ArStore): Layout {
  endGesture(store);
  const { placement, pool } = store.getState();
  const gestureStart = { placement, pool };
  store.setState({ gestureStart });
  return gestureStart;
}

export function endGesture(store: ArStore): void {
  const { gestureStart, placement, pool } = store.getState();
  if (!gestureStart) return;
  store.setState({ gestureStart: null });
  if (placement !== gestureStart.placement || pool !== gestureStart.pool) recordUndo(store, gestureStart);
}

/** Moves the house as the user sees it: +X is to their right and -Z is away from them. */
export function nudgeHouse(store: ArStore, viewDisplacement: GroundPoint): void {
  const { camera, plotToSession, placement } = store.getState();
  if (!camera) return;
  const displacement = rotatePoint(viewDisplacement, -getCameraBearing(camera) - plotToSession.yawDeg);
  editLayout(store, { placement: moveBy(placement, displacement) });
}

export function turnHouse(store: ArStore, clockwiseDeg: number): void {
  const { placement } = store.getState();
  editLayout(store, {
    placement: { ...placement, headingDeg: snapAngle(placement.headingDeg + clockwiseDeg).angleDeg },
  });
}

/** Replaces the house and keeps the middle of the front façade, so a deeper house grows away from the user. */
export function swapHouse(store: ArStore, newShape: HouseShape): void {
  const { placement, shape } = store.getState();
  const facadePoint = getFacadePoint(placement, shape.footprintDepthM);
  store.setState({
    shape: newShape,
    placement: {
      ...placeAtFacade(facadePoint, placement.headingDeg, newShape.footprintDepthM),
      elevationM: placement.elevationM,
    },
    // Earlier placements are centres of the previous footprint.
    undoStack: [],
    hasUnsavedChanges: true,
  });
}
