import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArState } from '../../contexts/ArSessionContext';
import { getDistanceAndBearing } from '../../geometry/coordinates';
import { getCameraBearing } from '../../geometry/rays';
import type { Coordinates } from '../../geometry/sunPosition';
import { useCurrentPosition } from '../../hooks/ar/useCurrentPosition';
import { useFormatters } from '../../hooks/useFormatters';
import { getDirectionName } from '../../utils/compassPoints';
import { AppText, Icon, Row } from '../ui';

/** A phone's GPS cannot give a useful direction over a shorter distance. */
const NEARBY_DISTANCE_M = 5;
const ARROW_STEP_DEG = 5;

/** The distance and direction from the phone to `spot`; nothing without a position. */
export function SpotDirection({ spot }: { spot: Coordinates }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLength, formatNumber } = useFormatters();
  const position = useCurrentPosition();
  const facingDeg = useArState(({ camera, compass }) =>
    camera && compass
      ? Math.round((getCameraBearing(camera) - compass.northBearingDeg) / ARROW_STEP_DEG) * ARROW_STEP_DEG
      : null,
  );
  if (!position) return null;

  const { distanceM, bearingDeg } = getDistanceAndBearing(position, spot);
  const isNearby = distanceM < NEARBY_DISTANCE_M;
  const distance =
    distanceM < 1000 ? formatLength(Math.round(distanceM)) : `${formatNumber(distanceM / 1000)}\u00A0km`;
  return (
    <Row>
      {isNearby || facingDeg === null ? (
        <Icon name="location" color="accent" />
      ) : (
        <View style={{ transform: [{ rotate: `${bearingDeg - facingDeg}deg` }] }}>
          <Icon name="arrow-up-circle" size={28} color="accent" />
        </View>
      )}
      <AppText variant="label" style={styles.text}>
        {isNearby
          ? t('ar.relocalize.nearby')
          : t('ar.relocalize.distance', {
              distance,
              direction: getDirectionName(t, bearingDeg),
            })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
