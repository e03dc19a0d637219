import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HouseShade } from '../../../backend/src/rules/houseShade';
import type { SunTime } from '../../geometry/plotTime';
import { getPoolSunHours, getTerraceSunHours } from '../../geometry/sunHours';
import { getDaylightMinutes, getSunTrack, type SunTrack } from '../../geometry/sunTrack';
import { useIncrementalMap } from '../../hooks/sunHours/useIncrementalMap';
import { useFormatters } from '../../hooks/useFormatters';
import { joinCalendarDate, splitCalendarDate } from '../../utils/calendarDate';
import { AppText, Notice, Row, spacing } from '../ui';
import { SeriesValue } from './SeriesValue';
import { SERIES_COLORS, type SunStudy } from './sunStudy';
import { YearChart, type YearSeries } from './YearChart';

/** Each month is represented by this day, so that the chart includes both solstices. */
const SAMPLE_DAY = 21;

interface YearSunHoursProps {
  shade: HouseShade;
  study: SunStudy;
  onTimeChange: (time: SunTime) => void;
}

export function YearSunHours({ shade, study, onTimeChange }: YearSunHoursProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { time, placement, pool } = study;
  const { lat, lng, timeZone } = study.location;
  const { year, month } = splitCalendarDate(time.date);
  const { terraceSky, heightMap } = shade;

  const dates = useMemo(
    () =>
      Array.from({ length: 12 }, (_, index) => joinCalendarDate({ year, month: index + 1, day: SAMPLE_DAY })),
    [year],
  );
  const tracks = useMemo(
    () => dates.map((date) => getSunTrack({ lat, lng, timeZone }, date)),
    [dates, lat, lng, timeZone],
  );
  const terraceMinutes = useMemo(
    () =>
      terraceSky &&
      tracks.map((track) => getTerraceSunHours(terraceSky, track, placement.headingDeg).totalMinutes),
    [terraceSky, tracks, placement.headingDeg],
  );
  // A year of the pool's rays takes longer than a frame.
  const poolMinutes = useIncrementalMap(
    tracks,
    useCallback(
      (track: SunTrack) => (pool ? getPoolSunHours(heightMap, track, placement, pool).totalMinutes : 0),
      [heightMap, placement, pool],
    ),
  );

  const series: YearSeries[] = [];
  if (terraceMinutes) {
    series.push({
      label: t('sunHours.surfaces.terrace'),
      color: SERIES_COLORS.terrace,
      minutes: terraceMinutes,
    });
  }
  if (pool)
    series.push({ label: t('sunHours.surfaces.pool'), color: SERIES_COLORS.pool, minutes: poolMinutes });
  if (series.length === 0) return <Notice message={t('sunHours.noTerrace')} />;

  return (
    <View style={styles.container}>
      <Row gap="lg" isWrapping>
        <AppText variant="subheading" style={styles.date}>
          {formatDate(dates[month - 1], t('sun.datePattern'))}
        </AppText>
        {series.map(({ label, color, minutes }) => (
          <SeriesValue key={label} label={label} color={color} minutes={minutes?.[month - 1]} />
        ))}
      </Row>
      <YearChart
        dates={dates}
        maxMinutes={Math.max(...tracks.map(getDaylightMinutes))}
        series={series}
        selectedIndex={month - 1}
        onSelect={(index) => onTimeChange({ ...time, date: dates[index] })}
      />
      {!terraceSky && <AppText variant="caption">{t('sunHours.noTerrace')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm }, date: { flexGrow: 1 } });
