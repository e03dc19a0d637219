import { MathUtils, Vector3 } from 'three';
import { groupBy } from '../collections.ts';
import { forEachFace } from '../geometry/mesh.ts';
import type { Mesh } from '../sourceModel.ts';

const CREASE_COSINE = Math.cos(MathUtils.degToRad(35));
const NORMAL_STEPS = 64;

interface Corner {
  offset: number;
  normal: Vector3;
  area: number;
}

/** Averages the faces within the crease angle. Rounding leaves few distinct normals, which compress well. */
function computeCornerNormal(corner: Corner, neighbors: Corner[]): Vector3 {
  const sum = new Vector3();
  for (const { normal, area } of neighbors) {
    if (normal.dot(corner.normal) >= CREASE_COSINE) sum.addScaledVector(normal, area);
  }
  return sum.setLength(NORMAL_STEPS).round().addScalar(0).normalize();
}

function listCorners(mesh: Mesh): Corner[] {
  const corners: Corner[] = [];
  forEachFace(mesh, (face) => {
    const normal = face.normal.clone();
    for (let corner = 0; corner < 3; corner += 1)
      corners.push({ offset: face.index * 3 + corner, normal, area: face.area });
  });
  return corners;
}

/**
 * Returns a normal for each entry of `mesh.indices`, smoothed among vertices with the same `smoothingIds` entry.
 * They follow the winding, which makes a double-sided face lit from both sides whichever way the source wound it.
 */
export function computeCornerNormals(mesh: Mesh, smoothingIds: Uint32Array): Float32Array {
  const normals = new Float32Array(mesh.indices.length * 3);
  const groups = groupBy(listCorners(mesh), ({ offset }) => smoothingIds[mesh.indices[offset]]);
  for (const neighbors of groups.values()) {
    for (const corner of neighbors)
      computeCornerNormal(corner, neighbors).toArray(normals, corner.offset * 3);
  }
  return normals;
}
