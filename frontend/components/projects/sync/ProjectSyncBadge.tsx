import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../../hooks/projects/useSyncStatus';
import type { Project } from '../../../types/project';
import { Badge } from '../../ui';

/** For a project's picture. Empty while there is nothing to send or fix. */
export function ProjectSyncBadge({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const { state } = useSyncStatus(project);
  if (state === 'synced' || state === 'localOnly') return null;
  if (state === 'rejected')
    return <Badge tone="danger" icon="alert-circle" label={t('sync.states.rejected.title')} />;
  const label = t(state === 'syncing' ? 'sync.states.syncing.title' : 'sync.states.waiting.title');
  return <Badge tone="overlay" icon={state === 'syncing' ? 'sync' : 'time'} label={label} />;
}
