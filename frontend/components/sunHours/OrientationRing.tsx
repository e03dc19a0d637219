import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { getBearing, getBearingVector, SNAP_STEP_DEG } from '../../geometry/angles';
import type { HeadingSun } from '../../geometry/sunHours';
import { CARDINAL_POINTS } from '../../utils/compassPoints';
import { typography, useTheme } from '../ui';
import { SERIES_COLORS } from './sunStudy';

// Radii are in the units of the view box.
const VIEW_RADIUS = 100;
const INNER_RADIUS = 27;
const OUTER_RADIUS = 78;
const DISC_RADIUS = 82;
const LETTER_RADIUS = 92;
const SUMMER_WIDTH_DEG = 12.5;
const WINTER_WIDTH_DEG = 6.5;

interface OrientationRingProps {
  size: number;
  label: string;
  sweep: HeadingSun[];
  headingDeg: number;
  /** Receives the bearing of a tap. */
  onTap: (bearingDeg: number) => void;
}

function getSectorPath(bearingDeg: number, widthDeg: number, outerRadius: number): string {
  const getPoint = (side: number, radius: number): string => {
    const { x, z } = getBearingVector(bearingDeg + (side * widthDeg) / 2, radius);
    return `${x.toFixed(2)} ${z.toFixed(2)}`;
  };
  const arc = `A${outerRadius} ${outerRadius} 0 0 1 ${getPoint(1, outerRadius)}`;
  return `M${getPoint(-1, INNER_RADIUS)} L${getPoint(-1, outerRadius)} ${arc} L${getPoint(1, INNER_RADIUS)} Z`;
}

/** North is up. Each sector points where the front would face, and its length is the terrace's hours of sun. */
export function OrientationRing({
  size,
  label,
  sweep,
  headingDeg,
  onTap,
}: OrientationRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paths = useMemo(() => {
    const maxMinutes = Math.max(1, ...sweep.flatMap((entry) => [entry.winterMinutes, entry.summerMinutes]));
    const getSeriesPath = (key: 'winterMinutes' | 'summerMinutes', widthDeg: number): string =>
      sweep
        .map((entry) => {
          const radius = INNER_RADIUS + ((OUTER_RADIUS - INNER_RADIUS) * entry[key]) / maxMinutes;
          return getSectorPath(entry.headingDeg, widthDeg, radius);
        })
        .join(' ');
    return {
      summer: getSeriesPath('summerMinutes', SUMMER_WIDTH_DEG),
      winter: getSeriesPath('winterMinutes', WINTER_WIDTH_DEG),
    };
  }, [sweep]);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, hasSucceeded) => {
      if (hasSucceeded) onTap(getBearing({ x: x - size / 2, z: y - size / 2 }));
    });

  return (
    <GestureDetector gesture={tap}>
      <View accessible role="img" aria-label={label} collapsable={false}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-VIEW_RADIUS} ${-VIEW_RADIUS} ${2 * VIEW_RADIUS} ${2 * VIEW_RADIUS}`}
        >
          <Circle r={DISC_RADIUS} fill={colors.surfaceMuted} />
          <Path d={paths.summer} fill={colors[SERIES_COLORS.summer]} />
          <Path
            d={paths.winter}
            fill={colors[SERIES_COLORS.winter]}
            stroke={colors.surface}
            strokeWidth={0.75}
          />
          <Circle r={INNER_RADIUS} fill={colors.surface} />
          <G transform={`rotate(${headingDeg})`}>
            <Path
              d={getSectorPath(0, SNAP_STEP_DEG, DISC_RADIUS)}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Path
              d="M-13 -7 H13 V11 H-13 Z M-13 2 H13"
              fill={colors.surfaceMuted}
              stroke={colors.text}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            <Path d="M-5 -12 H5 L0 -20 Z" fill={colors.text} />
          </G>
          {CARDINAL_POINTS.map((point, index) => {
            const { x, z } = getBearingVector(index * 90, LETTER_RADIUS);
            return (
              <Text
                key={point}
                x={x}
                y={z + 5}
                textAnchor="middle"
                fontSize={14}
                fontFamily={typography.heading.fontFamily}
                fill={point === 'n' ? colors.danger : colors.textSecondary}
              >
                {t(`north.letters.${point}`)}
              </Text>
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}
