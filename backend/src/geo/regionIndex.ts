import polyline from '@mapbox/polyline';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getClosestPointOnSegment } from '../rules/groundPolygon.ts';
import type { BoundingBox, Coordinates, RegionName } from '../schemas/placeSchemas.ts';
import { doBoxesIntersect, type Ring } from './boundingBox.ts';
import { COORDINATE_DECIMALS, readDataFile, type BundledRegion } from './placeData.ts';

const KM_PER_DEGREE = 111.2;
/** Coastal towns such as Punta Arenas lie outside the coarse shoreline of their region. */
const COAST_TOLERANCE_KM = 8;

let bundledRegions: BundledRegion[] | undefined;
const polygonsByRegion = new Map<BundledRegion, Ring[][]>();

export function getRegions(): BundledRegion[] {
  return (bundledRegions ??= readDataFile<BundledRegion>('regions.json.gz'));
}

export function getRegionPolygons(region: BundledRegion): Ring[][] {
  const polygons =
    polygonsByRegion.get(region) ??
    region.encodedPolygons.map((rings) => rings.map((ring) => polyline.decode(ring, COORDINATE_DECIMALS)));
  polygonsByRegion.set(region, polygons);
  return polygons;
}

export function findRegionByName({ countryCode, adminName }: RegionName): BundledRegion | undefined {
  return getRegions().find((region) => region.countryCode === countryCode && region.adminName === adminName);
}

export function findRegionsInBox(box: BoundingBox): BundledRegion[] {
  return getRegions().filter((region) => doBoxesIntersect(region.bbox, box));
}

function getKmPerDegreeOfLongitude(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

function getDistanceToBorderKm(region: BundledRegion, { lat, lng }: Coordinates): number {
  const lngScale = getKmPerDegreeOfLongitude(lat);
  let distanceKm = Infinity;
  for (const [outerRing] of getRegionPolygons(region)) {
    const points = outerRing.map(([x, y]) => ({ x: (x - lng) * lngScale, z: (y - lat) * KM_PER_DEGREE }));
    for (let index = 1; index < points.length; index++) {
      const closest = getClosestPointOnSegment({ x: 0, z: 0 }, points[index - 1], points[index]);
      distanceKm = Math.min(distanceKm, Math.hypot(closest.x, closest.z));
    }
  }
  return distanceKm;
}

/** The region that contains the point, or else the nearest one within the coast tolerance. */
export function findRegionAt(point: Coordinates): BundledRegion | undefined {
  const { lat, lng } = point;
  const latMargin = COAST_TOLERANCE_KM / KM_PER_DEGREE;
  const lngMargin = COAST_TOLERANCE_KM / getKmPerDegreeOfLongitude(lat);
  const candidates = findRegionsInBox([lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin]);

  const containingRegion = candidates.find((region) =>
    booleanPointInPolygon([lng, lat], { type: 'MultiPolygon', coordinates: getRegionPolygons(region) }),
  );
  if (containingRegion) return containingRegion;

  return candidates
    .map((region) => ({ region, distanceKm: getDistanceToBorderKm(region, point) }))
    .filter(({ distanceKm }) => distanceKm <= COAST_TOLERANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)[0]?.region;
}
