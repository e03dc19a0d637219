import { MathUtils, type Vector3Tuple } from 'three';
import { sumBy } from '../collections.ts';
import { createRenumberer, forEachFace, gatherElements, gatherVertices } from '../geometry/mesh.ts';
import { createPositionRemap, createVertexRemap, findFirstEqual, refineRemap } from '../geometry/weld.ts';
import type { Mesh } from '../sourceModel.ts';
import { computeCornerNormals } from './computeNormals.ts';

const COLOR_STEPS = 1024;
/** Charcoal. Pure black shows no shading, so a black roof would look like a hole. */
const MIN_ALBEDO = 0.02;

export interface ColoredMesh extends Mesh {
  /** Multiplied into the vertex colours. */
  color: Vector3Tuple;
}

export interface PrimitiveData extends Mesh {
  normals: Float32Array;
}

function computeVertexColors({ positions, color, colors }: ColoredMesh): Float32Array {
  return new Float32Array(positions.length).map((_, offset) => {
    const value = MathUtils.clamp(color[offset % 3] * (colors?.[offset] ?? 1) || 0, MIN_ALBEDO, 1);
    return Math.round(value * COLOR_STEPS) / COLOR_STEPS;
  });
}

/** Concatenates the meshes, which all have UVs or all lack them. `meshIndices` gives each vertex's source. */
function mergeMeshes(meshes: ColoredMesh[]): Mesh & { meshIndices: Uint32Array } {
  const vertexCount = sumBy(meshes, ({ positions }) => positions.length / 3);
  const merged = {
    positions: new Float64Array(vertexCount * 3),
    indices: new Uint32Array(sumBy(meshes, ({ indices }) => indices.length)),
    uvs: meshes[0].uvs && new Float32Array(vertexCount * 2),
    colors: new Float32Array(vertexCount * 3),
    meshIndices: new Uint32Array(vertexCount),
  };
  let [firstVertex, firstCorner] = [0, 0];
  for (const [meshIndex, mesh] of meshes.entries()) {
    const endVertex = firstVertex + mesh.positions.length / 3;
    merged.positions.set(mesh.positions, firstVertex * 3);
    merged.indices.set(
      mesh.indices.map((index) => firstVertex + index),
      firstCorner,
    );
    merged.uvs?.set(mesh.uvs ?? [], firstVertex * 2);
    merged.colors.set(computeVertexColors(mesh), firstVertex * 3);
    merged.meshIndices.fill(meshIndex, firstVertex, endVertex);
    [firstVertex, firstCorner] = [endVertex, firstCorner + mesh.indices.length];
  }
  return merged;
}

/**
 * Lists the offsets into `mesh.indices` of the faces that have an area and repeat no earlier face.
 * Some exporters write each face twice, once per side; double-sided materials would make them flicker.
 */
function listDistinctCorners(mesh: Mesh, positionIds: Uint32Array): number[] {
  const keys = new Float32Array(mesh.indices.length);
  for (let offset = 0; offset < keys.length; offset += 3) {
    const a = positionIds[mesh.indices[offset]];
    const b = positionIds[mesh.indices[offset + 1]];
    const c = positionIds[mesh.indices[offset + 2]];
    const [min, max] = [Math.min(a, b, c), Math.max(a, b, c)];
    keys.set([min, a + b + c - min - max, max], offset);
  }
  const firstFaces = findFirstEqual(keys);
  const offsets: number[] = [];
  forEachFace(mesh, ({ index }) => {
    if (firstFaces[index] === index) offsets.push(index * 3, index * 3 + 1, index * 3 + 2);
  });
  return offsets;
}

/** Merges meshes into one indexed primitive, in which corners that are equal in every attribute share a vertex. */
export function buildPrimitive(meshes: ColoredMesh[]): PrimitiveData {
  const merged = mergeMeshes(meshes);
  const positionIds = createPositionRemap(merged);
  // Separate objects that touch are not smoothed into each other.
  const normals = computeCornerNormals(merged, refineRemap(positionIds, merged.meshIndices));
  const vertexIds = createVertexRemap(merged);
  const cornerIds = refineRemap(
    merged.indices.map((index) => vertexIds[index]),
    findFirstEqual(normals),
  );
  const keptCorners = listDistinctCorners(merged, positionIds).map((offset) => cornerIds[offset]);
  const { indices, sourceIndices: corners } = createRenumberer(cornerIds.length)(keptCorners);
  return {
    ...gatherVertices(merged, { indices, sourceIndices: corners.map((offset) => merged.indices[offset]) }),
    normals: gatherElements(normals, corners, new Float32Array(corners.length * 3)),
  };
}
