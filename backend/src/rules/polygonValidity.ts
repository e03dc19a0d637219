/** `[x, y]` on a plane; for a service region, `[lng, lat]`. */
export type Vertex = readonly [number, number];

export const MAX_REGION_VERTEX_COUNT = 200;

export type PolygonProblem =
  | { code: 'tooFewVertices' }
  | { code: 'noArea' }
  /** Edge `i` runs from vertex `i` to the next one. */
  | { code: 'selfIntersecting'; edgeIndices: [number, number] };

/** 1 when `point` is left of the line from `start` to `end`, -1 when right, 0 when on it. */
function getOrientation(start: Vertex, end: Vertex, point: Vertex): number {
  return Math.sign((end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]));
}

function isOnSegment(start: Vertex, end: Vertex, point: Vertex): boolean {
  return (
    getOrientation(start, end, point) === 0 &&
    (point[0] - start[0]) * (point[0] - end[0]) <= 0 &&
    (point[1] - start[1]) * (point[1] - end[1]) <= 0
  );
}

function doSegmentsIntersect(a: Vertex, b: Vertex, c: Vertex, d: Vertex): boolean {
  const isCrossing =
    getOrientation(a, b, c) * getOrientation(a, b, d) < 0 &&
    getOrientation(c, d, a) * getOrientation(c, d, b) < 0;
  return (
    isCrossing || isOnSegment(a, b, c) || isOnSegment(a, b, d) || isOnSegment(c, d, a) || isOnSegment(c, d, b)
  );
}

/** Why `vertices` is not a simple polygon, or null. The last vertex does not repeat the first. */
export function findPolygonProblem(vertices: readonly Vertex[]): PolygonProblem | null {
  const vertexCount = vertices.length;
  if (vertexCount < 3) return { code: 'tooFewVertices' };

  const getVertex = (index: number): Vertex => vertices[index % vertexCount];
  const isCollinear = vertices.every(
    (vertex, index) => getOrientation(vertex, getVertex(index + 1), getVertex(index + 2)) === 0,
  );
  if (isCollinear) return { code: 'noArea' };

  for (let first = 0; first < vertexCount; first++) {
    // Adjacent edges share a vertex, and the last edge is adjacent to edge 0.
    const lastIndex = first === 0 ? vertexCount - 2 : vertexCount - 1;
    for (let second = first + 2; second <= lastIndex; second++) {
      if (
        doSegmentsIntersect(getVertex(first), getVertex(first + 1), getVertex(second), getVertex(second + 1))
      ) {
        return { code: 'selfIntersecting', edgeIndices: [first, second] };
      }
    }
  }
  return null;
}
