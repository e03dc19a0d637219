import simplify from 'simplify-js';
import type { Ring } from './boundingBox.ts';

const MIN_RING_LENGTH = 4;

function simplifyRing(ring: Ring, toleranceDeg: number): Ring {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDeg, true).map(({ x, y }) => [x, y]);
}

/** Drops islands and holes smaller than the tolerance, but never a whole region. */
export function simplifyPolygons(polygons: Ring[][], toleranceDeg: number): Ring[][] {
  const simplified = polygons
    .map((rings) => rings.map((ring) => simplifyRing(ring, toleranceDeg)))
    .filter(([outerRing]) => outerRing.length >= MIN_RING_LENGTH)
    .map((rings) => rings.filter((ring) => ring.length >= MIN_RING_LENGTH));
  return simplified.length > 0 ? simplified : polygons;
}
