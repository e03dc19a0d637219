import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRangeReversed } from '../../utils/catalogFilters';
import { Row } from '../ui';
import { NumberField } from '../ui/NumberField';

/** The limits of `GET /models`. */
const VALUE_RANGE = { min: 0, max: 1e12 };

interface RangeFieldsProps {
  minLabel: string;
  maxLabel: string;
  suffix?: string;
  min: number | null;
  max: number | null;
  onChange: (min: number | null, max: number | null) => void;
}

export function RangeFields({
  minLabel,
  maxLabel,
  suffix,
  min,
  max,
  onChange,
}: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fieldProps = {
    suffix,
    range: VALUE_RANGE,
    placeholder: t('catalog.filters.noLimit'),
    containerStyle: styles.field,
  };
  return (
    <Row gap="md" style={styles.row}>
      <NumberField {...fieldProps} label={minLabel} value={min} onChange={(value) => onChange(value, max)} />
      <NumberField
        {...fieldProps}
        label={maxLabel}
        value={max}
        error={isRangeReversed(min, max) ? t('catalog.filters.reversedRange') : undefined}
        onChange={(value) => onChange(min, value)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, field: { flex: 1 } });
