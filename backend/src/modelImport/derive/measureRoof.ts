import { type Face, getProjectedArea, isVertical, mergeBounds, sumArea } from '../geometry/mesh.ts';
import { getPlanSize, type PlanBounds } from '../geometry/polygon.ts';
import type { ModelManifest } from '../manifestSchema.ts';
import type { Part } from '../sourceModel.ts';

/** About 5°. */
const MIN_PITCH_NORMAL = 0.09;
const MIN_SLOPE_AREA_RATIO = 0.06;

/** The second largest overhang of the four sides; the largest is often a porch roof. */
export function measureEaveDepth(roofParts: Part[], footprint: PlanBounds): number {
  if (roofParts.length === 0) return 0;
  const { min, max } = mergeBounds(roofParts);
  const overhangsM = [
    footprint.minX - min.x,
    max.x - footprint.maxX,
    footprint.minZ - min.z,
    max.z - footprint.maxZ,
  ];
  return Math.max(0, overhangsM.sort((a, b) => b - a)[1]);
}

export function coversFootprint(roofParts: Part[], footprint: PlanBounds): boolean {
  const { widthM, depthM } = getPlanSize(footprint);
  return getProjectedArea(roofParts) >= 0.3 * widthM * depthM;
}

/** The axis direction in which a face falls, or null for a level or vertical one. */
function getFallDirection(face: Face): string | null {
  const [x, z] = [face.normal.x, face.normal.z].map((value) => value * Math.sign(face.normal.y));
  if (isVertical(face) || Math.hypot(x, z) < MIN_PITCH_NORMAL) return null;
  return Math.abs(x) > Math.abs(z) ? `${x > 0 ? '+' : '-'}x` : `${z > 0 ? '+' : '-'}z`;
}

export function findRoofType(roofParts: Part[]): ModelManifest['roofType'] {
  const totalArea = getProjectedArea(roofParts);
  if (totalArea === 0) return null;
  const slopes = ['+x', '-x', '+z', '-z']
    .map((direction) => ({
      direction,
      ratio:
        sumArea(roofParts, (face) => (getFallDirection(face) === direction ? Math.abs(face.normal.y) : 0)) /
        totalArea,
    }))
    .filter(({ ratio }) => ratio >= MIN_SLOPE_AREA_RATIO);
  if (slopes.length === 0) return 'flat';
  if (slopes.length === 1) return 'shed';
  if (slopes.length === 2) return slopes[0].direction[1] === slopes[1].direction[1] ? 'gable' : null;
  // Two crossing gables also fall four ways, but unlike a hip their slopes reach the ends of the ridge.
  return slopes.length === 4 && !hasGableEnd(roofParts) ? 'hip' : 'gable';
}

function hasGableEnd(roofParts: Part[]): boolean {
  const { min, max } = mergeBounds(roofParts);
  const isHighOnEdge = ({ x, y, z }: Face['triangle']['a']): boolean =>
    y > (min.y + max.y) / 2 && Math.min(x - min.x, max.x - x, z - min.z, max.z - z) < 0.2;
  return sumArea(roofParts, ({ triangle: { a, b, c } }) => Number([a, b, c].some(isHighOnEdge))) > 1;
}
