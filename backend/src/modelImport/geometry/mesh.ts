import { Box3, type Matrix4, Triangle, Vector3 } from 'three';
import { sumBy } from '../collections.ts';
import type { Mesh, Part, SourceModel } from '../sourceModel.ts';

/** Limits of `|normal.y|` for faces that count as vertical and as level. */
export const MAX_VERTICAL_NORMAL_Y = 0.15;
export const MIN_LEVEL_NORMAL_Y = 0.998;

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

/** Copies the given triangles and only the vertices that they use. */
export function extractMesh(mesh: Mesh, sourceIndices: ArrayLike<number>): Mesh {
  const indexBySourceIndex = new Map<number, number>();
  const indices = new Uint32Array(sourceIndices.length);
  for (let offset = 0; offset < indices.length; offset += 1) {
    const index = indexBySourceIndex.get(sourceIndices[offset]) ?? indexBySourceIndex.size;
    indexBySourceIndex.set(sourceIndices[offset], index);
    indices[offset] = index;
  }
  const vertexCount = indexBySourceIndex.size;
  const gather = <Values extends Float32Array | Float64Array>(source: Values, target: Values): Values => {
    const size = target.length / vertexCount;
    indexBySourceIndex.forEach((index, sourceIndex) => {
      for (let axis = 0; axis < size; axis += 1)
        target[index * size + axis] = source[sourceIndex * size + axis];
    });
    return target;
  };
  return {
    indices,
    positions: gather(mesh.positions, new Float64Array(vertexCount * 3)),
    uvs: mesh.uvs && gather(mesh.uvs, new Float32Array(vertexCount * 2)),
    colors: mesh.colors && gather(mesh.colors, new Float32Array(vertexCount * 3)),
  };
}

export function extractPart(part: Part, sourceIndices: ArrayLike<number>): Part {
  const mesh = extractMesh(part, sourceIndices);
  return { ...part, ...mesh, bounds: computeBounds(mesh) };
}

/** Transforms in place. A mirroring matrix also reverses the winding, so that faces keep their side. */
export function transformMesh({ positions, indices }: Mesh, matrix: Matrix4): void {
  const point = new Vector3();
  for (let offset = 0; offset < positions.length; offset += 3) {
    point.fromArray(positions, offset).applyMatrix4(matrix).toArray(positions, offset);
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
