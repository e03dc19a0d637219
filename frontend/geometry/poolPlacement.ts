import { getPolygonBounds, type GroundPolygon } from '../../backend/src/rules/groundPolygon';
import { type GroundPose, type Pool, transformPolygonToPlot } from '../../backend/src/rules/pool';
import { normalizeDegrees } from './angles';

/** The stone rim, which both renderers draw outside the water surface. */
export const COPING_WIDTH_M = 0.35;
export const COPING_HEIGHT_M = 0.05;

const DEFAULT_DEPTH_M = 1.5;
/** Leaves room for a front terrace. */
const GAP_TO_HOUSE_M = 4;

/** A pool along the front façade, where a user facing the house can see it. */
export function createDefaultPool(
  footprintPolygon: GroundPolygon,
  house: GroundPose,
  size: Pick<Pool, 'widthM' | 'lengthM'>,
): Pool {
  const { maxZ } = getPolygonBounds(footprintPolygon);
  const [center] = transformPolygonToPlot([{ x: 0, z: maxZ + GAP_TO_HOUSE_M + size.widthM / 2 }], house);
  return {
    ...size,
    depthM: DEFAULT_DEPTH_M,
    offsetX: center.x,
    offsetZ: center.z,
    rotationDeg: normalizeDegrees(house.headingDeg + 90),
  };
}

/** Moves the pool by metres to the right and to the back, as seen by someone who faces the front façade. */
export function movePool(
  pool: Pool,
  house: GroundPose,
  { rightM, backM }: { rightM: number; backM: number },
): Pool {
  const [center] = transformPolygonToPlot([{ x: rightM, z: -backM }], {
    ...pool,
    headingDeg: house.headingDeg,
  });
  return { ...pool, offsetX: center.x, offsetZ: center.z };
}

export function rotatePool(pool: Pool, clockwiseDeg: number): Pool {
  return { ...pool, rotationDeg: normalizeDegrees(pool.rotationDeg + clockwiseDeg) };
}
