import { type Matrix4, Vector3 } from 'three';
import {
  fitRectangle,
  getConvexHull,
  getPlanBounds,
  getRectangleCorners,
  getSignedArea,
  type PlanBounds,
  projectVertices,
} from '../geometry/polygon.ts';
import {
  closeGaps,
  fillHoles,
  getRegionArea,
  intersectRegions,
  offsetRegion,
  type Region,
  removeSlivers,
  simplifyRegion,
  subtractRegion,
  uniteRegions,
} from '../geometry/region.ts';
import { cutSegments, cutSolid, fillThickWalls, spansHeight } from '../geometry/section.ts';
import type { GroundPoint } from '../manifestSchema.ts';
import { filterByRole, type Part } from '../sourceModel.ts';
import { findOpenings, type Opening } from './findOpenings.ts';

// Heights above the floor. The odd millimetres keep the planes off faces at round heights.
const FOOT_CUT_M = 0.023;
const LOW_CUT_M = 0.253;
const MIDDLE_CUT_M = 1.403;
const HIGH_CUTS_M = [2.153, 2.353];
/** Gap widths to try in turn until the walls form a closed ring. */
const OUTLINE_GAPS_M = [0.1, 1.3, 3.2];
const MIN_ROOM_WIDTH_M = 0.8;
const MIN_FREE_WALL_LENGTH_M = 1.2;
const MAX_SILL_DEPTH_M = 0.3;

/** The walls of one floor, in plan. */
export interface Walls {
  /** Masonry, without the openings. */
  solid: Region;
  openings: Opening[];
  /** Glass that stands in no wall, such as a curtain wall. */
  glazing: Region;
  /** The area inside the outer faces. */
  outline: Region;
  /** Points on the outer faces, which define the footprint. */
  extentPoints: GroundPoint[];
}

function traceOutline(enclosure: Region): Region {
  const hull = getConvexHull(enclosure.flat());
  const outlines = OUTLINE_GAPS_M.map((gapM) =>
    removeSlivers(fillHoles(closeGaps(enclosure, gapM)), MIN_ROOM_WIDTH_M),
  );
  const largestArea = Math.max(...outlines.map(getRegionArea));
  const tightest = outlines.find((outline) => getRegionArea(outline) >= 0.85 * largestArea);
  // Walls that leave a whole side open enclose nothing, however wide a gap is closed.
  return tightest && largestArea > 0.4 * getSignedArea(hull) ? simplifyRegion(tightest, 0.03) : [hull];
}

function createEmptyWalls(parts: Part[]): Walls {
  const hull = getConvexHull(projectVertices(parts));
  return { solid: [], openings: [], glazing: [], outline: [hull], extentPoints: hull };
}

export function cutWalls(parts: Part[], elevationM: number, areWallsNamed: boolean): Walls {
  const walls = filterByRole(parts, 'wall', 'cladding');
  const middleHeightM = elevationM + MIDDLE_CUT_M;
  const low = fillThickWalls(cutSolid(walls, elevationM + LOW_CUT_M));
  const middle = fillThickWalls(cutSolid(walls, middleHeightM));
  // Not filled: above its doors, a closet is as enclosed and as narrow as a thick wall.
  const high = uniteRegions(...HIGH_CUTS_M.map((heightM) => cutSolid(walls, elevationM + heightM)));
  const { openings, glazing } = findOpenings(parts, { low, middle, high, middleHeightM });

  // Knee walls count, but not garden walls, which lie outside the full-height ones.
  const tallWalls = walls.filter((wall) => spansHeight(wall, middleHeightM));
  const wallHull = [getConvexHull(projectVertices(tallWalls))];
  const solid = uniteRegions(middle, intersectRegions(low, offsetRegion(wallHull, 0.01)));
  const openingRegion = openings.map((opening) => getRectangleCorners(opening));
  // An attic is enclosed by its roof.
  const roof = intersectRegions(cutSolid(filterByRole(parts, 'roof'), elevationM + LOW_CUT_M), wallHull);
  const enclosure = uniteRegions(solid, glazing, openingRegion, roof);
  if (enclosure.length === 0) return createEmptyWalls(parts);
  const outline = traceOutline(enclosure);

  const cutThrough = openings.map((opening) =>
    getRectangleCorners(opening, 0, opening.kind === 'door' ? 0.3 : 0.02),
  );
  // Window frames and sills stand proud of a wall, so only glazing well beyond the walls adds to the extent.
  const glassWalls = subtractRegion(glazing, offsetRegion(wallHull, MAX_SILL_DEPTH_M));
  // A gable is widest at its foot.
  const wallPoints = [FOOT_CUT_M, MIDDLE_CUT_M].flatMap((heightM) =>
    cutSegments(tallWalls, elevationM + heightM).flat(),
  );
  // Walls inferred from geometry include porch posts, so a short one counts only as part of the outline.
  const longWalls = middle.filter((ring) => fitRectangle(ring).lengthM >= MIN_FREE_WALL_LENGTH_M);
  const extent = areWallsNamed ? [wallPoints, ...glassWalls] : [...outline, ...longWalls];
  return {
    solid: subtractRegion(solid, cutThrough),
    openings,
    glazing,
    outline,
    extentPoints: getConvexHull(extent.flat()),
  };
}

export function measureFootprint(floors: Walls[]): PlanBounds {
  return getPlanBounds(
    floors.flatMap(({ extentPoints, outline }) => (extentPoints.length > 2 ? extentPoints : outline.flat())),
  );
}

export function transformWalls(walls: Walls, matrix: Matrix4): Walls {
  const toGroundPoint = ({ x, z }: Vector3): GroundPoint => ({ x, z });
  const transformPoint = ({ x, z }: GroundPoint): GroundPoint =>
    toGroundPoint(new Vector3(x, 0, z).applyMatrix4(matrix));
  const transformRegion = (region: Region): Region => region.map((ring) => ring.map(transformPoint));
  return {
    solid: transformRegion(walls.solid),
    glazing: transformRegion(walls.glazing),
    outline: transformRegion(walls.outline),
    extentPoints: walls.extentPoints.map(transformPoint),
    openings: walls.openings.map((opening) => ({
      ...opening,
      center: transformPoint(opening.center),
      direction: toGroundPoint(
        new Vector3(opening.direction.x, 0, opening.direction.z).transformDirection(matrix),
      ),
    })),
  };
}
