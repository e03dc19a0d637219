import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { type MapViewProps, POLYGON_STYLES } from '../../../native/adapters/map';
import { requestApi } from '../../../services/apiClient';
import {
  createSvgPath,
  fitCamera,
  getVisibleBox,
  type MapCamera,
  projectToScreen,
  type Size,
  unprojectFromScreen,
  zoomCamera,
} from './mercator';
import { OutlineMarker } from './OutlineMarker';
import { usePointerDrag } from './usePointerDrag';

const PALETTES = {
  light: { water: '#BFDDF3', land: '#F1EFE6', border: '#C9C4B4', label: '#6B6757' },
  dark: { water: '#0F1B2B', land: '#262A31', border: '#474D58', label: '#A3AAB6' },
  satellite: { water: '#9CC7E4', land: '#DCE6C8', border: '#A9B892', label: '#556043' },
};
const MIN_LABELED_REGION_WIDTH = 56;
const MIN_LABELED_SCALE = 3000;
const WHEEL_ZOOM_RATE = 0.003;

/** A map without tiles: it draws the server's region outlines. Drag pans and the wheel zooms. */
export function OutlineMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="region"
      aria-label={props.label}
      style={{ flex: 1, overflow: 'hidden', userSelect: 'none' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <OutlineMap {...props} size={size} />}
    </View>
  );
}

function OutlineMap({
  size,
  viewport,
  insets,
  markers,
  polygons,
  polygonColor,
  mapStyle,
  onPress,
  onLoad,
  onLoadError,
}: MapViewProps & { size: Size }): ReactElement {
  const viewportKey = JSON.stringify(viewport);
  const [userView, setUserView] = useState<{ viewportKey: string; camera: MapCamera } | null>(null);
  const fittedCamera = fitCamera({ viewport, insets }, size);
  const camera = userView?.viewportKey === viewportKey ? userView.camera : fittedCamera;

  function updateCamera(update: (camera: MapCamera) => MapCamera): void {
    setUserView((view) => ({
      viewportKey,
      camera: update(view?.viewportKey === viewportKey ? view.camera : fittedCamera),
    }));
  }

  const dragHandlers = usePointerDrag({
    onMove: (delta) => updateCamera(({ scale, x, y }) => ({ scale, x: x + delta.x, y: y + delta.y })),
    onTap: (point) => onPress?.(unprojectFromScreen(point, camera)),
  });

  const box = getVisibleBox(camera, size);
  const { data: outlines = [], status } = useQuery({
    queryKey: ['mapOutlines', box],
    queryFn: async () => (await requestApi('get', '/regions', { query: box })).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const reportStatus = useEffectEvent(() => (status === 'error' ? onLoadError() : onLoad()));
  useEffect(() => {
    if (status !== 'pending') reportStatus();
  }, [status]);

  const palette = PALETTES[mapStyle];
  const isWorldScale = camera.scale < MIN_LABELED_SCALE;
  const markerPoints = markers.map(({ coordinates }) => projectToScreen(coordinates, camera));
  const labeledOutlines = outlines.filter(({ bbox: [west, , east], center }) => {
    const { x, y } = projectToScreen(center, camera);
    const isUnderMarker = markerPoints.some(
      (point) => Math.abs(point.x - x) < 48 && Math.abs(point.y - y) < 16,
    );
    return !isWorldScale && !isUnderMarker && ((east - west) / 360) * camera.scale > MIN_LABELED_REGION_WIDTH;
  });
  return (
    <>
      <svg
        {...dragHandlers}
        aria-hidden
        width={size.width}
        height={size.height}
        onWheel={({ deltaY, nativeEvent }) =>
          updateCamera((current) =>
            zoomCamera(current, Math.exp(-deltaY * WHEEL_ZOOM_RATE), {
              x: nativeEvent.offsetX,
              y: nativeEvent.offsetY,
            }),
          )
        }
        style={{ position: 'absolute', background: palette.water, cursor: 'grab', touchAction: 'none' }}
        fillRule="evenodd"
        strokeLinejoin="round"
      >
        {outlines.map(({ polygon }, index) => (
          <path
            key={index}
            d={createSvgPath(polygon, camera)}
            fill={palette.land}
            stroke={palette.border}
            strokeWidth={isWorldScale ? 0.3 : 1}
          />
        ))}
        {polygons.map(({ id, geometry, isHighlighted }) => {
          const { fillOpacity, lineWidth } = POLYGON_STYLES[isHighlighted ? 'highlighted' : 'normal'];
          return (
            <path
              key={id}
              data-highlighted={Boolean(isHighlighted)}
              d={createSvgPath(geometry, camera)}
              fill={polygonColor}
              fillOpacity={fillOpacity}
              stroke={polygonColor}
              strokeWidth={lineWidth}
            />
          );
        })}
        {labeledOutlines.map(({ adminName, center }, index) => (
          <text
            key={index}
            {...projectToScreen(center, camera)}
            textAnchor="middle"
            fontFamily="Inter_500Medium"
            fontSize={11}
            fill={palette.label}
          >
            {adminName}
          </text>
        ))}
      </svg>
      {markers.map((marker) => (
        <OutlineMarker key={marker.id} marker={marker} camera={camera} />
      ))}
    </>
  );
}
