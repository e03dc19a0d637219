import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModel } from '../../hooks/catalog/useModel';
import { isNotFoundError } from '../../services/ApiError';
import type { ModelDetail } from '../../types/catalog';
import { Notice } from '../ui';

/** Says when the catalog no longer lists a project's `savedModel`, or lists another version of it. */
export function ModelChangeNotice({ savedModel }: { savedModel: ModelDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { data: currentModel, error } = useModel(savedModel.id);
  const names = { company: savedModel.company.name, model: savedModel.name };

  if (isNotFoundError(error)) return <Notice tone="warning" message={t('projects.modelRemoved', names)} />;
  if (!currentModel || currentModel.version.id === savedModel.version.id) return null;
  return <Notice message={t('projects.modelReplaced', names)} />;
}
