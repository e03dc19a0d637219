import { toDegrees, toRadians } from '../../../geometry/angles';
import { wrapLongitude } from '../../../geometry/coordinates';
import type { Coordinates } from '../../../geometry/sunPosition';
import { MAP_FIT_PADDING, type MapPolygon, type MapViewProps } from '../../../native/adapters/map';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A world point in [0, 1]² appears on screen at `point * scale + translation`. */
export interface MapCamera extends Point {
  scale: number;
}

const TILE_SIZE = 512;
const MAX_LATITUDE = 85;
/** Beyond zoom 7 the outlines would show no border or coast at all. */
const SCALE_LIMITS = { min: TILE_SIZE / 2, max: TILE_SIZE * 2 ** 7 };

export function projectToScreen({ lat, lng }: Coordinates, camera: MapCamera): Point {
  const latRad = toRadians(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)));
  return {
    x: (lng / 360 + 0.5) * camera.scale + camera.x,
    y: (0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI)) * camera.scale + camera.y,
  };
}

export function unprojectFromScreen(point: Point, camera: MapCamera): Coordinates {
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - (point.y - camera.y) / camera.scale) * 2 * Math.PI))),
    lng: wrapLongitude(((point.x - camera.x) / camera.scale - 0.5) * 360),
  };
}

/** Multiplies the scale by `factor` and keeps the screen point `focus` in position. */
export function zoomCamera(camera: MapCamera, factor: number, focus: Point): MapCamera {
  const scale = clampScale(camera.scale * factor);
  const ratio = scale / camera.scale;
  return { scale, x: focus.x - (focus.x - camera.x) * ratio, y: focus.y - (focus.y - camera.y) * ratio };
}

export function fitCamera(
  { viewport, insets }: Pick<MapViewProps, 'viewport' | 'insets'>,
  size: Size,
): MapCamera {
  const [west, south, east, north] =
    'bbox' in viewport
      ? viewport.bbox
      : [viewport.center.lng, viewport.center.lat, viewport.center.lng, viewport.center.lat];
  const world = { scale: 1, x: 0, y: 0 };
  const topLeft = projectToScreen({ lat: north, lng: west }, world);
  const bottomRight = projectToScreen({ lat: south, lng: east < west ? east + 360 : east }, world);
  const visibleHeight = size.height - insets.top - insets.bottom;
  const fittedScale = Math.min(
    (size.width - 2 * MAP_FIT_PADDING) / (bottomRight.x - topLeft.x),
    (visibleHeight - 2 * MAP_FIT_PADDING) / (bottomRight.y - topLeft.y),
  );
  const scale = clampScale('bbox' in viewport ? fittedScale : TILE_SIZE * 2 ** viewport.zoom);
  return {
    scale,
    x: size.width / 2 - ((topLeft.x + bottomRight.x) / 2) * scale,
    y: insets.top + visibleHeight / 2 - ((topLeft.y + bottomRight.y) / 2) * scale,
  };
}

/** The visible area, widened to whole multiples of 5° so that small pans reuse one request. */
export function getVisibleBox(
  camera: MapCamera,
  size: Size,
): Record<'west' | 'south' | 'east' | 'north', number> {
  const getLng = (x: number): number =>
    Math.max(-180, Math.min(180, ((x - camera.x) / camera.scale - 0.5) * 360));
  return {
    west: Math.floor(getLng(0) / 5) * 5,
    east: Math.ceil(getLng(size.width) / 5) * 5,
    south: Math.floor(unprojectFromScreen({ x: 0, y: size.height }, camera).lat / 5) * 5,
    north: Math.ceil(unprojectFromScreen({ x: 0, y: 0 }, camera).lat / 5) * 5,
  };
}

export function createSvgPath(geometry: MapPolygon['geometry'], camera: MapCamera): string {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings
    .map((ring) => {
      const points = ring.map(([lng, lat]) => projectToScreen({ lat, lng }, camera));
      return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}Z`;
    })
    .join('');
}

function clampScale(scale: number): number {
  return Math.max(SCALE_LIMITS.min, Math.min(SCALE_LIMITS.max, scale));
}
