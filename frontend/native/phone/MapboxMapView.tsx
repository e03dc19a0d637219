import {
  Camera,
  type CameraStop,
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { wrapLongitude } from '../../geometry/coordinates';
import type { Coordinates } from '../../geometry/sunPosition';
import { MAP_FIT_PADDING, type MapMarker, type MapViewProps, POLYGON_STYLES } from '../adapters/map';

const STYLE_URLS = { light: StyleURL.Street, dark: StyleURL.Dark, satellite: StyleURL.SatelliteStreet };
const CAMERA_ANIMATION_MS = 600;
const ORNAMENT_MARGIN = 8;

/** On Android, disabling telemetry creates a map view, which needs the token first. */
export async function configureMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function MapboxMapView({
  label,
  viewport,
  insets,
  markers,
  polygons,
  polygonColor,
  mapStyle,
  onPress,
  onLoad,
  onLoadError,
}: MapViewProps): ReactElement {
  const cameraStop = getCameraStop({ viewport, insets });
  const features = polygons.map(({ geometry, isHighlighted }) => ({
    type: 'Feature' as const,
    geometry,
    properties: POLYGON_STYLES[isHighlighted ? 'highlighted' : 'normal'],
  }));
  return (
    <MapView
      accessibilityLabel={label}
      style={styles.map}
      styleURL={STYLE_URLS[mapStyle]}
      // The plot picker covers the AR view, and Android does not order two overlapping SurfaceViews.
      surfaceView={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_MARGIN, bottom: insets.bottom + ORNAMENT_MARGIN }}
      attributionPosition={{ right: ORNAMENT_MARGIN, bottom: insets.bottom + ORNAMENT_MARGIN }}
      onPress={(feature) => onPress?.(getCoordinates(feature))}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onLoadError}
    >
      <Camera
        defaultSettings={cameraStop}
        {...cameraStop}
        animationMode="easeTo"
        animationDuration={CAMERA_ANIMATION_MS}
      />
      <ShapeSource id="regions" shape={{ type: 'FeatureCollection', features }}>
        <FillLayer id="regionFill" style={{ fillColor: polygonColor, fillOpacity: ['get', 'fillOpacity'] }} />
        <LineLayer
          id="regionLine"
          style={{ lineColor: polygonColor, lineWidth: ['get', 'lineWidth'], lineJoin: 'round' }}
        />
      </ShapeSource>
      {markers.map(renderMarker)}
    </MapView>
  );
}

function renderMarker({
  id,
  coordinates,
  content,
  isAbovePoint,
  onDragEnd,
  onPress,
}: MapMarker): ReactElement {
  const coordinate = [coordinates.lng, coordinates.lat];
  const anchor = { x: 0.5, y: isAbovePoint ? 1 : 0.5 };
  const view = <View collapsable={false}>{content}</View>;
  // A tap on a selected annotation only deselects it, so one must not pass its selection on to another point.
  const annotationId = `${id}@${coordinate}`;
  return onDragEnd ? (
    <PointAnnotation
      key={annotationId}
      id={annotationId}
      coordinate={coordinate}
      anchor={anchor}
      draggable
      onSelected={onPress}
      onDragEnd={(feature) => onDragEnd(getCoordinates(feature))}
    >
      {view}
    </PointAnnotation>
  ) : (
    <MarkerView key={id} coordinate={coordinate} anchor={anchor} allowOverlap>
      {view}
    </MarkerView>
  );
}

function getCameraStop({ viewport, insets }: Pick<MapViewProps, 'viewport' | 'insets'>): CameraStop {
  const padding = {
    paddingTop: insets.top + MAP_FIT_PADDING,
    paddingBottom: insets.bottom + MAP_FIT_PADDING,
    paddingLeft: MAP_FIT_PADDING,
    paddingRight: MAP_FIT_PADDING,
  };
  if ('center' in viewport) {
    return {
      centerCoordinate: [viewport.center.lng, viewport.center.lat],
      zoomLevel: viewport.zoom,
      padding,
    };
  }
  const [west, south, east, north] = viewport.bbox;
  return { bounds: { sw: [west, south], ne: [east < west ? east + 360 : east, north] }, padding };
}

function getCoordinates(feature: { geometry: { coordinates: number[] } }): Coordinates {
  const [lng, lat] = feature.geometry.coordinates;
  return { lat, lng: wrapLongitude(lng) };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
