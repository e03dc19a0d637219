import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import type { SunHours } from '../../geometry/sunHours';
import { SUN_MINUTE_RANGE } from '../../geometry/sunPosition';
import type { SunTrack } from '../../geometry/sunTrack';
import { describeSunHours } from '../../utils/sunHoursText';
import { AppText, createThemedStyles, radii, spacing, typography, useTheme } from '../ui';
import { SERIES_COLORS } from './sunStudy';

const BAR_HEIGHT = 8;
const MARKER_OVERHANG = 3;

interface SunHoursBarProps {
  surface: 'terrace' | 'pool';
  hours: SunHours;
  track: SunTrack;
  /** The time to mark. */
  minuteOfDay: number;
}

/** A sentence, and the same periods as a bar along the time slider's range. */
export function SunHoursBar({ surface, hours, track, minuteOfDay }: SunHoursBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { amount, times } = describeSunHours(t, hours);

  const daylightMinutes = track.map((sample) => sample.minuteOfDay);
  const minMinute = Math.min(SUN_MINUTE_RANGE.min, ...daylightMinutes);
  const maxMinute = Math.max(SUN_MINUTE_RANGE.max, ...daylightMinutes);
  const toPercent = (minutes: number): `${number}%` => `${(100 * minutes) / (maxMinute - minMinute)}%`;
  const getSpanStyle = (startMinute: number, endMinute: number): ViewStyle => ({
    left: toPercent(startMinute - minMinute),
    width: toPercent(endMinute - startMinute),
  });

  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textSecondary">
        <AppText variant="caption" style={styles.amount}>
          {`${t(`sunHours.surfaces.${surface}`)}: ${amount}`}
        </AppText>
        {times}
      </AppText>
      <View aria-hidden style={styles.bar}>
        {track.length > 0 && (
          <View
            style={[
              styles.span,
              styles.daylight,
              getSpanStyle(daylightMinutes[0], daylightMinutes[track.length - 1]),
            ]}
          />
        )}
        {hours.periods.map(({ startMinute, endMinute }, index) => (
          <View
            key={index}
            style={[
              styles.span,
              getSpanStyle(startMinute, endMinute),
              { backgroundColor: colors[SERIES_COLORS[surface]] },
            ]}
          />
        ))}
        <View style={[styles.marker, { left: toPercent(minuteOfDay - minMinute) }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  amount: { fontFamily: typography.heading.fontFamily },
  bar: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  span: { position: 'absolute', height: BAR_HEIGHT, borderRadius: radii.pill },
  daylight: { backgroundColor: colors.outline, opacity: 0.4 },
  marker: {
    position: 'absolute',
    top: -MARKER_OVERHANG,
    bottom: -MARKER_OVERHANG,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
