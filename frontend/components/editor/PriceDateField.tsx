import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import {
  getDaysInMonth,
  joinCalendarDate,
  splitCalendarDate,
  type CalendarDateParts,
} from '../../utils/calendarDate';
import { MAX_PRICE_AGE_DAYS } from '../../utils/price';
import { getLocalDate } from '../../utils/priceReminder';
import { Button, Field, ListGroup, ListRow, SelectField, Sheet } from '../ui';

const SELECTABLE_YEAR_COUNT = 3;

function createOptions(
  first: number,
  count: number,
  getLabel: (value: number) => string = String,
): { value: number; label: string }[] {
  return Array.from({ length: count }, (_, index) => ({
    value: first + index,
    label: getLabel(first + index),
  }));
}

/** A date up to today. */
export function PriceDateField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (date: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const today = getLocalDate();
  const parts = splitCalendarDate(value ?? today);
  const currentYear = splitCalendarDate(today).year;
  const firstYear = Math.min(parts.year, currentYear - SELECTABLE_YEAR_COUNT + 1);
  const label = t('editor.fields.priceDate');

  function changeParts(changes: Partial<CalendarDateParts>): void {
    const date = joinCalendarDate({ ...parts, ...changes });
    onChange(date > today ? today : date);
  }

  return (
    <Field label={label} hint={t('editor.price.dateHint', { dayCount: MAX_PRICE_AGE_DAYS })}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={value ? formatDate(value, 'PPP') : t('editor.price.chooseDate')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {value !== null && value !== today && (
        <Button
          variant="secondary"
          size="small"
          icon="checkmark"
          label={t('console.models.confirmPrice')}
          onPress={() => onChange(today)}
        />
      )}
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SelectField
          label={t('editor.price.year')}
          options={createOptions(firstYear, currentYear - firstYear + 1)}
          value={parts.year}
          onChange={(year) => changeParts({ year })}
        />
        <SelectField
          label={t('editor.price.month')}
          options={createOptions(1, 12, (month) => formatDate(joinCalendarDate({ ...parts, month }), 'LLLL'))}
          value={parts.month}
          onChange={(month) => changeParts({ month })}
        />
        <SelectField
          label={t('editor.price.day')}
          options={createOptions(1, getDaysInMonth(parts))}
          value={parts.day}
          onChange={(day) => changeParts({ day })}
        />
        <Button
          label={t('common.done')}
          onPress={() => {
            changeParts({});
            setIsOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}
