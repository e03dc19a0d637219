import {
  alignFrames,
  alignPoints,
  alignUnorderedPoints,
  getCameraTransform,
  type PointPair,
} from '../../geometry/anchorRecord';
import { getBearing, normalizeDegrees } from '../../geometry/angles';
import { invertTransform, type RigidTransform, transformPlacement } from '../../geometry/frames';
import { getFacadePoint, getOffset, placeFacingViewer } from '../../geometry/placement';
import type { GroundPoint, Vector3 } from '../../geometry/types';
import { getDistance, rotatePoint, subtractPoints } from '../../geometry/vectors';
import { type ArState, type ArStore, selectGroundY } from './arStore';

/** Taps whose separation differs from the saved one by more than this fraction marked other objects. */
const MAX_SEPARATION_ERROR = 0.2;

/**
 * Returns the pose that puts the middle of the front façade on `facadePoint` (session frame).
 * A new house faces the viewer and becomes the origin of the plot frame. A saved house keeps
 * its layout and takes its heading from the compass, or faces the viewer if there is none.
 */
export function getPoseAtPoint(
  state: ArState,
  facadePoint: Vector3,
  viewerPoint: GroundPoint,
): Pick<ArState, 'plotToSession' | 'placement'> {
  const { placement, shape, compass } = state;

  if (state.mode === 'place') {
    const sessionPlacement = placeFacingViewer(facadePoint, viewerPoint, shape.footprintDepthM);
    const plotToSession = {
      ...getOffset(sessionPlacement),
      y: facadePoint.y,
      yawDeg: state.plotToSession.yawDeg,
    };
    return { plotToSession, placement: transformPlacement(invertTransform(plotToSession), sessionPlacement) };
  }

  const facingViewerYawDeg = placement.headingDeg - getBearing(subtractPoints(viewerPoint, facadePoint));
  const yawDeg = normalizeDegrees(compass ? -compass.northBearingDeg : facingViewerYawDeg);
  const origin = subtractPoints(
    facadePoint,
    rotatePoint(getFacadePoint(placement, shape.footprintDepthM), yawDeg),
  );
  return { plotToSession: { ...origin, y: facadePoint.y, yawDeg }, placement };
}

function finishLocating(store: ArStore, plotToSession: RigidTransform): void {
  store.setState({ plotToSession, isPlaced: true, mode: 'edit', tappedPoints: [] });
}

export function placeHouse(store: ArStore, facadePoint: Vector3): void {
  const state = store.getState();
  if (!state.camera) return;
  const { plotToSession, placement } = getPoseAtPoint(state, facadePoint, state.camera.position);
  if (state.mode === 'place') {
    store.setState({ placement, plotHeadingDeg: placement.headingDeg, hasUnsavedChanges: true });
  }
  finishLocating(store, plotToSession);
}

/** The user confirms that the camera is where the reference photo was taken. */
export function alignToPhoto(store: ArStore): void {
  const state = store.getState();
  const groundY = selectGroundY(state);
  if (!state.anchor || !state.camera || groundY === null) return;
  // The phone is rarely held at the same height twice, so the height comes from the ground.
  finishLocating(store, {
    ...alignFrames(state.anchor.cameraToPlot, getCameraTransform(state.camera)),
    y: groundY,
  });
}

/** Returns whether the match was used; one that arrives after the user aligned by hand is not. */
export function alignToImageTarget(store: ArStore, targetToSession: RigidTransform): boolean {
  const { anchor, mode } = store.getState();
  if (mode !== 'relocalize' || !anchor?.imageTarget) return false;
  finishLocating(store, alignFrames(anchor.imageTarget.targetToPlot, targetToSession));
  return true;
}

type AlignmentPointResult =
  { status: 'pending' | 'aligned' } | { status: 'mismatch'; savedM: number; tappedM: number };

/** Records a tap on a saved reference point. The second tap restores the house or clears both. */
export function addAlignmentPoint(store: ArStore, point: Vector3): AlignmentPointResult {
  const { anchor, tappedPoints, compass } = store.getState();
  const firstPoint = tappedPoints.at(0);
  if (!firstPoint || !anchor?.referencePoints) {
    store.setState({ tappedPoints: [point] });
    return { status: 'pending' };
  }

  const taps: PointPair = [firstPoint, point];
  const savedM = getDistance(...anchor.referencePoints);
  const tappedM = getDistance(...taps);
  if (Math.abs(tappedM - savedM) > savedM * MAX_SEPARATION_ERROR) {
    store.setState({ tappedPoints: [] });
    return { status: 'mismatch', savedM, tappedM };
  }

  finishLocating(
    store,
    compass === null
      ? alignPoints(anchor.referencePoints, taps, point.y)
      : alignUnorderedPoints(anchor.referencePoints, taps, point.y, -compass.northBearingDeg),
  );
  return { status: 'aligned' };
}
