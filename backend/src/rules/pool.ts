import {
  doPolygonsOverlap,
  getPolygonDistance,
  type GroundPoint,
  type GroundPolygon,
} from './groundPolygon.ts';

/** A rectangular pool in the plot frame. */
export interface Pool {
  lengthM: number;
  widthM: number;
  depthM: number;
  offsetX: number;
  offsetZ: number;
  /** The bearing of the length axis, clockwise from true north. */
  rotationDeg: number;
}

/** A position in the plot frame, and the bearing that the local +Z axis (a house's front façade) faces. */
export interface GroundPose {
  offsetX: number;
  offsetZ: number;
  headingDeg: number;
}

export const POOL_LIMITS = {
  lengthM: { min: 2, max: 15 },
  widthM: { min: 2, max: 15 },
  depthM: { min: 1, max: 2.5 },
} as const;

export const POOL_PRESETS = [
  { widthM: 3, lengthM: 6 },
  { widthM: 4, lengthM: 8 },
  { widthM: 5, lengthM: 10 },
] as const;

/** Keeps rounding error from turning a pool that touches a wall into an overlap. */
const OVERLAP_TOLERANCE_M = 0.001;

/** Maps a polygon from a local frame, such as the model frame, to the plot frame. */
export function transformPolygonToPlot(polygon: GroundPolygon, pose: GroundPose): GroundPoint[] {
  const rotationRad = ((180 - pose.headingDeg) * Math.PI) / 180;
  const cosine = Math.cos(rotationRad);
  const sine = Math.sin(rotationRad);
  return polygon.map(({ x, z }) => ({
    x: pose.offsetX + x * cosine + z * sine,
    z: pose.offsetZ - x * sine + z * cosine,
  }));
}

/** Centred on the origin, with the width along X. */
export function getRectangleCorners(widthM: number, depthM: number): GroundPoint[] {
  const x = widthM / 2;
  const z = depthM / 2;
  return [
    { x: -x, z: -z },
    { x, z: -z },
    { x, z },
    { x: -x, z },
  ];
}

/** The corners in the plot frame. A positive `marginM` moves every side outwards. */
export function getPoolCorners(pool: Pool, marginM = 0): GroundPoint[] {
  const localCorners = getRectangleCorners(pool.widthM + 2 * marginM, pool.lengthM + 2 * marginM);
  return transformPolygonToPlot(localCorners, { ...pool, headingDeg: pool.rotationDeg });
}

/** `footprintPolygon` is in the model frame. A pool may touch the house. */
export function doesPoolOverlapHouse(
  pool: Pool,
  footprintPolygon: GroundPolygon,
  house: GroundPose,
): boolean {
  return doPolygonsOverlap(
    getPoolCorners(pool, -OVERLAP_TOLERANCE_M),
    transformPolygonToPlot(footprintPolygon, house),
  );
}

/** `footprintPolygon` is in the model frame. Returns 0 if the pool overlaps the house. */
export function getPoolDistanceToHouseM(
  pool: Pool,
  footprintPolygon: GroundPolygon,
  house: GroundPose,
): number {
  return getPolygonDistance(getPoolCorners(pool), transformPolygonToPlot(footprintPolygon, house));
}

export function getPoolVolumeM3(pool: Pool): number {
  return pool.lengthM * pool.widthM * pool.depthM;
}
