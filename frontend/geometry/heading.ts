// A session bearing is measured clockwise, seen from above, from the session frame's −Z axis.
import { normalizeDegrees, toDegrees, toRadians } from './angles';
import { type CameraPose, getCameraBearing } from './rays';
import type { SunPosition } from './sunPosition';

export interface CompassReading {
  /** Clockwise from true north; −1 if the phone does not know it. */
  trueHeadingDeg: number;
  /** The platform's calibration level, from 0 (none) to 3 (best). */
  accuracy: number;
}

interface WeightedBearing {
  bearingDeg: number;
  weight: number;
}

/** One measurement of the session bearing of true north. */
export interface NorthSample extends WeightedBearing {
  errorDeg: number;
}

export type NorthConfidence = 'low' | 'medium' | 'high';

export interface NorthEstimate {
  /** The session bearing of true north. */
  northBearingDeg: number;
  errorDeg: number;
  confidence: NorthConfidence;
}

const UNKNOWN_HEADING = -1;
/** The bounds that expo-location maps to each `accuracy` level on iOS; level 0 has no upper bound. */
const ERROR_DEG_BY_ACCURACY = [90, 50, 35, 20];
/** Above this, the top edge leans back over the user and Android's heading flips by 180°. */
const MAX_FORWARD_Y = 0.05;
/** An upright phone's heading is unstable, so it counts for little beside a tilted one. */
const UPRIGHT_WEIGHT = 0.1;
const MIN_STEADY_SAMPLE_COUNT = 10;
const MAX_MEDIUM_ERROR_DEG = 35;
/** Below this the sun casts no clear shadow; above the maximum a shadow is too short to aim along. */
const SHADOW_ALTITUDE_RANGE_DEG = { min: 3, max: 80 };

export function normalizeCompassHeading(trueHeadingDeg: number): number | null {
  const isKnown = Number.isFinite(trueHeadingDeg) && trueHeadingDeg !== UNKNOWN_HEADING;
  return isKnown ? normalizeDegrees(trueHeadingDeg) : null;
}

/** The circular mean and circular standard deviation; null if the bearings have no mean direction. */
export function averageBearings(
  bearings: readonly WeightedBearing[],
): { meanDeg: number; spreadDeg: number } | null {
  let east = 0;
  let north = 0;
  let totalWeight = 0;
  for (const { bearingDeg, weight } of bearings) {
    east += weight * Math.sin(toRadians(bearingDeg));
    north += weight * Math.cos(toRadians(bearingDeg));
    totalWeight += weight;
  }
  const resultantLength = Math.hypot(east, north);
  if (resultantLength < 1e-9) return null;
  return {
    meanDeg: normalizeDegrees(toDegrees(Math.atan2(east, north))),
    spreadDeg: toDegrees(Math.sqrt(2 * Math.log(Math.max(1, totalWeight / resultantLength)))),
  };
}

/** Pairs a reading with the camera orientation at the same moment; null if the reading is unusable. */
export function createNorthSample(reading: CompassReading, camera: CameraPose): NorthSample | null {
  const headingDeg = normalizeCompassHeading(reading.trueHeadingDeg);
  if (headingDeg === null || camera.forward.y > MAX_FORWARD_Y) return null;
  return {
    bearingDeg: normalizeDegrees(getCameraBearing(camera) - headingDeg),
    weight: UPRIGHT_WEIGHT + Math.abs(camera.forward.y),
    errorDeg: ERROR_DEG_BY_ACCURACY[reading.accuracy] ?? ERROR_DEG_BY_ACCURACY[0],
  };
}

/** A compass alone never reaches `high` confidence: averaging removes its noise but not its bias. */
export function estimateNorth(samples: readonly NorthSample[]): NorthEstimate | null {
  const average = averageBearings(samples);
  if (!average) return null;
  const calibrationErrorDeg = samples.reduce((sum, sample) => sum + sample.errorDeg, 0) / samples.length;
  const errorDeg = Math.max(calibrationErrorDeg, average.spreadDeg);
  const isSteady = samples.length >= MIN_STEADY_SAMPLE_COUNT && errorDeg <= MAX_MEDIUM_ERROR_DEG;
  return { northBearingDeg: average.meanDeg, errorDeg, confidence: isSteady ? 'medium' : 'low' };
}

export function canAimAlongShadow({ altitudeDeg }: SunPosition): boolean {
  return altitudeDeg >= SHADOW_ALTITUDE_RANGE_DEG.min && altitudeDeg <= SHADOW_ALTITUDE_RANGE_DEG.max;
}

/** The session bearing of true north, given a phone aimed from a vertical object's foot to its shadow's tip. */
export function getNorthFromShadow(camera: CameraPose, sun: SunPosition): number {
  return normalizeDegrees(getCameraBearing(camera) - (sun.azimuthDeg + 180));
}
