import { Box3, Vector3 } from 'three';
import { type Face, getSize, mergeBounds, sumArea } from '../geometry/mesh.ts';
import type { UpAxis } from '../manifestSchema.ts';
import { filterByRole, isGlass, type Part } from '../sourceModel.ts';

/** Y is what glTF prescribes, so Z must win by this much. */
const Y_AXIS_BIAS = 0.1;
const MIN_PART_SIZE_RATIO = 0.01;
const END_SLICE_RATIO = 0.12;

function getAreaRatio(parts: Part[], getWeight: (face: Face) => number): number {
  const totalArea = sumArea(parts, () => 1);
  return totalArea > 0 ? sumArea(parts, getWeight) / totalArea : 0;
}

/** The share of the model's cross-section that its vertices near `level` on `axis` span. */
function getSliceCoverage(parts: Part[], axis: UpAxis, level: 'min' | 'max'): number {
  const bounds = mergeBounds(parts);
  const size = getSize(bounds);
  const slice = new Box3();
  const point = new Vector3();
  for (const { positions } of parts) {
    for (let offset = 0; offset < positions.length; offset += 3) {
      point.fromArray(positions, offset);
      if (Math.abs(point[axis] - bounds[level][axis]) <= END_SLICE_RATIO * size[axis])
        slice.expandByPoint(point);
    }
  }
  const otherAxis = axis === 'y' ? 'z' : 'y';
  const sliceSize = getSize(slice);
  return (sliceSize.x * sliceSize[otherAxis]) / (size.x * size[otherAxis]) || 0;
}

/** Sums independent signs that `axis` points up; each lies between 0 and 1 before its weight. */
function scoreUpAxis(parts: Part[], axis: UpAxis): number {
  const getAlignment = ({ normal }: Face): number => Number(Math.abs(normal[axis]) > 0.99);
  const getUprightness = ({ normal }: Face): number => Number(Math.abs(normal[axis]) < 0.01);
  const uprightParts = [...filterByRole(parts, 'wall', 'cladding', 'door'), ...parts.filter(isGlass)];
  const shell = parts.filter((part) => part.role !== 'furniture');
  const size = getSize(mergeBounds(parts));
  return (
    // Floors are level; walls, doors and panes are upright.
    2 * getAreaRatio(filterByRole(parts, 'floor', 'terrace', 'terrain'), getAlignment) +
    2 * getAreaRatio(uprightParts, getUprightness) +
    // Floors and ceilings make up more area than the walls that face any one direction.
    getAreaRatio(shell, ({ normal }) => Math.abs(normal[axis])) +
    // However the plan is rotated, only the roof is neither level nor upright.
    getAreaRatio(shell, (face) => getAlignment(face) + getUprightness(face)) +
    // A house stands on a broad base, narrows towards a ridge, and is rarely taller than it is deep.
    0.5 * getSliceCoverage(parts, axis, 'min') -
    0.5 * getSliceCoverage(parts, axis, 'max') -
    size[axis] / (size.y + size.z)
  );
}

export function findUpAxis(allParts: Part[]): UpAxis {
  // Fittings have most of the triangles and say little about the axis.
  const minDiagonal =
    MIN_PART_SIZE_RATIO *
    allParts.reduce((largest, { bounds }) => Math.max(largest, getSize(bounds).length()), 0);
  const parts = allParts.filter(({ bounds }) => getSize(bounds).length() >= minDiagonal);
  return scoreUpAxis(parts, 'z') > scoreUpAxis(parts, 'y') + Y_AXIS_BIAS ? 'z' : 'y';
}
