import {
  type FacadeOpeningKind,
  type Rectangle,
  type RoomDesign,
  type RoomKind,
  type Side,
  SIDES,
} from './houseDesign.ts';

export interface Opening {
  kind: FacadeOpeningKind | 'doorway';
  startM: number;
  endM: number;
  sillM: number;
  headM: number;
  /** For a doorway, the room that its leaf opens into. */
  enclosedRoom?: RoomDesign;
}

/** A part of one side of a room with a single neighbour. `startM` and `endM` are X or Z coordinates. */
export interface WallSpan {
  room: RoomDesign;
  side: Side;
  startM: number;
  endM: number;
  /** Undefined on exterior walls. */
  neighbor?: RoomDesign;
  openings: Opening[];
}

const OPEN_PLAN_KINDS: RoomKind[] = ['living', 'dining', 'kitchen', 'hall', 'stair', 'stairwell'];
const DOORWAY_WIDTH_M = 0.9;
const PIER_WIDTH_M = 0.3;
/** Glazing has no width of its own: it takes what the other openings leave. */
const OPENING_SIZES = {
  entrance: { widthM: 1.1, sillM: 0, headM: 2.35 },
  glazing: { widthM: 0, sillM: 0, headM: 2.35 },
  window: { widthM: 1.7, sillM: 1, headM: 2.35 },
  slot: { widthM: 0.8, sillM: 0.1, headM: 2.35 },
  clerestory: { widthM: 1, sillM: 1.65, headM: 2.35 },
};

export const isAlongX = (side: Side): boolean => side === 'front' || side === 'back';
const isOpenPlan = (room?: RoomDesign): boolean => !!room && OPEN_PLAN_KINDS.includes(room.kind);
export const hasWall = (span: WallSpan): boolean => !(isOpenPlan(span.room) && isOpenPlan(span.neighbor));

export function getSideRange([minX, minZ, maxX, maxZ]: Rectangle, side: Side): [number, number] {
  return isAlongX(side) ? [minX, maxX] : [minZ, maxZ];
}

/** The rectangle along one side of `bounds`. `depthRange` is measured outwards from that side. */
export function getSideStrip(
  [minX, minZ, maxX, maxZ]: Rectangle,
  side: Side,
  [startM, endM]: [number, number],
  [innerM, outerM]: [number, number],
): Rectangle {
  if (side === 'front') return [startM, maxZ + innerM, endM, maxZ + outerM];
  if (side === 'back') return [startM, minZ - outerM, endM, minZ - innerM];
  if (side === 'right') return [maxX + innerM, startM, maxX + outerM, endM];
  return [minX - outerM, startM, minX - innerM, endM];
}

function splitSide(room: RoomDesign, side: Side, rooms: RoomDesign[]): WallSpan[] {
  const [sideStartM, sideEndM] = getSideRange(room.bounds, side);
  const edgeIndex = { left: 0, back: 1, right: 2, front: 3 }[side];
  const neighbors = rooms.filter((other) => other.bounds[(edgeIndex + 2) % 4] === room.bounds[edgeIndex]);
  const cuts = [...new Set([room, ...neighbors].flatMap(({ bounds }) => getSideRange(bounds, side)))]
    .filter((cut) => cut >= sideStartM && cut <= sideEndM)
    .sort((first, second) => first - second);
  return cuts.slice(1).map((endM, index) => {
    const neighbor = neighbors.find(({ bounds }) => {
      const [neighborStartM, neighborEndM] = getSideRange(bounds, side);
      return neighborStartM <= cuts[index] && neighborEndM >= endM;
    });
    return { room, side, startM: cuts[index], endM, neighbor, openings: [] };
  });
}

function findLongestSpan(spans: WallSpan[]): WallSpan | undefined {
  return spans.toSorted((first, second) => second.endM - second.startM - (first.endM - first.startM))[0];
}

function addFacadeOpenings(span: WallSpan, kinds: FacadeOpeningKind[]): void {
  const freeWidthM = kinds.reduce((rest, kind) => rest - OPENING_SIZES[kind].widthM, span.endM - span.startM);
  const gapM = kinds.includes('glazing') ? PIER_WIDTH_M : freeWidthM / (kinds.length + 1);
  let startM = span.startM + gapM;
  for (const kind of kinds) {
    const { widthM, sillM, headM } = OPENING_SIZES[kind];
    const endM = startM + (widthM || freeWidthM - gapM * (kinds.length + 1));
    span.openings.push({ kind, startM, endM, sillM, headM });
    startM = endM + gapM;
  }
}

function addDoorway(room: RoomDesign, spans: WallSpan[]): void {
  const candidates = spans.filter(
    (span) =>
      span.room === room &&
      span.endM - span.startM > DOORWAY_WIDTH_M + 0.25 &&
      (room.doorSide ? span.neighbor && span.side === room.doorSide : isOpenPlan(span.neighbor)) &&
      !span.neighbor?.kind.startsWith('stair'),
  );
  const span =
    findLongestSpan(candidates.filter(({ neighbor }) => neighbor?.kind === 'hall')) ??
    findLongestSpan(candidates);
  if (!span) throw new Error(`No wall of the ${room.kind} at [${room.bounds.join(', ')}] can hold a doorway`);
  const startM = span.startM + 0.15;
  const doorway: Opening = {
    kind: 'doorway',
    startM,
    endM: startM + DOORWAY_WIDTH_M,
    sillM: 0,
    headM: 2.1,
    enclosedRoom: room,
  };
  span.openings.push(doorway);
  spans.find((other) => other.room === span.neighbor && other.neighbor === room)?.openings.push(doorway);
}

/** Derives the walls of one floor, with their openings, from its rooms. */
export function layOutWalls(rooms: RoomDesign[]): WallSpan[] {
  const spans = rooms.flatMap((room) => SIDES.flatMap((side) => splitSide(room, side, rooms)));
  for (const room of rooms) {
    if (!isOpenPlan(room)) addDoorway(room, spans);
    for (const side of SIDES) {
      const kinds = room[side];
      if (!kinds) continue;
      const span = findLongestSpan(spans.filter((s) => s.room === room && s.side === side && !s.neighbor));
      if (!span)
        throw new Error(`The ${room.kind} at [${room.bounds.join(', ')}] has no exterior ${side} wall`);
      addFacadeOpenings(span, kinds);
    }
  }
  return spans;
}
