import { LINING_THICKNESS_M, type Rectangle, type RoomDesign, type Side } from './houseDesign.ts';
import type { MeshBuilder, Point } from './meshBuilder.ts';
import { containsPoint, divideRange, expandRectangle, getCenter, hasOverlap } from './rectangles.ts';
import { getSideRange, getSideStrip, hasWall, type WallSpan } from './wallLayout.ts';

const DOOR_CLEARANCE_M = 0.95;
const INWARD_YAW_RAD: Record<Side, number> = {
  back: 0,
  left: Math.PI / 2,
  front: Math.PI,
  right: -Math.PI / 2,
};

/** Finds free positions in one room, keeping doorways and earlier pieces clear. */
export class RoomFurnisher {
  /** The floor area of each piece placed so far. */
  readonly footprints: Rectangle[] = [];
  private readonly clearances: Rectangle[];
  private readonly walls: WallSpan[];
  private readonly interior: Rectangle;

  constructor(
    private readonly builder: MeshBuilder,
    readonly room: RoomDesign,
    spans: WallSpan[],
  ) {
    this.interior = expandRectangle(room.bounds, -LINING_THICKNESS_M);
    this.walls = spans.filter((span) => span.room === room && hasWall(span));
    this.clearances = spans.flatMap((span) =>
      span.openings
        .filter(({ kind }) => kind === 'doorway' || kind === 'entrance')
        .map(({ startM, endM }) =>
          getSideStrip(span.room.bounds, span.side, [startM, endM], [-DOOR_CLEARANCE_M, 0]),
        ),
    );
  }

  /** Returns a frame whose back is on a wall with no opening below the piece's height, if there is one. */
  placeAgainstWall(
    [widthM, heightM, depthM]: Point,
    alignment: 'center' | 'corner',
  ): MeshBuilder | undefined {
    const candidates = this.walls.flatMap(({ side }) => {
      const [minM, maxM] = getSideRange(this.interior, side);
      if (maxM - minM < widthM) return [];
      return divideRange(minM, maxM - widthM, 0.1).map((startM) => {
        const offCenterM = Math.abs(startM + widthM / 2 - (minM + maxM) / 2);
        const cost = alignment === 'center' ? offCenterM : (maxM - minM) / 2 - offCenterM;
        return { side, range: [startM, startM + widthM] as [number, number], cost: Math.round(cost * 5) };
      });
    });
    for (const { side, range } of candidates.toSorted((first, second) => first.cost - second.cost)) {
      if (!this.hasSolidWall(side, range, heightM)) continue;
      if (!this.reserveFootprint(getSideStrip(this.interior, side, range, [-depthM, 0]))) continue;
      const [x, z] = getCenter(getSideStrip(this.interior, side, range, [0, 0]));
      return this.builder.selectNewNode('Furniture').moveFrame([x, 0, z], INWARD_YAW_RAD[side]);
    }
    return undefined;
  }

  /** Returns a frame centred on the free position nearest to the middle of the room, if there is one. */
  placeFreestanding(widthM: number, depthM: number): MeshBuilder | undefined {
    const [centerX, centerZ] = getCenter(this.interior);
    const offsets = divideRange(-0.6, 0.6, 0.2);
    const positions = offsets
      .flatMap((x) => offsets.map((z) => [x, z]))
      .sort((first, second) => Math.hypot(...first) - Math.hypot(...second));
    for (const [offsetX, offsetZ] of positions) {
      const [x, z] = [centerX + offsetX, centerZ + offsetZ];
      if (this.reserveFootprint([x - widthM / 2, z - depthM / 2, x + widthM / 2, z + depthM / 2])) {
        return this.builder.selectNewNode('Furniture').moveFrame([x, 0, z]);
      }
    }
    return undefined;
  }

  private hasSolidWall(side: Side, [startM, endM]: [number, number], heightM: number): boolean {
    const walls = this.walls.filter((span) => span.side === side);
    return divideRange(startM, endM, 0.2).every((positionM) => {
      const wall = walls.find((span) => span.startM <= positionM && span.endM >= positionM);
      return wall?.openings.every(
        (opening) => opening.sillM >= heightM || positionM < opening.startM || positionM > opening.endM,
      );
    });
  }

  private reserveFootprint(footprint: Rectangle): boolean {
    const [minX, minZ, maxX, maxZ] = footprint;
    const isInside =
      containsPoint(this.room.bounds, minX, minZ) && containsPoint(this.room.bounds, maxX, maxZ);
    const isFree = ![...this.clearances, ...this.footprints].some((other) => hasOverlap(footprint, other));
    if (isInside && isFree) this.footprints.push(footprint);
    return isInside && isFree;
  }
}
