import type { HeightMap, SkyTable } from '../../backend/src/rules/houseShade';
import type { Pool } from '../../backend/src/rules/pool';
import { SNAP_STEP_DEG } from './angles';
import { composeTransforms, getModelToPlot, getPoolToPlot, invertTransform, transformPoint } from './frames';
import { getOpenFraction, isRayBlocked } from './houseShade';
import { getSunDirection } from './sunPosition';
import type { SunTrack } from './sunTrack';
import type { HousePlacement, Vector3 } from './types';

export interface SunPeriod {
  startMinute: number;
  endMinute: number;
}

/** When a surface is in the sun on one day, in whole minutes. */
export interface SunHours {
  periods: SunPeriod[];
  totalMinutes: number;
}

export interface HeadingSun {
  headingDeg: number;
  winterMinutes: number;
  summerMinutes: number;
}

/** A surface counts as in the sun while at least this share of its area is lit. */
const MIN_SUNLIT_FRACTION = 0.5;
export const HEADINGS_DEG = Array.from({ length: 360 / SNAP_STEP_DEG }, (_, index) => index * SNAP_STEP_DEG);

/** Consecutive Fibonacci numbers, which give an even lattice that is symmetric about the pool's centre. */
const COARSE_LATTICE = { sampleCount: 13, stride: 8 };
const FINE_LATTICE = { sampleCount: 89, stride: 55 };
/** The fine lattice is used only where the coarse result is this close to `MIN_SUNLIT_FRACTION`. */
const REFINEMENT_MARGIN = 0.25;

/** `fractions` holds the lit share of a surface at each sample of `track`, and is linear between samples. */
export function findSunHours(track: SunTrack, fractions: number[]): SunHours {
  const periods: SunPeriod[] = [];
  let startMinute = 0;
  for (let index = 0; index < track.length; index += 1) {
    if (fractions[index] < MIN_SUNLIT_FRACTION) continue;
    const entryMinute = findCrossingMinute(track, fractions, index, index - 1);
    const exitMinute = findCrossingMinute(track, fractions, index, index + 1);
    if (entryMinute !== null) startMinute = entryMinute;
    if (exitMinute !== null && exitMinute > startMinute) periods.push({ startMinute, endMinute: exitMinute });
  }
  const totalMinutes = periods.reduce((total, period) => total + period.endMinute - period.startMinute, 0);
  return { periods, totalMinutes };
}

/** The minute at which the sun ends between a lit sample and its neighbour; null if that is lit too. */
function findCrossingMinute(
  track: SunTrack,
  fractions: number[],
  litIndex: number,
  neighbourIndex: number,
): number | null {
  const { minuteOfDay } = track[litIndex];
  if (neighbourIndex < 0 || neighbourIndex === track.length) return Math.round(minuteOfDay);
  if (fractions[neighbourIndex] >= MIN_SUNLIT_FRACTION) return null;
  const weight =
    (fractions[litIndex] - MIN_SUNLIT_FRACTION) / (fractions[litIndex] - fractions[neighbourIndex]);
  return Math.round(minuteOfDay + weight * (track[neighbourIndex].minuteOfDay - minuteOfDay));
}

/** The front façade has the azimuth 180° in the model frame. */
export function getModelAzimuth(azimuthDeg: number, headingDeg: number): number {
  return azimuthDeg - headingDeg + 180;
}

export function getTerraceSunHours(sky: SkyTable, track: SunTrack, headingDeg: number): SunHours {
  const fractions = track.map(({ azimuthDeg, altitudeDeg }) =>
    getOpenFraction(sky, getModelAzimuth(azimuthDeg, headingDeg), altitudeDeg),
  );
  return findSunHours(track, fractions);
}

/** Points on the water, in the model frame. */
function samplePool(
  pool: Pool,
  placement: HousePlacement,
  { sampleCount, stride }: typeof FINE_LATTICE,
): Vector3[] {
  const poolToModel = composeTransforms(invertTransform(getModelToPlot(placement)), getPoolToPlot(pool));
  return Array.from({ length: sampleCount }, (_, index) => {
    const alongFraction = (index + 0.5) / sampleCount - 0.5;
    const acrossTurns = alongFraction * stride;
    const acrossFraction = acrossTurns - Math.round(acrossTurns);
    return transformPoint(poolToModel, {
      x: acrossFraction * pool.widthM,
      y: 0,
      z: alongFraction * pool.lengthM,
    });
  });
}

function measureLitFraction(heightMap: HeightMap, samples: Vector3[], direction: Vector3): number {
  return samples.filter((sample) => !isRayBlocked(heightMap, sample, direction)).length / samples.length;
}

export function getPoolSunHours(
  heightMap: HeightMap,
  track: SunTrack,
  placement: HousePlacement,
  pool: Pool,
): SunHours {
  const coarseSamples = samplePool(pool, placement, COARSE_LATTICE);
  const fineSamples = samplePool(pool, placement, FINE_LATTICE);
  const fractions = track.map(({ azimuthDeg, altitudeDeg }) => {
    const direction = getSunDirection({
      azimuthDeg: getModelAzimuth(azimuthDeg, placement.headingDeg),
      altitudeDeg,
    });
    const fraction = measureLitFraction(heightMap, coarseSamples, direction);
    const isNearThreshold = Math.abs(fraction - MIN_SUNLIT_FRACTION) < REFINEMENT_MARGIN;
    return isNearThreshold ? measureLitFraction(heightMap, fineSamples, direction) : fraction;
  });
  return findSunHours(track, fractions);
}

/** The terrace's sun on both solstices, for each of `HEADINGS_DEG`. */
export function sweepHeadings(sky: SkyTable, winterTrack: SunTrack, summerTrack: SunTrack): HeadingSun[] {
  return HEADINGS_DEG.map((headingDeg) => ({
    headingDeg,
    winterMinutes: getTerraceSunHours(sky, winterTrack, headingDeg).totalMinutes,
    summerMinutes: getTerraceSunHours(sky, summerTrack, headingDeg).totalMinutes,
  }));
}

/** The heading with the most winter sun. Of equals it takes the one with the most summer shade. */
export function findBestHeading(sweep: HeadingSun[]): HeadingSun {
  return [...sweep].sort(
    (first, second) =>
      second.winterMinutes - first.winterMinutes || first.summerMinutes - second.summerMinutes,
  )[0];
}
