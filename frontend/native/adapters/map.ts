import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../../geometry/sunPosition';
import type { ApiSchemas } from '../../types/apiOperations';

/** West, south, east, north. West exceeds east in a box across the antimeridian. */
export type MapBoundingBox = readonly [number, number, number, number];

/** `zoom` is the Web Mercator level at which the world is 512 × 2^zoom points wide. */
export type MapViewport = { bbox: MapBoundingBox } | { center: Coordinates; zoom: number };

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. A draggable marker is drawn once as a bitmap, so its content cannot be pressed. */
  content: ReactElement;
  /** Puts the bottom edge of `content` on `coordinates`, as for a pin. */
  isAbovePoint?: boolean;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
  /** The press handler of a draggable marker. */
  onPress?: () => void;
}

export interface MapPolygon {
  id: string;
  geometry: ApiSchemas['RegionGeometry'];
  isHighlighted?: boolean;
}

export interface MapViewProps {
  label: string;
  /** The camera moves when this value changes; between changes the user pans and zooms freely. */
  viewport: MapViewport;
  /** Space that other controls cover. The camera and the attribution stay clear of it. */
  insets: { top: number; bottom: number };
  markers: readonly MapMarker[];
  polygons: readonly MapPolygon[];
  polygonColor: string;
  mapStyle: 'light' | 'dark' | 'satellite';
  onPress?: (coordinates: Coordinates) => void;
  onLoad: () => void;
  /** Can repeat, and can accompany a successful load. */
  onLoadError: () => void;
}

export interface MapAdapter {
  /** Null if the build has no map access token. */
  MapView: ComponentType<MapViewProps> | null;
}

/** The distance in points between a fitted box and the edge of the visible map. */
export const MAP_FIT_PADDING = 32;
export const POLYGON_STYLES = {
  normal: { fillOpacity: 0.08, lineWidth: 1 },
  highlighted: { fillOpacity: 0.22, lineWidth: 2.5 },
} as const;
