import fc from 'fast-check';
import { createRectangle, createWalls } from '../testing/tourFixtures';
import { getDistance } from './vectors';
import { moveWalker, WALKER_RADIUS_M } from './walking';
import { getPolygonWalls, WallGrid } from './WallGrid';

const wall = new WallGrid(createWalls([-10, 0], [10, 0]));
const createDoor = (widthM: number) =>
  new WallGrid([...createWalls([-10, 0], [-widthM / 2, 0]), ...createWalls([widthM / 2, 0], [10, 0])]);

const component = fc.double({ min: -5, max: 5, noNaN: true });
const displacements = fc.array(fc.record({ x: component, z: component }), { minLength: 1, maxLength: 20 });

test('stops one radius before a wall, however long the step', () => {
  expect(moveWalker(wall, { x: 0, z: 1 }, { x: 0, z: -50 }).z).toBeCloseTo(WALKER_RADIUS_M);
});

test('slides along a wall that it meets at an angle', () => {
  const end = moveWalker(wall, { x: 0, z: 1 }, { x: 3, z: -3 });
  expect(end.x).toBeCloseTo(3);
  expect(end.z).toBeCloseTo(WALKER_RADIUS_M);
});

test('slides around the jamb of a 0.7 m door that it approaches off centre', () => {
  expect(moveWalker(createDoor(0.7), { x: 0.28, z: 1 }, { x: 0, z: -3 }).z).toBeLessThan(-1);
});

test('does not pass a gap narrower than the walker', () => {
  expect(moveWalker(createDoor(0.3), { x: 0, z: 1 }, { x: 0, z: -3 }).z).toBeGreaterThan(0);
});

test('never leaves a closed room', () => {
  const walls = new WallGrid(getPolygonWalls(createRectangle(-2, -2, 2, 2)));
  fc.assert(
    fc.property(displacements, (moves) => {
      const end = moves.reduce((position, move) => moveWalker(walls, position, move), { x: 0, z: 0 });
      expect(Math.max(Math.abs(end.x), Math.abs(end.z))).toBeLessThan(2 - WALKER_RADIUS_M + 0.01);
    }),
    { seed: 1 },
  );
});

test('can always walk back out of a sharp corner', () => {
  const walls = new WallGrid(createWalls([0, -6], [1.5, 3], [-1.5, 3], [0, -6]));
  const center = { x: 0, z: 1 };
  fc.assert(
    fc.property(displacements, (moves) => {
      const end = moves.reduce((position, move) => moveWalker(walls, position, move), center);
      const returned = moveWalker(walls, end, { x: center.x - end.x, z: center.z - end.z });
      expect(getDistance(returned, center)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});
