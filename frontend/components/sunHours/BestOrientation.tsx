import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SkyTable } from '../../../backend/src/rules/houseShade';
import { normalizeDegrees, roundBearing, SNAP_STEP_DEG } from '../../geometry/angles';
import { findBestHeading, getTerraceSunHours, sweepHeadings } from '../../geometry/sunHours';
import { SEASONS, useSolsticeTracks } from '../../hooks/sunHours/useSolsticeTracks';
import { getDirectionName } from '../../utils/compassPoints';
import { formatSunDuration } from '../../utils/sunHoursText';
import { AppText, Button, IconButton, Row, spacing } from '../ui';
import { OrientationRing } from './OrientationRing';
import { SeriesValue } from './SeriesValue';
import { SERIES_COLORS, type SunStudy } from './sunStudy';

/** The ring's share of the window's height, which leaves the house visible on a small phone. */
const RING_HEIGHT_FRACTION = 0.235;
const MAX_RING_SIZE = 180;

interface BestOrientationProps {
  sky: SkyTable;
  study: SunStudy;
  onHeadingChange: (headingDeg: number) => void;
}

export function BestOrientation({ sky, study, onHeadingChange }: BestOrientationProps): ReactElement {
  const { t } = useTranslation();
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * RING_HEIGHT_FRACTION);
  const { headingDeg } = study.placement;
  const solstices = useSolsticeTracks(study.location);
  const sweep = useMemo(
    () => sweepHeadings(sky, solstices.winter.track, solstices.summer.track),
    [sky, solstices],
  );
  const best = findBestHeading(sweep);
  const [worst] = [...sweep].sort((first, second) => first.winterMinutes - second.winterMinutes);

  function turnToNearestStep(bearingDeg: number): void {
    onHeadingChange(normalizeDegrees(Math.round(bearingDeg / SNAP_STEP_DEG) * SNAP_STEP_DEG));
  }

  return (
    <View style={styles.container}>
      <Row gap="md">
        <OrientationRing
          size={ringSize}
          label={t('sunHours.orientation.chart', {
            most: formatSunDuration(best.winterMinutes),
            bestDirection: getDirectionName(t, best.headingDeg),
            least: formatSunDuration(worst.winterMinutes),
            worstDirection: getDirectionName(t, worst.headingDeg),
          })}
          sweep={sweep}
          headingDeg={headingDeg}
          onTap={turnToNearestStep}
        />
        <View aria-live="polite" style={styles.readout}>
          <View>
            <AppText variant="label">{t('sunHours.orientation.terraceSun')}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('sunHours.orientation.front', {
                direction: getDirectionName(t, headingDeg),
                heading: roundBearing(headingDeg),
              })}
            </AppText>
          </View>
          {SEASONS.map((season) => (
            <SeriesValue
              key={season}
              label={t(`sunHours.seasons.${season}`)}
              color={SERIES_COLORS[season]}
              minutes={getTerraceSunHours(sky, solstices[season].track, headingDeg).totalMinutes}
            />
          ))}
        </View>
      </Row>
      <Row>
        <IconButton
          icon="arrow-undo"
          variant="neutral"
          label={t('sunHours.orientation.turnLeft')}
          onPress={() => turnToNearestStep(headingDeg - SNAP_STEP_DEG)}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('sunHours.orientation.best')}
          onPress={() => onHeadingChange(best.headingDeg)}
          style={styles.bestButton}
        />
        <IconButton
          icon="arrow-redo"
          variant="neutral"
          label={t('sunHours.orientation.turnRight')}
          onPress={() => turnToNearestStep(headingDeg + SNAP_STEP_DEG)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  readout: { flex: 1, gap: spacing.sm },
  bestButton: { flex: 1 },
});
