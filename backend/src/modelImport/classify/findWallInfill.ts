import type { Box3 } from 'three';
import { getSize } from '../geometry/mesh.ts';
import { isGlass, type Part } from '../sourceModel.ts';

const TOLERANCE_M = 0.02;
const MIN_INFILL_HEIGHT_M = 0.1;
/** A door leaf in its opening is taller than any sill or lintel. */
const MAX_INFILL_HEIGHT_M = 1.7;

function continuesWall(bounds: Box3, wall: Box3): boolean {
  const sharesFaces = (axis: 'x' | 'z'): boolean =>
    Math.abs(bounds.min[axis] - wall.min[axis]) < TOLERANCE_M &&
    Math.abs(bounds.max[axis] - wall.max[axis]) < TOLERANCE_M;
  return (
    (sharesFaces('x') || sharesFaces('z')) && bounds.clone().expandByScalar(TOLERANCE_M).intersectsBox(wall)
  );
}

/** Finds sills and lintels modelled as separate blocks: they continue the faces of a wall on either side. */
export function findWallInfill(candidates: Part[], walls: Part[]): Set<Part> {
  return new Set(
    candidates.filter((part) => {
      const heightM = getSize(part.bounds).y;
      if (isGlass(part) || heightM < MIN_INFILL_HEIGHT_M || heightM > MAX_INFILL_HEIGHT_M) return false;
      return walls.filter((wall) => continuesWall(part.bounds, wall.bounds)).length >= 2;
    }),
  );
}
