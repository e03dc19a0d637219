import { getDistanceAndBearing } from '../geometry/coordinates';
import { createVerticesAround, insertVertex } from './regionDrawing';

const square = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 2 },
  { lat: 2, lng: 2 },
  { lat: 2, lng: 0 },
];

test.each([
  [{ lat: -1, lng: 1 }, 1],
  [{ lat: 1, lng: -1 }, 4],
])('the vertex %j goes into the nearest edge, at index %d', (vertex, expectedIndex) => {
  expect(insertVertex(square, vertex).indexOf(vertex)).toBe(expectedIndex);
});

test('vertices around a place lie at the radius, also far from the equator', () => {
  const center = { lat: -53.2, lng: -70.9 };

  for (const vertex of createVerticesAround(center, 50)) {
    expect(getDistanceAndBearing(center, vertex).distanceM / 1000).toBeCloseTo(50, 0);
  }
});
