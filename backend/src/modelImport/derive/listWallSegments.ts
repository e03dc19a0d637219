import { getRectangleCorners, listEdges } from '../geometry/polygon.ts';
import { intersectRegions, simplifyRegion, subtractRegion, uniteRegions } from '../geometry/region.ts';
import { cutSolid } from '../geometry/section.ts';
import type { WallSegment } from '../manifestSchema.ts';
import type { Storey } from '../normalize/normalizeModel.ts';
import { filterByRole, type Part } from '../sourceModel.ts';

const HEAD_HEIGHT_M = 1.7;

/** The outlines of everything that stops a walker: walls, windows, and a roof that slopes to head height. */
export function listWallSegments(parts: Part[], storey: Storey): WallSegment[] {
  const windows = storey.openings.filter(({ kind }) => kind === 'window');
  const doorways = storey.openings.filter(({ kind }) => kind !== 'window');
  const lowRoof = cutSolid(filterByRole(parts, 'roof'), storey.elevationM + HEAD_HEIGHT_M);
  const obstacles = uniteRegions(
    storey.solid,
    storey.glazing,
    windows.map((window) => getRectangleCorners(window, 0.02)),
    intersectRegions(lowRoof, storey.outline),
  );
  const walkable = doorways.map((doorway) => getRectangleCorners(doorway, 0, 0.1));
  return simplifyRegion(subtractRegion(obstacles, walkable), 0.007)
    .flatMap(listEdges)
    .map(([start, end]) => ({ start, end }));
}
