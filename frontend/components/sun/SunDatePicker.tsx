import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getDaysInMonth, joinCalendarDate, splitCalendarDate } from '../../utils/calendarDate';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../ui';
import { StepSlider } from '../ui/StepSlider';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface SunDatePickerProps {
  date: string;
  onChange: (date: string) => void;
}

/** Month and day, inline: a system date dialog would cover the shadows that the date changes. */
export function SunDatePicker({ date, onChange }: SunDatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const parts = splitCalendarDate(date);
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label={t('sun.month')} style={styles.months}>
        {MONTHS.map((month) => {
          const dateInMonth = joinCalendarDate({ ...parts, month });
          const isSelected = month === parts.month;
          return (
            <PressableScale
              key={month}
              role="radio"
              aria-label={formatDate(dateInMonth, 'LLLL')}
              aria-checked={isSelected}
              onPress={() => onChange(dateInMonth)}
              style={[styles.month, isSelected && styles.selected]}
            >
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
                {formatDate(dateInMonth, 'LLL')}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
      <StepSlider
        label={t('sun.day')}
        value={parts.day}
        valueText={String(parts.day)}
        min={1}
        max={getDaysInMonth(parts)}
        step={1}
        decreaseLabel={t('sun.previousDay')}
        increaseLabel={t('sun.nextDay')}
        onChange={(day) => onChange(joinCalendarDate({ ...parts, day }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: {
    width: '16.66%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.accent },
}));
