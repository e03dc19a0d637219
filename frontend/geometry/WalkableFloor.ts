import { getPolygonBounds, isPointInPolygon } from '../../backend/src/rules/groundPolygon';
import { getBearingVector } from './angles';
import { getEntranceFloorIndex } from './floors';
import type { GroundPoint } from './types';
import { addPoints } from './vectors';
import { moveWalker, WALKER_RADIUS_M } from './walking';
import { getPolygonWalls, WallGrid, type WallSegment } from './WallGrid';

/** The part of a model manifest that walking needs, in the model frame. */
export interface HouseLayout {
  terracePolygon: GroundPoint[] | null;
  terraceElevationM: number;
  floors: {
    elevationM: number;
    outlinePolygon: GroundPoint[];
    rooms: { name: string | null; polygon: GroundPoint[] }[];
    wallSegments: WallSegment[];
  }[];
}

/** The surroundings of the house, in the model frame. */
interface Garden {
  groundElevationM: number;
  poolPolygon: GroundPoint[] | null;
}

export interface WalkArea {
  kind: 'indoors' | 'terrace' | 'garden';
  elevationM: number;
  roomName: string | null;
}

/** More than half the thickness of any ordinary wall, whose hollow would otherwise count as free space. */
const STANDING_CLEARANCE_M = 0.4;
const SEARCH_STEP_M = 0.25;
const MAX_SEARCH_RADIUS_M = 20;
const BEARING_COUNT = 24;
const MAX_VIEW_DISTANCE_M = 8;
const DOOR_SEARCH_STEP_M = 0.1;
const DOOR_PROBE_DEPTH_M = 0.7;

/** Where a walker can stand and go on one floor. Only the entrance floor continues into the garden. */
export class WalkableFloor {
  readonly walls: WallGrid;
  private readonly floor: HouseLayout['floors'][number];
  private readonly isEntranceFloor: boolean;

  constructor(
    private readonly layout: HouseLayout,
    floorIndex: number,
    private readonly garden: Garden,
  ) {
    this.floor = layout.floors[floorIndex];
    this.isEntranceFloor = floorIndex === getEntranceFloorIndex(layout);
    const edge = this.isEntranceFloor ? (garden.poolPolygon ?? []) : this.floor.outlinePolygon;
    this.walls = new WallGrid([...this.floor.wallSegments, ...getPolygonWalls(edge)]);
  }

  getArea(point: GroundPoint): WalkArea {
    const { terracePolygon, terraceElevationM } = this.layout;
    if (this.isEntranceFloor && terracePolygon && isPointInPolygon(point, terracePolygon)) {
      return { kind: 'terrace', elevationM: terraceElevationM, roomName: null };
    }
    if (!isPointInPolygon(point, this.floor.outlinePolygon)) {
      return { kind: 'garden', elevationM: this.garden.groundElevationM, roomName: null };
    }
    const room = this.floor.rooms.find(({ polygon }) => isPointInPolygon(point, polygon));
    return { kind: 'indoors', elevationM: this.floor.elevationM, roomName: room?.name ?? null };
  }

  /** Returns the nearest point to `target` with room to stand, or null if none is within 20 m. */
  findStandingPoint(target: GroundPoint): GroundPoint | null {
    for (let radiusM = 0; radiusM <= MAX_SEARCH_RADIUS_M; radiusM += SEARCH_STEP_M) {
      const sampleCount = radiusM === 0 ? 1 : BEARING_COUNT;
      for (let index = 0; index < sampleCount; index += 1) {
        const point = addPoints(target, getBearingVector((360 * index) / sampleCount, radiusM));
        if (this.canStandAt(point)) return point;
      }
    }
    return null;
  }

  /** Returns the bearing with the most free space ahead and to its sides, so that a view starts on the room. */
  findOpenBearing(point: GroundPoint): number {
    const bearingsDeg = Array.from({ length: BEARING_COUNT }, (_, index) => (360 * index) / BEARING_COUNT);
    const distancesM = bearingsDeg.map((bearingDeg) => this.getFreeDistanceM(point, bearingDeg));
    const scores = distancesM.map(
      (distanceM, index) =>
        distanceM +
        Math.min(
          distancesM[(index + 1) % BEARING_COUNT],
          distancesM[(index + BEARING_COUNT - 1) % BEARING_COUNT],
        ) *
          2,
    );
    return bearingsDeg[scores.indexOf(Math.max(...scores))];
  }

  /** Returns the X coordinate of the opening in the front façade that is nearest its middle, or 0. */
  findFrontDoorX(): number {
    const { minX, maxX, maxZ } = getPolygonBounds(this.floor.outlinePolygon);
    const doorsX: number[] = [];
    let openingStartX: number | null = null;
    for (let x = minX; x <= maxX + DOOR_SEARCH_STEP_M; x += DOOR_SEARCH_STEP_M) {
      if (this.canEnterFrom({ x, z: maxZ + 2 * WALKER_RADIUS_M })) {
        openingStartX ??= x;
      } else if (openingStartX !== null) {
        doorsX.push((openingStartX + x - DOOR_SEARCH_STEP_M) / 2);
        openingStartX = null;
      }
    }
    return doorsX.sort((first, second) => Math.abs(first) - Math.abs(second))[0] ?? 0;
  }

  /** True if walking straight towards -Z from `start` leads into the house. */
  private canEnterFrom(start: GroundPoint): boolean {
    const facadeZ = getFacadeZ(this.floor.outlinePolygon, start.x);
    if (facadeZ === null) return false;
    const goalZ = facadeZ - DOOR_PROBE_DEPTH_M;
    const approach = { x: start.x, z: Math.min(start.z, facadeZ + 2 * WALKER_RADIUS_M) };
    const end = moveWalker(this.walls, approach, { x: 0, z: goalZ - approach.z });
    return Math.hypot(end.x - start.x, end.z - goalZ) < DOOR_SEARCH_STEP_M / 2;
  }

  private getFreeDistanceM(point: GroundPoint, bearingDeg: number): number {
    for (let distanceM = SEARCH_STEP_M; distanceM < MAX_VIEW_DISTANCE_M; distanceM += SEARCH_STEP_M) {
      const wall = this.walls.findNearestWall(addPoints(point, getBearingVector(bearingDeg, distanceM)));
      if (wall && wall.distanceM < SEARCH_STEP_M / 2) return distanceM;
    }
    return MAX_VIEW_DISTANCE_M;
  }

  private canStandAt(point: GroundPoint): boolean {
    if ((this.walls.findNearestWall(point)?.distanceM ?? Infinity) < STANDING_CLEARANCE_M) return false;
    if (!this.isEntranceFloor) return isPointInPolygon(point, this.floor.outlinePolygon);
    return !(this.garden.poolPolygon && isPointInPolygon(point, this.garden.poolPolygon));
  }
}

/** Returns the greatest Z at which the line through `x` meets `outline`. */
function getFacadeZ(outline: GroundPoint[], x: number): number | null {
  const crossingsZ = getPolygonWalls(outline)
    .filter(({ start, end }) => start.x > x !== end.x > x)
    .map(({ start, end }) => start.z + ((x - start.x) / (end.x - start.x)) * (end.z - start.z));
  return crossingsZ.length > 0 ? Math.max(...crossingsZ) : null;
}
