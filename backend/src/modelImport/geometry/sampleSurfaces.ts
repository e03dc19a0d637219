import { type Box3, Vector3 } from 'three';
import type { Part, Role } from '../sourceModel.ts';
import { forEachFace, getSize, isLevel, isVertical } from './mesh.ts';

const CELL_COUNT = 10_000;
/** An irregular offset keeps the samples off the edges of geometry that is drawn on a round grid. */
const SAMPLE_OFFSET = 0.4871;

export interface SurfaceHit {
  heightM: number;
  isLevel: boolean;
  role: Role;
}

/** Casts a grid of vertical lines through the plan area of `bounds`, and lists each line's hits from below. */
export function sampleSurfaces(parts: Part[], bounds: Box3): { columns: SurfaceHit[][]; cellAreaM2: number } {
  const size = getSize(bounds);
  const cellSizeM = Math.max(Math.sqrt((size.x * size.z) / CELL_COUNT), Math.max(size.x, size.z) / 1000);
  const [countX, countZ] = [Math.ceil(size.x / cellSizeM), Math.ceil(size.z / cellSizeM)];
  const columns = Array.from({ length: countX * countZ }, (): SurfaceHit[] => []);
  const toCell = (value: number, axis: 'x' | 'z'): number =>
    (value - bounds.min[axis]) / cellSizeM - SAMPLE_OFFSET;
  const point = new Vector3();

  for (const part of parts) {
    forEachFace(part, (face) => {
      if (isVertical(face)) return;
      const { triangle, normal } = face;
      const { a, b, c } = triangle;
      const lastX = Math.min(countX - 1, toCell(Math.max(a.x, b.x, c.x), 'x'));
      const lastZ = Math.min(countZ - 1, toCell(Math.max(a.z, b.z, c.z), 'z'));
      const firstZ = Math.max(0, Math.ceil(toCell(Math.min(a.z, b.z, c.z), 'z')));
      for (
        let cellX = Math.max(0, Math.ceil(toCell(Math.min(a.x, b.x, c.x), 'x')));
        cellX <= lastX;
        cellX += 1
      ) {
        for (let cellZ = firstZ; cellZ <= lastZ; cellZ += 1) {
          point.x = bounds.min.x + (cellX + SAMPLE_OFFSET) * cellSizeM;
          point.z = bounds.min.z + (cellZ + SAMPLE_OFFSET) * cellSizeM;
          point.y = a.y - (normal.x * (point.x - a.x) + normal.z * (point.z - a.z)) / normal.y;
          if (!triangle.containsPoint(point)) continue;
          columns[cellZ * countX + cellX].push({ heightM: point.y, isLevel: isLevel(face), role: part.role });
        }
      }
    });
  }
  for (const hits of columns) hits.sort((first, second) => first.heightM - second.heightM);
  return { columns, cellAreaM2: cellSizeM ** 2 };
}
