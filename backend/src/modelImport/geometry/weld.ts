import { MeshoptSimplifier } from 'meshoptimizer';
import type { Mesh } from '../sourceModel.ts';

await MeshoptSimplifier.ready;

/** Positions relative to the first vertex, which single precision holds at any distance from the origin. */
export function getLocalPositions({ positions }: Mesh): Float32Array {
  const localPositions = new Float32Array(positions.length);
  for (let offset = 0; offset < positions.length; offset += 1) {
    localPositions[offset] = positions[offset] - positions[offset % 3];
  }
  return localPositions;
}

/** Maps each element of a three-component array to the index of the first element that equals it. */
export function findFirstEqual(triples: Float32Array): Uint32Array {
  return MeshoptSimplifier.generatePositionRemap(triples, 3);
}

/** Maps each vertex index to the first vertex with the same position. */
export function createPositionRemap(mesh: Mesh): Uint32Array {
  return findFirstEqual(getLocalPositions(mesh));
}

/**
 * Splits the groups of `remap` further by an attribute of one or two components.
 * Single precision holds an index exactly up to 16.7 million, above the limit on vertices.
 */
export function refineRemap(remap: Uint32Array, attribute: ArrayLike<number>): Uint32Array {
  const size = attribute.length / remap.length;
  const triples = new Float32Array(remap.length * 3);
  for (let index = 0; index < remap.length; index += 1) {
    triples[index * 3] = remap[index];
    for (let axis = 0; axis < size; axis += 1) triples[index * 3 + 1 + axis] = attribute[index * size + axis];
  }
  return findFirstEqual(triples);
}

/** Maps each vertex index to the first vertex that is equal in every attribute. */
export function createVertexRemap(mesh: Mesh): Uint32Array {
  let remap = createPositionRemap(mesh);
  if (mesh.uvs) remap = refineRemap(remap, mesh.uvs);
  if (mesh.colors) remap = refineRemap(remap, findFirstEqual(mesh.colors));
  return remap;
}

/** Returns the mesh's indices, with vertices that are equal in every attribute merged. */
export function weldIndices(mesh: Mesh): Uint32Array {
  const remap = createVertexRemap(mesh);
  return mesh.indices.map((index) => remap[index]);
}
