import { groupBy } from '../collections.ts';
import { forEachFace, getProjectedArea, getSize, isLevel } from '../geometry/mesh.ts';
import {
  fitRectangle,
  getConvexHull,
  getRectangleCorners,
  getSignedArea,
  projectVertices,
} from '../geometry/polygon.ts';
import { projectFaces, type Region, simplifyRegion, uniteRegions } from '../geometry/region.ts';
import { filterByRole, type Part } from '../sourceModel.ts';

const MIN_FIXTURE_SIZE_M = 0.22;
/** Anything that starts higher hangs from a wall or ceiling and is not drawn. */
const MAX_FIXTURE_BASE_M = 1.1;
const MAX_RAIL_WIDTH_M = 0.2;
const CONVEX_AREA_TOLERANCE_M2 = 0.001;
const MAX_TRACED_TRIANGLE_COUNT = 200;

export interface Fixture {
  region: Region;
  topM: number;
}

function traceFurniture(part: Part): Fixture {
  const hull = getConvexHull(projectVertices([part]));
  // The top and the bottom of a convex solid each cover its hull once.
  const isConvex = Math.abs(getProjectedArea([part]) / 2 - getSignedArea(hull)) < CONVEX_AREA_TOLERANCE_M2;
  // Tracing keeps the inner corner of an L-shaped counter, but is too slow for a detailed mesh.
  const isTraced = !isConvex && part.indices.length / 3 <= MAX_TRACED_TRIANGLE_COUNT;
  return { region: isTraced ? simplifyRegion(projectFaces([part]), 0.004) : [hull], topM: part.bounds.max.y };
}

function traceTreads(part: Part): Fixture[] {
  const heightsM: number[] = [];
  forEachFace(part, (face) => {
    if (isLevel(face)) heightsM.push(face.triangle.a.y);
  });
  return [...groupBy(heightsM, (heightM) => Math.round(heightM * 100)).values()].map(([topM]) => ({
    topM,
    region: projectFaces([part], (face) => isLevel(face) && Math.abs(face.triangle.a.y - topM) < 0.011),
  }));
}

/** The posts and straight rails that stand on a floor. */
export function traceRailings(parts: Part[], elevationM: number): Region {
  const members = filterByRole(parts, 'railing')
    .filter(({ bounds }) => bounds.max.y > elevationM + 0.3 && bounds.max.y < elevationM + 1.4)
    .map((part) => fitRectangle(projectVertices([part])))
    .filter(({ thicknessM }) => thicknessM <= MAX_RAIL_WIDTH_M);
  return uniteRegions(members.map((member) => getRectangleCorners(member)));
}

/** The furniture and stair treads to draw on a floor, lowest first so that higher ones cover them. */
export function listFixtures(parts: Part[], elevationM: number): Fixture[] {
  const furniture = filterByRole(parts, 'furniture').filter(({ bounds }) => {
    const size = getSize(bounds);
    const baseM = bounds.min.y - elevationM;
    return baseM > -0.35 && baseM < MAX_FIXTURE_BASE_M && Math.max(size.x, size.z) >= MIN_FIXTURE_SIZE_M;
  });
  // Stairs from the floor below show through their opening.
  const treads = filterByRole(parts, 'stair')
    .flatMap(traceTreads)
    .filter(({ topM }) => topM > elevationM - 2.2 && topM < elevationM + 2.4);
  return [...furniture.map(traceFurniture), ...treads].sort((a, b) => a.topM - b.topM);
}
