import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LengthUnit } from '../../types/console';
import { ChipGroup } from '../console/ChipGroup';
import { Field } from '../ui';

const UNITS: LengthUnit[] = ['m', 'cm', 'mm', 'in', 'ft'];

export function UnitField(props: {
  value: LengthUnit | null;
  onChange: (unit: LengthUnit) => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('editor.adjust.unit');
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={UNITS.map((value) => ({ value, label: t(`importMessages.units.${value}`) }))}
        {...props}
      />
    </Field>
  );
}
