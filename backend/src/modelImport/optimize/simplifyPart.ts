import { MeshoptSimplifier } from 'meshoptimizer';
import { extractMesh } from '../geometry/mesh.ts';
import { getLocalPositions, weldIndices } from '../geometry/weld.ts';
import type { Mesh } from '../sourceModel.ts';

/** Multiples of a power of two have short float mantissas, which gzip compresses well. */
const POSITION_STEPS_PER_METRE = 1024;
const UV_STEPS = 2048;
/** The distance in metres that a UV or colour difference of 1 counts as. */
const ATTRIBUTE_WEIGHT_M = 0.1;

function snapValue(value: number, stepCount: number): number {
  return Math.round(value * stepCount) / stepCount + 0;
}

/** Textures repeat, so subtracting whole tiles changes nothing and keeps the numbers small. */
function normalizeUvs(uvs: Float32Array): Float32Array {
  return uvs.map((value, offset) => snapValue(value - Math.floor(uvs[offset % 2]), UV_STEPS) || 0);
}

/** Removes the vertices that change the surface by less than `errorM`, and snaps the others to a grid. */
export function simplifyPart(source: Mesh, errorM: number): Mesh {
  const normalized = { ...source, uvs: source.uvs && normalizeUvs(source.uvs) };
  // The simplifier keeps every vertex that shares its position with another, even with an unused one.
  const mesh = extractMesh(normalized, weldIndices(normalized));
  const positions = getLocalPositions(mesh);
  const attributes = mesh.uvs ?? mesh.colors ?? new Float32Array();
  const attributeCount = attributes.length / (positions.length / 3);
  // Attribute weights are relative to the mesh's extent.
  const attributeWeight = ATTRIBUTE_WEIGHT_M / (MeshoptSimplifier.getScale(positions, 3) || 1);
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    mesh.indices,
    positions,
    3,
    attributes,
    attributeCount,
    Array<number>(attributeCount).fill(attributeWeight),
    null,
    0,
    errorM,
    ['ErrorAbsolute'],
  );
  const simplified = extractMesh(mesh, indices);
  return {
    ...simplified,
    positions: simplified.positions.map((value) => snapValue(value, POSITION_STEPS_PER_METRE)),
  };
}
