import { createCamera, createPlacedStore, createTrackingStore } from '../../testing/arFixtures';
import { closeTo } from '../../testing/closeTo';
import { setMode } from './arStore';
import { createSceneStore } from './sceneStore';

test('the outline follows the aim point before the house is placed', () => {
  const store = createTrackingStore();
  const sceneStore = createSceneStore(store);

  store.setState({ camera: createCamera({ x: 0, z: 0 }, 90) });

  const aimDistanceM = 1.5 / Math.tan(Math.PI / 18);
  expect(sceneStore.getState()).toMatchObject({
    isOutlineVisible: true,
    isHouseVisible: false,
    plotToSession: closeTo({ x: aimDistanceM + 4, z: 0 }),
  });
});

test('walking around a placed house publishes no scene', () => {
  const store = createPlacedStore();
  const listener = jest.fn();
  createSceneStore(store).subscribe(listener);

  store.setState({ camera: createCamera({ x: 3, z: -2 }, 40) });

  expect(listener).not.toHaveBeenCalled();
});

test('walking into the footprint marks the viewer as inside', () => {
  const store = createPlacedStore();
  const sceneStore = createSceneStore(store);

  store.setState({ camera: createCamera({ x: 0, z: -11 }) });

  expect(sceneStore.getState().isViewerInside).toBe(true);
});

test('the house is hidden for the reference photo', () => {
  const store = createPlacedStore();
  const sceneStore = createSceneStore(store);

  setMode(store, 'referencePhoto');

  expect(sceneStore.getState()).toMatchObject({ isHouseVisible: false, isOutlineVisible: false });
});

test('the outline stands in for a house whose file has not loaded', () => {
  const store = createPlacedStore();
  const sceneStore = createSceneStore(store);

  store.setState({ houseStatus: 'failed' });

  expect(sceneStore.getState()).toMatchObject({ isHouseVisible: false, isOutlineVisible: true });
});
