// Reads a house's shade description. Points and azimuths are in the model frame.
import {
  ALTITUDE_COUNT,
  AZIMUTH_COUNT,
  AZIMUTH_STEP_DEG,
  type HeightMap,
  type SkyTable,
} from '../../backend/src/rules/houseShade';
import { normalizeDegrees } from './angles';
import type { Vector3 } from './types';

/** The share of the terrace, from 0 to 1, that sees the given direction. Interpolates bilinearly. */
export function getOpenFraction(sky: SkyTable, azimuthDeg: number, altitudeDeg: number): number {
  const azimuthPosition = normalizeDegrees(azimuthDeg) / AZIMUTH_STEP_DEG;
  const azimuthIndex = Math.floor(azimuthPosition);
  const altitudeIndex = Math.min(Math.floor(altitudeDeg), ALTITUDE_COUNT - 2);
  const weight = altitudeDeg - altitudeIndex;
  const first = sky[azimuthIndex];
  const second = sky[(azimuthIndex + 1) % AZIMUTH_COUNT];
  const firstPercent = first[altitudeIndex] * (1 - weight) + first[altitudeIndex + 1] * weight;
  const secondPercent = second[altitudeIndex] * (1 - weight) + second[altitudeIndex + 1] * weight;
  return (firstPercent + (azimuthPosition - azimuthIndex) * (secondPercent - firstPercent)) / 100;
}

/**
 * Whether the house blocks the ray from `origin` along `direction`, which must not point down. The ray advances
 * one cell at a time along its longer horizontal axis, so it cannot skip a wall that is one cell thick.
 */
export function isRayBlocked(map: HeightMap, origin: Vector3, direction: Vector3): boolean {
  const { cellSizeM, columnCount, rowCount, bottomsCm, topsCm } = map;
  const majorLength = Math.max(Math.abs(direction.x), Math.abs(direction.z));
  const columnStep = direction.x / majorLength;
  const rowStep = direction.z / majorLength;
  const riseCm = (100 * cellSizeM * direction.y) / majorLength;
  const startColumn = (origin.x - map.minX) / cellSizeM;
  const startRow = (origin.z - map.minZ) / cellSizeM;
  const startCm = 100 * origin.y;

  // The steps at which the ray is over the grid and below the highest point of the house.
  const firstStep = Math.max(
    0,
    ((columnStep < 0 ? columnCount : 0) - startColumn) / (columnStep || Number.MIN_VALUE),
    ((rowStep < 0 ? rowCount : 0) - startRow) / (rowStep || Number.MIN_VALUE),
  );
  const lastStep = Math.min(
    (map.maxHeightCm - startCm) / (riseCm || Number.MIN_VALUE),
    ((columnStep < 0 ? 0 : columnCount) - startColumn) / (columnStep || Number.MIN_VALUE),
    ((rowStep < 0 ? 0 : rowCount) - startRow) / (rowStep || Number.MIN_VALUE),
  );

  for (let step = firstStep + 0.5; step < lastStep; step += 1) {
    const index = ((startRow + step * rowStep) | 0) * columnCount + ((startColumn + step * columnStep) | 0);
    const topCm = topsCm[index];
    if (topCm === 0) continue;
    const heightCm = startCm + step * riseCm;
    // A cell on the ground continues below it, as the foundation of a raised house does.
    if (heightCm < topCm && (bottomsCm[index] === 0 || heightCm + riseCm > bottomsCm[index])) return true;
  }
  return false;
}
