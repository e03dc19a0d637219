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

/** Maps each vertex index to the first vertex with the same position. */
export function createPositionRemap(mesh: Mesh): Uint32Array {
  return MeshoptSimplifier.generatePositionRemap(getLocalPositions(mesh), 3);
}

/** Returns the mesh's indices, with vertices that are equal in every attribute merged. */
export function weldIndices(mesh: Mesh): Uint32Array {
  const { uvs, colors } = mesh;
  const positionRemap = createPositionRemap(mesh);
  if (!uvs && !colors) return mesh.indices.map((index) => positionRemap[index]);

  const indexByKey = new Map<string, number>();
  const remap = positionRemap.map((positionIndex, index) => {
    const uvKey = uvs?.subarray(index * 2, index * 2 + 2).join();
    const colorKey = colors?.subarray(index * 3, index * 3 + 3).join();
    const key = `${positionIndex} ${uvKey} ${colorKey}`;
    if (!indexByKey.has(key)) indexByKey.set(key, index);
    return indexByKey.get(key) ?? index;
  });
  return mesh.indices.map((index) => remap[index]);
}
