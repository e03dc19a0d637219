import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorMutation } from '../../hooks/console/useEditorModel';
import { useReimport } from '../../hooks/console/useReimport';
import { useFormatters } from '../../hooks/useFormatters';
import { requestApi } from '../../services/apiClient';
import { describeFailure } from '../../utils/describeImportNotice';
import { Button, Notice } from '../ui';
import { ProgressCard } from './ProgressCard';
import type { StepProps } from './stepProps';
import { UnitField } from './UnitField';

const SIZE_ERROR_CODES = ['unitUnknown', 'noUnitMatches', 'implausibleSize'];

/** The progress of a running import, or the cause of a failed one with the ways forward. */
export function ImportStatus({ model, draft }: Pick<StepProps, 'model' | 'draft'>): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const reimport = useReimport(model, draft.saveSpecs);
  const dismiss = useEditorMutation(() =>
    requestApi('delete', '/company/models/{id}/import', { path: { id: model.id } }),
  );
  const { latestImport } = model;
  if (!latestImport || latestImport.status === 'succeeded') return null;

  const { error, status, step, progress, fileName } = latestImport;
  if (!error) {
    return (
      <ProgressCard
        title={t(`importMessages.steps.${status === 'queued' ? status : (step ?? 'reading')}`)}
        message={t('editor.file.importHint')}
        progress={progress}
        onCancel={dismiss.mutate}
      />
    );
  }
  const isSizeError = SIZE_ERROR_CODES.includes(error.code);
  return (
    <>
      <Notice
        tone="danger"
        title={t('editor.file.failed', { fileName })}
        message={describeFailure(error, formatters)}
      />
      {isSizeError && <UnitField value={null} onChange={(unit) => reimport.mutate({ unit })} />}
      {(isSizeError || error.code === 'internalError') && (
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t(isSizeError ? 'editor.file.retryWithSize' : 'common.retry')}
          isLoading={reimport.isPending}
          onPress={() => reimport.mutate(isSizeError ? { unit: undefined } : {})}
        />
      )}
      {model.version && (
        <Button
          variant="neutral"
          size="small"
          label={t('editor.file.keepPrevious')}
          isLoading={dismiss.isPending}
          onPress={dismiss.mutate}
        />
      )}
    </>
  );
}
