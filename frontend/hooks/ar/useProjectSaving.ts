import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession } from '../../contexts/ArSessionContext';
import type { MediaInput } from '../../services/projects/projectActions';
import { beginSaving, fitPlotToHouse, markSaved } from '../../stores/ar/savingActions';
import { getProject } from '../../stores/projectStore';
import { showToast } from '../../stores/toastStore';
import type { ModelDetail } from '../../types/catalog';
import type { Project, ProjectDetails } from '../../types/project';
import { useProjectActions } from '../projects/useProjectActions';

export interface ProjectSaving {
  /** Null until the first save. */
  project: Project | null;
  /** Takes the thumbnail and opens the first step that the project still needs. */
  beginSave: () => void;
  save: UseMutationResult<void, Error, ProjectDetails>;
  attachMedia: (media: MediaInput) => Promise<void>;
}

export function useProjectSaving(model: ModelDetail, initialProject: Project | null): ProjectSaving {
  const { t } = useTranslation();
  const { store, viewRef } = useArSession();
  const { saveProject, addMedia } = useProjectActions();
  const [project, setProject] = useState(initialProject);
  const savedPhotoUriRef = useRef(store.getState().referencePhotoUri);
  const pendingMediaRef = useRef<MediaInput[]>([]);

  const thumbnail = useMutation({
    mutationFn: async () => (await viewRef.current?.takePhoto())?.uri,
    // Also after a failure: without a thumbnail, the project's card shows the model's cover picture.
    onSettled: () => beginSaving(store),
  });

  function beginSave(): void {
    if (!thumbnail.isPending) thumbnail.mutate();
  }

  async function addPendingMedia(projectId: string): Promise<void> {
    while (pendingMediaRef.current.length > 0) {
      await addMedia(projectId, pendingMediaRef.current[0]);
      pendingMediaRef.current.shift();
    }
  }

  const save = useMutation({
    async mutationFn(details: ProjectDetails) {
      if (!project) fitPlotToHouse(store);
      const { sun, placement, pool, plotHeadingDeg, anchor, referencePhotoUri } = store.getState();
      if (!sun) throw new Error('Saving requires the location of the plot');

      const savedProject = await saveProject({
        id: project?.id,
        ...details,
        ...sun.location,
        ...placement,
        plotHeadingDeg,
        pool,
        model,
        anchor,
        imageUris: {
          thumbnail: thumbnail.data,
          referencePhoto: referencePhotoUri === savedPhotoUriRef.current ? undefined : referencePhotoUri,
        },
      });
      savedPhotoUriRef.current = referencePhotoUri;
      setProject(savedProject);
      await addPendingMedia(savedProject.id);
      markSaved(store);
      showToast(t('ar.save.saved'));
    },
  });

  async function attachMedia(media: MediaInput): Promise<void> {
    if (project && getProject(project.id)) {
      await addMedia(project.id, media);
      showToast(t('capture.attached'));
    } else {
      pendingMediaRef.current.push(media);
      store.setState({ hasUnsavedChanges: true });
      showToast(t('capture.attachedOnSave'), 'info');
    }
  }

  return { project, beginSave, save, attachMedia };
}
