import { createLayout, createRectangle } from '../testing/tourFixtures';
import { getAngleDifference } from './angles';
import { getEntranceFloorIndex } from './floors';
import { WalkableFloor } from './WalkableFloor';
import { moveWalker } from './walking';

const garden = { groundElevationM: 0, poolPolygon: createRectangle(-12, -2, -8, 2) };
const groundFloor = new WalkableFloor(createLayout(), 0, garden);
const upperFloor = new WalkableFloor(createLayout(), 1, garden);

test.each([
  [
    { x: -2, z: 0 },
    { kind: 'indoors', elevationM: 0.3, roomName: 'Bedroom' },
  ],
  [
    { x: 2, z: 5 },
    { kind: 'terrace', elevationM: 0.25, roomName: null },
  ],
  [
    { x: -2, z: 5 },
    { kind: 'garden', elevationM: 0, roomName: null },
  ],
])('reports the area at %j', (point, expected) => {
  expect(groundFloor.getArea(point)).toEqual(expected);
});

test('enters a house with a basement on the floor nearest the ground', () => {
  const layout = createLayout();
  layout.floors.unshift({ ...layout.floors[0], elevationM: -2.5 });
  expect(getEntranceFloorIndex(layout)).toBe(1);
});

test('finds the middle of the front door', () => {
  expect(Math.abs(groundFloor.findFrontDoorX() - 2.5)).toBeLessThan(0.1);
});

test('moves a standing point out of a wall', () => {
  expect(Math.abs(groundFloor.findStandingPoint({ x: 0, z: 2 })!.x)).toBeGreaterThanOrEqual(0.4);
});

test('moves a standing point out of the pool', () => {
  const { x, z } = groundFloor.findStandingPoint({ x: -10, z: 0 })!;
  expect(Math.max(Math.abs(x + 10), Math.abs(z))).toBeGreaterThan(2);
});

test('moves a standing point from mid-air onto an upper floor', () => {
  expect(upperFloor.getArea(upperFloor.findStandingPoint({ x: 0, z: 14 })!).kind).toBe('indoors');
});

test('stops the walker at the edge of an upper floor', () => {
  expect(moveWalker(upperFloor.walls, { x: 0, z: 0 }, { x: 20, z: 0 }).x).toBeLessThan(5);
});

test('stops the walker at the edge of the pool', () => {
  expect(moveWalker(groundFloor.walls, { x: -6, z: 0 }, { x: -5, z: 0 }).x).toBeGreaterThan(-8);
});

test('faces into the room from a corner', () => {
  const bearingDeg = groundFloor.findOpenBearing({ x: -4.5, z: 3.5 });
  expect(Math.abs(getAngleDifference(bearingDeg, 45))).toBeLessThan(45);
});
