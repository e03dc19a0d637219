import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { QuoteFormValues } from '../../services/quotes/quoteForm';
import { getFieldError } from '../../utils/accountFields';
import { Row, SelectField } from '../ui';

const YEAR_COUNT = 6;

export function StartMonthField({ control }: { control: Control<QuoteFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'startMonth' });
  const [year, month] = field.value.split('-');

  const monthOptions = Array.from({ length: 12 }, (_item, monthIndex) => {
    const date = new Date(2000, monthIndex);
    const name = formatDate(date, 'LLLL');
    return { value: formatDate(date, 'MM'), label: name[0].toUpperCase() + name.slice(1) };
  });
  const yearOptions = Array.from({ length: YEAR_COUNT }, (_item, index) => {
    const value = String(new Date().getFullYear() + index);
    return { value, label: value };
  });

  return (
    <Row gap="md" style={styles.row}>
      <SelectField
        label={t('quotes.form.startMonth')}
        options={monthOptions}
        value={month}
        onChange={(newMonth) => field.onChange(`${year}-${newMonth}`)}
        error={getFieldError(fieldState.error)}
        containerStyle={styles.month}
      />
      <SelectField
        label={t('quotes.form.startYear')}
        options={yearOptions}
        value={year}
        onChange={(newYear) => field.onChange(`${newYear}-${month}`)}
        containerStyle={styles.year}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  month: { flex: 3 },
  year: { flex: 2 },
});
