import { groupBy } from '../collections.ts';
import { extractParts } from '../geometry/mesh.ts';
import { createPositionRemap } from '../geometry/weld.ts';
import type { Part } from '../sourceModel.ts';

function findRoot(parents: Uint32Array, vertexIndex: number): number {
  let index = vertexIndex;
  while (parents[index] !== index) {
    parents[index] = parents[parents[index]];
    index = parents[index];
  }
  return index;
}

function joinTriangleCorners(parents: Uint32Array, indices: Uint32Array): void {
  for (let offset = 0; offset < indices.length; offset += 1) {
    const root = findRoot(parents, indices[offset - (offset % 3)]);
    parents[findRoot(parents, indices[offset])] = root;
  }
}

/** Splits a part into its connected components: exporters merge unrelated objects that share a material. */
export function splitComponents(part: Part): Part[] {
  // Union-find, starting with each vertex joined to the first vertex at its position.
  const parents = createPositionRemap(part);
  joinTriangleCorners(parents, part.indices);
  const components = groupBy(part.indices, (index) => findRoot(parents, index));
  return extractParts(part, [...components.values()]);
}
