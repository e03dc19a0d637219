import { BoxGeometry, Mesh, MeshLambertMaterial, type Vector4, type WebGLRenderer } from 'three';
import type { ViewState } from '../../backend/src/rules/cast';
import { createLayout } from '../testing/tourFixtures';
import { House } from './House';
import { Tour } from './Tour';
import { createPreviewSite, type TourSite } from './tourSite';

const FRAME_MS = 16;

/** Each stage is one 3 m high box. The renderer only counts its frames. */
function createTour(siteOverrides: Partial<TourSite> = {}) {
  const meshes = [0, 1, 2, 3].map(
    () => new Mesh(new BoxGeometry(10, 3, 8).translate(0, 1.5, 0), new MeshLambertMaterial()),
  );
  const house = new House(meshes.map((mesh) => [mesh]));
  const tour = new Tour({ ...createPreviewSite(createLayout()), ...siteOverrides }, house);
  const render = jest.fn((scene, camera) => [scene, camera].forEach((object) => object.updateMatrixWorld()));
  const renderer = {
    render,
    shadowMap: {},
    getViewport: (viewport: Vector4) => viewport.set(0, 0, 390, 844),
  } as unknown as WebGLRenderer;
  tour.setSurface({ renderer, presentFrame: () => {} });

  let view: ViewState;
  tour.subscribeToView((nextView) => (view = nextView));
  const listVisibleStages = () =>
    house.object.children.filter(({ visible }) => visible).map(({ name }) => name);
  return { tour, meshes, render, listVisibleStages, getView: () => view };
}

function advanceSeconds(durationS: number) {
  jest.advanceTimersByTime(durationS * 1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => Number(setTimeout(() => callback(Date.now()), FRAME_MS));
  globalThis.cancelAnimationFrame = (requestId) => clearTimeout(requestId);
});
afterEach(() => jest.useRealTimers());

describe('rendering', () => {
  test('draws one frame while nothing changes', () => {
    const { render } = createTour();
    advanceSeconds(5);
    expect(render).toHaveBeenCalledTimes(1);
  });

  test('stops drawing once a damped rotation has settled', () => {
    const { tour, render } = createTour();
    tour.moveCamera(({ orbit }) => orbit.rotateBy(90, 0));
    advanceSeconds(3);
    const frameCount = render.mock.calls.length;
    advanceSeconds(3);
    expect(frameCount).toBeGreaterThan(10);
    expect(render).toHaveBeenCalledTimes(frameCount);
  });

  test('draws nothing while paused', () => {
    const { tour, render } = createTour();
    tour.frameLoop.pause();
    tour.setStage(0);
    advanceSeconds(1);
    expect(render).not.toHaveBeenCalled();
  });

  test('publishes no status, and so causes no React render, while the walker moves within a room', () => {
    const { tour } = createTour();
    tour.standOnFloor(0, { x: -2, z: 0 });
    const listener = jest.fn();
    tour.status.subscribe(listener);
    tour.moveCamera(({ walker }) => walker.setJoystick(0, 0.3));
    advanceSeconds(2);
    expect(tour.camera.walker.position).not.toEqual({ x: -2, z: 0 });
    expect(listener).not.toHaveBeenCalled();
  });

  test('releases every geometry and material of the house on disposal', () => {
    const { tour, meshes } = createTour();
    const onDispose = jest.fn();
    for (const { geometry, material } of meshes) {
      geometry.addEventListener('dispose', onDispose);
      material.addEventListener('dispose', onDispose);
    }
    tour.dispose();
    expect(onDispose).toHaveBeenCalledTimes(8);
  });
});

describe('walking', () => {
  test('leads from the entrance over the terrace into the house', () => {
    const { tour } = createTour();
    const areas: string[] = [];
    tour.status.subscribe(({ areaKind, roomName }) => areas.push(roomName ?? areaKind));
    tour.setMode('walk');
    tour.moveCamera(({ walker }) => walker.setJoystick(0, 1));
    advanceSeconds(15);
    expect(areas).toEqual(['garden', 'terrace', 'Living room']);
  });

  test('puts the eye 1.6 m above the floor of a raised and turned house', () => {
    const { tour, getView } = createTour({
      placement: { offsetX: 10, offsetZ: 20, elevationM: 1, headingDeg: 90 },
    });
    tour.standOnFloor(1, { x: 0, z: 2 });
    advanceSeconds(2);
    expect(getView().camera.position).toEqual({
      x: expect.closeTo(12),
      y: expect.closeTo(5.6),
      z: expect.closeTo(20),
    });
  });

  test('stands on the open floor at a tapped point', () => {
    const { tour } = createTour();
    tour.setOpenFloor(1);
    advanceSeconds(3);
    tour.standAtScreenPoint(0.5, 0.5);
    expect(tour.status.getState()).toMatchObject({ mode: 'walk', walkerFloorIndex: 1 });
    expect(tour.camera.walker.position).toEqual({ x: expect.closeTo(0), z: expect.closeTo(0) });
  });

  test('moves the walker out of a wall that the next stage builds', () => {
    const { tour } = createTour();
    tour.setStage(0);
    tour.moveCamera((camera) => camera.standAt(0, { x: 1, z: 2 }, 270));
    tour.moveCamera(({ walker }) => walker.moveBy(0, 1));
    expect(tour.camera.walker.position.x).toBeCloseTo(0);
    tour.setStage(1);
    expect(Math.abs(tour.camera.walker.position.x)).toBeGreaterThanOrEqual(0.4);
  });

  test('brings the walker down when only the foundation is shown', () => {
    const { tour } = createTour();
    tour.standOnFloor(1, { x: 2, z: 0 });
    tour.setStage(0);
    expect(tour.status.getState().walkerFloorIndex).toBe(0);
  });
});

describe('construction', () => {
  test.each([
    [0, ['foundation']],
    [1, ['foundation', 'structure']],
    [2, ['foundation', 'structure', 'roof']],
    [3, ['foundation', 'structure', 'roof', 'finishes']],
  ])('shows everything up to stage %i', (stageIndex, expected) => {
    const { tour, listVisibleStages } = createTour();
    tour.setStage(stageIndex);
    advanceSeconds(4);
    expect(listVisibleStages()).toEqual(expected);
  });

  test('clips a stage part of the way up while it animates', () => {
    const { tour, meshes } = createTour();
    tour.setStage(2);
    advanceSeconds(0.45);
    expect(meshes[3].material.clippingPlanes![0].constant).toBeCloseTo(1.5, 0);
  });

  test('removes the roof and cuts 2 m above an open floor', () => {
    const { tour, meshes, listVisibleStages } = createTour();
    tour.setOpenFloor(0);
    advanceSeconds(1);
    expect(listVisibleStages()).not.toContain('roof');
    expect(meshes[1].material.clippingPlanes![0].constant).toBeCloseTo(2.3);
  });
});
