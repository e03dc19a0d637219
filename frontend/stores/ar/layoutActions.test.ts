import {
  createCamera,
  createCompass,
  createPlacedStore,
  createShape,
  getHouseInSession,
} from '../../testing/arFixtures';
import { closeTo } from '../../testing/closeTo';
import { nudgeHouse, swapHouse, turnHouse, undoEdit } from './layoutActions';
import { reportCompass } from './northActions';

test('the move buttons act as the user sees the house, whatever north is', () => {
  const store = createPlacedStore();
  reportCompass(store, createCompass(70));
  store.setState({ camera: createCamera({ x: -20, z: -14 }, 90) });

  nudgeHouse(store, { x: 1, z: -2 });

  expect(getHouseInSession(store)).toEqual(closeTo({ x: 2, z: -13 }));
});

test('undo reverts one change at a time', () => {
  const store = createPlacedStore();
  turnHouse(store, 15);
  turnHouse(store, 15);

  undoEdit(store);

  expect(store.getState().placement.headingDeg).toBe(195);
});

test('a swapped house keeps the front façade and the heading', () => {
  const store = createPlacedStore();

  swapHouse(store, createShape(10, 14));

  expect(getHouseInSession(store)).toEqual(closeTo({ x: 0, z: -17, yawDeg: 0 }));
});
