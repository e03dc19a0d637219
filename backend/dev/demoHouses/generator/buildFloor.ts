import {
  CLADDING_THICKNESS_M,
  GROUND_FLOOR_ELEVATION_M,
  type HouseDesign,
  LINING_THICKNESS_M,
  type Rectangle,
  type RoomDesign,
  type RoomKind,
  SLAB_THICKNESS_M,
  STOREY_HEIGHT_M,
} from './houseDesign.ts';
import type { MeshBuilder } from './meshBuilder.ts';
import { divideRange, expandRectangle } from './rectangles.ts';
import { getSideStrip, hasWall, type WallSpan } from './wallLayout.ts';

const RISER_COUNT = 16;
const ROOM_NAMES: Partial<Record<RoomKind, Record<HouseDesign['language'], string>>> = {
  living: { en: 'Living', es: 'Estar' },
  dining: { en: 'Dining', es: 'Comedor' },
  kitchen: { en: 'Kitchen', es: 'Cocina' },
  bedroom: { en: 'Bedroom', es: 'Dormitorio' },
  bathroom: { en: 'Bath', es: 'Baño' },
  study: { en: 'Study', es: 'Estudio' },
};

function buildStair(builder: MeshBuilder, [minX, minZ, maxX, maxZ]: Rectangle): void {
  const goingM = (maxZ - minZ) / RISER_COUNT;
  const riseM = STOREY_HEIGHT_M / RISER_COUNT;
  for (let step = 1; step <= RISER_COUNT; step++) {
    const z = maxZ - step * goingM;
    builder.addPrism(
      'oak',
      [minX + 0.07, z, maxX - 0.07, z + goingM + 0.02],
      step * riseM - 0.05,
      step * riseM,
    );
  }
  for (const x of [minX + 0.08, maxX - 0.08]) {
    builder.addBeam('graphite', [x, 0.08, maxZ - 0.05], [x, STOREY_HEIGHT_M - 0.05, minZ + 0.05], 0.03, 0.2);
    builder.addBeam('oak', [x, 1, maxZ], [x, STOREY_HEIGHT_M + 1, minZ], 0.04);
    for (let step = 0.5; step < RISER_COUNT; step++) {
      builder.addBox('graphite', [x, step * riseM, maxZ - step * goingM], [0.014, 1, 0.014]);
    }
  }
}

/** Guards every open side of a stairwell except the back, where the stair arrives. */
function buildStairwellGuards(builder: MeshBuilder, spans: WallSpan[]): void {
  for (const span of spans) {
    if (span.room.kind !== 'stairwell' || span.side === 'back' || hasWall(span)) continue;
    const bounds = getSideStrip(span.room.bounds, span.side, [span.startM, span.endM], [-0.03, 0.05]);
    builder.addPrism('plaster', bounds, -SLAB_THICKNESS_M, 1.3);
  }
}

function buildSlab(builder: MeshBuilder, design: HouseDesign, room: RoomDesign, floorIndex: number): void {
  const [minX, minZ, maxX, maxZ] = room.bounds;
  builder
    .selectNode('Floors')
    .addPrism(room.kind === 'bathroom' ? 'limestone' : 'oakBoards', room.bounds, -0.03, 0);
  if (floorIndex === 0) {
    const bounds = expandRectangle(room.bounds, CLADDING_THICKNESS_M - 0.05);
    builder.selectNode('Foundation').addPrism('concrete', bounds, -GROUND_FLOOR_ELEVATION_M, -0.03);
    return;
  }
  builder
    .selectNode('Ceilings')
    .addPrism(design.finishes.ceiling, room.bounds, -SLAB_THICKNESS_M - 0.012, -0.27);
  for (const x of divideRange(minX + 0.03, maxX - 0.03, 0.6)) {
    builder.selectNode('Framing').addPrism('pine', [x - 0.025, minZ, x + 0.025, maxZ], -0.27, -0.035);
  }
}

/** The import turns a node named `Room: <name>` into a labelled room and does not draw it. */
function addRoomMarkers(builder: MeshBuilder, design: HouseDesign, rooms: RoomDesign[]): void {
  for (const room of rooms) {
    const name = ROOM_NAMES[room.kind]?.[design.language];
    if (!name) continue;
    const sameKindRooms = design.floors.flat().filter(({ kind }) => kind === room.kind);
    const suffix = sameKindRooms.length > 1 ? ` ${sameKindRooms.indexOf(room) + 1}` : '';
    const [minX, minZ, maxX, maxZ] = expandRectangle(room.bounds, -LINING_THICKNESS_M);
    builder.selectNode(`Room: ${name}${suffix}`).addPolygon('plaster', [
      [minX, 0, maxZ],
      [maxX, 0, maxZ],
      [maxX, 0, minZ],
      [minX, 0, minZ],
    ]);
  }
}

/** `builder` has its origin on the floor's walking surface. */
export function buildFloor(
  builder: MeshBuilder,
  design: HouseDesign,
  spans: WallSpan[],
  floorIndex: number,
): void {
  const rooms = design.floors[floorIndex];
  for (const room of rooms) {
    if (room.kind !== 'stairwell') buildSlab(builder, design, room, floorIndex);
    if (room.kind === 'stair') buildStair(builder.selectNode('Stairs'), room.bounds);
  }
  buildStairwellGuards(builder.selectNode('Cladding'), spans);
  addRoomMarkers(builder, design, rooms);
}
