import { describe, expect, test } from 'vitest';
import { demoHouses } from '../../../dev/demoHouses/demoHouses.ts';
import { buildHouse } from '../../../dev/demoHouses/generator/buildHouse.ts';
import { getEntranceBounds } from '../../../dev/demoHouses/generator/buildTerrace.ts';
import {
  type HouseDesign,
  measureAreaM2,
  type Rectangle,
} from '../../../dev/demoHouses/generator/houseDesign.ts';
import {
  containsPoint,
  expandRectangle,
  getCenter,
  hasOverlap,
} from '../../../dev/demoHouses/generator/rectangles.ts';
import { getSideStrip, hasWall, layOutWalls } from '../../../dev/demoHouses/generator/wallLayout.ts';

const WALKER_RADIUS_M = 0.25;
const GRID_STEP_M = 0.1;

function listWallFootprints(design: HouseDesign, floorIndex: number) {
  return layOutWalls(design.floors[floorIndex])
    .filter(hasWall)
    .flatMap(({ room, side, startM, endM, openings }) => {
      const doors = openings.filter(({ kind }) => kind === 'doorway' || kind === 'entrance');
      const cuts = [startM, ...doors.flatMap((door) => [door.startM + 0.04, door.endM - 0.04]), endM];
      return Array.from({ length: cuts.length / 2 }, (_, index) =>
        getSideStrip(room.bounds, side, [cuts[index * 2], cuts[index * 2 + 1]], [-0.06, 0]),
      );
    });
}

/** Flood-fills a floor from the entrance, or from the top of the stair. */
function listUnreachableRooms(design: HouseDesign, floorIndex: number) {
  const rooms = design.floors[floorIndex].filter(({ kind }) => !kind.startsWith('stair'));
  const stairs = design.floors[floorIndex]
    .filter(({ kind }) => kind.startsWith('stair'))
    .map(({ bounds }) => bounds);
  const start: Rectangle =
    floorIndex === 0
      ? expandRectangle(getEntranceBounds(design), 0.2)
      : [stairs[0][0], stairs[0][1] - 1, stairs[0][2], stairs[0][1]];
  const walkableAreas = [start, ...rooms.map(({ bounds }) => bounds)];
  const obstacles = [
    ...listWallFootprints(design, floorIndex),
    ...buildHouse(design).furnitureFootprints[floorIndex],
    ...stairs,
  ].map((obstacle) => expandRectangle(obstacle, WALKER_RADIUS_M));

  const queue = [getCenter(start)];
  const visited = new Set<string>();
  const unreachable = new Set(rooms);
  for (const [x, z] of queue) {
    const key = `${x.toFixed(3)},${z.toFixed(3)}`;
    const hasPoint = (area: Rectangle) => containsPoint(area, x, z);
    if (visited.has(key) || !walkableAreas.some(hasPoint) || obstacles.some(hasPoint)) continue;
    visited.add(key);
    for (const room of unreachable)
      if (hasPoint(expandRectangle(room.bounds, -0.4))) unreachable.delete(room);
    queue.push([x + GRID_STEP_M, z], [x - GRID_STEP_M, z], [x, z + GRID_STEP_M], [x, z - GRID_STEP_M]);
  }
  return [...unreachable];
}

describe.each(Object.entries(demoHouses))('demo house %s', (_name, design) => {
  test('lets a walker reach every room past the furniture', () => {
    expect(design.floors.flatMap((_rooms, floorIndex) => listUnreachableRooms(design, floorIndex))).toEqual(
      [],
    );
  });

  test('has no overlapping rooms', () => {
    const overlapping = design.floors.flatMap((rooms) =>
      rooms.filter((room) => rooms.some((other) => other !== room && hasOverlap(room.bounds, other.bounds))),
    );
    expect(overlapping).toEqual([]);
  });

  test('has its entrance on the front façade', () => {
    const spans = layOutWalls(design.floors[0]).filter(({ openings }) =>
      openings.some(({ kind }) => kind === 'entrance'),
    );
    expect(spans.map(({ side }) => side)).toEqual(['front']);
  });
});

describe('the demo house generator', () => {
  test('excludes the stairwell from the area', () => {
    expect(measureAreaM2(demoHouses.araucaria)).toBe(Math.round(2 * 8.4 * 9.4 - 1.1 * 3.8));
  });

  test('refuses a room that no doorway can reach', () => {
    expect(() => layOutWalls([{ kind: 'bedroom', bounds: [0, 0, 3, 3] }])).toThrow(
      'No wall of the bedroom at [0, 0, 3, 3] can hold a doorway',
    );
  });
});
