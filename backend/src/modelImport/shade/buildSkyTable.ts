import {
  getPolygonBounds,
  type GroundPoint,
  type GroundPolygon,
  isPointInPolygon,
} from '../../rules/groundPolygon.ts';
import { ALTITUDE_COUNT, AZIMUTH_COUNT, AZIMUTH_STEP_DEG, type SkyTable } from '../../rules/houseShade.ts';
import { clipSliceBelow, getAcross, getAlong, sliceTriangles, type Triangles } from './sliceTriangles.ts';

const SAMPLE_COUNT = 200;
/** Bounds the search in a polygon that covers almost none of its bounding box. */
const MAX_CANDIDATE_COUNT = 100 * SAMPLE_COUNT;
/** Keeps the deck's own boards from shading it. */
const SAMPLE_HEIGHT_M = 0.03;
/** The steps of the R2 low-discrepancy sequence. A regular grid would alias with a pergola's slats. */
const SEQUENCE_STEP = { x: 0.7548776662466927, z: 0.5698402909980532 };
/** Every whole degree from one horizon through the zenith to the opposite horizon. */
const ANGLE_COUNT = 181;
const DEGREES_PER_RADIAN = 180 / Math.PI;

const ANGLE_TABLE_STEP_COUNT = 4096;
/** Indexed by `along / (|along| + rise)`, scaled from [-1, 1] to the table's length. */
const ANGLE_TABLE_DEG = Float64Array.from({ length: ANGLE_TABLE_STEP_COUNT + 1 }, (_, index) => {
  const along = (2 * index) / ANGLE_TABLE_STEP_COUNT - 1;
  return Math.atan2(1 - Math.abs(along), along) * DEGREES_PER_RADIAN;
});

/** `Math.atan2(rise, along)` within 0.03°, for `rise` ≥ 0. The exact call would dominate the table's cost. */
function lookUpAngleDeg(rise: number, along: number): number {
  return ANGLE_TABLE_DEG[((along / (Math.abs(along) + rise) + 1) * ANGLE_TABLE_STEP_COUNT + 1) >> 1];
}

function samplePolygon(polygon: GroundPolygon): GroundPoint[] {
  const { minX, minZ, maxX, maxZ } = getPolygonBounds(polygon);
  const samples: GroundPoint[] = [];
  for (let index = 0; index < MAX_CANDIDATE_COUNT && samples.length < SAMPLE_COUNT; index += 1) {
    const point = {
      x: minX + ((0.5 + index * SEQUENCE_STEP.x) % 1) * (maxX - minX),
      z: minZ + ((0.5 + index * SEQUENCE_STEP.z) % 1) * (maxZ - minZ),
    };
    if (isPointInPolygon(point, polygon)) samples.push(point);
  }
  return samples.length > 0 ? samples : [...polygon];
}

/** For each angle above the horizon at `azimuthDeg`, the percentage of `samples` that no triangle blocks. */
function measureOpenPercentages(
  triangles: Triangles,
  samples: GroundPoint[],
  sampleY: number,
  azimuthDeg: number,
): number[] {
  const azimuthRad = azimuthDeg / DEGREES_PER_RADIAN;
  const direction = { x: Math.sin(azimuthRad), z: -Math.cos(azimuthRad) };
  const planes = samples
    .map((sample) => ({ across: getAcross(sample, direction), along: getAlong(sample, direction) }))
    .sort((first, second) => first.across - second.across);
  const blockedFlags = new Uint8Array(samples.length * ANGLE_COUNT);
  const blockedCounts = new Uint16Array(ANGLE_COUNT);

  const planeOffsets = planes.map(({ across }) => across);
  sliceTriangles(triangles, direction, planeOffsets, (slice) => {
    if (!clipSliceBelow(slice, sampleY)) return;
    const { along } = planes[slice.planeIndex];
    const startDeg = lookUpAngleDeg(slice.startY - sampleY, slice.startAlong - along);
    const endDeg = lookUpAngleDeg(slice.endY - sampleY, slice.endAlong - along);
    const maxDeg = Math.max(startDeg, endDeg);
    for (let angleDeg = Math.ceil(Math.min(startDeg, endDeg)); angleDeg <= maxDeg; angleDeg += 1) {
      const flagIndex = slice.planeIndex * ANGLE_COUNT + angleDeg;
      blockedCounts[angleDeg] += 1 - blockedFlags[flagIndex];
      blockedFlags[flagIndex] = 1;
    }
  });
  return Array.from(blockedCounts, (count) => Math.round(100 * (1 - count / samples.length)));
}

/**
 * Measures how much of the terrace sees each direction of the sky. One vertical cut through a sample gives
 * every altitude at two opposite azimuths, which replaces 181 rays.
 */
export function buildSkyTable(triangles: Triangles, polygon: GroundPolygon, elevationM: number): SkyTable {
  const samples = samplePolygon(polygon);
  const cuts = Array.from({ length: AZIMUTH_COUNT / 2 }, (_, index) =>
    measureOpenPercentages(triangles, samples, elevationM + SAMPLE_HEIGHT_M, index * AZIMUTH_STEP_DEG),
  );
  return [
    ...cuts.map((percentages) => percentages.slice(0, ALTITUDE_COUNT)),
    ...cuts.map((percentages) => percentages.slice(-ALTITUDE_COUNT).reverse()),
  ];
}
