import { getPolygonBounds } from '../../backend/src/rules/groundPolygon';
import type { GroundPoint } from './types';

export interface PlanPoint {
  x: number;
  y: number;
}

/** Maps the model frame to a drawing, with the front façade at the bottom. */
export interface PlanProjection {
  toPlan(point: GroundPoint): PlanPoint;
  toModel(point: PlanPoint): GroundPoint;
}

/** Centres `outline` in a drawing of `width` by `height`, as large as `padding` allows. */
export function fitPlanProjection(
  outline: GroundPoint[],
  width: number,
  height: number,
  padding: number,
): PlanProjection {
  const { minX, maxX, minZ, maxZ } = getPolygonBounds(outline);
  const scale = Math.min((width - 2 * padding) / (maxX - minX), (height - 2 * padding) / (maxZ - minZ));
  const originX = width / 2 - (scale * (minX + maxX)) / 2;
  const originY = height / 2 - (scale * (minZ + maxZ)) / 2;
  return {
    toPlan: ({ x, z }) => ({ x: originX + x * scale, y: originY + z * scale }),
    toModel: ({ x, y }) => ({ x: (x - originX) / scale, z: (y - originY) / scale }),
  };
}
