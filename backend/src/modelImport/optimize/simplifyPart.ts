import { MeshoptSimplifier } from 'meshoptimizer';
import { extractMesh } from '../geometry/mesh.ts';
import { getLocalPositions, weldIndices } from '../geometry/weld.ts';
import type { Mesh } from '../sourceModel.ts';

/** Multiples of a power of two have short float mantissas, which gzip compresses well. */
const POSITION_STEPS_PER_METRE = 1024;
const UV_STEPS = 2048;
/** Makes the simplifier count a UV or colour difference of 1 like this distance. */
const ATTRIBUTE_WEIGHT_M = 0.1;

function snapValues<Values extends Float32Array | Float64Array>(values: Values, stepCount: number): Values {
  return values.map((value) => Math.round(value * stepCount) / stepCount + 0) as Values;
}

/** Textures repeat, so subtracting whole tiles changes nothing and keeps the numbers small. */
function normalizeUvs(uvs: Float32Array): Float32Array {
  return snapValues(
    uvs.map((value, offset) => (value || 0) - Math.floor(uvs[offset % 2] || 0)),
    UV_STEPS,
  );
}

/** Removes the vertices that change the surface by less than `errorM`, and snaps the others to a grid. */
export function simplifyPart(source: Mesh, errorM: number): Mesh {
  // Snapping first also closes hairline cracks, which the simplifier would keep as borders.
  const mesh = {
    ...source,
    positions: snapValues(source.positions, POSITION_STEPS_PER_METRE),
    uvs: source.uvs && normalizeUvs(source.uvs),
  };
  const attributes = mesh.uvs ?? mesh.colors ?? new Float32Array();
  const attributeCount = attributes.length / (mesh.positions.length / 3);
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    weldIndices(mesh),
    getLocalPositions(mesh),
    3,
    attributes,
    attributeCount,
    Array<number>(attributeCount).fill(ATTRIBUTE_WEIGHT_M),
    null,
    0,
    errorM,
    ['ErrorAbsolute'],
  );
  return extractMesh(mesh, indices);
}
