import { getPolygonBounds, type GroundPolygon } from '../../backend/src/rules/groundPolygon';
import {
  type GroundPose,
  type Pool,
  POOL_PRESETS,
  transformPolygonToPlot,
} from '../../backend/src/rules/pool';
import { normalizeDegrees } from './angles';

const DEFAULT_SIZE = POOL_PRESETS[1];
const DEFAULT_DEPTH_M = 1.5;
const GAP_TO_HOUSE_M = 2;

/** A pool beside the house, level with the front façade, where a user facing the house can see it. */
export function createDefaultPool(
  footprintPolygon: GroundPolygon,
  house: GroundPose,
  size: Pick<Pool, 'widthM' | 'lengthM'> = DEFAULT_SIZE,
): Pool {
  const { maxX, maxZ } = getPolygonBounds(footprintPolygon);
  const modelCenter = {
    x: maxX + GAP_TO_HOUSE_M + size.widthM / 2,
    z: maxZ - size.lengthM / 2,
  };
  const [center] = transformPolygonToPlot([modelCenter], house);
  return {
    ...size,
    depthM: DEFAULT_DEPTH_M,
    offsetX: center.x,
    offsetZ: center.z,
    rotationDeg: house.headingDeg,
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
