// Usage: tsx measureSunAccuracy.ts <referenceFile>. Run by `npm run bench -- sun`.
import { readFileSync } from 'node:fs';
import { getAngleDifference } from '../frontend/geometry/angles';
import { getSunPosition, type PlotLocation, type SunPosition } from '../frontend/geometry/sunPosition';

interface ReferenceRow extends PlotLocation, SunPosition {
  localDateTime: string;
  /** Whether `altitudeDeg` includes atmospheric refraction, as the app's value does. */
  refraction: boolean;
}

const MAX_ERROR_DEG = 0.1;

const [referencePath] = process.argv.slice(2);

const rows: ReferenceRow[] = JSON.parse(readFileSync(referencePath, 'utf8'));
const azimuthErrorDeg = Math.max(
  ...rows.map((row) => Math.abs(getAngleDifference(row.azimuthDeg, getSunPosition(row).azimuthDeg))),
);
const altitudeErrorDeg = Math.max(
  ...rows
    .filter((row) => row.refraction)
    .map((row) => Math.abs(row.altitudeDeg - getSunPosition(row).altitudeDeg)),
);

console.log(
  `${rows.length} positions; largest error ${azimuthErrorDeg.toFixed(3)}° in azimuth, ${altitudeErrorDeg.toFixed(3)}° in altitude`,
);
process.exitCode = Math.max(azimuthErrorDeg, altitudeErrorDeg) <= MAX_ERROR_DEG ? 0 : 1;
