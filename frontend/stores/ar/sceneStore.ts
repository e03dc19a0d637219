import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isPointInPolygon } from '../../../backend/src/rules/groundPolygon';
import {
  composeTransforms,
  getModelToPlot,
  invertTransform,
  transformGroundPoint,
} from '../../geometry/frames';
import { getAimPoint } from '../../geometry/rays';
import { getSunDirection } from '../../geometry/sunPosition';
import type { ArScene } from '../../native/adapters/ar';
import { type ArState, type ArStore, isEditingMode, selectGroundY, selectIsPoolOverlapping } from './arStore';
import { getPoseAtPoint } from './locatingActions';

/** Until the plot's location is known, a neutral sun lights the front of the house from one side. */
const DEFAULT_SUN = { bearingFromFacadeDeg: 40, altitudeDeg: 42 };

export function selectIsViewerInside({
  camera,
  isPlaced,
  plotToSession,
  placement,
  shape,
}: ArState): boolean {
  if (!camera || !isPlaced) return false;
  const sessionToModel = invertTransform(composeTransforms(plotToSession, getModelToPlot(placement)));
  return isPointInPolygon(transformGroundPoint(sessionToModel, camera.position), shape.footprintPolygon);
}

/** The pose that a tap at the centre of the screen would give the house, while the user is aiming. */
export function selectAimedPose(state: ArState): ReturnType<typeof getPoseAtPoint> | null {
  const groundY = selectGroundY(state);
  const isAiming = state.mode === 'place' || state.mode === 'placeAtSavedHeading';
  if (!isAiming || !state.camera || groundY === null) return null;
  const aimPoint = getAimPoint(state.camera, groundY);
  return aimPoint && getPoseAtPoint(state, aimPoint, state.camera.position);
}

function selectSunDirection({ sun, plotHeadingDeg }: ArState): ArScene['sunDirection'] {
  const { bearingFromFacadeDeg, altitudeDeg } = DEFAULT_SUN;
  return (
    sun?.direction ?? getSunDirection({ azimuthDeg: plotHeadingDeg + bearingFromFacadeDeg, altitudeDeg })
  );
}

export function selectScene(state: ArState): ArScene {
  const { mode, anchor, referencePhotoUri } = state;
  const aimedPose = selectAimedPose(state);
  const { plotToSession, placement } = aimedPose ?? state;
  // The house would cover what the user must photograph, match or tap in the other modes.
  const isLayoutShown = isEditingMode(mode) || mode === 'capture' || mode === 'saveForm';
  const isHouseVisible = isLayoutShown && state.houseStatus === 'loaded';

  return {
    plotToSession,
    placement,
    house: state.house,
    houseSize: state.shape,
    footprintPolygon: state.shape.footprintPolygon,
    isHouseVisible,
    isOutlineVisible: aimedPose !== null || mode === 'referencePoints' || (isLayoutShown && !isHouseVisible),
    isViewerInside: isHouseVisible && selectIsViewerInside(state),
    pool: isLayoutShown ? state.pool : null,
    isPoolOverlapping: selectIsPoolOverlapping(state),
    sunDirection: selectSunDirection(state),
    markers: state.tappedPoints.map((point) => transformGroundPoint(invertTransform(plotToSession), point)),
    imageTarget:
      mode === 'relocalize' && anchor?.imageTarget && referencePhotoUri
        ? { uri: referencePhotoUri, widthM: anchor.imageTarget.widthM }
        : null,
  };
}

function isSameValue(first: unknown, second: unknown): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return shallow(first, second);
  return first.length === second.length && first.every((item, index) => shallow(item, second[index]));
}

/** Derives the scene from `store`. Camera poses arrive every frame, so only real changes are published. */
export function createSceneStore(store: ArStore): StoreApi<ArScene> {
  const sceneStore = createStore(() => selectScene(store.getState()));
  store.subscribe((state) => {
    const current = sceneStore.getState();
    const changes = Object.entries(selectScene(state)).filter(
      ([key, value]) => !isSameValue(value, current[key as keyof ArScene]),
    );
    if (changes.length > 0) sceneStore.setState(Object.fromEntries(changes));
  });
  return sceneStore;
}
