import type { GroundPolygon } from '../../backend/src/rules/groundPolygon';

/** The `points` of an SVG polygon whose view box is in metres, with Z pointing down. */
export function formatSvgPoints(polygon: GroundPolygon): string {
  return polygon.map(({ x, z }) => `${x},${z}`).join(' ');
}
