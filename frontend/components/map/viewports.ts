import { wrapLongitude } from '../../geometry/coordinates';
import type { Coordinates } from '../../geometry/sunPosition';
import type { MapBoundingBox, MapViewport } from '../../native/adapters/map';

export const MAP_ZOOM = { region: 6, town: 12, plot: 16 } as const;

/** Shown until there is a position: the Americas and Europe. */
export const WORLD_VIEWPORT: MapViewport = { center: { lat: 8, lng: -48 }, zoom: 0.7 };

/** Keeps a remote island, or a region on another continent, from zooming the map out to an ocean. */
const MAX_AREA_RADIUS_DEG = 12;

/** Fits `point` and the parts of `boxes` that lie near it. */
export function getAreaViewport(point: Coordinates, boxes: readonly MapBoundingBox[]): MapViewport {
  // Offsets from the point have no discontinuity at the antimeridian.
  const offsetBoxes = boxes.map(([west, south, east, north]) => {
    const halfWidthDeg = (east - west + (east < west ? 360 : 0)) / 2;
    const centerOffsetDeg = wrapLongitude(west + halfWidthDeg - point.lng);
    return [
      centerOffsetDeg - halfWidthDeg,
      south - point.lat,
      centerOffsetDeg + halfWidthDeg,
      north - point.lat,
    ];
  });
  const nearBoxes = offsetBoxes.filter(
    ([west, south, east, north]) => Math.max(west, south, -east, -north) < MAX_AREA_RADIUS_DEG,
  );
  const getExtentDeg = (index: number, sign: number): number =>
    sign * Math.min(MAX_AREA_RADIUS_DEG, Math.max(0, ...nearBoxes.map((box) => sign * box[index])));
  return {
    bbox: [
      wrapLongitude(point.lng + getExtentDeg(0, -1)),
      point.lat + getExtentDeg(1, -1),
      wrapLongitude(point.lng + getExtentDeg(2, 1)),
      point.lat + getExtentDeg(3, 1),
    ],
  };
}
