import { extractPart } from '../geometry/mesh.ts';
import { createPositionRemap } from '../geometry/weld.ts';
import type { Part } from '../sourceModel.ts';

/** Splits a part into its connected components: exporters merge unrelated objects that share a material. */
export function splitComponents(part: Part): Part[] {
  // Union-find, starting with each vertex joined to the first vertex at its position.
  const parents = createPositionRemap(part);
  const findRoot = (vertexIndex: number): number => {
    let index = vertexIndex;
    while (parents[index] !== index) {
      parents[index] = parents[parents[index]];
      index = parents[index];
    }
    return index;
  };
  const { indices } = part;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const root = findRoot(indices[offset]);
    parents[findRoot(indices[offset + 1])] = root;
    parents[findRoot(indices[offset + 2])] = root;
  }

  const indicesByRoot = new Map<number, number[]>();
  for (const index of indices) {
    const root = findRoot(index);
    const componentIndices = indicesByRoot.get(root) ?? [];
    componentIndices.push(index);
    indicesByRoot.set(root, componentIndices);
  }
  return [...indicesByRoot.values()].map((componentIndices) => extractPart(part, componentIndices));
}
