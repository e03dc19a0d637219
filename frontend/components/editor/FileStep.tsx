import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_MODEL_NAME_LENGTH } from '../../../backend/src/rules/console';
import { isImportRunning } from '../../utils/editorSteps';
import { HouseViewer } from '../tour/HouseViewer';
import { AppText, radii, spacing, TextField } from '../ui';
import { AdjustmentRow } from './AdjustmentRow';
import { FileSources } from './FileSources';
import { ImportFindings } from './ImportFindings';
import { ImportStatus } from './ImportStatus';
import { ScaleVerdict, SizeComparison } from './ScaleCheck';
import { SpecFieldRow } from './SpecField';
import type { StepProps } from './stepProps';
import { UploadStatus } from './UploadStatus';

export function FileStep({ model, draft, uploads }: StepProps): ReactElement {
  const { t } = useTranslation();
  const isBusy = uploads.file.progress !== null || isImportRunning(model);
  const { version, latestImport } = model;
  return (
    <>
      <TextField
        label={t('editor.fields.name')}
        value={draft.specs.name}
        onChangeText={(name) => draft.editSpecs({ name })}
        autoCapitalize="words"
        maxLength={MAX_MODEL_NAME_LENGTH}
      />
      <SpecFieldRow draft={draft} names={['footprintWidthM', 'footprintDepthM']} />
      {(!version || model.problems.some((problem) => problem.startsWith('footprint'))) && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('editor.file.footprintHint')}
        </AppText>
      )}
      <UploadStatus upload={uploads.file} />
      <ImportStatus model={model} draft={draft} />
      {version && !isBusy && (
        <>
          <ScaleVerdict specs={draft.specs} manifest={version.manifest} />
          <HouseViewer key={version.id} version={version} hasScaleFigure style={styles.viewer} />
          <SizeComparison specs={draft.specs} manifest={version.manifest} />
          <ImportFindings manifest={version.manifest} />
          {latestImport?.status === 'succeeded' && (
            <AdjustmentRow key={latestImport.id} model={model} draft={draft} manifest={version.manifest} />
          )}
        </>
      )}
      <FileSources model={model} draft={draft} isBusy={isBusy} onPickFile={uploads.file.start} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.sm },
  viewer: { height: 260, borderRadius: radii.lg, overflow: 'hidden' },
});
