import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { getEntranceFloorIndex } from '../../geometry/floors';
import type { GroundPoint } from '../../geometry/types';
import type { ModelVersion } from '../../types/catalog';
import { PrivateImage } from '../console/PrivateImage';
import { createThemedStyles, lightColors, radii } from '../ui';

/** The ground shown on each side of the house. */
const MARGIN_M = 6;
const SNAP_STEP_M = 0.25;

interface TerraceCanvasProps {
  version: ModelVersion;
  vertices: GroundPoint[];
  onAddVertex: (vertex: GroundPoint) => void;
}

/** The ground floor's plan in a square that is centred on the model frame's origin. */
export function TerraceCanvas({
  version: { manifest, planImageUrls },
  vertices,
  onAddVertex,
}: TerraceCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [sidePx, setSidePx] = useState(1);
  const sideM = Math.max(manifest.footprintWidthM, manifest.footprintDepthM) + 2 * MARGIN_M;
  const toPixels = (valueM: number): number => (valueM / sideM + 0.5) * sidePx;
  const toMetres = (valuePx: number): number =>
    Math.round(((valuePx / sidePx - 0.5) * sideM) / SNAP_STEP_M) * SNAP_STEP_M;

  const floorIndex = getEntranceFloorIndex(manifest);
  const { minX, minZ, maxX, maxZ } = manifest.floors[floorIndex].planBounds;
  const planFrame = {
    left: toPixels(minX),
    top: toPixels(minZ),
    width: toPixels(maxX) - toPixels(minX),
    height: toPixels(maxZ) - toPixels(minZ),
  };
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => onAddVertex({ x: toMetres(x), z: toMetres(y) }));

  // The plan is white in both colour schemes, so the outline takes the light scheme's accent.
  const { accent } = lightColors;
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('editor.terrace.canvas')}
        onLayout={({ nativeEvent }) => setSidePx(nativeEvent.layout.width)}
        style={styles.canvas}
      >
        <View style={[styles.plan, planFrame]}>
          <PrivateImage url={planImageUrls[floorIndex]} style={StyleSheet.absoluteFill} />
        </View>
        <Svg width={sidePx} height={sidePx} style={StyleSheet.absoluteFill}>
          <Polygon
            points={vertices.map(({ x, z }) => `${toPixels(x)},${toPixels(z)}`).join(' ')}
            fill={accent}
            fillOpacity={0.2}
            stroke={accent}
            strokeWidth={2}
          />
          {vertices.map(({ x, z }, index) => (
            <Circle key={index} cx={toPixels(x)} cy={toPixels(z)} r={5} fill={accent} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: {
    aspectRatio: 1,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.planBackground,
  },
  plan: { position: 'absolute' },
}));
