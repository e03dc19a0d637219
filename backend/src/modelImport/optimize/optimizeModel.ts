import { gzipSync } from 'node:zlib';
import { MathUtils, type Vector3Tuple } from 'three';
import type { StagedPart } from '../classify/assignStages.ts';
import { groupBy, sumBy } from '../collections.ts';
import { countTriangles, sumArea } from '../geometry/mesh.ts';
import type { Correction, Stage, Warning } from '../manifestSchema.ts';
import { ModelImportError } from '../ModelImportError.ts';
import { isGlass, type Role, type SourceTexture } from '../sourceModel.ts';
import { MAX_GZIP_BYTES, MAX_TRIANGLE_COUNT } from './budgets.ts';
import { buildPrimitive, type ColoredMesh } from './buildPrimitive.ts';
import { type EncodedImage, type EncodedTexture, encodeTextures } from './encodeTextures.ts';
import { simplifyPart } from './simplifyPart.ts';
import { type Batch, writeGlb } from './writeGlb.ts';

/** The simplifier's error is an average, and single points move up to three times as far. */
const WALL_ERROR_M = 0.002;
/** Tried in turn until the budgets are met. Walls and floors keep their own error throughout. */
const QUALITY_LEVELS = [
  { detailErrorM: 0.004, textureMemoryRatio: 1 },
  { detailErrorM: 0.008, textureMemoryRatio: 0.5 },
  { detailErrorM: 0.016, textureMemoryRatio: 0.25 },
  { detailErrorM: 0.03, textureMemoryRatio: 0.1 },
];
/** A low `memLevel` makes short blocks, whose Huffman codes follow the rising high bytes of the indices. */
const GZIP_OPTIONS = { level: 7, memLevel: 3 };
const EXACT_ROLES: Role[] = ['wall', 'cladding', 'floor', 'foundation'];

type Textures = Map<SourceTexture, EncodedTexture | null>;

interface Surface extends ColoredMesh {
  stage: Stage;
  image: EncodedImage | null;
}

export interface OptimizedModel {
  /** Contents by file name: each GLB and its gzipped copy. */
  files: Map<string, Uint8Array>;
  corrections: Correction[];
  warnings: Warning[];
}

function createSurface(part: StagedPart, textures: Textures, detailErrorM: number): Surface {
  const { texture, color } = part.material;
  const encoded = texture && textures.get(texture);
  const image = encoded && part.uvs && !isGlass(part) ? encoded.image : null;
  const tint = encoded && !image ? encoded.meanColor : [1, 1, 1];
  const errorM = EXACT_ROLES.includes(part.role) ? WALL_ERROR_M : detailErrorM;
  return {
    ...simplifyPart({ ...part, uvs: image ? part.uvs : undefined }, errorM),
    color: color.map((value, channel) => value * tint[channel]) as Vector3Tuple,
    stage: part.stage,
    image,
  };
}

/** Plain colours become vertex colours, so a stage needs one draw call plus one per texture. */
function createBatches(parts: StagedPart[], textures: Textures, detailErrorM: number): Batch[] {
  const surfaces = parts
    .map((part) => createSurface(part, textures, detailErrorM))
    .filter(({ indices }) => indices.length > 0);
  return [...groupBy(surfaces, ({ stage }) => stage)]
    .flatMap(([stage, stageSurfaces]) =>
      [...groupBy(stageSurfaces, ({ image }) => image)].map(([image, meshes]) => ({
        stage,
        image,
        data: buildPrimitive(meshes),
      })),
    )
    .filter(({ data }) => data.indices.length > 0);
}

/** One opacity for all glass, bounded so that a pane is neither invisible nor hides the room behind it. */
function getGlassOpacity(glassParts: StagedPart[]): number {
  const weightedArea = sumBy(glassParts, (part) => sumArea([part], () => part.material.opacity));
  return MathUtils.clamp(weightedArea / sumArea(glassParts, () => 1), 0.2, 0.45);
}

function listCorrections(parts: StagedPart[], textures: Textures, triangleCount: number): Correction[] {
  const materialCount = new Set(
    parts.map(({ material }) => material).filter(({ needsRepair }) => needsRepair),
  ).size;
  const textureCount = [...textures.values()].filter((encoded) => encoded?.isResized).length;
  const sourceTriangleCount = countTriangles(parts);
  const corrections: Correction[] = [];
  if (materialCount > 0) corrections.push({ code: 'materialsRepaired', parameters: { materialCount } });
  if (textureCount > 0) corrections.push({ code: 'texturesResized', parameters: { textureCount } });
  if (triangleCount < sourceTriangleCount) {
    corrections.push({ code: 'geometrySimplified', parameters: { sourceTriangleCount, triangleCount } });
  }
  return corrections;
}

function listWarnings(textures: Textures): Warning[] {
  return [...textures]
    .filter(([, encoded]) => !encoded)
    .map(([{ name }]) => ({ code: 'textureNotDecoded', parameters: { textureName: name } }));
}

/** Builds `model.glb` and `glass.glb` at the highest quality that meets the budgets. */
export async function optimizeModel(parts: StagedPart[]): Promise<OptimizedModel> {
  const glassParts = parts.filter(isGlass);
  const opaqueParts = parts.filter((part) => !isGlass(part));
  let triangleCount = 0;
  for (const { detailErrorM, textureMemoryRatio } of QUALITY_LEVELS) {
    const textures = await encodeTextures(parts, textureMemoryRatio);
    const opaqueBatches = createBatches(opaqueParts, textures, detailErrorM);
    const glassBatches = createBatches(glassParts, textures, detailErrorM);
    triangleCount = sumBy([...opaqueBatches, ...glassBatches], ({ data }) => data.indices.length / 3);
    if (triangleCount > MAX_TRIANGLE_COUNT) continue;

    const glbs: [string, Uint8Array][] = [['model.glb', await writeGlb(opaqueBatches, 1)]];
    if (glassBatches.length > 0)
      glbs.push(['glass.glb', await writeGlb(glassBatches, getGlassOpacity(glassParts))]);
    const gzips = glbs.map(([name, bytes]): [string, Uint8Array] => [
      `${name}.gz`,
      gzipSync(bytes, GZIP_OPTIONS),
    ]);
    if (sumBy(gzips, ([, bytes]) => bytes.length) > MAX_GZIP_BYTES) continue;
    return {
      files: new Map([...glbs, ...gzips]),
      corrections: listCorrections(parts, textures, triangleCount),
      warnings: listWarnings(textures),
    };
  }
  throw new ModelImportError(
    'tooDetailed',
    `The simplified model has ${triangleCount} triangles and exceeds the budget of ${MAX_TRIANGLE_COUNT} ` +
      `triangles and ${MAX_GZIP_BYTES} gzipped bytes`,
    { triangleCount, limit: MAX_TRIANGLE_COUNT },
  );
}
