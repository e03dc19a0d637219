import type { BoundingBox, Coordinates, RegionGeometry } from '../schemas/placeSchemas.ts';

export type Ring = [number, number][];

/** Each polygon is its outer ring followed by its holes. */
export function getPolygons(geometry: RegionGeometry): Ring[][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

function getRingBox(ring: Ring): BoundingBox {
  const longitudes = ring.map(([lng]) => lng);
  const latitudes = ring.map(([, lat]) => lat);
  return [Math.min(...longitudes), Math.min(...latitudes), Math.max(...longitudes), Math.max(...latitudes)];
}

/** The narrowest box around all polygons, which crosses the antimeridian when they lie on both sides of it. */
export function getGeometryBox(geometry: RegionGeometry): BoundingBox {
  const boxes = getPolygons(geometry)
    .map(([outerRing]) => getRingBox(outerRing))
    .sort((first, second) => first[0] - second[0]);

  // The box is the complement of the widest range of longitudes that no polygon covers.
  let west = boxes[0][0];
  let east = Math.max(...boxes.map((box) => box[2]));
  let widestGapDeg = 360 - (east - west);
  let coveredEast = boxes[0][2];
  for (const box of boxes) {
    if (box[0] - coveredEast > widestGapDeg)
      [west, east, widestGapDeg] = [box[0], coveredEast, box[0] - coveredEast];
    coveredEast = Math.max(coveredEast, box[2]);
  }
  return [west, Math.min(...boxes.map((box) => box[1])), east, Math.max(...boxes.map((box) => box[3]))];
}

function getLongitudeRanges([west, , east]: BoundingBox): [number, number][] {
  // prettier-ignore
  return west <= east ? [[west, east]] : [[west, 180], [-180, east]];
}

export function doBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  if (first[1] > second[3] || first[3] < second[1]) return false;
  return getLongitudeRanges(first).some(([firstWest, firstEast]) =>
    getLongitudeRanges(second).some(([west, east]) => firstWest <= east && firstEast >= west),
  );
}

export function createBoxGeometry(box: BoundingBox): RegionGeometry {
  const [, south, , north] = box;
  // prettier-ignore
  const coordinates = getLongitudeRanges(box).map(([west, east]): Ring[] => [
    [[west, south], [east, south], [east, north], [west, north], [west, south]],
  ]);
  return { type: 'MultiPolygon', coordinates };
}

function getBoxWidthDeg([west, , east]: BoundingBox): number {
  return east - west + (west > east ? 360 : 0);
}

/** The longer side. */
export function getBoxSizeDeg(box: BoundingBox): number {
  return Math.max(getBoxWidthDeg(box), box[3] - box[1]);
}

export function getBoxCenter(box: BoundingBox): Coordinates {
  const lng = box[0] + getBoxWidthDeg(box) / 2;
  return { lat: (box[1] + box[3]) / 2, lng: lng > 180 ? lng - 360 : lng };
}
