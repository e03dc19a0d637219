import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../geometry/sunPosition';
import type { MapBoundingBox, MapPolygon, MapViewport } from '../../native/adapters/map';
import { AppMap } from '../map/AppMap';
import { MapDot } from '../map/MapDot';
import { MAP_ZOOM, WORLD_VIEWPORT } from '../map/viewports';

/** The search field covers the top of the map. */
const MAP_INSETS = { top: 64, bottom: 0 };

interface RegionDrawingMapProps {
  vertices: Coordinates[];
  /** Takes precedence over `bbox`. */
  center: Coordinates | null | undefined;
  bbox: MapBoundingBox | undefined;
  onAddVertex: (vertex: Coordinates) => void;
  onChange: (vertices: Coordinates[]) => void;
}

function getViewport({ center, bbox }: Pick<RegionDrawingMapProps, 'center' | 'bbox'>): MapViewport {
  if (center) return { center: { lat: center.lat, lng: center.lng }, zoom: MAP_ZOOM.region };
  return bbox ? { bbox } : WORLD_VIEWPORT;
}

function toPolygons(vertices: Coordinates[]): MapPolygon[] {
  if (vertices.length < 3) return [];
  const ring = [...vertices, vertices[0]].map(({ lat, lng }): [number, number] => [lng, lat]);
  return [{ id: 'outline', geometry: { type: 'Polygon', coordinates: [ring] }, isHighlighted: true }];
}

export function RegionDrawingMap({
  vertices,
  onAddVertex,
  onChange,
  ...camera
}: RegionDrawingMapProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppMap
      label={t('console.drawing.map')}
      unavailableMessage={t('console.drawing.mapUnavailable')}
      viewport={getViewport(camera)}
      insets={MAP_INSETS}
      polygons={toPolygons(vertices)}
      onPress={onAddVertex}
      markers={vertices.map((vertex, index) => ({
        id: `vertex-${index}`,
        coordinates: vertex,
        content: <MapDot variant="vertex" label={t('console.drawing.corner', { number: index + 1 })} />,
        onDragEnd: (position) => onChange(vertices.map((other) => (other === vertex ? position : other))),
        onPress: () => onChange(vertices.filter((other) => other !== vertex)),
      }))}
    />
  );
}
