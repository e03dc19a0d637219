import type { GroundPoint } from './types';
import type { WallGrid } from './WallGrid';

export const EYE_HEIGHT_M = 1.6;
/** Narrow enough for a 0.6 m door beside its open leaf, wide enough to keep walls off the near plane. */
export const WALKER_RADIUS_M = 0.22;
/** A step shorter than the radius cannot cross a wall. */
const MAX_STEP_M = WALKER_RADIUS_M / 3;
const MAX_PUSH_COUNT = 4;
const CONTACT_TOLERANCE_M = 0.002;

/** Pushes `point` clear of all walls. Returns null in a gap narrower than the walker. */
function resolveContacts(walls: WallGrid, point: GroundPoint): GroundPoint | null {
  let position = point;
  for (let pushCount = 0; pushCount <= MAX_PUSH_COUNT; pushCount += 1) {
    const wall = walls.findNearestWall(position);
    if (!wall || wall.distanceM >= WALKER_RADIUS_M - CONTACT_TOLERANCE_M) return position;
    const scale = WALKER_RADIUS_M / wall.distanceM;
    position = {
      x: wall.point.x + (position.x - wall.point.x) * scale,
      z: wall.point.z + (position.z - wall.point.z) * scale,
    };
  }
  return null;
}

/** Moves a walker who starts clear of all walls. The walker slides along walls and around door jambs. */
export function moveWalker(walls: WallGrid, start: GroundPoint, displacement: GroundPoint): GroundPoint {
  const stepCount = Math.ceil(Math.hypot(displacement.x, displacement.z) / MAX_STEP_M);
  let position = start;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const next = resolveContacts(walls, {
      x: position.x + displacement.x / stepCount,
      z: position.z + displacement.z / stepCount,
    });
    if (!next) break;
    position = next;
  }
  return position;
}
