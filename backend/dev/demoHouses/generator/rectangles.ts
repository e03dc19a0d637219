import type { Rectangle } from './houseDesign.ts';

const TOLERANCE_M = 0.001;

export function expandRectangle([minX, minZ, maxX, maxZ]: Rectangle, marginM: number): Rectangle {
  return [minX - marginM, minZ - marginM, maxX + marginM, maxZ + marginM];
}

export function containsPoint([minX, minZ, maxX, maxZ]: Rectangle, x: number, z: number): boolean {
  return x >= minX && x <= maxX && z >= minZ && z <= maxZ;
}

/** Rectangles that only touch do not overlap. */
export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.min(first[2], second[2]) - Math.max(first[0], second[0]) > TOLERANCE_M &&
    Math.min(first[3], second[3]) - Math.max(first[1], second[1]) > TOLERANCE_M
  );
}

export function getCenter([minX, minZ, maxX, maxZ]: Rectangle): [x: number, z: number] {
  return [(minX + maxX) / 2, (minZ + maxZ) / 2];
}

export function getUnionBounds(rectangles: Rectangle[]): Rectangle {
  const getValues = (index: number): number[] => rectangles.map((rectangle) => rectangle[index]);
  return [
    Math.min(...getValues(0)),
    Math.min(...getValues(1)),
    Math.max(...getValues(2)),
    Math.max(...getValues(3)),
  ];
}

/** Evenly spaced values from `start` to `end`, both included, at most `maxSpacing` apart. */
export function divideRange(start: number, end: number, maxSpacing: number): number[] {
  const intervalCount = Math.max(1, Math.ceil((end - start) / maxSpacing));
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => start + ((end - start) * index) / intervalCount,
  );
}
