import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../../hooks/projects/useSyncStatus';
import { retryProjectSync } from '../../../services/sync/startProjectSync';
import type { Project } from '../../../types/project';
import { getErrorCodeMessage } from '../../../utils/getErrorMessage';
import { showErrorToast } from '../../../utils/showErrorToast';
import { Button, ListGroup, ListRow, Notice, spacing } from '../../ui';

const ICON_BY_STATE = {
  localOnly: 'phone-portrait',
  needsSignIn: 'log-in',
  waiting: 'time',
  syncing: 'sync',
  synced: 'cloud-done',
} as const;

export function ProjectSyncStatus({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus(project);

  if (status.state === 'rejected') {
    const reason = getErrorCodeMessage(status.code);
    const retrySync = (): void => void retryProjectSync(status.accountId, project.id).catch(showErrorToast);
    return (
      <Notice
        tone="danger"
        title={t('sync.states.rejected.title')}
        message={`${reason} ${t('sync.states.rejected.message')}`}
      >
        <Button
          label={t('common.retry')}
          variant="secondary"
          size="small"
          onPress={retrySync}
          style={styles.retry}
        />
      </Notice>
    );
  }

  const { state } = status;
  const canSignIn = state === 'localOnly' || state === 'needsSignIn';
  return (
    <ListGroup>
      <ListRow
        icon={ICON_BY_STATE[state]}
        title={t(`sync.states.${state}.title`)}
        subtitle={t(`sync.states.${state}.message`)}
        onPress={canSignIn ? () => navigation.navigate('SignIn') : undefined}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start', marginTop: spacing.sm } });
