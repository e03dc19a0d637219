import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { NorthConfidence } from '../../geometry/heading';
import { convertInstantToSunTime, formatMinuteOfDay, type SunTime } from '../../geometry/plotTime';
import {
  getDaylight,
  getSolsticeDates,
  getSunPositionAtTime,
  type PlotLocation,
  SUN_MINUTE_RANGE,
} from '../../geometry/sunPosition';
import { usePlayDay } from '../../hooks/sun/usePlayDay';
import { useFormatters } from '../../hooks/useFormatters';
import { splitCalendarDate } from '../../utils/calendarDate';
import { getDirectionName } from '../../utils/compassPoints';
import { NorthConfidenceRow } from '../north/NorthConfidenceRow';
import { AppText, Chip, IconButton, Row, spacing } from '../ui';
import { StepSlider } from '../ui/StepSlider';
import { DayArc } from './DayArc';
import { DaylightTimes } from './DaylightTimes';
import { SunDatePicker } from './SunDatePicker';

const BUTTON_STEP_MINUTES = 15;
/** On a shorter screen the panel would cover the house. */
const MIN_WINDOW_HEIGHT_FOR_ARC = 800;

interface SunPanelProps {
  location: PlotLocation;
  time: SunTime;
  onTimeChange: (time: SunTime) => void;
  /** Given on the plot, where the shadows depend on the compass. */
  north?: { confidence: NorthConfidence | null; onCorrect: () => void };
  /** The day's hours of sun, shown under the time slider. */
  hours?: ReactNode;
  /** False where the panel must stay low. */
  hasArc?: boolean;
}

export function SunPanel({
  location,
  time,
  onTimeChange,
  north,
  hasArc = true,
  hours,
}: SunPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const [openedAt] = useState(() => new Date());
  const hasRoomForArc = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ARC;
  const { lat, lng, timeZone } = location;
  const daylight = useMemo(
    () => getDaylight({ lat, lng, timeZone }, time.date),
    [lat, lng, timeZone, time.date],
  );
  const { isPlaying, play, pause } = usePlayDay(time, daylight, onTimeChange);

  const { altitudeDeg, azimuthDeg } = getSunPositionAtTime(location, time);
  const today = convertInstantToSunTime(openedAt, timeZone).date;
  const solstices = getSolsticeDates(lat, splitCalendarDate(today).year);
  const presets = [
    { label: t('sun.today'), date: today },
    { label: t('sun.winterSolstice'), date: solstices.winter },
    { label: t('sun.summerSolstice'), date: solstices.summer },
  ];
  const timeText = formatMinuteOfDay(time.minuteOfDay);

  function setDate(date: string): void {
    onTimeChange({ ...time, date });
  }

  function setMinuteOfDay(minuteOfDay: number): void {
    pause();
    onTimeChange({ ...time, minuteOfDay });
  }

  return (
    <View style={styles.panel}>
      <View>
        <Row>
          <AppText variant="largeTitle" isTabular maxFontSizeMultiplier={1.2} style={styles.time}>
            {timeText}
          </AppText>
          <Chip
            label={formatDate(time.date, t('sun.datePattern'))}
            icon={isPickingDate ? 'checkmark' : 'calendar-outline'}
            isSelected={isPickingDate}
            onPress={() => setIsPickingDate(!isPickingDate)}
          />
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            variant="primary"
            label={t(isPlaying ? 'sun.pause' : 'sun.play')}
            onPress={isPlaying ? pause : play}
          />
        </Row>
        <AppText variant="caption" color="textSecondary" isTabular>
          {altitudeDeg > 0
            ? t('sun.position', {
                altitude: Math.round(altitudeDeg),
                direction: getDirectionName(t, azimuthDeg),
              })
            : t('sun.belowHorizon')}
        </AppText>
      </View>

      {isPickingDate ? (
        <SunDatePicker date={time.date} onChange={setDate} />
      ) : (
        <View>
          {hasArc && hasRoomForArc && <DayArc location={location} time={time} altitudeDeg={altitudeDeg} />}
          <StepSlider
            label={t('sun.time')}
            value={time.minuteOfDay}
            valueText={timeText}
            {...SUN_MINUTE_RANGE}
            step={5}
            buttonStep={BUTTON_STEP_MINUTES}
            decreaseLabel={t('sun.earlier')}
            increaseLabel={t('sun.later')}
            onChange={setMinuteOfDay}
          />
          <DaylightTimes daylight={daylight} />
        </View>
      )}

      {hours}

      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.presets}>
        <Row role="radiogroup" aria-label={t('sun.date')}>
          {presets.map(({ label, date }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={date === time.date}
              onPress={() => setDate(date)}
            />
          ))}
        </Row>
      </ScrollView>
      {north && <NorthConfidenceRow confidence={north.confidence} onCorrect={north.onCorrect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  time: { flex: 1 },
  presets: { flexGrow: 0 },
});
