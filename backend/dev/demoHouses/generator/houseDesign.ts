import type { MaterialName } from './materials.ts';

// Lengths are metres. X points right and Z towards the front façade; the import centres the result.

export const GROUND_FLOOR_ELEVATION_M = 0.3;
export const CEILING_HEIGHT_M = 2.6;
export const SLAB_THICKNESS_M = 0.3;
export const STOREY_HEIGHT_M = CEILING_HEIGHT_M + SLAB_THICKNESS_M;
/** Wall thickness inside a room's rectangle. A partition is the linings of two rooms. */
export const LINING_THICKNESS_M = 0.06;
/** Wall thickness outside a room's rectangle, on exterior walls. */
export const CLADDING_THICKNESS_M = 0.16;

export const SIDES = ['back', 'left', 'right', 'front'] as const;

export type Side = (typeof SIDES)[number];
export type Rectangle = readonly [minX: number, minZ: number, maxX: number, maxZ: number];
export type FacadeOpeningKind = 'entrance' | 'glazing' | 'window' | 'slot' | 'clerestory';
/** A `stair` rises towards the back, and the floor above has a `stairwell` with the same rectangle. */
export type RoomKind =
  'living' | 'dining' | 'kitchen' | 'hall' | 'stair' | 'stairwell' | 'bedroom' | 'bathroom' | 'study';

/** Each side lists the openings in its exterior wall, in ascending coordinate order. */
export interface RoomDesign extends Partial<Record<Side, FacadeOpeningKind[]>> {
  kind: RoomKind;
  bounds: Rectangle;
  /** Defaults to the longest wall shared with a hall, or else with another open-plan room. */
  doorSide?: Side;
  cladding?: MaterialName;
}

export interface RoofDesign {
  type: 'gable' | 'hip' | 'flat' | 'shed';
  bounds: Rectangle;
  pitchDeg: number;
  /** For gable roofs; defaults to `x`. A shed roof rises towards the front. */
  ridgeAxis?: 'x' | 'z';
  /** The floor that the roof covers; defaults to the top floor. */
  floorIndex?: number;
  /** The side that meets another volume and has no eave. */
  abuttingSide?: Side;
  cladding?: MaterialName;
}

export interface TerraceDesign {
  bounds: Rectangle;
  surface: MaterialName;
  pergolaBounds?: Rectangle;
  /** Positions of the posts that carry a roof over the terrace. */
  posts?: [x: number, z: number][];
}

export interface HouseDesign {
  /** The language of the room names on the plan. */
  language: 'en' | 'es';
  /** Lowest floor first. Rooms are rectangles that share edges and do not overlap. */
  floors: RoomDesign[][];
  /** The main roof first. */
  roofs: RoofDesign[];
  eaveDepthM: number;
  terrace: TerraceDesign;
  finishes: Record<'cladding' | 'roofing' | 'trim' | 'ceiling' | 'cabinets' | 'textile', MaterialName>;
}

export function getFloorElevationM(floorIndex: number): number {
  return GROUND_FLOOR_ELEVATION_M + floorIndex * STOREY_HEIGHT_M;
}

export function countRooms(design: HouseDesign, kind: RoomKind): number {
  return design.floors.flat().filter((room) => room.kind === kind).length;
}

/** The sum of the room rectangles on all floors, without stairwells and the terrace. */
export function measureAreaM2(design: HouseDesign): number {
  const rooms = design.floors.flat().filter((room) => room.kind !== 'stairwell');
  return Math.round(rooms.reduce((sum, { bounds: [x0, z0, x1, z1] }) => sum + (x1 - x0) * (z1 - z0), 0));
}
