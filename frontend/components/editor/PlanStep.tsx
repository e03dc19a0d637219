import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorMutation } from '../../hooks/console/useEditorModel';
import { requestApi } from '../../services/apiClient';
import { isImportRunning } from '../../utils/editorSteps';
import { getPlanLabel } from '../../utils/getPlanLabel';
import { ChipGroup } from '../console/ChipGroup';
import { PrivateImage } from '../console/PrivateImage';
import { Button, createThemedStyles, ListGroup, ListRow, Notice, radii } from '../ui';
import { ImportStatus } from './ImportStatus';
import type { StepProps } from './stepProps';
import { UploadStatus } from './UploadStatus';

export function PlanStep({ model, draft, uploads }: StepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [floorIndex, setFloorIndex] = useState(0);
  const removePlan = useEditorMutation(() =>
    requestApi('delete', '/company/models/{id}/plan', { path: { id: model.id } }),
  );
  const { version, planImage } = model;
  const planUrls = planImage ? [planImage.url] : (version?.planImageUrls ?? []);

  return (
    <>
      <ImportStatus model={model} draft={draft} />
      <UploadStatus upload={uploads.plan} />
      {version && planUrls.length > 1 && (
        <ChipGroup
          label={t('editor.plan.floor')}
          options={planUrls.map((_url, value) => ({ value, label: getPlanLabel(version.manifest, value) }))}
          value={floorIndex}
          onChange={setFloorIndex}
        />
      )}
      {planUrls.length > 0 && (
        <PrivateImage
          url={planUrls[floorIndex] ?? planUrls[0]}
          contentFit="contain"
          label={t('editor.steps.plan.title')}
          style={styles.plan}
        />
      )}
      {!version && !isImportRunning(model) && <Notice message={t('editor.plan.needsFile')} />}
      <ListGroup>
        {version && model.latestImport?.status === 'succeeded' && (
          <ListRow
            icon="sunny-outline"
            title={t('editor.terrace.title')}
            subtitle={t('editor.plan.terraceHint')}
            value={t(version.manifest.terracePolygon ? 'editor.plan.terraceMarked' : 'editor.plan.noTerrace')}
            onPress={() => navigation.navigate('TerraceEditor', { modelId: model.id })}
          />
        )}
        <ListRow
          icon="image-outline"
          title={t(planImage ? 'editor.plan.replace' : 'editor.plan.upload')}
          subtitle={t('editor.plan.uploadHint')}
          onPress={uploads.plan.start}
        />
      </ListGroup>
      {planImage && (
        <Button
          variant="neutral"
          size="small"
          label={t('editor.plan.useGenerated')}
          isLoading={removePlan.isPending}
          onPress={removePlan.mutate}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plan: { aspectRatio: 1.2, borderRadius: radii.lg, backgroundColor: colors.planBackground },
}));
