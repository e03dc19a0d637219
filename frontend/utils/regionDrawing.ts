import { getClosestPointOnSegment, type GroundPoint } from '../../backend/src/rules/groundPolygon';
import { toRadians } from '../geometry/angles';
import type { Coordinates } from '../geometry/sunPosition';
import { getDistance } from '../geometry/vectors';

const KM_PER_DEGREE = 111.2;
const CIRCLE_VERTEX_COUNT = 8;

const toPlanePoint = ({ lat, lng }: Coordinates): GroundPoint => ({ x: lng, z: lat });

/** Inserts `vertex` into the edge nearest to it. */
export function insertVertex(vertices: Coordinates[], vertex: Coordinates): Coordinates[] {
  const point = toPlanePoint(vertex);
  const distances = vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const closestPoint = getClosestPointOnSegment(point, toPlanePoint(start), toPlanePoint(end));
    return getDistance(closestPoint, point);
  });
  const insertionIndex = distances.indexOf(Math.min(...distances)) + 1;
  return [...vertices.slice(0, insertionIndex), vertex, ...vertices.slice(insertionIndex)];
}

export function createVerticesAround({ lat, lng }: Coordinates, radiusKm: number): Coordinates[] {
  const radiusDeg = radiusKm / KM_PER_DEGREE;
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      lat: lat + radiusDeg * Math.cos(angle),
      lng: lng + (radiusDeg * Math.sin(angle)) / Math.cos(toRadians(lat)),
    };
  });
}
