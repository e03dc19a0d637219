import { groupBy, maxBy, sumBy } from '../collections.ts';
import { type Face, forEachFace, getSize, isLevel } from '../geometry/mesh.ts';
import { getSignedArea, type Polygon } from '../geometry/polygon.ts';
import {
  closeGaps,
  containsPoint,
  getLargestRing,
  projectFaces,
  removeSlivers,
  simplifyRegion,
  subtractRegion,
} from '../geometry/region.ts';
import type { Storey } from '../normalize/normalizeModel.ts';
import { filterByRole, type Part } from '../sourceModel.ts';

const MIN_TERRACE_AREA_M2 = 3;
const MIN_TERRACE_WIDTH_M = 1;
const MIN_PAVER_DIAGONAL_M = 0.5;
const MAX_BOARD_GAP_M = 0.12;

export interface Terrace {
  polygon: Polygon;
  elevationM: number;
}

/** The highest level at which the faces over `polygon` have most of their peak area: the top of the deck. */
function measureElevation(parts: Part[], polygon: Polygon, isDeckFace: (face: Face) => boolean): number {
  const faces: { heightM: number; area: number }[] = [];
  for (const part of parts) {
    forEachFace(part, (face) => {
      const { a, b, c } = face.triangle;
      const centroid = { x: (a.x + b.x + c.x) / 3, z: (a.z + b.z + c.z) / 3 };
      // A slab may run on under the house, so faces centred elsewhere still count a little.
      if (isDeckFace(face))
        faces.push({ heightM: a.y, area: face.area * (containsPoint([polygon], centroid) ? 1 : 0.01) });
    });
  }
  const levels = [...groupBy(faces, ({ heightM }) => Math.round(heightM * 100)).values()].map((level) => ({
    heightM: level[0].heightM,
    area: sumBy(level, ({ area }) => area),
  }));
  const peakArea = Math.max(...levels.map(({ area }) => area));
  return (
    maxBy(
      levels.filter(({ area }) => area >= peakArea / 2),
      ({ heightM }) => heightM,
    )?.heightM ?? 0
  );
}

function findDeck(parts: Part[], groundFloor: Storey): Terrace | null {
  const isDeckFace = (face: Face): boolean =>
    isLevel(face) && face.triangle.a.y >= -0.05 && face.triangle.a.y <= groundFloor.elevationM + 0.25;
  const surface = closeGaps(projectFaces(parts, isDeckFace), MAX_BOARD_GAP_M);
  const outside = removeSlivers(subtractRegion(surface, groundFloor.outline), MIN_TERRACE_WIDTH_M);
  const polygon = getLargestRing(simplifyRegion(outside, 0.03));
  if (!polygon || getSignedArea(polygon) < MIN_TERRACE_AREA_M2) return null;
  return { polygon, elevationM: measureElevation(parts, polygon, isDeckFace) };
}

function isDeckSized({ bounds }: Part): boolean {
  return getSize(bounds).setY(0).length() >= MIN_PAVER_DIAGONAL_M;
}

/** The largest level surface outside the walls at about ground floor height; named terraces come first. */
export function findTerrace(parts: Part[], groundFloor: Storey): Terrace | null {
  return (
    findDeck(filterByRole(parts, 'terrace'), groundFloor) ??
    findDeck(filterByRole(parts, 'floor', 'foundation', 'finish').filter(isDeckSized), groundFloor)
  );
}
