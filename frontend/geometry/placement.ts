import { getBearing, getBearingVector, normalizeDegrees } from './angles';
import type { GroundPoint, HousePlacement } from './types';
import { addPoints, subtractPoints } from './vectors';

export const MAX_ELEVATION_M = 3;

export function getOffset({ offsetX, offsetZ }: { offsetX: number; offsetZ: number }): GroundPoint {
  return { x: offsetX, z: offsetZ };
}

/** Returns the middle of the front façade in the plot frame. */
export function getFacadePoint(placement: HousePlacement, footprintDepthM: number): GroundPoint {
  return addPoints(getOffset(placement), getBearingVector(placement.headingDeg, footprintDepthM / 2));
}

/** Returns the placement whose front façade is centred on `facadePoint` and faces `headingDeg`. */
export function placeAtFacade(
  facadePoint: GroundPoint,
  headingDeg: number,
  footprintDepthM: number,
): HousePlacement {
  const { x, z } = subtractPoints(facadePoint, getBearingVector(headingDeg, footprintDepthM / 2));
  return { offsetX: x, offsetZ: z, elevationM: 0, headingDeg: normalizeDegrees(headingDeg) };
}

/** Returns the placement whose front façade is centred on `facadePoint` and faces `viewerPoint`. */
export function placeFacingViewer(
  facadePoint: GroundPoint,
  viewerPoint: GroundPoint,
  footprintDepthM: number,
): HousePlacement {
  return placeAtFacade(facadePoint, getBearing(subtractPoints(viewerPoint, facadePoint)), footprintDepthM);
}

/** Moves a house placement or a pool by `displacement`. */
export function moveBy<Item extends { offsetX: number; offsetZ: number }>(
  item: Item,
  displacement: GroundPoint,
): Item {
  return { ...item, offsetX: item.offsetX + displacement.x, offsetZ: item.offsetZ + displacement.z };
}

/** Raises the house by `heightM`, to the nearest centimetre and within MAX_ELEVATION_M of the ground. */
export function raiseBy(placement: HousePlacement, heightM: number): HousePlacement {
  const elevationM = Math.round((placement.elevationM + heightM) * 100) / 100;
  return { ...placement, elevationM: Math.max(-MAX_ELEVATION_M, Math.min(MAX_ELEVATION_M, elevationM)) };
}

/** Drops the other fields of a project. */
export function pickPlacement({ offsetX, offsetZ, elevationM, headingDeg }: HousePlacement): HousePlacement {
  return { offsetX, offsetZ, elevationM, headingDeg };
}
