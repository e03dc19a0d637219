import sharp from 'sharp';
import { measureFootprint } from '../derive/cutWalls.ts';
import { getSize } from '../geometry/mesh.ts';
import {
  getConvexHull,
  getPlanBounds,
  getPlanSize,
  getRectangleCorners,
  type Polygon,
} from '../geometry/polygon.ts';
import {
  intersectRegions,
  offsetRegion,
  type Region,
  strokeLines,
  uniteRegions,
} from '../geometry/region.ts';
import { cutSegments, spansHeight } from '../geometry/section.ts';
import type { ModelManifest } from '../manifestSchema.ts';
import type { House, Storey } from '../normalize/normalizeModel.ts';
import { filterByRole, type Part } from '../sourceModel.ts';
import { drawDimensions } from './drawDimensions.ts';
import { drawOpenings } from './drawOpenings.ts';
import { drawRoomLabels } from './drawRoomLabels.ts';
import { type Fixture, listFixtures, traceRailings } from './listFixtures.ts';
import { COLORS, drawRegion } from './svg.ts';

const PLAN_SIZE_PX = 2048;
const DECK_BOARD_WIDTH_M = 0.2;
const MAX_POST_WIDTH_M = 0.8;
const MAX_RUG_HEIGHT_M = 0.05;
/** Walls modelled as single faces would otherwise be hairlines. */
const WALL_STROKE_PX = 2;

function isPost({ bounds }: Part): boolean {
  const size = getSize(bounds);
  return Math.max(size.x, size.z) <= MAX_POST_WIDTH_M;
}

function cutPosts(parts: Part[], heightM: number): Region {
  return filterByRole(parts, 'framing')
    .filter((part) => isPost(part) && spansHeight(part, heightM))
    .map((post) => getConvexHull(cutSegments([post], heightM).flat()));
}

function drawTerrace(polygon: Polygon, pixelM: number): string {
  const { minX, minZ, maxX, maxZ } = getPlanBounds(polygon);
  const joints = Array.from({ length: Math.floor((maxZ - minZ) / DECK_BOARD_WIDTH_M) }, (_, index) => {
    const z = minZ + (index + 1) * DECK_BOARD_WIDTH_M;
    return [
      { x: minX, z },
      { x: maxX, z },
    ];
  });
  return [
    drawRegion([polygon], { fill: COLORS.terrace }),
    drawRegion(intersectRegions(strokeLines(joints, pixelM), [polygon]), { fill: COLORS.deckJoint }),
    drawRegion([polygon], { stroke: COLORS.faintLine, strokeWidthM: 2 * pixelM }),
  ].join('');
}

/** What a room label should avoid: furniture and stairs, but not rugs, and the swing of the doors. */
function listObstacles(fixtures: Fixture[], { openings, elevationM }: Storey): Region {
  return uniteRegions(
    ...fixtures
      .filter(({ topM }) => Math.abs(topM - elevationM) > MAX_RUG_HEIGHT_M)
      .map(({ region }) => region),
    openings.filter(({ kind }) => kind === 'door').map((door) => getRectangleCorners(door, 0, 0.6)),
  );
}

function drawFloor(house: House, manifest: ModelManifest, floorIndex: number, pixelM: number): string {
  const storey = house.storeys[floorIndex];
  const { rooms, planBounds } = manifest.floors[floorIndex];
  const terracePolygon = floorIndex === house.groundFloorIndex ? manifest.terracePolygon : null;
  const hairline = { stroke: COLORS.faintLine, strokeWidthM: 2 * pixelM };
  const drawnArea = offsetRegion(uniteRegions(storey.outline, terracePolygon ? [terracePolygon] : []), 0.2);
  const fixtures = listFixtures(house.parts, storey.elevationM);
  const railings = traceRailings(house.parts, storey.elevationM);
  const posts = cutPosts(house.parts, storey.elevationM + 1.2);
  return [
    terracePolygon ? drawTerrace(terracePolygon, pixelM) : '',
    drawRegion(storey.outline, { ...hairline, fill: COLORS.floor }),
    ...fixtures.map(({ region }) =>
      drawRegion(intersectRegions(region, drawnArea), { ...hairline, fill: COLORS.paper }),
    ),
    drawRegion(intersectRegions(railings, drawnArea), { fill: COLORS.faintLine }),
    drawRegion(intersectRegions(posts, drawnArea), { fill: COLORS.ink }),
    drawOpenings(storey, rooms, pixelM),
    drawRegion(storey.solid, { fill: COLORS.ink, stroke: COLORS.ink, strokeWidthM: WALL_STROKE_PX * pixelM }),
    drawRoomLabels(rooms, listObstacles(fixtures, storey), pixelM),
    drawDimensions(measureFootprint([storey]), planBounds, pixelM),
  ].join('');
}

/** Draws one floor as a PNG whose longer side is 2048 px and which covers the floor's `planBounds`. */
export async function renderPlan(house: House, manifest: ModelManifest, floorIndex: number): Promise<Buffer> {
  const { planBounds } = manifest.floors[floorIndex];
  const { widthM, depthM } = getPlanSize(planBounds);
  const pixelM = Math.max(widthM, depthM) / PLAN_SIZE_PX;
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(widthM / pixelM)}" height="${Math.round(depthM / pixelM)}"`,
    ` viewBox="${planBounds.minX} ${planBounds.minZ} ${widthM} ${depthM}">`,
    drawFloor(house, manifest, floorIndex, pixelM),
    '</svg>',
  ].join('');
  return sharp(Buffer.from(svg)).flatten({ background: COLORS.paper }).png().toBuffer();
}
