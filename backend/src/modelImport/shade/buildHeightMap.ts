import type { GroundBounds } from '../../rules/groundPolygon.ts';
import type { HeightMap } from '../../rules/houseShade.ts';
import { clipSliceBelow, type Slice, sliceTriangles, type Triangles } from './sliceTriangles.ts';

/** Coarser heights compress better. */
const HEIGHT_STEP_CM = 4;

/** Heights in metres. A deck is kept apart from the roof above it, so that light passes between them. */
interface Cell {
  deckTop: number;
  bottom: number;
  top: number;
}

function measureBounds(triangles: Triangles): GroundBounds {
  const bounds = { minX: 0, minZ: 0, maxX: 0, maxZ: 0 };
  for (let offset = 0; offset < triangles.length; offset += 3) {
    bounds.minX = Math.min(bounds.minX, triangles[offset]);
    bounds.maxX = Math.max(bounds.maxX, triangles[offset]);
    bounds.minZ = Math.min(bounds.minZ, triangles[offset + 2]);
    bounds.maxZ = Math.max(bounds.maxZ, triangles[offset + 2]);
  }
  return bounds;
}

function toCentimetres(heightM: number): number {
  return Math.round((heightM * 100) / HEIGHT_STEP_CM) * HEIGHT_STEP_CM;
}

/** Calls `visit` with the slice's range of heights in each cell that it crosses. Cell 0 starts at `minAlong`. */
function forEachCrossedCell(
  { startAlong, startY, endAlong, endY }: Slice,
  minAlong: number,
  cellSizeM: number,
  visit: (cellIndex: number, minY: number, maxY: number) => void,
): void {
  const start = (startAlong - minAlong) / cellSizeM;
  const end = (endAlong - minAlong) / cellSizeM;
  if (Math.floor(start) === Math.floor(end)) {
    visit(Math.floor(start), Math.min(startY, endY), Math.max(startY, endY));
    return;
  }
  const getY = (position: number): number =>
    startY + Math.min(1, Math.max(0, (position - start) / (end - start))) * (endY - startY);
  for (let index = Math.floor(Math.min(start, end)); index < Math.max(start, end); index += 1) {
    visit(index, Math.min(getY(index), getY(index + 1)), Math.max(getY(index), getY(index + 1)));
  }
}

/** Geometry below `maxDeckHeightM` counts as solid down to the ground. */
export function buildHeightMap(triangles: Triangles, cellSizeM: number, maxDeckHeightM: number): HeightMap {
  const bounds = measureBounds(triangles);
  // The margin keeps every slice inside the grid despite rounding.
  const minX = bounds.minX - cellSizeM / 2;
  const minZ = bounds.minZ - cellSizeM / 2;
  const columnCount = Math.ceil((bounds.maxX - minX) / cellSizeM) + 1;
  const rowCount = Math.ceil((bounds.maxZ - minZ) / cellSizeM) + 1;
  const cells = Array.from({ length: columnCount * rowCount }, (): Cell => ({
    deckTop: 0,
    bottom: Infinity,
    top: 0,
  }));

  function addSlice(slice: Slice, minAlong: number, getCell: (cellIndex: number) => Cell): void {
    if (!clipSliceBelow(slice, 0)) return;
    forEachCrossedCell(slice, minAlong, cellSizeM, (cellIndex, minY, maxY) => {
      const cell = getCell(cellIndex);
      if (maxY <= maxDeckHeightM) {
        cell.deckTop = Math.max(cell.deckTop, maxY);
      } else {
        cell.bottom = Math.min(cell.bottom, minY <= maxDeckHeightM ? 0 : minY);
        cell.top = Math.max(cell.top, maxY);
      }
    });
  }

  // A cut misses the walls that are parallel to it, so the house is cut along both axes.
  const rowOffsets = Array.from({ length: rowCount }, (_, row) => minZ + (row + 0.5) * cellSizeM);
  sliceTriangles(triangles, { x: 1, z: 0 }, rowOffsets, (slice) =>
    addSlice(slice, minX, (column) => cells[slice.planeIndex * columnCount + column]),
  );
  const columnOffsets = Array.from({ length: columnCount }, (_, column) => minX + (column + 0.5) * cellSizeM);
  const maxZ = minZ + rowCount * cellSizeM;
  sliceTriangles(triangles, { x: 0, z: -1 }, columnOffsets, (slice) =>
    addSlice(slice, -maxZ, (index) => cells[(rowCount - 1 - index) * columnCount + slice.planeIndex]),
  );

  const topsCm = cells.map(({ deckTop, top }) => toCentimetres(Math.max(deckTop, top)));
  return {
    minX,
    minZ,
    cellSizeM,
    columnCount,
    rowCount,
    maxHeightCm: topsCm.reduce((maxCm, topCm) => Math.max(maxCm, topCm), 0),
    bottomsCm: cells.map(({ bottom, top }) => (top > 0 ? toCentimetres(bottom) : 0)),
    topsCm,
  };
}
