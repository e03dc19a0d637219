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
  onOpenChange: (isOpen: boolean) => void;
  onDeleted?: () => void;
}

/** Rename and delete. */
export function ProjectOptionsSheet({
  project,
  isOpen,
  onOpenChange,
  onDeleted,
}: ProjectOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateProject, deleteProject } = useProjectActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const [draft, setDraft] = useState<ProjectDetails | null>(null);
  const rename = useMutation({
    mutationFn: (details: ProjectDetails) => updateProject(project.id, details),
    onSuccess() {
      closeSheet();
      showToast(t('projects.renamed'));
    },
  });

  function closeSheet(): void {
    onOpenChange(false);
    setIsRenaming(false);
    setDraft(null);
    rename.reset();
  }

  // A swipe has already dismissed the sheet, so "Keep editing" opens it again with the draft.
  async function confirmClosing(): Promise<void> {
    if (!draft) return closeSheet();
    onOpenChange(false);
    const isDiscarded = await confirmAction({
      title: t('projects.discardTitle'),
      message: t('projects.discardMessage'),
      confirmLabel: t('projects.discard'),
      cancelLabel: t('projects.keepEditing'),
      isDestructive: true,
    });
    if (isDiscarded) closeSheet();
    else onOpenChange(true);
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
    <Sheet
      title={isRenaming ? t('projects.rename') : name}
      isOpen={isOpen}
      onClose={() => void confirmClosing()}
    >
      {isRenaming ? (
        <SaveProjectForm
          onDraftChange={setDraft}
          defaultValues={draft ?? { name, plotLabel, plotWidthM, plotDepthM }}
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
            trailing={false}
            title={t('projects.delete')}
            onPress={() => void confirmDeletion()}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
