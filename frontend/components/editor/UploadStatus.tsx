import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Upload } from '../../hooks/console/useModelUploads';
import { Notice } from '../ui';
import { ProgressCard } from './ProgressCard';

export function UploadStatus({ upload }: { upload: Upload }): ReactElement | null {
  const { t } = useTranslation();
  if (upload.errorMessage !== null) return <Notice tone="danger" message={upload.errorMessage} />;
  return upload.progress === null ? null : (
    <ProgressCard title={t('editor.uploading')} progress={upload.progress} onCancel={upload.cancel} />
  );
}
