import {
  type AnchorRecord,
  getCameraTransform,
  measureImageTarget,
  MIN_REFERENCE_SEPARATION_M,
} from '../../geometry/anchorRecord';
import {
  composeTransforms,
  invertTransform,
  transformGroundPoint,
  transformPoint,
} from '../../geometry/frames';
import { getOffset } from '../../geometry/placement';
import { type CameraPose, intersectGround, type Ray } from '../../geometry/rays';
import type { GroundPoint } from '../../geometry/types';
import { getDistance } from '../../geometry/vectors';
import { type ArStore, selectIsPoolOverlapping, setMode } from './arStore';
import { changePlotFrame } from './northActions';

interface ReferencePhoto {
  uri: string;
  camera: CameraPose;
  /** The session-frame rays through the photo's corners, clockwise from top left. */
  cornerRays: (Ray | null)[];
  location: AnchorRecord['photoLocation'];
}

/** The thumbnail takes a moment, in which the user may have dragged the pool onto the house. */
export function beginSaving(store: ArStore): void {
  if (selectIsPoolOverlapping(store.getState())) return;
  setMode(store, store.getState().anchor ? 'saveForm' : 'referencePhoto');
}

/** Starts a new anchor record. Reference points of an earlier one are kept until new ones are marked. */
export function setReferencePhoto(store: ArStore, photo: ReferencePhoto): void {
  const { plotToSession, anchor, groundPlane } = store.getState();
  const sessionToPlot = invertTransform(plotToSession);
  const [topLeft, topRight, bottomRight, bottomLeft] = photo.cornerRays.map((ray) => {
    const corner = ray && intersectGround(ray, groundPlane?.y ?? plotToSession.y);
    return corner && transformPoint(sessionToPlot, corner);
  });

  store.setState({
    referencePhotoUri: photo.uri,
    hasUnsavedChanges: true,
    anchor: {
      formatVersion: 1,
      cameraToPlot: composeTransforms(sessionToPlot, getCameraTransform(photo.camera)),
      photoLocation: photo.location,
      imageTarget:
        topLeft && topRight && bottomRight && bottomLeft
          ? measureImageTarget([topLeft, topRight, bottomRight, bottomLeft])
          : null,
      referencePoints: anchor?.referencePoints ?? null,
    },
  });
  setMode(store, 'referencePoints');
}

/** Marks one of the two reference points (session frame). A third tap starts again. */
export function addReferencePoint(store: ArStore, point: GroundPoint): 'added' | 'tooClose' {
  const { tappedPoints } = store.getState();
  if (tappedPoints.length !== 1) {
    store.setState({ tappedPoints: [point] });
    return 'added';
  }
  if (getDistance(tappedPoints[0], point) < MIN_REFERENCE_SEPARATION_M) return 'tooClose';
  store.setState({ tappedPoints: [tappedPoints[0], point] });
  return 'added';
}

/** Stores the two marked points, if there are two, and continues to the form. */
export function confirmReferencePoints(store: ArStore): void {
  const { anchor, tappedPoints, plotToSession } = store.getState();
  if (anchor && tappedPoints.length === 2) {
    const [first, second] = tappedPoints.map((point) =>
      transformGroundPoint(invertTransform(plotToSession), point),
    );
    store.setState({ anchor: { ...anchor, referencePoints: [first, second] } });
  }
  setMode(store, 'saveForm');
}

/** Centres the plot on the house and squares it to the façade, which is the best guess for a new project. */
export function fitPlotToHouse(store: ArStore): void {
  const { plotToSession, placement } = store.getState();
  changePlotFrame(store, { ...plotToSession, ...transformGroundPoint(plotToSession, getOffset(placement)) });
  store.setState({ plotHeadingDeg: placement.headingDeg });
}

/** From here on the saved north holds, so that compass noise cannot make the project differ from the screen. */
export function markSaved(store: ArStore): void {
  store.setState(({ northSource, compass }) => ({
    hasUnsavedChanges: false,
    northSource: northSource === 'compass' && compass ? 'saved' : northSource,
    mode: 'edit',
  }));
}
