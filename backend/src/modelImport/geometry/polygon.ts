import { Box2, Vector2 } from 'three';
import { maxBy, sumBy } from '../collections.ts';
import type { GroundPoint } from '../manifestSchema.ts';
import type { Mesh } from '../sourceModel.ts';

export type Polygon = GroundPoint[];

export interface PlanBounds {
  minX: number;
  minZ: number;
  maxX: number;
  maxZ: number;
}

export interface OrientedRectangle {
  center: GroundPoint;
  /** Unit vector along the longer side. */
  direction: GroundPoint;
  lengthM: number;
  thicknessM: number;
}

export function listEdges(polygon: Polygon): [GroundPoint, GroundPoint][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

/** Positive for an outer ring and negative for a hole. */
export function getSignedArea(polygon: Polygon): number {
  return sumBy(listEdges(polygon), ([start, end]) => start.x * end.z - end.x * start.z) / 2;
}

export function getDistance(start: GroundPoint, end: GroundPoint): number {
  return Math.hypot(end.x - start.x, end.z - start.z);
}

export function getPlanBounds(points: GroundPoint[]): PlanBounds {
  const { min, max } = new Box2().setFromPoints(points.map(({ x, z }) => new Vector2(x, z)));
  return { minX: min.x, minZ: min.y, maxX: max.x, maxZ: max.y };
}

export function getPlanSize({ minX, minZ, maxX, maxZ }: PlanBounds): { widthM: number; depthM: number } {
  return { widthM: maxX - minX, depthM: maxZ - minZ };
}

export function projectVertices(meshes: Mesh[]): GroundPoint[] {
  const points: GroundPoint[] = [];
  for (const { positions } of meshes) {
    for (let offset = 0; offset < positions.length; offset += 3)
      points.push({ x: positions[offset], z: positions[offset + 2] });
  }
  return points;
}

function buildHullChain(points: GroundPoint[]): GroundPoint[] {
  const chain: GroundPoint[] = [];
  for (const point of points) {
    while (chain.length >= 2) {
      const [a, b] = [chain[chain.length - 2], chain[chain.length - 1]];
      if ((b.x - a.x) * (point.z - a.z) > (b.z - a.z) * (point.x - a.x)) break;
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

/** Andrew's monotone chain. */
export function getConvexHull(points: GroundPoint[]): Polygon {
  const sorted = points.toSorted((a, b) => a.x - b.x || a.z - b.z);
  return [...buildHullChain(sorted), ...buildHullChain(sorted.toReversed())];
}

/** The point `alongM` along the rectangle's direction and `acrossM` across it, from its centre. */
export function getRectanglePoint(
  { center, direction }: Pick<OrientedRectangle, 'center' | 'direction'>,
  alongM: number,
  acrossM: number,
): GroundPoint {
  return {
    x: center.x + direction.x * alongM - direction.z * acrossM,
    z: center.z + direction.z * alongM + direction.x * acrossM,
  };
}

export function getRectangleCorners(
  rectangle: OrientedRectangle,
  alongMarginM = 0,
  acrossMarginM = 0,
): Polygon {
  const alongM = rectangle.lengthM / 2 + alongMarginM;
  const acrossM = rectangle.thicknessM / 2 + acrossMarginM;
  return [
    getRectanglePoint(rectangle, -alongM, -acrossM),
    getRectanglePoint(rectangle, alongM, -acrossM),
    getRectanglePoint(rectangle, alongM, acrossM),
    getRectanglePoint(rectangle, -alongM, acrossM),
  ];
}

function fitRectangleAlong(points: GroundPoint[], direction: GroundPoint): OrientedRectangle {
  const bounds = getPlanBounds(
    points.map(({ x, z }) => ({
      x: x * direction.x + z * direction.z,
      z: z * direction.x - x * direction.z,
    })),
  );
  const { widthM, depthM } = getPlanSize(bounds);
  const axes = { center: { x: 0, z: 0 }, direction };
  return {
    center: getRectanglePoint(axes, bounds.minX + widthM / 2, bounds.minZ + depthM / 2),
    direction: widthM >= depthM ? direction : { x: -direction.z, z: direction.x },
    lengthM: Math.max(widthM, depthM),
    thicknessM: Math.min(widthM, depthM),
  };
}

/** The smallest rectangle around the points. One of its sides always lies on an edge of the convex hull. */
export function fitRectangle(points: GroundPoint[]): OrientedRectangle {
  const hull = getConvexHull(points);
  const candidates = listEdges(hull)
    .filter(([start, end]) => getDistance(start, end) > 0)
    .map(([start, end]) => {
      const length = getDistance(start, end);
      return fitRectangleAlong(hull, { x: (end.x - start.x) / length, z: (end.z - start.z) / length });
    });
  return (
    maxBy(candidates, ({ lengthM, thicknessM }) => -lengthM * thicknessM) ??
    fitRectangleAlong(points, { x: 1, z: 0 })
  );
}
