import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { getBearing, roundBearing } from '../../geometry/angles';
import { CARDINAL_POINTS, getDirectionName } from '../../utils/compassPoints';
import { AppText, IconButton, Row, spacing, typography, useTheme } from '../ui';

const RADIUS = 66;
const TICK_BEARINGS_DEG = Array.from({ length: 24 }, (_, index) => index * 15);

interface NorthDialProps {
  /** The bearing that the front façade faces. */
  headingDeg: number;
  onChange: (headingDeg: number) => void;
}

function getTouchBearing(x: number, y: number): number {
  return getBearing({ x: x - RADIUS, z: y - RADIUS });
}

/** A compass ring that turns around a plan of the house, whose front faces down, towards the user. */
export function NorthDial({ headingDeg, onChange }: NorthDialProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Keeps the same point of the ring under the finger throughout a drag.
  const grabbedBearingDeg = useSharedValue(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x, y }) => grabbedBearingDeg.set(headingDeg + getTouchBearing(x, y)))
    .onUpdate(({ x, y }) => onChange(grabbedBearingDeg.get() - getTouchBearing(x, y)));

  return (
    <Row gap="lg">
      <GestureDetector gesture={drag}>
        <View aria-hidden collapsable={false}>
          <Svg
            width={2 * RADIUS}
            height={2 * RADIUS}
            viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
          >
            <Circle r={RADIUS} fill={colors.surfaceMuted} />
            <Circle r={34} fill={colors.surface} />
            <G transform={`rotate(${180 - headingDeg})`}>
              {TICK_BEARINGS_DEG.map((bearingDeg) => (
                <Line
                  key={bearingDeg}
                  y1={-62}
                  y2={-57}
                  stroke={bearingDeg === 0 ? colors.danger : colors.outline}
                  strokeWidth={bearingDeg % 90 === 0 ? 3 : 1}
                  transform={`rotate(${bearingDeg})`}
                />
              ))}
              {CARDINAL_POINTS.map((point, index) => (
                <Text
                  key={point}
                  y={-41}
                  textAnchor="middle"
                  fontSize={14}
                  fontFamily={typography.heading.fontFamily}
                  fill={point === 'n' ? colors.danger : colors.text}
                  transform={`rotate(${index * 90})`}
                >
                  {t(`north.letters.${point}`)}
                </Text>
              ))}
            </G>
            <Path
              d="M-18 -16 H18 V10 H-18 Z M-18 -3 H18"
              fill={colors.accentTint}
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Path d="M-6 16 H6 L0 26 Z" fill={colors.accent} />
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.readout}>
        <View>
          <AppText variant="caption" color="textSecondary">
            {t('north.frontFaces', { direction: getDirectionName(t, headingDeg) })}
          </AppText>
          <AppText variant="title" isTabular aria-live="polite">
            {`${roundBearing(headingDeg)}°`}
          </AppText>
        </View>
        <Row>
          <IconButton
            icon="remove"
            variant="neutral"
            label={t('north.decreaseHeading')}
            onPress={() => onChange(Math.round(headingDeg) - 1)}
          />
          <IconButton
            icon="add"
            variant="neutral"
            label={t('north.increaseHeading')}
            onPress={() => onChange(Math.round(headingDeg) + 1)}
          />
        </Row>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ readout: { flex: 1, gap: spacing.sm } });
