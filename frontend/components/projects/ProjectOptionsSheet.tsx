import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectActions } from '../../hooks/projects/useProjectActions';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import type { Project, ProjectDetails } from '../../types/project';
import { ListGroup, ListRow, Sheet } from '../ui';
import { SaveProjectForm } from './SaveProjectForm';

interface ProjectOptionsSheetProps {
  project: Project;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Rename and delete. */
export function ProjectOptionsSheet({
  project,
  isOpen,
  onClose,
  onDeleted,
}: ProjectOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateProject, deleteProject } = useProjectActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useMutation({
    mutationFn: (details: ProjectDetails) => updateProject(project.id, details),
    onSuccess() {
      closeSheet();
      showToast(t('projects.renamed'));
    },
  });

  function closeSheet(): void {
    onClose();
    setIsRenaming(false);
    rename.reset();
  }

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    const isConfirmed = await confirmAction({
      title: t('projects.deleteTitle', { name: project.name }),
      message: t('projects.deleteMessage', { count: project.media.length }),
      confirmLabel: t('projects.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteProject(project.id);
      showToast(t('projects.deleted'));
      onDeleted?.();
    } catch {
      showToast(t('projects.deleteFailed'), 'error');
    }
  }

  const { name, plotLabel, plotWidthM, plotDepthM } = project;
  return (
    <Sheet title={isRenaming ? t('projects.rename') : name} isOpen={isOpen} onClose={closeSheet}>
      {isRenaming ? (
        <SaveProjectForm
          defaultValues={{ name, plotLabel, plotWidthM, plotDepthM }}
          submitLabel={t('common.save')}
          isSaving={rename.isPending}
          hasFailed={rename.isError}
          onSubmit={rename.mutate}
        />
      ) : (
        <ListGroup>
          <ListRow
            icon="pencil"
            title={t('projects.rename')}
            subtitle={t('projects.renameHint')}
            onPress={() => setIsRenaming(true)}
          />
          <ListRow
            icon="trash"
            tone="danger"
            title={t('projects.delete')}
            onPress={() => void confirmDeletion()}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
