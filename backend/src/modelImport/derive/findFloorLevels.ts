import { groupBy, maxBy } from '../collections.ts';
import { getSize, mergeBounds } from '../geometry/mesh.ts';
import { getPlanBounds, getPlanSize } from '../geometry/polygon.ts';
import { sampleSurfaces, type SurfaceHit } from '../geometry/sampleSurfaces.ts';
import { cutSegments, spansHeight } from '../geometry/section.ts';
import { filterByRole, isGlass, type Part, type Role } from '../sourceModel.ts';

const MIN_HEADROOM_M = 1.9;
/** Surfaces closer than this belong to one floor: finishes, steps, split levels. */
const MIN_FLOOR_SPACING_M = 1.8;
const MIN_FLOOR_AREA_RATIO = 0.12;
const FULL_STOREY_AREA_RATIO = 0.7;
/** Allows for one tread that is missed, such as one under the edge of the slab. */
const MAX_STEP_HEIGHT_M = 0.42;
const MAX_FLOOR_STEP_M = 0.3;
const MIN_TREAD_AREA_M2 = 0.06;
const MIN_STOREY_HEIGHT_M = 2.4;
const FITTING_ROLES: Role[] = ['furniture', 'door', 'window', 'railing'];
const WALKABLE_ROLES: Role[] = ['floor', 'stair', 'foundation', 'finish', 'wall', 'cladding', 'unknown'];

export interface FloorLevel {
  elevationM: number;
  /** Median distance to the surface above; Infinity when most of the floor is open to the sky. */
  headroomM: number;
}

interface Sample extends SurfaceHit {
  headroomM: number;
}

interface Candidate extends FloorLevel {
  areaM2: number;
  isNamed: boolean;
}

function listStandingSamples(columns: SurfaceHit[][]): Sample[] {
  const samples: Sample[] = [];
  for (const hits of columns) {
    hits.forEach(({ heightM, isLevel }, index) => {
      const headroomM = (hits.at(index + 1)?.heightM ?? Infinity) - heightM;
      if (!isLevel || headroomM < MIN_HEADROOM_M) return;
      // Coincident faces sort in any order, so the role of any of them counts.
      const role = WALKABLE_ROLES.find((walkableRole) =>
        hits.some((hit) => hit.role === walkableRole && Math.abs(hit.heightM - heightM) < 0.03),
      );
      if (role) samples.push({ heightM, isLevel, role, headroomM });
    });
  }
  return samples;
}

/** Groups the samples around their most common heights, largest group first. */
function listCandidates(samples: Sample[], cellAreaM2: number): Candidate[] {
  const bins = [...groupBy(samples, ({ heightM }) => Math.round(heightM * 100)).values()];
  // Covered samples outweigh open ones, so that a floor wins over the yard or flat roof beside it.
  const peak = maxBy(
    bins,
    (bin) => bin.length / 10 + bin.filter(({ headroomM }) => headroomM < Infinity).length,
  );
  if (!peak) return [];
  const elevationM = peak[0].heightM;
  const members = samples.filter(({ heightM }) => Math.abs(heightM - elevationM) < MAX_FLOOR_STEP_M);
  const covered = members.filter(({ headroomM }) => headroomM < Infinity);
  const counted = covered.length >= members.length / 4 ? covered : members;
  const candidate = {
    elevationM,
    headroomM: counted.map(({ headroomM }) => headroomM).sort((a, b) => a - b)[
      Math.floor(counted.length / 2)
    ],
    areaM2: counted.length * cellAreaM2,
    isNamed: counted.filter(({ role }) => role === 'floor').length > counted.length / 2,
  };
  const others = samples.filter(({ heightM }) => Math.abs(heightM - elevationM) >= MIN_FLOOR_SPACING_M);
  return [candidate, ...listCandidates(others, cellAreaM2)];
}

