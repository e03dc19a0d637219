import { composeTransforms, transformCameraPose, transformPoint } from '../../geometry/frames';
import {
  createCamera,
  createCompass,
  createPlacedStore,
  createTrackingStore,
  getHouseInSession,
  GROUND_Y,
} from '../../testing/arFixtures';
import { closeTo } from '../../testing/closeTo';
import { type ArStore, setMode } from './arStore';
import { addAlignmentPoint, alignToImageTarget, alignToPhoto, placeHouse } from './locatingActions';
import { correctNorth, reportCompass } from './northActions';
import { addReferencePoint, confirmReferencePoints, setReferencePhoto } from './savingActions';

const FIRST_POST = { x: -5, y: GROUND_Y, z: -9 };
const SECOND_POST = { x: 5, y: GROUND_Y, z: -9 };
const PHOTO_CAMERA = createCamera({ x: 1, z: 2 }, 15);
const OLD_TO_NEW_SESSION = { x: 7, y: 0, z: -3, yawDeg: 115 };

/** Saves a downward photo of the ground around (1, 2), and two posts. */
function createAnchoredStore() {
  const store = createPlacedStore();
  const cornerRays = [
    [-0.4, -0.9],
    [0.4, -0.9],
    [0.4, 0.9],
    [-0.4, 0.9],
  ].map(([x, z]) => ({
    origin: PHOTO_CAMERA.position,
    direction: { x, y: GROUND_Y, z },
  }));
  setReferencePhoto(store, { uri: 'file:///photo.jpg', camera: PHOTO_CAMERA, cornerRays, location: null });
  addReferencePoint(store, FIRST_POST);
  addReferencePoint(store, SECOND_POST);
  confirmReferencePoints(store);
  // Moves every stored coordinate, which the anchor record must follow.
  correctNorth(store, 33);
  return store;
}

function reopenProject(savedStore: ArStore) {
  const { placement, pool, plotHeadingDeg, anchor, referencePhotoUri } = savedStore.getState();
  return {
    store: createTrackingStore({ placement, pool, plotHeadingDeg, anchor, referencePhotoUri }),
    expectedHouse: closeTo(composeTransforms(OLD_TO_NEW_SESSION, getHouseInSession(savedStore))),
  };
}

test('lining up the photo restores the house in a new session', () => {
  const { store, expectedHouse } = reopenProject(createAnchoredStore());
  store.setState({ camera: transformCameraPose(OLD_TO_NEW_SESSION, PHOTO_CAMERA) });

  alignToPhoto(store);

  expect(getHouseInSession(store)).toEqual(expectedHouse);
});

test('the image target restores the house in a new session', () => {
  const { store, expectedHouse } = reopenProject(createAnchoredStore());

  alignToImageTarget(store, composeTransforms(OLD_TO_NEW_SESSION, { x: 1, y: GROUND_Y, z: 2, yawDeg: 0 }));

  expect(getHouseInSession(store)).toEqual(expectedHouse);
});

test('the reference points restore the house in a new session', () => {
  const { store, expectedHouse } = reopenProject(createAnchoredStore());

  addAlignmentPoint(store, transformPoint(OLD_TO_NEW_SESSION, FIRST_POST));
  addAlignmentPoint(store, transformPoint(OLD_TO_NEW_SESSION, SECOND_POST));

  expect(getHouseInSession(store)).toEqual(expectedHouse);
});

test('manual placement keeps the saved heading, wherever the user stands', () => {
  const { store, expectedHouse } = reopenProject(createAnchoredStore());
  reportCompass(store, createCompass(33 - OLD_TO_NEW_SESSION.yawDeg));
  setMode(store, 'placeAtSavedHeading');

  placeHouse(store, transformPoint(OLD_TO_NEW_SESSION, { x: 0, y: GROUND_Y, z: -10 }));

  expect(getHouseInSession(store)).toEqual(expectedHouse);
});

test('manual placement without a compass faces the user', () => {
  const { store } = reopenProject(createAnchoredStore());
  setMode(store, 'placeAtSavedHeading');

  placeHouse(store, { x: 10, y: GROUND_Y, z: 0 });

  expect(getHouseInSession(store)).toEqual(closeTo({ x: 14, z: 0, yawDeg: 270 }));
});

test('restoring a project is not an unsaved change', () => {
  const { store } = reopenProject(createAnchoredStore());

  alignToPhoto(store);

  expect(store.getState()).toMatchObject({ mode: 'edit', hasUnsavedChanges: false });
});

test('taps at a different separation from the saved points are refused', () => {
  const { store } = reopenProject(createAnchoredStore());
  addAlignmentPoint(store, FIRST_POST);

  const result = addAlignmentPoint(store, { ...FIRST_POST, x: 1 });

  expect(result).toEqual({ status: 'mismatch', savedM: expect.closeTo(10), tappedM: 6 });
  expect(store.getState().isPlaced).toBe(false);
});

test('an image match after manual alignment does not move the house', () => {
  const { store } = reopenProject(createAnchoredStore());
  alignToPhoto(store);
  const house = getHouseInSession(store);

  alignToImageTarget(store, { x: 9, y: 0, z: 9, yawDeg: 9 });

  expect(getHouseInSession(store)).toEqual(house);
});

test('a second reference point next to the first is refused', () => {
  const store = createPlacedStore();
  addReferencePoint(store, FIRST_POST);

  expect(addReferencePoint(store, { ...FIRST_POST, x: -4 })).toBe('tooClose');
});
