import { getClosestPointOnSegment } from '../../backend/src/rules/groundPolygon';
import type { GroundPoint } from './types';
import { getDistance } from './vectors';

export interface WallSegment {
  start: GroundPoint;
  end: GroundPoint;
}

interface NearestWall {
  point: GroundPoint;
  distanceM: number;
}

/** Walls further from a point than this are not reported. */
const WALL_SEARCH_RADIUS_M = 0.5;
const CELL_SIZE_M = 0.5;
const CELLS_PER_ROW = 10_000;

function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

export function getPolygonWalls(polygon: GroundPoint[]): WallSegment[] {
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] }));
}

/** A uniform grid over wall segments, so that a query costs the same in any size of house. */
export class WallGrid {
  private readonly wallsByCell = new Map<number, WallSegment[]>();

  constructor(walls: WallSegment[]) {
    walls.forEach((wall) => this.insertWall(wall));
  }

  findNearestWall(point: GroundPoint): NearestWall | null {
    const walls = this.wallsByCell.get(getCellIndex(point.z) * CELLS_PER_ROW + getCellIndex(point.x));
    let nearest: NearestWall | null = null;
    for (const { start, end } of walls ?? []) {
      const closestPoint = getClosestPointOnSegment(point, start, end);
      const distanceM = getDistance(point, closestPoint);
      if (distanceM < (nearest?.distanceM ?? WALL_SEARCH_RADIUS_M))
        nearest = { point: closestPoint, distanceM };
    }
    return nearest;
  }

  private insertWall(wall: WallSegment): void {
    const { start, end } = wall;
    const firstColumn = getCellIndex(Math.min(start.x, end.x) - WALL_SEARCH_RADIUS_M);
    const lastColumn = getCellIndex(Math.max(start.x, end.x) + WALL_SEARCH_RADIUS_M);
    const firstRow = getCellIndex(Math.min(start.z, end.z) - WALL_SEARCH_RADIUS_M);
    const lastRow = getCellIndex(Math.max(start.z, end.z) + WALL_SEARCH_RADIUS_M);

    for (let row = firstRow; row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        const key = row * CELLS_PER_ROW + column;
        const cell = this.wallsByCell.get(key);
        if (cell) cell.push(wall);
        else this.wallsByCell.set(key, [wall]);
      }
    }
  }
}
