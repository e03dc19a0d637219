import { toRadians } from '../../geometry/angles';
import type { ArViewHandle } from '../../native/adapters/ar';
import {
  createCompass,
  createPlacedStore,
  getHouseInSession,
  getPoolInSession,
  getRayToGround,
} from '../../testing/arFixtures';
import { closeTo } from '../../testing/closeTo';
import { setMode } from './arStore';
import { GestureController } from './GestureController';
import { reportCompass } from './northActions';

const POOL = { widthM: 4, lengthM: 8, depthM: 1.5, offsetX: 9, offsetZ: 6, rotationDeg: 0 };

function createController(getRay: ArViewHandle['getRay'] = getRayToGround) {
  const store = createPlacedStore();
  const onSnap = jest.fn();
  return { store, onSnap, controller: new GestureController(store, getRay, onSnap) };
}

test('a drag moves the house by the ground distance under the finger, whatever north is', async () => {
  const { store, controller } = createController();
  reportCompass(store, createCompass(70));

  controller.setTouchPoint({ x: 0, y: -5 });
  controller.beginDrag();
  await controller.endDrag({ x: 3, y: -25 });

  expect(getHouseInSession(store)).toEqual(closeTo({ x: 3, z: -34 }));
});

test('a drag that starts on the pool moves only the pool', async () => {
  const { store, controller } = createController();
  store.setState({ pool: POOL });

  controller.setTouchPoint({ x: 9, y: -8 });
  controller.beginDrag();
  await controller.endDrag({ x: 11, y: -7 });

  expect(getPoolInSession(store)).toEqual(closeTo({ x: 11, z: -7 }));
  expect(getHouseInSession(store)).toEqual(closeTo({ x: 0, z: -14 }));
});

test('a whole drag is one undo step', async () => {
  const { store, controller } = createController();

  controller.setTouchPoint({ x: 0, y: -5 });
  controller.beginDrag();
  await controller.updateDrag({ x: 1, y: -5 });
  await controller.updateDrag({ x: 2, y: -5 });
  await controller.endDrag({ x: 3, y: -5 });

  expect(store.getState().undoStack).toHaveLength(1);
});

test('a ray that arrives late does not move the house back', async () => {
  let resolveLateRay = () => {};
  const { store, controller } = createController(async (point) => {
    if (point.x === 1) await new Promise<void>((resolve) => (resolveLateRay = resolve));
    return getRayToGround(point);
  });
  controller.setTouchPoint({ x: 0, y: -5 });
  controller.beginDrag();
  const lateUpdate = controller.updateDrag({ x: 1, y: -5 });
  await controller.updateDrag({ x: 4, y: -5 });

  resolveLateRay();
  await lateUpdate;

  expect(getHouseInSession(store).x).toBeCloseTo(4);
});

test('a drag does nothing while tracking is lost', async () => {
  const { store, controller } = createController();
  store.setState({ tracking: 'limited' });

  controller.setTouchPoint({ x: 0, y: -5 });
  controller.beginDrag();
  await controller.endDrag({ x: 3, y: -5 });

  expect(getHouseInSession(store).x).toBeCloseTo(0);
});

test('a clockwise twist turns the house clockwise from above', () => {
  const { store, controller } = createController();

  controller.beginTwist();
  controller.updateTwist(toRadians(37));

  expect(store.getState().placement.headingDeg).toBeCloseTo(217);
});

test('a twist ticks once for each snap angle that it enters', () => {
  const { store, controller, onSnap } = createController();

  controller.beginTwist();
  [5, 12.5, 14, 17.9, 22, 28].forEach((angleDeg) => controller.updateTwist(toRadians(angleDeg)));

  expect(onSnap).toHaveBeenCalledTimes(2);
  expect(store.getState().placement.headingDeg).toBe(210);
});

test('a twist turns the pool while its panel is open', () => {
  const { store, controller } = createController();
  store.setState({ pool: POOL });
  setMode(store, 'pool');

  controller.beginTwist();
  controller.updateTwist(toRadians(44));

  expect(store.getState()).toMatchObject({ pool: { rotationDeg: 45 }, placement: { headingDeg: 180 } });
});
