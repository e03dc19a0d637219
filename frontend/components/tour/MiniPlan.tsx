import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { fitPlanProjection, type PlanProjection } from '../../geometry/planProjection';
import type { GroundPoint } from '../../geometry/types';
import type { Tour } from '../../scene/Tour';
import { AppText, createThemedStyles, radii, shadows, spacing, useTheme } from '../ui';

const WIDTH = 148;
const HEIGHT = 116;
const PADDING = 12;
const MARKER_SIZE = 40;
/** A walker beyond the drawing is shown at this distance from its edge. */
const EDGE_INSET = 7;

function toPathData(projection: PlanProjection, polylines: GroundPoint[][]): string {
  const formatPoint = (point: GroundPoint): string => {
    const { x, y } = projection.toPlan(point);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return polylines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

function WalkerMarker({ tour, projection }: { tour: Tour; projection: PlanProjection }): ReactElement {
  const { colors } = useTheme();
  const pose = useSharedValue({ x: 0, y: 0, bearingDeg: 0 });
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, bearingDeg } = pose.get();
    return {
      transform: [
        { translateX: clamp(x, EDGE_INSET, WIDTH - EDGE_INSET) },
        { translateY: clamp(y, EDGE_INSET, HEIGHT - EDGE_INSET) },
        { rotate: `${bearingDeg}deg` },
      ],
    };
  });

  useEffect(() => {
    const { walker } = tour.camera;
    return tour.subscribeToView(() =>
      pose.set({ ...projection.toPlan(walker.position), bearingDeg: walker.bearingDeg }),
    );
  }, [tour, projection, pose]);

  return (
    <Animated.View testID="walker-marker" style={[markerStyles.marker, poseStyle]}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-20 -20 40 40">
        <Path d="M0 0L-10 -17A20 20 0 0 1 10 -17Z" fill={colors.accent} opacity={0.35} />
        <Circle r={4.5} fill={colors.accent} stroke={colors.surface} strokeWidth={1.5} />
      </Svg>
    </Animated.View>
  );
}

/** The walker's floor, position and room. A tap moves the walker, even into a room without a door. */
export function MiniPlan({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { walkerFloorIndex, areaKind, roomName } = useStore(tour.status);

  const { projection, paths } = useMemo(() => {
    const { floors, terracePolygon } = tour.site.layout;
    const { outlinePolygon, wallSegments } = floors[walkerFloorIndex];
    const terraces =
      terracePolygon && walkerFloorIndex === tour.camera.entranceFloorIndex ? [terracePolygon] : [];
    const fitted = fitPlanProjection([...outlinePolygon, ...terraces.flat()], WIDTH, HEIGHT, PADDING);
    const walls = wallSegments.map(({ start, end }) => [start, end]);
    return {
      projection: fitted,
      paths: {
        terrace: toPathData(fitted, terraces),
        floor: toPathData(fitted, [outlinePolygon]),
        walls: toPathData(fitted, walls),
      },
    };
  }, [tour, walkerFloorIndex]);

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .onStart((point) => tour.standOnFloor(walkerFloorIndex, projection.toModel(point))),
    [tour, walkerFloorIndex, projection],
  );

  return (
    <View style={styles.card}>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label={t('tour.miniPlan')}
          collapsable={false}
          style={styles.drawing}
        >
          <Svg width={WIDTH} height={HEIGHT}>
            <Path d={paths.terrace} fill={colors.warningTint} />
            <Path d={paths.floor} fill={colors.surfaceMuted} />
            <Path d={paths.walls} fill="none" stroke={colors.text} strokeWidth={1} strokeLinecap="square" />
          </Svg>
          <WalkerMarker tour={tour} projection={projection} />
        </View>
      </GestureDetector>
      <AppText
        role="status"
        aria-live="polite"
        variant="label"
        align="center"
        numberOfLines={2}
        style={styles.roomName}
      >
        {roomName ?? t(`tour.areas.${areaKind}`)}
      </AppText>
    </View>
  );
}

const markerStyles = StyleSheet.create({
  marker: { position: 'absolute', left: -MARKER_SIZE / 2, top: -MARKER_SIZE / 2 },
});

const useStyles = createThemedStyles((colors) => ({
  card: { width: WIDTH, borderRadius: radii.md, backgroundColor: colors.surface, ...shadows.floating },
  drawing: { overflow: 'hidden' },
  roomName: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
