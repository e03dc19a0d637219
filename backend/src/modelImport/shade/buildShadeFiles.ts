import { gzipSync } from 'node:zlib';
import { type HouseShade, SHADE_FILE_NAME } from '../../rules/houseShade.ts';
import { countTriangles } from '../geometry/mesh.ts';
import type { ModelManifest } from '../manifestSchema.ts';
import { simplifyPart } from '../optimize/simplifyPart.ts';
import { isGlass, type Mesh, type Part } from '../sourceModel.ts';
import { buildHeightMap } from './buildHeightMap.ts';
import { buildSkyTable } from './buildSkyTable.ts';
import type { Triangles } from './sliceTriangles.ts';

export const MAX_SHADE_GZIP_BYTES = 40_000;
const SIMPLIFICATION_ERROR_M = 0.008;
const MIN_CELL_SIZE_M = 0.08;
/** Bounds the file that the phone parses, and the length of a ray, for a large house. */
const MAX_FOOTPRINT_CELL_COUNT = 25_000;
const CELL_GROWTH_RATIO = 1.3;
const DECK_CLEARANCE_M = 0.4;

type HouseOutline = Pick<
  ModelManifest,
  'footprintWidthM' | 'footprintDepthM' | 'terracePolygon' | 'terraceElevationM'
>;

/** Glass lets the sun through, and furniture is not part of the house. */
export function filterShadingParts(parts: Part[]): Part[] {
  return parts.filter((part) => !isGlass(part) && part.role !== 'furniture');
}

export function listTriangles(meshes: Mesh[]): Triangles {
  const triangles = new Float64Array(countTriangles(meshes) * 9);
  let offset = 0;
  for (const { positions, indices } of meshes) {
    for (const index of indices) {
      for (let axis = 0; axis < 3; axis += 1) triangles[offset + axis] = positions[index * 3 + axis];
      offset += 3;
    }
  }
  return triangles;
}

/** Builds `shade.json` and its gzipped copy, with the finest height map that meets `MAX_SHADE_GZIP_BYTES`. */
export function buildShadeFiles(parts: Part[], outline: HouseOutline): Map<string, Uint8Array> {
  const { footprintWidthM, footprintDepthM, terracePolygon, terraceElevationM } = outline;
  const triangles = listTriangles(
    filterShadingParts(parts).map(({ positions, indices }) =>
      simplifyPart({ positions, indices }, SIMPLIFICATION_ERROR_M),
    ),
  );
  const terraceSky = terracePolygon && buildSkyTable(triangles, terracePolygon, terraceElevationM);
  let cellSizeM = Math.max(
    MIN_CELL_SIZE_M,
    Math.sqrt((footprintWidthM * footprintDepthM) / MAX_FOOTPRINT_CELL_COUNT),
  );
  // The loop ends because the sky table alone, even of random values, takes under 20 kB.
  for (; ; cellSizeM *= CELL_GROWTH_RATIO) {
    const heightMap = buildHeightMap(triangles, cellSizeM, terraceElevationM + DECK_CLEARANCE_M);
    const bytes = Buffer.from(JSON.stringify({ terraceSky, heightMap } satisfies HouseShade));
    const gzipBytes = gzipSync(bytes);
    if (gzipBytes.length < MAX_SHADE_GZIP_BYTES) {
      return new Map([
        [SHADE_FILE_NAME, bytes],
        [`${SHADE_FILE_NAME}.gz`, gzipBytes],
      ]);
    }
  }
}
