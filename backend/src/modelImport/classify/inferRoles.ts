import { groupBy } from '../collections.ts';
import {
  extractPart,
  type Face,
  forEachFace,
  getSize,
  getVerticalArea,
  isLevel,
  isVertical,
  sumArea,
} from '../geometry/mesh.ts';
import { filterByRole, isGlass, type Part, type Role } from '../sourceModel.ts';

/** Taller than a door with its frame. */
const MIN_WALL_HEIGHT_M = 2.25;
const MIN_WALL_LENGTH_M = 0.35;
const MIN_ROOF_CLEARANCE_M = 1.9;
const MAX_SLAB_THICKNESS_M = 0.6;
const MIN_SLAB_THICKNESS_M = 0.08;
const LEVEL_TOLERANCE_M = 0.06;
/** A part with this share of its area in one role takes that role whole. */
const DOMINANT_AREA_RATIO = 0.65;

interface Levels {
  elevationsM: number[];
  groundFloorM: number;
}

function isWallSized({ bounds }: Part): boolean {
  const size = getSize(bounds);
  return size.y >= MIN_WALL_HEIGHT_M && Math.hypot(size.x, size.z) >= MIN_WALL_LENGTH_M;
}

/** Whether names or IFC types identify most of the walls, so that geometry need not. */
export function hasNamedWalls(parts: Part[]): boolean {
  const namedArea = getVerticalArea(filterByRole(parts, 'wall', 'cladding'));
  return namedArea > getVerticalArea(filterByRole(parts, 'unknown').filter(isWallSized));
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
    const area = roleFaces.reduce((total, face) => total + face.area, 0);
    const isWhole = role === 'wall' ? area > 0.8 * totalArea : area > DOMINANT_AREA_RATIO * totalArea;
    if (isWhole) return [{ ...part, role }];
  }
  return groups.map(([role, roleFaces]) => {
    const indices = roleFaces.flatMap(({ index }) => [...part.indices.subarray(index * 3, index * 3 + 3)]);
    return { ...extractPart(part, indices), role };
  });
}

function inferUnknownPart(part: Part, levels: Levels, shouldInferWalls: boolean): Part[] {
  const { min, max } = part.bounds;
  const size = getSize(part.bounds);
  if (isGlass(part)) return [{ ...part, role: 'window' }];
  if (max.y <= levels.groundFloorM + LEVEL_TOLERANCE_M) return [{ ...part, role: 'foundation' }];
  if (!isWallSized(part) && min.y > Math.max(...levels.elevationsM) + MIN_WALL_HEIGHT_M) {
    return [{ ...part, role: 'roof' }];
  }
  if (size.length() < MIN_WALL_HEIGHT_M) return [{ ...part, role: 'finish' }];
  return splitByFaceRole(part, levels).map((piece) =>
    piece.role === 'wall' && !(shouldInferWalls && isWallSized(part)) ? { ...piece, role: 'finish' } : piece,
  );
}

function isGroundSlab({ role, bounds }: Part, { groundFloorM }: Levels): boolean {
  const isThick = getSize(bounds).y >= MIN_SLAB_THICKNESS_M;
  return role === 'floor' && isThick && bounds.max.y <= groundFloorM + LEVEL_TOLERANCE_M;
}

/** Gives a role, from shape and height, to each part that its name or type left unknown. */
export function inferRoles(parts: Part[], levels: Levels): Part[] {
  const shouldInferWalls = !hasNamedWalls(parts);
  return parts.flatMap((part) => {
    if (part.role === 'unknown') return inferUnknownPart(part, levels, shouldInferWalls);
    return isGroundSlab(part, levels) ? [{ ...part, role: 'foundation' }] : [part];
  });
}
