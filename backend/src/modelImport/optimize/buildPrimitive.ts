import { MathUtils, Vector3, type Vector3Tuple } from 'three';
import { forEachFace } from '../geometry/mesh.ts';
import { createPositionRemap } from '../geometry/weld.ts';
import type { Mesh } from '../sourceModel.ts';
import { POSITION_STEPS_PER_METRE } from './simplifyPart.ts';

const CREASE_COSINE = Math.cos(MathUtils.degToRad(35));
const NORMAL_STEPS = 64;
const COLOR_STEPS = 1024;
/** Charcoal. Pure black shows no shading, so a black roof would look like a hole. */
const MIN_ALBEDO = 0.02;

export interface ColoredMesh extends Mesh {
  /** Multiplied into the vertex colours. */
  color: Vector3Tuple;
}

export interface PrimitiveData {
  positions: number[];
  normals: number[];
  colors: number[];
  uvs: number[];
  indices: number[];
}

interface FaceNormal {
  offset: number;
  normal: Vector3;
  area: number;
}

/** Lists the faces, and for each vertex the faces that meet at its position. */
function indexFaces(mesh: Mesh): { faces: FaceNormal[]; getFacesAt: (vertexIndex: number) => FaceNormal[] } {
  const remap = createPositionRemap(mesh);
  const facesByPosition = Array.from(remap, (): FaceNormal[] => []);
  const faces: FaceNormal[] = [];
  forEachFace(mesh, ({ index, normal, area }) => {
    const face = { offset: index * 3, normal: normal.clone(), area };
    faces.push(face);
    for (let corner = 0; corner < 3; corner += 1)
      facesByPosition[remap[mesh.indices[face.offset + corner]]].push(face);
  });
  return { faces, getFacesAt: (vertexIndex) => facesByPosition[remap[vertexIndex]] };
}

/** Averages the faces within the crease angle. Rounding leaves few distinct normals, which compress well. */
function computeCornerNormal(face: FaceNormal, neighbors: FaceNormal[]): Vector3 {
  const sum = new Vector3();
  for (const { normal, area } of neighbors) {
    if (normal.dot(face.normal) >= CREASE_COSINE) sum.addScaledVector(normal, area);
  }
  return sum.setLength(NORMAL_STEPS).round().addScalar(0);
}

/** Grid steps are integers, which format much faster than fractions. */
function createPositionKey({ positions }: Mesh, vertexIndex: number): string {
  return [0, 1, 2]
    .map((axis) => Math.round(positions[vertexIndex * 3 + axis] * POSITION_STEPS_PER_METRE))
    .join();
}

function getVertexColor({ color, colors }: ColoredMesh, vertexIndex: number): number[] {
  return color.map((factor, channel) => {
    const value = MathUtils.clamp(factor * (colors?.[vertexIndex * 3 + channel] ?? 1) || 0, MIN_ALBEDO, 1);
    return Math.round(value * COLOR_STEPS) / COLOR_STEPS;
  });
}

/**
 * Merges meshes into one indexed primitive. Normals are computed from the winding, which makes a double-sided
 * face lit from both sides whichever way the source wound it.
 */
export function buildPrimitive(meshes: ColoredMesh[]): PrimitiveData {
  const data: PrimitiveData = { positions: [], normals: [], colors: [], uvs: [], indices: [] };
  const triangleKeys = new Set<string>();
  for (const mesh of meshes) {
    const { faces, getFacesAt } = indexFaces(mesh);
    const positionKeys = Array.from({ length: mesh.positions.length / 3 }, (_, index) =>
      createPositionKey(mesh, index),
    );
    const indexByKey = new Map<string, number>();
    for (const face of faces) {
      const corners = [...mesh.indices.subarray(face.offset, face.offset + 3)];
      // Some exporters write each face twice, once per side; double-sided materials would make them flicker.
      const triangleKey = corners
        .map((vertexIndex) => positionKeys[vertexIndex])
        .sort()
        .join(' ');
      if (triangleKeys.has(triangleKey)) continue;
      triangleKeys.add(triangleKey);

      for (const vertexIndex of corners) {
        const normal = computeCornerNormal(face, getFacesAt(vertexIndex));
        const key = `${vertexIndex} ${normal.x} ${normal.y} ${normal.z}`;
        const index = indexByKey.get(key) ?? data.positions.length / 3;
        data.indices.push(index);
        if (indexByKey.has(key)) continue;
        indexByKey.set(key, index);
        data.positions.push(...mesh.positions.subarray(vertexIndex * 3, vertexIndex * 3 + 3));
        data.normals.push(...normal.normalize().toArray());
        data.colors.push(...getVertexColor(mesh, vertexIndex));
        if (mesh.uvs) data.uvs.push(...mesh.uvs.subarray(vertexIndex * 2, vertexIndex * 2 + 2));
      }
    }
  }
  return data;
}
