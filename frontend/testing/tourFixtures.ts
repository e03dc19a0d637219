import type { GroundPoint } from '../geometry/types';
import type { WallSegment } from '../geometry/WallGrid';
import type { TourSite } from '../scene/tourSite';

export function createRectangle(minX: number, minZ: number, maxX: number, maxZ: number): GroundPoint[] {
  return [
    { x: minX, z: minZ },
    { x: maxX, z: minZ },
    { x: maxX, z: maxZ },
    { x: minX, z: maxZ },
  ];
}

export function createWalls(...coordinates: [number, number][]): WallSegment[] {
  const points = coordinates.map(([x, z]) => ({ x, z }));
  return points.slice(1).map((end, index) => ({ start: points[index], end }));
}

/**
 * A 10 × 8 m house of two floors. Its front door spans x = 2 to 3 and opens on a terrace.
 * A partition at x = 0 has a door from z = -0.4 to 0.4. The upper floor has no walls.
 */
export function createLayout(): TourSite['layout'] {
  const outlinePolygon = createRectangle(-5, -4, 5, 4);
  return {
    footprintWidthM: 10,
    footprintDepthM: 8,
    heightM: 6,
    terracePolygon: createRectangle(0, 4, 5, 7),
    terraceElevationM: 0.25,
    floors: [
      {
        elevationM: 0.3,
        outlinePolygon,
        rooms: [
          { name: 'Bedroom', polygon: createRectangle(-5, -4, 0, 4) },
          { name: 'Living room', polygon: createRectangle(0, -4, 5, 4) },
        ],
        wallSegments: [
          ...createWalls([2, 4], [-5, 4], [-5, -4], [5, -4], [5, 4], [3, 4]),
          ...createWalls([0, -4], [0, -0.4]),
          ...createWalls([0, 0.4], [0, 4]),
        ],
      },
      { elevationM: 3, outlinePolygon, rooms: [], wallSegments: [] },
    ],
  };
}
