import { createDragProjection } from './dragProjection';

const createRay = (x: number, y: number, z: number) => ({
  origin: { x: 0, y: 1.5, z: 0 },
  direction: { x, y, z },
});
const HOUSE_POINT = { x: 0, z: -40 };

test('a drag that starts on nearby ground follows the ground', () => {
  const projectRay = createDragProjection(createRay(0, -1.5, -5), 0, HOUSE_POINT);

  expect(projectRay(createRay(2, -1.5, -7))).toMatchObject({ x: 2, z: -7 });
});

test('a drag above the horizon moves sideways at the distance of the house', () => {
  const projectRay = createDragProjection(createRay(0, 0.1, -1), 0, HOUSE_POINT);

  const point = projectRay(createRay(0.6, 0.1, -0.8));

  expect(point?.x).toBeCloseTo(24);
  expect(point?.z).toBeCloseTo(-32);
});

test('lowering a finger that started above the horizon brings the house nearer', () => {
  const projectRay = createDragProjection(createRay(0, 0, -1), 0, HOUSE_POINT);

  expect(projectRay(createRay(0, -Math.tan(Math.PI / 9), -1))?.z).toBeCloseTo(-20);
});
