import { groupBy, sumBy } from '../collections.ts';
import {
  extractParts,
  type Face,
  forEachFace,
  getSize,
  getVerticalArea,
  isLevel,
  isVertical,
  sumArea,
} from '../geometry/mesh.ts';
import { filterByRole, isGlass, type Part, type Role } from '../sourceModel.ts';
import { findWallInfill } from './findWallInfill.ts';

/** Taller than a door with its frame. */
const MIN_WALL_HEIGHT_M = 2.25;
const MIN_WALL_LENGTH_M = 0.35;
const MAX_DOOR_WIDTH_M = 3;
const MAX_FENCE_HEIGHT_M = 2.05;
const MIN_EAVE_HEIGHT_M = 1.2;
const MIN_WALL_FILL_RATIO = 0.35;
const MIN_ROOF_CLEARANCE_M = 1.9;
const MAX_SLAB_THICKNESS_M = 0.6;
const MIN_SLAB_THICKNESS_M = 0.08;
const LEVEL_TOLERANCE_M = 0.06;
/** A part with this share of its area in one role takes that role whole. */
const DOMINANT_AREA_RATIO = 0.85;

interface Levels {
  elevationsM: number[];
  groundFloorM: number;
}

/** Tall, long, and filling its elevation, which a rafter or the edge of a roof does not. */
function isWallShaped(part: Part): boolean {
  const size = getSize(part.bounds);
  const lengthM = Math.hypot(size.x, size.z);
  const minHeightM = lengthM > MAX_DOOR_WIDTH_M ? MAX_FENCE_HEIGHT_M : MIN_WALL_HEIGHT_M;
  if (size.y < minHeightM || lengthM < MIN_WALL_LENGTH_M) return false;
  return getVerticalArea([part]) >= MIN_WALL_FILL_RATIO * size.y * lengthM;
}

/** Whether names or IFC types identify most of the walls, so that geometry need not. */
export function hasNamedWalls(parts: Part[]): boolean {
  const namedArea = getVerticalArea(filterByRole(parts, 'wall', 'cladding'));
  return namedArea > getVerticalArea(filterByRole(parts, 'unknown').filter(isWallShaped));
}

/** "Ground floor" also names a whole storey, whose walls must not inherit the role of a floor. */
export function resetStoreyRoles(parts: Part[]): void {
  for (const part of filterByRole(parts, 'floor')) {
    if (
      getVerticalArea([part]) > 0.3 * sumArea([part], () => 1) &&
      getSize(part.bounds).y > MAX_SLAB_THICKNESS_M
    ) {
      part.role = 'unknown';
    }
  }
}

function inferFaceRole(face: Face, { elevationsM, groundFloorM }: Levels): Role {
  const { a, b, c } = face.triangle;
  const topM = Math.max(a.y, b.y, c.y);
  if (topM <= groundFloorM + LEVEL_TOLERANCE_M) return 'foundation';
  if (isVertical(face)) return 'wall';
  const isInSlab = elevationsM.some(
    (elevationM) => topM <= elevationM + LEVEL_TOLERANCE_M && topM >= elevationM - MAX_SLAB_THICKNESS_M,
  );
  if (isLevel(face) && isInSlab) return 'floor';
  // A pitched roof may cover a lower wing, but a level face is roof only above the top floor.
  const baseM = isLevel(face) ? Math.max(...elevationsM) : groundFloorM;
  return (a.y + b.y + c.y) / 3 > baseM + MIN_ROOF_CLEARANCE_M ? 'roof' : 'wall';
}

function splitByFaceRole(part: Part, levels: Levels): Part[] {
  const faces: { role: Role; index: number; area: number }[] = [];
  forEachFace(part, (face) =>
    faces.push({ role: inferFaceRole(face, levels), index: face.index, area: face.area }),
  );
  const totalArea = sumArea([part], () => 1);
  const groups = [...groupBy(faces, (face) => face.role)];
  for (const [role, roleFaces] of groups) {
    if (sumBy(roleFaces, ({ area }) => area) > DOMINANT_AREA_RATIO * totalArea) return [{ ...part, role }];
  }
  return groups.map(([role, roleFaces]) => {
    const indices = roleFaces.flatMap(({ index }) => [...part.indices.subarray(index * 3, index * 3 + 3)]);
    return { ...extractParts(part, [indices])[0], role };
  });
}

function inferUnknownPart(part: Part, levels: Levels, shouldInferWalls: boolean): Part[] {
  const { min, max } = part.bounds;
  const size = getSize(part.bounds);
  if (isGlass(part)) return [{ ...part, role: 'window' }];
  if (max.y <= levels.groundFloorM + LEVEL_TOLERANCE_M) return [{ ...part, role: 'foundation' }];
  const ceilingM = Math.max(...levels.elevationsM) + MIN_WALL_HEIGHT_M;
  if (size.length() < MIN_WALL_HEIGHT_M) return [{ ...part, role: min.y > ceilingM ? 'roof' : 'finish' }];
  return splitByFaceRole(part, levels).map((piece) => {
    if (piece.role !== 'wall') return piece;
    if (isWallShaped(piece)) return shouldInferWalls ? piece : { ...piece, role: 'finish' };
    const isOverhead =
      piece.bounds.min.y > levels.groundFloorM + MIN_EAVE_HEIGHT_M && piece.bounds.max.y > ceilingM;
    return { ...piece, role: isOverhead ? 'roof' : 'finish' };
  });
}

function isGroundSlab({ role, bounds }: Part, { groundFloorM }: Levels): boolean {
  const isThick = getSize(bounds).y >= MIN_SLAB_THICKNESS_M;
  return role === 'floor' && isThick && bounds.max.y <= groundFloorM + LEVEL_TOLERANCE_M;
}

/** Gives a role, from shape and height, to each part that its name or type left unknown. */
export function inferRoles(parts: Part[], levels: Levels): Part[] {
  const shouldInferWalls = !hasNamedWalls(parts);
  const candidates = shouldInferWalls
    ? filterByRole(parts, 'unknown').filter(
        ({ bounds }) => bounds.max.y > levels.groundFloorM + LEVEL_TOLERANCE_M,
      )
    : [];
  const infill = findWallInfill(candidates, candidates.filter(isWallShaped));
  return parts.flatMap((part) => {
    if (infill.has(part)) return [{ ...part, role: 'wall' }];
    if (part.role === 'unknown') return inferUnknownPart(part, levels, shouldInferWalls);
    return isGroundSlab(part, levels) ? [{ ...part, role: 'foundation' }] : [part];
  });
}
