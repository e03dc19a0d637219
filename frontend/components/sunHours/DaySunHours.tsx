import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HouseShade } from '../../../backend/src/rules/houseShade';
import { getPoolSunHours, getTerraceSunHours } from '../../geometry/sunHours';
import { getSunTrack } from '../../geometry/sunTrack';
import { AppText, spacing } from '../ui';
import { SunHoursBar } from './SunHoursBar';
import type { SunStudy } from './sunStudy';

export function DaySunHours({ shade, study }: { shade: HouseShade; study: SunStudy }): ReactElement {
  const { t } = useTranslation();
  const { time, placement, pool } = study;
  const { lat, lng, timeZone } = study.location;
  const track = useMemo(
    () => getSunTrack({ lat, lng, timeZone }, time.date),
    [lat, lng, timeZone, time.date],
  );
  const terraceHours = useMemo(
    () => shade.terraceSky && getTerraceSunHours(shade.terraceSky, track, placement.headingDeg),
    [shade, track, placement.headingDeg],
  );
  const poolHours = useMemo(
    () => pool && getPoolSunHours(shade.heightMap, track, placement, pool),
    [shade, track, placement, pool],
  );

  return (
    <View style={styles.bars}>
      {terraceHours ? (
        <SunHoursBar surface="terrace" hours={terraceHours} track={track} minuteOfDay={time.minuteOfDay} />
      ) : (
        <AppText variant="caption">{t('sunHours.noTerrace')}</AppText>
      )}
      {poolHours && (
        <SunHoursBar surface="pool" hours={poolHours} track={track} minuteOfDay={time.minuteOfDay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bars: { gap: spacing.sm, paddingVertical: spacing.xs } });