/** An open surface is a floor without a roof only if walls stand around it; otherwise it is a flat roof. */
function isEnclosed(candidate: Candidate, parts: Part[]): boolean {
  if (candidate.headroomM < Infinity) return true;
  const points = cutSegments(parts, candidate.elevationM + MIN_HEADROOM_M).flat();
  const { widthM, depthM } = getPlanSize(getPlanBounds(points));
  return points.length > 0 && widthM * depthM >= 0.6 * candidate.areaM2;
}

/** Whether level surfaces lead from `fromM` to `toM` in steps that a person can climb. */
function hasStair(treadHeightsM: number[], fromM: number, toM: number): boolean {
  const heightsM = [fromM, ...treadHeightsM.filter((heightM) => heightM > fromM && heightM < toM), toM];
  return heightsM.slice(1).every((heightM, index) => heightM - heightsM[index] <= MAX_STEP_HEIGHT_M);
}

/** Whether panes stand at sill height across a good part of two façades; a loft has a gable light at most. */
function hasWindows(parts: Part[], elevationM: number): boolean {
  const panes = parts.filter((part) => isGlass(part) && spansHeight(part, elevationM + 1.3));
  const size = getSize(mergeBounds(panes));
  return Math.min(size.x, size.z) > 2;
}

/** Where the tall parts start, for a model that has no slab under its lowest storey. */
function findWallBase(parts: Part[]): number {
  const walls = filterByRole(parts, 'wall', 'unknown').filter(
    ({ bounds }) => getSize(bounds).y >= MIN_HEADROOM_M,
  );
  return mergeBounds(walls.length > 0 ? walls : parts).min.y;
}

/** The heights, lowest first, at which there is at least a tread's area to stand on. */
function listTreadHeights(samples: Sample[], cellAreaM2: number): number[] {
  return [...groupBy(samples, ({ heightM }) => Math.round(heightM * 50)).values()]
    .filter((bin) => bin.length * cellAreaM2 >= MIN_TREAD_AREA_M2)
    .map((bin) => bin[0].heightM)
    .sort((a, b) => a - b);
}

/** Adds a level at the foot of the walls when a whole storey lies below the lowest slab, or there is none. */
function addMissingLowestLevel(levels: FloorLevel[], parts: Part[], columns: SurfaceHit[][]): FloorLevel[] {
  const elevationM = findWallBase(parts);
  if (levels.length > 0 && levels[0].elevationM - elevationM < MIN_STOREY_HEIGHT_M) return levels;
  const coverM = Math.min(
    ...columns.map(
      (hits) => hits.find(({ heightM }) => heightM > elevationM + MIN_HEADROOM_M)?.heightM ?? Infinity,
    ),
  );
  return [{ elevationM, headroomM: coverM - elevationM }, ...levels];
}

/** Finds the levels that a person can stand on, lowest first. Declared storeys are unreliable and unused. */
export function findFloorLevels(allParts: Part[]): FloorLevel[] {
  const parts = allParts.filter(({ role }) => !FITTING_ROLES.includes(role));
  const { columns, cellAreaM2 } = sampleSurfaces(parts, mergeBounds(allParts));
  const samples = listStandingSamples(columns);
  const candidates = listCandidates(
    samples.filter(({ role }) => role !== 'stair'),
    cellAreaM2,
  ).filter((candidate) => isEnclosed(candidate, parts));
  const largestAreaM2 = Math.max(...candidates.map(({ areaM2 }) => areaM2));
  const sizeable = candidates
    .filter(({ areaM2 }) => areaM2 >= MIN_FLOOR_AREA_RATIO * largestAreaM2)
    .sort((a, b) => a.elevationM - b.elevationM);

  const treadHeightsM = listTreadHeights(samples, cellAreaM2);
  // The top of a ceiling under a steep roof also has headroom; an attic counts only with a sign of use.
  const levels = sizeable.filter(
    ({ elevationM, areaM2, isNamed }, index) =>
      index === 0 ||
      isNamed ||
      areaM2 >= FULL_STOREY_AREA_RATIO * largestAreaM2 ||
      hasWindows(allParts, elevationM) ||
      hasStair(treadHeightsM, sizeable[index - 1].elevationM, elevationM),
  );
  return addMissingLowestLevel(levels, allParts, columns);
}
