import { Box3, Vector3 } from 'three';
import { type Face, getSize, mergeBounds, sumArea } from '../geometry/mesh.ts';
import type { UpAxis } from '../manifestSchema.ts';
import { filterByRole, isGlass, type Part } from '../sourceModel.ts';

/** Y is what glTF prescribes, so Z must win by this much. */
const Y_AXIS_BIAS = 0.1;
const MIN_PART_SIZE_RATIO = 0.01;
const END_SLICE_RATIO = 0.12;

function getAreaRatio(parts: Part[], getWeight: (face: Face) => number): number {
  let totalArea = 0;
  const weightedArea = sumArea(parts, (face) => {
    totalArea += face.area;
    return getWeight(face);
  });
  return totalArea > 0 ? weightedArea / totalArea : 0;
}

/** Expands `slice` by the vertices whose component at `axisIndex` is within `thickness` of `level`. */
function expandBySlice(
  slice: Box3,
  positions: Float64Array,
  axisIndex: number,
  level: number,
  thickness: number,
): void {
  const point = new Vector3();
  for (let offset = 0; offset < positions.length; offset += 3) {
    if (Math.abs(positions[offset + axisIndex] - level) <= thickness)
      slice.expandByPoint(point.fromArray(positions, offset));
  }
}

/** The share of the model's cross-section that its vertices near `level` on `axis` span. */
function getSliceCoverage(parts: Part[], axis: UpAxis, level: 'min' | 'max'): number {
  const bounds = mergeBounds(parts);
  const size = getSize(bounds);
  const levelValue = bounds[level][axis];
  const thickness = END_SLICE_RATIO * size[axis];
  const slice = new Box3();
  for (const part of parts) {
    if (Math.abs(part.bounds[level][axis] - levelValue) <= thickness)
      expandBySlice(slice, part.positions, axis === 'y' ? 1 : 2, levelValue, thickness);
  }
  const otherAxis = axis === 'y' ? 'z' : 'y';
  const sliceSize = getSize(slice);
  return (sliceSize.x * sliceSize[otherAxis]) / (size.x * size[otherAxis]) || 0;
}

/** Sums independent signs that `axis` points up; each lies between 0 and 1 before its weight. */
function scoreUpAxis(parts: Part[], axis: UpAxis): number {
  const getComponent = ({ y, z }: Vector3): number => Math.abs(axis === 'y' ? y : z);
  const getAlignment = ({ normal }: Face): number => Number(getComponent(normal) > 0.99);
  const getUprightness = ({ normal }: Face): number => Number(getComponent(normal) < 0.01);
  const uprightParts = [...filterByRole(parts, 'wall', 'cladding', 'door'), ...parts.filter(isGlass)];
  const shell = parts.filter((part) => part.role !== 'furniture');
  const size = getSize(mergeBounds(parts));
  return (
    // Floors are level; walls, doors and panes are upright.
    2 * getAreaRatio(filterByRole(parts, 'floor', 'terrace', 'terrain'), getAlignment) +
    2 * getAreaRatio(uprightParts, getUprightness) +
    // Floors and ceilings make up more area than the walls that face any one direction.
    getAreaRatio(shell, ({ normal }) => getComponent(normal)) +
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
