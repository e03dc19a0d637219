import { groupBy } from '../collections.ts';
import type { GroundPoint } from '../manifestSchema.ts';
import type { Part } from '../sourceModel.ts';
import { forEachFace } from './mesh.ts';
import { getSignedArea, type Polygon } from './polygon.ts';
import { closeGaps, offsetRegion, type Region, strokeLines } from './region.ts';

const AXIS_TOLERANCE_M = 0.001;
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
      if (Math.min(a.y, b.y, c.y) >= heightM || Math.max(a.y, b.y, c.y) < heightM) return;
      const crossings = [
        [a, b],
        [b, c],
        [c, a],
      ].filter(([start, end]) => start.y < heightM !== end.y < heightM);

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

/** Joins overlapping segments that run along the same axis line. Most do, and each costs time to stroke. */
function mergeCollinearSegments(segments: GroundPoint[][]): GroundPoint[][] {
  const getLineKey = ([start, end]: GroundPoint[], index: number): string => {
    if (Math.abs(start.z - end.z) < AXIS_TOLERANCE_M) return `x ${Math.round(start.z / AXIS_TOLERANCE_M)}`;
    if (Math.abs(start.x - end.x) < AXIS_TOLERANCE_M) return `z ${Math.round(start.x / AXIS_TOLERANCE_M)}`;
    return `x slanted ${index}`;
  };
  const lines = groupBy(segments.entries(), ([index, segment]) => getLineKey(segment, index));
  return [...lines].flatMap(([key, entries]) => {
    const axis = key.startsWith('x') ? 'x' : 'z';
    const sorted = entries
      .map(([, segment]) => segment.toSorted((a, b) => a[axis] - b[axis]))
      .sort(([a], [b]) => a[axis] - b[axis]);
    const merged: GroundPoint[][] = [];
    for (const [start, end] of sorted) {
      const previous = merged.at(-1);
      if (!previous || start[axis] > previous[1][axis] + AXIS_TOLERANCE_M) merged.push([start, end]);
      else if (end[axis] > previous[1][axis]) previous[1] = end;
    }
    return merged;
  });
}

/**
 * The filled cross-section at `heightM`. Exported walls are often loose sheets rather than closed solids,
 * so the space between nearby faces is filled without relying on loops or winding.
 */
export function cutSolid(parts: Part[], heightM: number): Region {
  return closeGaps(
    strokeLines(mergeCollinearSegments(cutSegments(parts, heightM)), STROKE_HALF_WIDTH_M),
    MAX_FILLED_GAP_M,
  );
}

/** Fills the inside of walls that are too thick for `cutSolid` to close. */
export function fillThickWalls(solid: Region): Region {
  const isNarrowHole = (ring: Polygon): boolean =>
    getSignedArea(ring) < 0 && offsetRegion([ring.toReversed()], -MAX_WALL_THICKNESS_M / 2).length === 0;
  return solid.filter((ring) => !isNarrowHole(ring));
}
