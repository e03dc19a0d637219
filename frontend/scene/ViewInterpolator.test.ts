import { IDLE_VIEW, ViewInterpolator } from './ViewInterpolator';

const movedView = { ...IDLE_VIEW, camera: { ...IDLE_VIEW.camera, position: { x: 10, y: 2, z: 0 } } };

test('passes through positions between two frames', () => {
  const interpolator = new ViewInterpolator();
  interpolator.setGoal(movedView);
  interpolator.advance(0.075);
  expect(interpolator.getView().camera.position.x).toBeCloseTo(5);
});

test('ends exactly on the last frame', () => {
  const interpolator = new ViewInterpolator();
  interpolator.setGoal(movedView);
  expect(interpolator.advance(1)).toBe(false);
  expect(interpolator.getView()).toEqual(movedView);
});

test('does not redraw for a heartbeat', () => {
  const interpolator = new ViewInterpolator();
  interpolator.setGoal(movedView);
  expect(interpolator.setGoal({ ...movedView })).toBe(false);
});
