import type { GroundPoint } from '../manifestSchema.ts';
import type { Part } from '../sourceModel.ts';
import { forEachFace } from './mesh.ts';
import { getSignedArea, type Polygon } from './polygon.ts';
import { closeGaps, offsetRegion, type Region, strokeLines } from './region.ts';

const STROKE_HALF_WIDTH_M = 0.003;
/** Thicker than most walls and narrower than any door. */
const MAX_FILLED_GAP_M = 0.52;
/** A fully enclosed space narrower than this is the inside of a thick wall. */
export const MAX_WALL_THICKNESS_M = 0.75;

export function spansHeight({ bounds }: Part, heightM: number): boolean {
  return bounds.min.y <= heightM && bounds.max.y >= heightM;
}

/** The line segments in which the level plane at `heightM` cuts the parts. */
export function cutSegments(parts: Part[], heightM: number): GroundPoint[][] {
  const segments: GroundPoint[][] = [];
  for (const part of parts) {
    if (!spansHeight(part, heightM)) continue;
    forEachFace(part, ({ triangle: { a, b, c } }) => {
      const crossings = [
        [a, b],
        [b, c],
        [c, a],
      ].filter(([start, end]) => start.y < heightM !== end.y < heightM);
      if (crossings.length === 0) return;
      segments.push(
        crossings.map(([start, end]) => {
          const ratio = (heightM - start.y) / (end.y - start.y);
          return { x: start.x + (end.x - start.x) * ratio, z: start.z + (end.z - start.z) * ratio };
        }),
      );
    });
  }
  return segments;
}

/**
 * The filled cross-section at `heightM`. Exported walls are often loose sheets rather than closed solids,
 * so the space between nearby faces is filled without relying on loops or winding.
 */
export function cutSolid(parts: Part[], heightM: number): Region {
  const solid = closeGaps(strokeLines(cutSegments(parts, heightM), STROKE_HALF_WIDTH_M), MAX_FILLED_GAP_M);
  const isNarrowHole = (ring: Polygon): boolean =>
    getSignedArea(ring) < 0 && offsetRegion([ring.toReversed()], -MAX_WALL_THICKNESS_M / 2).length === 0;
  return solid.filter((ring) => !isNarrowHole(ring));
}
