import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DESCRIPTION_LENGTH } from '../../../backend/src/rules/console';
import { ChipGroup } from '../console/ChipGroup';
import { Field, Notice, TextField } from '../ui';
import { SpecField, SpecFieldRow } from './SpecField';
import type { StepProps } from './stepProps';

const ROOF_TYPES = ['gable', 'hip', 'flat', 'shed'] as const;

export function SpecsStep({ model, draft }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { specs, editSpecs } = draft;
  const roofLabel = t('editor.fields.roofType');
  return (
    <>
      {model.status === 'draft' && model.version && (
        <Notice icon="sparkles" message={t('editor.specs.prefilled')} />
      )}
      <SpecFieldRow draft={draft} names={['areaM2', 'floors']} />
      <SpecFieldRow draft={draft} names={['bedrooms', 'bathrooms']} />
      <Field label={roofLabel}>
        <ChipGroup
          label={roofLabel}
          options={ROOF_TYPES.map((value) => ({ value, label: t(`modelDetail.roofTypes.${value}`) }))}
          value={specs.roofType}
          onChange={(roofType) => editSpecs({ roofType })}
        />
      </Field>
      <SpecField draft={draft} name="eaveDepthM" hint={t('editor.specs.eaveHint')} />
      <TextField
        label={t('editor.fields.description')}
        hint={t('editor.specs.descriptionHint')}
        value={specs.description}
        onChangeText={(description) => editSpecs({ description })}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}
