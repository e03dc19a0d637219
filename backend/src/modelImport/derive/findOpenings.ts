import { groupBy } from '../collections.ts';
import { getSize, mergeBounds } from '../geometry/mesh.ts';
import {
  fitRectangle,
  getRectangleCorners,
  getSignedArea,
  type OrientedRectangle,
  projectVertices,
} from '../geometry/polygon.ts';
import {
  closeGaps,
  containsPoint,
  getRegionArea,
  intersectRegions,
  listOuterRings,
  type Region,
  removeSlivers,
  subtractRegion,
  uniteRegions,
} from '../geometry/region.ts';
import { cutSolid, MAX_WALL_THICKNESS_M, spansHeight } from '../geometry/section.ts';
import { filterByRole, type Part } from '../sourceModel.ts';

const MIN_OPENING_WIDTH_M = 0.3;

const MAX_LEAF_WIDTH_M = 1.25;
const MIN_DOOR_HEIGHT_M = 1.6;

export interface Opening extends OrientedRectangle {
  /** A passage is an opening under a lintel with no door in it. */
  kind: 'door' | 'window' | 'passage';
}

/** Cross-sections of the walls of one floor. */
export interface WallSections {
  /** Below the window sills. */
  low: Region;
  /** Through doors and windows. */
  middle: Region;
  /** Through the lintels. */
  high: Region;
  middleHeightM: number;
}

function listDoorLeaves(parts: Part[], heightM: number): OrientedRectangle[] {
  const doorParts = filterByRole(parts, 'door').filter((part) => spansHeight(part, heightM));
  return [...groupBy(doorParts, (part) => part.elementId).values()]
    .filter((element) => getSize(mergeBounds(element)).y >= MIN_DOOR_HEIGHT_M)
    .flatMap((element) => {
      const whole = fitRectangle(projectVertices(element));
      // A thick rectangle holds several doors merged into one object, or an open leaf with its frame.
      const isSingle = whole.thicknessM <= MAX_WALL_THICKNESS_M && whole.lengthM <= 3;
      return isSingle ? [whole] : element.map((part) => fitRectangle(projectVertices([part])));
    })
    .filter(({ lengthM }) => lengthM >= MIN_OPENING_WIDTH_M);
}

/** The plan area of the windows that reach `heightM`, from one rectangle per frame member or pane. */
function cutGlazing(parts: Part[], heightM: number): Region {
  const members = filterByRole(parts, 'window')
    .filter((part) => spansHeight(part, heightM))
    .map((part) => ({ part, rectangle: fitRectangle(projectVertices([part])) }));
  return uniteRegions(
    ...members.map(({ part, rectangle }) =>
      rectangle.thicknessM <= MAX_WALL_THICKNESS_M
        ? [getRectangleCorners(rectangle, 0, 0.02)]
        : cutSolid([part], heightM),
    ),
  );
}

/** The stretches of wall that are missing at the middle height but present below or above it. */
function listWallGaps({ low, middle, high }: WallSections): OrientedRectangle[] {
  const gaps = removeSlivers(subtractRegion(uniteRegions(low, high), middle), 0.04);
  return listOuterRings(gaps).flatMap((ring) => {
    const gap = fitRectangle(ring);
    const isStraight = getSignedArea(ring) >= 0.7 * gap.lengthM * gap.thicknessM;
    return isStraight && gap.lengthM >= MIN_OPENING_WIDTH_M && gap.thicknessM <= MAX_WALL_THICKNESS_M
      ? [gap]
      : [];
  });
}

function overlaps(rectangle: OrientedRectangle, region: Region, marginM: number): boolean {
  return getRegionArea(intersectRegions([getRectangleCorners(rectangle, 0, marginM)], region)) > 0;
}

/** Finds doors and windows from the holes in the walls, and from named elements that stand in no hole. */
export function findOpenings(
  parts: Part[],
  sections: WallSections,
): { openings: Opening[]; glazing: Region } {
  const leaves = listDoorLeaves(parts, sections.middleHeightM);
  const leafRegion = uniteRegions(leaves.map((leaf) => getRectangleCorners(leaf, 0, 0.01)));
  const glazing = cutGlazing(parts, sections.middleHeightM);

  const classifyGap = (gap: OrientedRectangle): Opening['kind'] | 'lowWall' => {
    if (containsPoint(sections.low, gap.center)) {
      return overlaps(gap, glazing, 0.05) || containsPoint(sections.high, gap.center) ? 'window' : 'lowWall';
    }
    if (overlaps(gap, leafRegion, 0.1)) return 'door';
    // In a file that names no doors, glass in a door-sized gap is the door's pane.
    if (leaves.length === 0 && gap.lengthM <= MAX_LEAF_WIDTH_M) return 'door';
    return overlaps(gap, glazing, 0.05) ? 'window' : 'passage';
  };
  const gaps = listWallGaps(sections).flatMap((gap) => {
    const kind = classifyGap(gap);
    return kind === 'lowWall' ? [] : [{ ...gap, kind }];
  });

  const doorGapRegion = gaps
    .filter(({ kind }) => kind === 'door')
    .map((gap) => getRectangleCorners(gap, 0.1, 0.1));
  const looseDoors = leaves
    .filter((leaf) => !overlaps(leaf, doorGapRegion, 0.01))
    .map((leaf): Opening => ({ ...leaf, kind: 'door' }));
  const openings = [...gaps, ...looseDoors];
  const covered = uniteRegions(openings.map((opening) => getRectangleCorners(opening, 0.15, 0.25)));
  return { openings, glazing: closeGaps(subtractRegion(glazing, covered), 0.1) };
}
