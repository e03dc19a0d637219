import { buildDiningSet, buildLounger } from './furniture.ts';
import {
  CEILING_HEIGHT_M,
  GROUND_FLOOR_ELEVATION_M,
  type HouseDesign,
  type Rectangle,
} from './houseDesign.ts';
import type { MaterialName } from './materials.ts';
import type { MeshBuilder } from './meshBuilder.ts';
import { containsPoint, divideRange, expandRectangle, getCenter, hasOverlap } from './rectangles.ts';
import { getSideStrip, layOutWalls } from './wallLayout.ts';

const TERRACE_ELEVATION_M = GROUND_FLOOR_ELEVATION_M - 0.02;
const POST_TOP_M = GROUND_FLOOR_ELEVATION_M + CEILING_HEIGHT_M;

/** The landing in front of the entrance door. */
export function getEntranceBounds(design: HouseDesign): Rectangle {
  for (const { room, side, openings } of layOutWalls(design.floors[0])) {
    const entrance = openings.find(({ kind }) => kind === 'entrance');
    if (entrance)
      return getSideStrip(room.bounds, side, [entrance.startM - 0.15, entrance.endM + 0.15], [0.16, 1.3]);
  }
  throw new Error('floors[0] has no opening of kind "entrance"');
}

/** A thin surface over a recessed base, which leaves a shadow line below its edge. */
function addPlatform(builder: MeshBuilder, surface: MaterialName, bounds: Rectangle, topM: number): void {
  builder.addPrism(
    surface === 'limestone' ? 'linen' : 'walnut',
    expandRectangle(bounds, -0.04),
    0,
    topM - 0.045,
  );
  builder.addPrism(surface, bounds, topM - 0.045, topM);
}

function buildPergola(builder: MeshBuilder, trim: MaterialName, [minX, minZ, maxX, maxZ]: Rectangle): void {
  const topM = POST_TOP_M - 0.02;
  for (const x of divideRange(minX + 0.1, maxX - 0.1, 4.6)) {
    builder.addPrism(trim, [x - 0.05, maxZ - 0.15, x + 0.05, maxZ - 0.05], TERRACE_ELEVATION_M, topM - 0.18);
    builder.addPrism(trim, [x - 0.05, minZ, x + 0.05, maxZ - 0.05], topM - 0.18, topM);
  }
  builder.addPrism(trim, [minX + 0.06, maxZ - 0.14, maxX - 0.06, maxZ - 0.045], topM - 0.179, topM + 0.001);
  for (const z of divideRange(minZ + 0.15, maxZ - 0.3, 0.24)) {
    builder.addPrism('oak', [minX + 0.1, z - 0.02, maxX - 0.1, z + 0.02], topM - 0.11, topM - 0.02);
  }
}

/** Places a table and two loungers from left to right, leaving the route to the entrance free. */
function furnishTerrace(
  builder: MeshBuilder,
  [minX, minZ, maxX, maxZ]: Rectangle,
  entrance: Rectangle,
): void {
  const centerZ = (minZ + maxZ) / 2 + 0.1;
  const route: Rectangle = [entrance[0], entrance[1], entrance[2], maxZ];
  const pieces = [
    { widthM: 2.4, build: (frame: MeshBuilder) => buildDiningSet(frame, 1.7, 'graphite') },
    { widthM: 1, build: (frame: MeshBuilder) => buildLounger(frame.moveFrame([0, 0, -0.95])) },
    { widthM: 1, build: (frame: MeshBuilder) => buildLounger(frame.moveFrame([0, 0, -0.95])) },
  ];
  let cursorX = minX + 0.5;
  for (const { widthM, build } of pieces) {
    if (hasOverlap([cursorX, minZ, cursorX + widthM, maxZ], route)) cursorX = route[2];
    if (cursorX + widthM > maxX - 0.1) return;
    build(builder.selectNewNode('Furniture').moveFrame([cursorX + widthM / 2, TERRACE_ELEVATION_M, centerZ]));
    cursorX += widthM;
  }
}

export function buildTerrace(builder: MeshBuilder, design: HouseDesign): void {
  const { bounds, surface, pergolaBounds, posts = [] } = design.terrace;
  const [minX, , maxX, maxZ] = bounds;
  const entrance = getEntranceBounds(design);
  const steps = builder.selectNode('Outdoor trim');
  addPlatform(builder.selectNode('Terrace'), surface, bounds, TERRACE_ELEVATION_M);
  addPlatform(steps, surface, [minX, maxZ - 0.1, maxX, maxZ + 0.36], TERRACE_ELEVATION_M / 2);
  if (!containsPoint(bounds, ...getCenter(entrance))) addPlatform(steps, surface, entrance, 0.16);
  if (pergolaBounds) buildPergola(builder.selectNode('Pergola trim'), design.finishes.trim, pergolaBounds);
  for (const [x, z] of posts) {
    builder
      .selectNode('Pergola trim')
      .addPrism('oak', [x - 0.07, z - 0.07, x + 0.07, z + 0.07], 0, POST_TOP_M);
  }
  furnishTerrace(builder, bounds, entrance);
}
