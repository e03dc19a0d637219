import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GROUND_LEVEL_RANGE } from '../../../backend/src/rules/console';
import { useReimport } from '../../hooks/console/useReimport';
import type { ModelManifest } from '../../types/catalog';
import { FACADES, getAdjustments, getCurrentSettings } from '../../utils/modelAdjustments';
import { ChipGroup } from '../console/ChipGroup';
import { Button, Checkbox, Field, ListGroup, ListRow, Notice, NumberField, Sheet } from '../ui';
import type { StepProps } from './stepProps';
import { UnitField } from './UnitField';

export function AdjustmentRow({
  model,
  draft,
  manifest,
}: Pick<StepProps, 'model' | 'draft'> & { manifest: ModelManifest }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [settings, setSettings] = useState(() => getCurrentSettings(manifest));
  const reimport = useReimport(model, draft.saveSpecs);
  const adjustments = getAdjustments(manifest, settings);
  const isTerraceLost =
    'terracePolygon' in adjustments && Boolean(model.latestImport?.options.terracePolygon);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="options-outline"
          title={t('editor.adjust.title')}
          subtitle={model.latestImport?.fileName}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet title={t('editor.adjust.sheetTitle')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <UnitField value={settings.unit} onChange={(unit) => setSettings({ ...settings, unit })} />
        <Field label={t('editor.adjust.front')} hint={t('editor.adjust.frontHint')}>
          <ChipGroup
            label={t('editor.adjust.front')}
            options={FACADES.map((value) => ({ value, label: t(`editor.facades.${value}`) }))}
            value={settings.entranceFacade}
            onChange={(entranceFacade) => setSettings({ ...settings, entranceFacade })}
          />
        </Field>
        <NumberField
          label={t('editor.adjust.groundLevel')}
          hint={t('editor.adjust.groundLevelHint')}
          suffix="m"
          range={GROUND_LEVEL_RANGE}
          value={settings.groundLevelM}
          onChange={(groundLevelM) => setSettings({ ...settings, groundLevelM })}
        />
        <Checkbox
          label={t('editor.adjust.lyingDown')}
          isChecked={settings.isLyingDown}
          onChange={(isLyingDown) => setSettings({ ...settings, isLyingDown })}
        />
        {isTerraceLost && <Notice tone="warning" message={t('editor.adjust.terraceLost')} />}
        <Button
          label={t('editor.adjust.apply')}
          isDisabled={Object.keys(adjustments).length === 0 || Number.isNaN(settings.groundLevelM)}
          onPress={() => {
            setIsOpen(false);
            reimport.mutate(adjustments);
          }}
        />
      </Sheet>
    </>
  );
}
