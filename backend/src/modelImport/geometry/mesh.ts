import { Box3, type Matrix4, Triangle, Vector3 } from 'three';
import { sumBy } from '../collections.ts';
import type { Mesh, Part, SourceModel } from '../sourceModel.ts';

/** Limits of `|normal.y|` for faces that count as vertical and as level. */
const MAX_VERTICAL_NORMAL_Y = 0.15;
const MIN_LEVEL_NORMAL_Y = 0.998;

export interface Face {
  index: number;
  triangle: Triangle;
  /** Source winding is unreliable, so only the axis of the normal has meaning, not its sign. */
  normal: Vector3;
  area: number;
}

/** Visits each triangle of non-zero area. The `Face` object is reused between calls. */
export function forEachFace({ positions, indices }: Mesh, visit: (face: Face) => void): void {
  const face: Face = { index: 0, triangle: new Triangle(), normal: new Vector3(), area: 0 };
  const { a, b, c } = face.triangle;
  const edge = new Vector3();
  for (let offset = 0; offset < indices.length; offset += 3) {
    a.fromArray(positions, indices[offset] * 3);
    b.fromArray(positions, indices[offset + 1] * 3);
    c.fromArray(positions, indices[offset + 2] * 3);
    const doubleArea = face.normal.subVectors(b, a).cross(edge.subVectors(c, a)).length();
    if (doubleArea === 0) continue;
    face.index = offset / 3;
    face.area = doubleArea / 2;
    face.normal.divideScalar(doubleArea);
    visit(face);
  }
}

/** Sums the face areas, each multiplied by `getWeight`. */
export function sumArea(meshes: Mesh[], getWeight: (face: Face) => number): number {
  let total = 0;
  for (const mesh of meshes) forEachFace(mesh, (face) => (total += face.area * getWeight(face)));
  return total;
}

export function isVertical({ normal }: Face): boolean {
  return Math.abs(normal.y) < MAX_VERTICAL_NORMAL_Y;
}

export function isLevel({ normal }: Face): boolean {
  return Math.abs(normal.y) > MIN_LEVEL_NORMAL_Y;
}

export function getVerticalArea(meshes: Mesh[]): number {
  return sumArea(meshes, (face) => Number(isVertical(face)));
}

/** Area projected onto the ground; the top and the bottom of a solid both count. */
export function getProjectedArea(meshes: Mesh[]): number {
  return sumArea(meshes, ({ normal }) => Math.abs(normal.y));
}

export function countTriangles(meshes: Mesh[]): number {
  return sumBy(meshes, (mesh) => mesh.indices.length / 3);
}

export function computeBounds({ positions }: Mesh): Box3 {
  return new Box3().setFromArray(positions);
}

export function mergeBounds(items: { bounds: Box3 }[]): Box3 {
  return items.reduce((bounds, item) => bounds.union(item.bounds), new Box3());
}

export function getSize(bounds: Box3): Vector3 {
  return bounds.getSize(new Vector3());
}

/** Fills `target` with the elements of `source` at `sourceIndices`. */
export function gatherElements<Values extends Float32Array | Float64Array>(
  source: ArrayLike<number>,
  sourceIndices: number[],
  target: Values,
): Values {
  const size = target.length / sourceIndices.length;
  for (let index = 0; index < sourceIndices.length; index += 1) {
    for (let axis = 0; axis < size; axis += 1)
      target[index * size + axis] = source[sourceIndices[index] * size + axis];
  }
  return target;
}

/** New vertex indices from 0 upwards, and the source index of each new vertex. */
interface Renumbering {
  indices: Uint32Array;
  sourceIndices: number[];
}

/** Returns a function that renumbers the vertices of an index list in the order of their first use. */
export function createRenumberer(vertexCount: number): (indexList: ArrayLike<number>) => Renumbering {
  const indexBySourceIndex = new Int32Array(vertexCount).fill(-1);
  return (indexList) => {
    const sourceIndices: number[] = [];
    const indices = new Uint32Array(indexList.length);
    for (let offset = 0; offset < indices.length; offset += 1) {
      const sourceIndex = indexList[offset];
      if (indexBySourceIndex[sourceIndex] < 0)
        indexBySourceIndex[sourceIndex] = sourceIndices.push(sourceIndex) - 1;
      indices[offset] = indexBySourceIndex[sourceIndex];
    }
    for (const sourceIndex of sourceIndices) indexBySourceIndex[sourceIndex] = -1;
    return { indices, sourceIndices };
  };
}

export function gatherVertices(mesh: Mesh, { indices, sourceIndices }: Renumbering): Mesh {
  const vertexCount = sourceIndices.length;
  return {
    indices,
    positions: gatherElements(mesh.positions, sourceIndices, new Float64Array(vertexCount * 3)),
    uvs: mesh.uvs && gatherElements(mesh.uvs, sourceIndices, new Float32Array(vertexCount * 2)),
    colors: mesh.colors && gatherElements(mesh.colors, sourceIndices, new Float32Array(vertexCount * 3)),
  };
}

/** For each list of triangles, copies them and only the vertices that they use. */
function extractMeshes(mesh: Mesh, indexLists: ArrayLike<number>[]): Mesh[] {
  const renumber = createRenumberer(mesh.positions.length / 3);
  return indexLists.map((indexList) => gatherVertices(mesh, renumber(indexList)));
}

export function extractMesh(mesh: Mesh, sourceIndices: ArrayLike<number>): Mesh {
  return extractMeshes(mesh, [sourceIndices])[0];
}

export function extractParts(part: Part, indexLists: ArrayLike<number>[]): Part[] {
  const { elementId, groupName, role, material } = part;
  return extractMeshes(part, indexLists).map((mesh) => {
    const { positions, indices, uvs, colors } = mesh;
    return {
      positions,
      indices,
      uvs,
      colors,
      elementId,
      groupName,
      role,
      material,
      bounds: computeBounds(mesh),
    };
  });
}

/** Applies an affine matrix in place. A mirroring matrix also reverses the winding, so that faces keep their side. */
export function transformMesh({ positions, indices }: Mesh, matrix: Matrix4): void {
  const { elements } = matrix;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset];
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    for (let axis = 0; axis < 3; axis += 1)
      positions[offset + axis] =
        elements[axis] * x + elements[4 + axis] * y + elements[8 + axis] * z + elements[12 + axis];
  }
  if (matrix.determinant() < 0) indices.reverse();
}

/** Transforms the parts and rooms in place. */
export function transformModel(model: SourceModel, matrix: Matrix4): void {
  for (const room of model.rooms) transformMesh(room, matrix);
  for (const part of model.parts) {
    transformMesh(part, matrix);
    part.bounds = computeBounds(part);
  }
}
