import type { BoundingBox, Region, RegionGeometry, RegionOutline } from '../schemas/placeSchemas.ts';
import { createBoxGeometry, getBoxCenter, getBoxSizeDeg, type Ring } from './boundingBox.ts';
import type { BundledRegion } from './placeData.ts';
import { findRegionByName, findRegionsInBox, getRegionPolygons } from './regionIndex.ts';
import { simplifyPolygons } from './simplifyPolygons.ts';

/** A few fixed levels of detail, so that simplified outlines can be kept. */
const TOLERANCES_DEG = [0.5, 0.1, 0.025, 0.006];
/** About the width of a phone's map in points. */
const RESOLUTION = 400;
const MAX_VIEWPORT_REGION_COUNT = 1000;

const simplifiedPolygonsByKey = new Map<string, Ring[][]>();

function getSimplifiedPolygons(region: BundledRegion, viewSizeDeg: number): Ring[][] {
  const toleranceDeg = TOLERANCES_DEG.find((tolerance) => tolerance <= viewSizeDeg / RESOLUTION);
  if (!toleranceDeg) return getRegionPolygons(region);

  const key = `${region.countryCode}/${region.adminName}/${toleranceDeg}`;
  const polygons =
    simplifiedPolygonsByKey.get(key) ?? simplifyPolygons(getRegionPolygons(region), toleranceDeg);
  simplifiedPolygonsByKey.set(key, polygons);
  return polygons;
}

/** The default size is capped, because outlying islands inflate a box: Valparaíso's reaches Easter Island. */
export function getRegionOutline(
  region: BundledRegion,
  viewSizeDeg = Math.min(getBoxSizeDeg(region.bbox), 8),
): RegionOutline {
  const { countryCode, adminName, bbox, center } = region;
  const coordinates = getSimplifiedPolygons(region, viewSizeDeg);
  return { countryCode, adminName, bbox, center, polygon: { type: 'MultiPolygon', coordinates } };
}

export function getViewportOutlines(viewport: BoundingBox): RegionOutline[] {
  return findRegionsInBox(viewport)
    .sort((first, second) => getBoxSizeDeg(second.bbox) - getBoxSizeDeg(first.bbox))
    .slice(0, MAX_VIEWPORT_REGION_COUNT)
    .map((region) => getRegionOutline(region, getBoxSizeDeg(viewport)));
}

/** Returns undefined for a region that has only a name, and one that the bundled list lacks. */
export function getServiceRegionOutline(
  serviceRegion: Region & { polygon: RegionGeometry | null },
): RegionOutline | undefined {
  const { countryCode, adminName, bbox, polygon } = serviceRegion;
  if (bbox) {
    return {
      countryCode,
      adminName,
      bbox,
      center: getBoxCenter(bbox),
      polygon: polygon ?? createBoxGeometry(bbox),
    };
  }
  const region = findRegionByName(serviceRegion);
  return region && getRegionOutline(region);
}
