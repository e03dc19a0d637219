import type { GroundPoint } from '../../rules/groundPolygon.ts';

/** Nine numbers for each triangle: X, Y and Z of each corner, in the model frame. */
export type Triangles = Float64Array;

/** Where a triangle crosses a vertical plane. `along` is the horizontal coordinate in that plane, in metres. */
export interface Slice {
  planeIndex: number;
  startAlong: number;
  startY: number;
  endAlong: number;
  endY: number;
}

export function getAlong({ x, z }: GroundPoint, direction: GroundPoint): number {
  return x * direction.x + z * direction.z;
}

/** The signed distance of a point from the vertical plane through the origin that contains `direction`. */
export function getAcross({ x, z }: GroundPoint, direction: GroundPoint): number {
  return z * direction.x - x * direction.z;
}

function findFirstIndexAbove(sortedValues: number[], value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedValues[middle] > value) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Cuts `triangles` with vertical planes parallel to the unit vector `direction`. `planeOffsets` are the planes'
 * `getAcross` values in ascending order. The `Slice` object is reused between calls.
 */
export function sliceTriangles(
  triangles: Triangles,
  direction: GroundPoint,
  planeOffsets: number[],
  visit: (slice: Slice) => void,
): void {
  const slice: Slice = { planeIndex: 0, startAlong: 0, startY: 0, endAlong: 0, endY: 0 };
  const corners = [0, 1, 2].map(() => ({ across: 0, along: 0, y: 0 }));
  const point = { x: 0, z: 0 };

  for (let offset = 0; offset < triangles.length; offset += 9) {
    for (let index = 0; index < 3; index += 1) {
      point.x = triangles[offset + index * 3];
      point.z = triangles[offset + index * 3 + 2];
      corners[index].across = getAcross(point, direction);
      corners[index].along = getAlong(point, direction);
      corners[index].y = triangles[offset + index * 3 + 1];
    }
    let first = corners[0];
    let middle = corners[1];
    let last = corners[2];
    if (first.across > middle.across) [first, middle] = [middle, first];
    if (middle.across > last.across) [middle, last] = [last, middle];
    if (first.across > middle.across) [first, middle] = [middle, first];

    let planeIndex = findFirstIndexAbove(planeOffsets, first.across);
    for (; planeIndex < planeOffsets.length && planeOffsets[planeIndex] <= last.across; planeIndex += 1) {
      // The plane crosses the edge from `first` to `last`, and one of the two edges at `middle`.
      const across = planeOffsets[planeIndex];
      const other = across <= middle.across ? first : last;
      const startFraction = (across - first.across) / (last.across - first.across);
      const endFraction = (across - middle.across) / (other.across - middle.across);
      slice.planeIndex = planeIndex;
      slice.startAlong = first.along + startFraction * (last.along - first.along);
      slice.startY = first.y + startFraction * (last.y - first.y);
      slice.endAlong = middle.along + endFraction * (other.along - middle.along);
      slice.endY = middle.y + endFraction * (other.y - middle.y);
      visit(slice);
    }
  }
}

/** Removes the part of `slice` below `minY`, in place. Returns false if nothing remains. */
export function clipSliceBelow(slice: Slice, minY: number): boolean {
  const { startAlong, startY, endAlong, endY } = slice;
  if (startY <= minY && endY <= minY) return false;
  if (startY >= minY && endY >= minY) return true;
  const crossingAlong = startAlong + ((minY - startY) / (endY - startY)) * (endAlong - startAlong);
  if (startY < minY) {
    slice.startAlong = crossingAlong;
    slice.startY = minY;
  } else {
    slice.endAlong = crossingAlong;
    slice.endY = minY;
  }
  return true;
}
