// Planar geometry on the ground, in metres. A polygon is a simple ring, convex or not, in either winding,
// whose last point does not repeat the first.

export interface GroundPoint {
  x: number;
  z: number;
}

export type GroundPolygon = readonly GroundPoint[];

type Segment = readonly [GroundPoint, GroundPoint];

export interface GroundBounds {
  minX: number;
  minZ: number;
  maxX: number;
  maxZ: number;
}

export function getPolygonBounds(polygon: GroundPolygon): GroundBounds {
  const xValues = polygon.map((point) => point.x);
  const zValues = polygon.map((point) => point.z);
  return {
    minX: Math.min(...xValues),
    minZ: Math.min(...zValues),
    maxX: Math.max(...xValues),
    maxZ: Math.max(...zValues),
  };
}

export function isPointInPolygon(point: GroundPoint, polygon: GroundPolygon): boolean {
  const crossingCount = getEdges(polygon).filter(([start, end]) => {
    const spansPointZ = start.z > point.z !== end.z > point.z;
    return spansPointZ && point.x < start.x + ((point.z - start.z) / (end.z - start.z)) * (end.x - start.x);
  }).length;
  return crossingCount % 2 === 1;
}

export function getClosestPointOnSegment(
  point: GroundPoint,
  start: GroundPoint,
  end: GroundPoint,
): GroundPoint {
  const deltaX = end.x - start.x;
  const deltaZ = end.z - start.z;
  const squaredLength = deltaX ** 2 + deltaZ ** 2;
  if (squaredLength === 0) return start;
  const projection = ((point.x - start.x) * deltaX + (point.z - start.z) * deltaZ) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return { x: start.x + fraction * deltaX, z: start.z + fraction * deltaZ };
}

/** True if the outlines cross or one polygon contains the other. The result is unspecified if they only touch. */
export function doPolygonsOverlap(first: GroundPolygon, second: GroundPolygon): boolean {
  const secondEdges = getEdges(second);
  return (
    getEdges(first).some((edge) => secondEdges.some((otherEdge) => doSegmentsCross(edge, otherEdge))) ||
    first.some((point) => isPointInPolygon(point, second)) ||
    second.some((point) => isPointInPolygon(point, first))
  );
}

/** The shortest distance between two polygons; 0 if they overlap. */
export function getPolygonDistance(first: GroundPolygon, second: GroundPolygon): number {
  if (doPolygonsOverlap(first, second)) return 0;
  return Math.min(
    ...first.map((point) => getDistanceToOutline(point, second)),
    ...second.map((point) => getDistanceToOutline(point, first)),
  );
}

function getDistanceToOutline(point: GroundPoint, polygon: GroundPolygon): number {
  const distances = getEdges(polygon).map(([start, end]) => {
    const closestPoint = getClosestPointOnSegment(point, start, end);
    return Math.hypot(point.x - closestPoint.x, point.z - closestPoint.z);
  });
  return Math.min(...distances);
}

function getEdges(polygon: GroundPolygon): Segment[] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]]);
}

function doSegmentsCross(first: Segment, second: Segment): boolean {
  return (
    getSignedArea(first, second[0]) * getSignedArea(first, second[1]) < 0 &&
    getSignedArea(second, first[0]) * getSignedArea(second, first[1]) < 0
  );
}

/** The area of the parallelogram that the segment spans with the point; its sign gives the point's side. */
function getSignedArea([start, end]: Segment, point: GroundPoint): number {
  return (end.x - start.x) * (point.z - start.z) - (end.z - start.z) * (point.x - start.x);
}
