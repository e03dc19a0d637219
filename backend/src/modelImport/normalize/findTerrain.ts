import type { Box3 } from 'three';
import { getProjectedArea, getSize, getVerticalArea, mergeBounds } from '../geometry/mesh.ts';
import { filterByRole, type Part } from '../sourceModel.ts';
import { removeStrayParts } from './removeStrayParts.ts';

// The unit is not known yet, so every threshold is a ratio of the house's size.
const MAX_SHEET_VERTICAL_AREA_RATIO = 0.25;
const MAX_BLOCK_HEIGHT_RATIO = 0.15;
const MAX_GROUND_HEIGHT_RATIO = 0.35;
const MIN_SURROUNDING_AREA_RATIO = 1.8;
const MAX_DECK_REACH_RATIO = 0.75;
const HOUSE_MARGIN_RATIO = 0.12;

function isSheet(part: Part): boolean {
  return getVerticalArea([part]) < MAX_SHEET_VERTICAL_AREA_RATIO * getProjectedArea([part]);
}

/** A block of ground has too much side area to be a sheet. */
function isFlatBlock({ bounds }: Part): boolean {
  const size = getSize(bounds);
  return size.y < MAX_BLOCK_HEIGHT_RATIO * Math.min(size.x, size.z);
}

/** How far `bounds` reaches past each of the four sides of `house`, as a ratio of its longer side. */
function listReachRatios(bounds: Box3, house: Box3): number[] {
  const size = getSize(house);
  return [
    house.min.x - bounds.min.x,
    house.min.z - bounds.min.z,
    bounds.max.x - house.max.x,
    bounds.max.z - house.max.z,
  ].map((reach) => reach / Math.max(size.x, size.z));
}

function getGroundCeiling(house: Box3): number {
  return house.min.y + MAX_GROUND_HEIGHT_RATIO * getSize(house).y;
}

/** A hillside may reach as high as a roof, but it also runs well past every side of the walls. */
function isRoofOver({ bounds }: Part, walls: Box3): boolean {
  const reachesTop = bounds.max.y >= walls.max.y - HOUSE_MARGIN_RATIO * getSize(walls).y;
  const isAboveBase = bounds.min.y >= walls.min.y - HOUSE_MARGIN_RATIO * getSize(walls).y;
  return reachesTop && isAboveBase && Math.min(...listReachRatios(bounds, walls)) < HOUSE_MARGIN_RATIO;
}

/** A low sheet is terrain when it surrounds the house or runs far from it. A deck does neither. */
function isTerrainShaped(part: Part, house: Box3): boolean {
  const { bounds } = part;
  // A hillside may rise above the floor, but a block that does so is a low building.
  if ((isSheet(part) ? bounds.min.y : bounds.max.y) > getGroundCeiling(house)) return false;
  const reachRatios = listReachRatios(bounds, house);
  const [size, houseSize] = [getSize(bounds), getSize(house)];
  const isSurrounding =
    Math.min(...reachRatios) > 0 && size.x * size.z > MIN_SURROUNDING_AREA_RATIO * houseSize.x * houseSize.z;
  return isSurrounding || Math.max(...reachRatios) > MAX_DECK_REACH_RATIO;
}

/** A name alone is not enough: "Grass" may cover a roof, and "Site" may be the parent of the whole house. */
function isAroundHouse({ bounds }: Part, house: Box3): boolean {
  const isLow = bounds.max.y <= getGroundCeiling(house);
  return isLow || Math.max(...listReachRatios(bounds, house)) > HOUSE_MARGIN_RATIO;
}

/** Returns the parts that are ground or landscaping. The model must be upright and square to the axes. */
export function findTerrain(parts: Part[]): Set<Part> {
  const sheets = new Set(
    filterByRole(parts, 'unknown', 'floor', 'foundation', 'terrain').filter(
      (part) => isFlatBlock(part) || isSheet(part),
    ),
  );
  const uprightParts = parts.filter((part) => !sheets.has(part));
  const builtParts = uprightParts.filter((part) => part.role !== 'terrain');
  const namesAreUsable = builtParts.length > 0;
  const coreParts = namesAreUsable ? builtParts : uprightParts;
  if (coreParts.length === 0) return new Set();
  // In an A-frame or an open shelter, only the roof joins the walls into one cluster.
  const mainWalls = mergeBounds(removeStrayParts(coreParts));
  const roofs = [...sheets].filter((sheet) => sheet.role === 'unknown' && isRoofOver(sheet, mainWalls));
  const house = mergeBounds(removeStrayParts([...coreParts, ...roofs]));
  return new Set(
    parts.filter((part) =>
      part.role === 'terrain' && namesAreUsable
        ? isAroundHouse(part, house)
        : sheets.has(part) && isTerrainShaped(part, house),
    ),
  );
}
