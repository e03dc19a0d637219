// The content of a model version's `shade.json`, in the model frame. docs/sun-hours.md describes it.

export const SHADE_FILE_NAME = 'shade.json';

export const AZIMUTH_STEP_DEG = 2;
export const AZIMUTH_COUNT = 360 / AZIMUTH_STEP_DEG;
/** Every whole degree from the horizon to the zenith. */
export const ALTITUDE_COUNT = 91;

/**
 * The percentage of the terrace's area that sees each direction of the sky, as `[azimuthIndex][altitudeDeg]`.
 * Azimuths are clockwise from the model's -Z axis.
 */
export type SkyTable = number[][];

/** A grid over the house in which each cell blocks light between two heights, so that eaves overhang. */
export interface HeightMap {
  minX: number;
  minZ: number;
  cellSizeM: number;
  columnCount: number;
  rowCount: number;
  maxHeightCm: number;
  /** Indexed by `row * columnCount + column`, with columns along X. 0 means that the cell rests on the ground. */
  bottomsCm: number[];
  /** Indexed like `bottomsCm`. 0 means that the cell is empty. */
  topsCm: number[];
}

export interface HouseShade {
  /** Null for a house without a terrace. */
  terraceSky: SkyTable | null;
  heightMap: HeightMap;
}
