import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { toRadians } from '../../geometry/angles';
import type { SunTime } from '../../geometry/plotTime';
import { getSunPath, type PlotLocation, SUN_MINUTE_RANGE } from '../../geometry/sunPosition';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../ui';

const HEIGHT = 44;
const HORIZON_Y = 40;
const ZENITH_Y = 12;
const SUN_RADIUS = 7;
const HALO_RADIUS = 12;
const SAMPLE_STEP_MINUTES = 10;
/** Aligns the ends of the time axis with the travel of the slider's thumb below. */
const AXIS_INSET = MIN_TOUCH_SIZE + spacing.sm + 10;

interface DayArcProps {
  location: PlotLocation;
  time: SunTime;
  altitudeDeg: number;
}

/** The sine keeps a low winter arc legible and the peak of a high one round. */
function getY(altitudeDeg: number): number {
  return HORIZON_Y - Math.sin(toRadians(Math.max(0, altitudeDeg))) * (HORIZON_Y - ZENITH_Y);
}

/** The sun's height across the day. Decorative: the panel states the same values as text. */
export function DayArc({ location, time, altitudeDeg }: DayArcProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { lat, lng, timeZone } = location;
  const sunPath = useMemo(
    () => getSunPath({ lat, lng, timeZone }, time.date, SAMPLE_STEP_MINUTES),
    [lat, lng, timeZone, time.date],
  );

  const { min, max } = SUN_MINUTE_RANGE;
  const getX = (minuteOfDay: number): number =>
    AXIS_INSET + ((minuteOfDay - min) / (max - min)) * (width - 2 * AXIS_INSET);
  // One sample beyond each end of daylight brings the curve down to the horizon.
  const daylightPath = sunPath.filter((_, index) =>
    sunPath.slice(Math.max(0, index - 1), index + 2).some((sample) => sample.altitudeDeg > 0),
  );
  const curve = daylightPath
    .map((sample) => `${getX(sample.minuteOfDay)},${getY(sample.altitudeDeg)}`)
    .join(' L');
  const sun = { cx: getX(time.minuteOfDay), cy: getY(altitudeDeg) };
  const isSunUp = altitudeDeg > 0;

  return (
    <View aria-hidden style={styles.container} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT + HALO_RADIUS}>
          <Defs>
            <LinearGradient id="daylight" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.sun} stopOpacity={0.35} />
              <Stop offset="1" stopColor={colors.sun} stopOpacity={0.04} />
            </LinearGradient>
          </Defs>
          <Line x1={0} x2={width} y1={HORIZON_Y} y2={HORIZON_Y} stroke={colors.border} strokeWidth={1.5} />
          {daylightPath.length > 0 && (
            <>
              <Path
                d={`M${curve} V${HORIZON_Y} H${getX(daylightPath[0].minuteOfDay)} Z`}
                fill="url(#daylight)"
              />
              <Path d={`M${curve}`} fill="none" stroke={colors.sun} strokeWidth={2} strokeLinecap="round" />
            </>
          )}
          {isSunUp && <Circle {...sun} r={HALO_RADIUS} fill={colors.sun} opacity={0.25} />}
          <Circle {...sun} r={SUN_RADIUS} fill={isSunUp ? colors.sun : colors.outline} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: HEIGHT } });
