import { getPlanBounds, getPlanSize, type PlanBounds, type Polygon } from '../geometry/polygon.ts';

const MARGIN_RATIO = 0.11;

/** The area that every floor's plan covers: house and terrace, with a margin for dimensions and scale bar. */
export function computePlanBounds(footprint: PlanBounds, terracePolygon: Polygon): PlanBounds {
  const content = getPlanBounds([
    { x: footprint.minX, z: footprint.minZ },
    { x: footprint.maxX, z: footprint.maxZ },
    ...terracePolygon,
  ]);
  const { widthM, depthM } = getPlanSize(content);
  const marginM = MARGIN_RATIO * Math.max(widthM, depthM);
  return {
    minX: content.minX - marginM,
    minZ: content.minZ - marginM,
    maxX: content.maxX + marginM,
    maxZ: content.maxZ + marginM,
  };
}
