import {
  createCamera,
  createPlacedStore,
  createShape,
  createTrackingStore,
  GROUND_Y,
} from '../../testing/arFixtures';
import { createArStore, reportPlane, selectGroundY, selectIsPoolOverlapping } from './arStore';
import { selectInstruction } from './instruction';
import { editLayout, nudgeHouse } from './layoutActions';

test('a table top is not taken for the ground', () => {
  const store = createArStore(createShape(), null);
  store.setState({ tracking: 'normal', camera: createCamera() });

  reportPlane(store, { id: 'table', y: -0.4, areaM2: 2 });

  expect(selectGroundY(store.getState())).toBeNull();
  expect(selectInstruction(store.getState())).toBe('scan');
});

test('the largest plane is the ground', () => {
  const store = createTrackingStore();

  reportPlane(store, { id: 'step', y: -1.2, areaM2: 1 });
  expect(selectGroundY(store.getState())).toBe(GROUND_Y);

  reportPlane(store, { id: 'lawn', y: -1.7, areaM2: 30 });
  expect(selectGroundY(store.getState())).toBe(-1.7);
});

test('the overlap is rechecked when the house moves onto the pool', () => {
  const store = createPlacedStore();
  editLayout(store, { pool: { widthM: 4, lengthM: 8, depthM: 1.5, offsetX: 9, offsetZ: 0, rotationDeg: 0 } });
  expect(selectIsPoolOverlapping(store.getState())).toBe(false);

  nudgeHouse(store, { x: 1.5, z: 0 });

  expect(selectIsPoolOverlapping(store.getState())).toBe(true);
});

test('lost tracking outranks every other instruction', () => {
  const store = createPlacedStore();

  store.setState({ tracking: 'excessiveMotion' });

  expect(selectInstruction(store.getState())).toBe('excessiveMotion');
});
