import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorMutation } from '../../hooks/console/useEditorModel';
import { requestApi } from '../../services/apiClient';
import { confirmAction } from '../../stores/dialogStore';
import { showErrorToast } from '../../utils/showErrorToast';
import { ListGroup, ListRow } from '../ui';
import type { StepProps } from './stepProps';

const ACTION_ICONS = {
  discard: 'arrow-undo-outline',
  archive: 'archive-outline',
  delete: 'trash-outline',
} as const;

type Action = keyof typeof ACTION_ICONS;

export function ModelActions({ model, draft }: Pick<StepProps, 'model' | 'draft'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const path = { id: model.id };
  const mutations = {
    discard: useEditorMutation(() => requestApi('delete', '/company/models/{id}/draft', { path })),
    archive: useEditorMutation(() => requestApi('delete', '/company/models/{id}/publication', { path })),
    delete: useMutation({
      mutationFn: () => requestApi('delete', '/company/models/{id}', { path }),
      onSuccess: () => navigation.goBack(),
      onError: showErrorToast,
    }),
  };
  const isAvailable = {
    discard: model.hasUnpublishedChanges,
    archive: model.status === 'published',
    delete: model.status === 'draft',
  };
  const actions = (Object.keys(ACTION_ICONS) as Action[]).filter((action) => isAvailable[action]);
  if (actions.length === 0) return null;

  async function confirmAndRun(action: Action): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`editor.actions.${action}.title`),
      message: t(`editor.actions.${action}.message`),
      confirmLabel: t(`editor.actions.${action}.label`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (action !== 'archive') draft.resetEdits();
    mutations[action].mutate();
  }

  return (
    <ListGroup>
      {actions.map((action) => (
        <ListRow
          key={action}
          icon={ACTION_ICONS[action]}
          tone={action === 'delete' ? 'danger' : 'neutral'}
          title={t(`editor.actions.${action}.label`)}
          onPress={() => confirmAndRun(action)}
        />
      ))}
    </ListGroup>
  );
}
