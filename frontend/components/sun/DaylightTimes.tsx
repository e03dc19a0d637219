import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay } from '../../geometry/plotTime';
import type { Daylight } from '../../geometry/sunPosition';
import { AppText, Row } from '../ui';

export function DaylightTimes({ daylight }: { daylight: Daylight }): ReactElement {
  const { t } = useTranslation();
  const { sunriseMinute, sunsetMinute, isPolarDay } = daylight;
  if (sunriseMinute === null && sunsetMinute === null) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isPolarDay ? 'sun.polarDay' : 'sun.polarNight')}
      </AppText>
    );
  }
  return (
    <Row isSpaced>
      <AppText variant="caption" color="textSecondary" isTabular>
        {sunriseMinute === null
          ? t('sun.noSunrise')
          : t('sun.sunrise', { time: formatMinuteOfDay(sunriseMinute) })}
      </AppText>
      <AppText variant="caption" color="textSecondary" isTabular>
        {sunsetMinute === null
          ? t('sun.noSunset')
          : t('sun.sunset', { time: formatMinuteOfDay(sunsetMinute) })}
      </AppText>
    </Row>
  );
}
