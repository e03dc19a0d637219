import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPEC_RANGES } from '../../../backend/src/rules/console';
import type { DraftSpecs } from '../../hooks/console/useDraftSpecs';
import { NumberField, Row, type NumberFieldProps } from '../ui';

type SpecName = keyof typeof SPEC_RANGES;

const UNITS: Partial<Record<SpecName, string>> = {
  areaM2: 'm²',
  footprintWidthM: 'm',
  footprintDepthM: 'm',
  eaveDepthM: 'm',
};

export function SpecField({
  draft,
  name,
  ...fieldProps
}: { draft: DraftSpecs; name: SpecName } & Partial<NumberFieldProps>): ReactElement {
  const { t } = useTranslation();
  const value = draft.specs[name];
  return (
    <NumberField
      label={t(`editor.fields.${name}`)}
      suffix={UNITS[name]}
      range={SPEC_RANGES[name]}
      value={value}
      onChange={(nextValue) => draft.editSpecs({ [name]: nextValue })}
      {...fieldProps}
    />
  );
}

export function SpecFieldRow({ draft, names }: { draft: DraftSpecs; names: SpecName[] }): ReactElement {
  return (
    <Row gap="md" style={styles.row}>
      {names.map((name) => (
        <SpecField key={name} draft={draft} name={name} containerStyle={styles.field} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, field: { flex: 1 } });
