import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_UPLOAD_BYTES } from '../../../backend/src/rules/modelImport';
import { useEditorModel } from '../../hooks/console/useEditorModel';
import { requestApi } from '../../services/apiClient';
import { showErrorToast } from '../../utils/showErrorToast';
import { AppText, ListGroup, ListRow } from '../ui';
import type { StepProps } from './stepProps';
import { UploadLinkSheet } from './UploadLinkSheet';

interface FileSourcesProps extends Pick<StepProps, 'model' | 'draft'> {
  /** Hides the options during an upload or import; an open link still accepts a file afterwards. */
  isBusy: boolean;
  onPickFile: () => void;
}

export function FileSources({ model, draft, isBusy, onPickFile }: FileSourcesProps): ReactElement {
  const { t } = useTranslation();
  const [importIdAtOpening, setImportIdAtOpening] = useState<string | null>();
  const importId = model.latestImport?.id ?? null;
  const link = useMutation({
    async mutationFn() {
      await draft.saveSpecs();
      return requestApi('post', '/company/models/{id}/upload-link', { path: { id: model.id } });
    },
    onSuccess: () => setImportIdAtOpening(importId),
    onError: showErrorToast,
  });
  useEditorModel(model.id, { isAwaitingUpload: link.isSuccess });

  return (
    <>
      {!isBusy && (
        <>
          <ListGroup title={t(model.version ? 'editor.file.replace' : 'editor.file.add')}>
            <ListRow
              icon="laptop-outline"
              title={t('editor.file.fromComputer')}
              subtitle={t('editor.file.fromComputerHint')}
              onPress={() => !link.isPending && link.mutate()}
            />
            <ListRow icon="folder-open-outline" title={t('editor.file.fromPhone')} onPress={onPickFile} />
          </ListGroup>
          <AppText variant="caption" color="textSecondary">
            {t('editor.file.formats', { limitMb: MAX_UPLOAD_BYTES / 1e6 })}
          </AppText>
        </>
      )}
      {/* A new import means that the file has arrived, which closes the sheet. */}
      {link.data && (
        <UploadLinkSheet
          link={link.data}
          isOpen={importIdAtOpening === importId}
          onClose={() => setImportIdAtOpening(undefined)}
        />
      )}
    </>
  );
}
