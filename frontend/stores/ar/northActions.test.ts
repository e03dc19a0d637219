import { getNorthBearing } from '../../geometry/frames';
import {
  createCompass,
  createPlacedStore,
  getHouseInSession,
  getPoolInSession,
} from '../../testing/arFixtures';
import { closeTo } from '../../testing/closeTo';
import { beginGesture, editLayout, nudgeHouse, turnHouse, undoEdit } from './layoutActions';
import { correctNorth, reportCompass, resetNorthToCompass } from './northActions';
import { fitPlotToHouse, markSaved } from './savingActions';

function createStoreWithPool() {
  const store = createPlacedStore();
  turnHouse(store, 30);
  nudgeHouse(store, { x: -3, z: 1 });
  editLayout(store, {
    pool: { widthM: 4, lengthM: 8, depthM: 1.5, offsetX: 12, offsetZ: 3, rotationDeg: 40 },
  });
  return store;
}

test('correcting north leaves the house and the pool where they stand', () => {
  const store = createStoreWithPool();
  const house = getHouseInSession(store);
  const pool = getPoolInSession(store);

  correctNorth(store, 20);

  expect(getHouseInSession(store)).toEqual(closeTo(house));
  expect(getPoolInSession(store)).toEqual(closeTo(pool));
});

test('correcting north changes the heading by the same angle', () => {
  const store = createPlacedStore();

  correctNorth(store, 20);

  expect(store.getState().placement.headingDeg).toBeCloseTo(160);
});

test('undo after a north correction returns to the same place on the ground', () => {
  const store = createStoreWithPool();
  const house = getHouseInSession(store);
  nudgeHouse(store, { x: 5, z: 0 });
  correctNorth(store, 65);

  undoEdit(store);

  expect(getHouseInSession(store)).toEqual(closeTo(house));
});

test('the compass does not override a correction until north is reset', () => {
  const store = createPlacedStore();
  correctNorth(store, 20);

  reportCompass(store, createCompass(50));
  expect(getNorthBearing(store.getState().plotToSession)).toBeCloseTo(20);

  resetNorthToCompass(store);
  expect(getNorthBearing(store.getState().plotToSession)).toBeCloseTo(50);
});

test('the compass does not change the plot frame during a gesture', () => {
  const store = createPlacedStore();
  const { plotToSession } = store.getState();
  beginGesture(store);

  reportCompass(store, createCompass(50));

  expect(store.getState().plotToSession).toBe(plotToSession);
});

test('the compass does not change a saved heading', () => {
  const store = createPlacedStore();
  reportCompass(store, createCompass(50));
  markSaved(store);

  reportCompass(store, createCompass(65));

  expect(store.getState().placement.headingDeg).toBeCloseTo(130);
});

test('centring the plot on the house moves nothing on the ground', () => {
  const store = createStoreWithPool();
  const pool = getPoolInSession(store);

  fitPlotToHouse(store);

  expect(store.getState().placement).toEqual(closeTo({ offsetX: 0, offsetZ: 0 }));
  expect(getPoolInSession(store)).toEqual(closeTo(pool));
});
