import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession } from '../../contexts/ArSessionContext';
import type { MediaInput } from '../../services/projects/projectActions';
import { getCopyName } from '../../services/sync/conflictCopy';
import { haveSameFields } from '../../services/sync/syncState';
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
    // Until the house is drawn, a photo would show an empty plot.
    mutationFn: async () =>
      store.getState().houseStatus === 'loaded' ? (await viewRef.current?.takePhoto())?.uri : null,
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

  /** Undefined keeps the photo of `storedProject`. A copy needs its own, unless the other edit replaced the file. */
  function getPhotoUriToSave(storedProject: Project | undefined, isCopy: boolean): string | null | undefined {
    const { referencePhotoUri } = store.getState();
    if (referencePhotoUri !== savedPhotoUriRef.current) return referencePhotoUri;
    if (!isCopy) return undefined;
    const isPhotoKept = storedProject?.imagePaths.referencePhoto === project?.imagePaths.referencePhoto;
    return isPhotoKept ? referencePhotoUri : null;
  }

  const save = useMutation({
    async mutationFn(details: ProjectDetails) {
      if (!project) fitPlotToHouse(store);
      const { sun, placement, pool, plotHeadingDeg, anchor, referencePhotoUri } = store.getState();
      if (!sun) throw new Error('Saving requires the location of the plot');

      // Sync may have stored another phone's edit since this screen opened. Both edits survive.
      const storedProject = project ? getProject(project.id) : undefined;
      const isCopy =
        project !== null && storedProject !== undefined && !haveSameFields(project, storedProject);
      const savedProject = await saveProject({
        id: isCopy ? undefined : project?.id,
        ...details,
        name: isCopy ? getCopyName(details.name) : details.name,
        ...sun.location,
        ...placement,
        plotHeadingDeg,
        pool,
        model,
        anchor,
        imageUris: {
          thumbnail: thumbnail.data,
          referencePhoto: getPhotoUriToSave(storedProject, isCopy),
        },
      });
      savedPhotoUriRef.current = referencePhotoUri;
      setProject(savedProject);
      await addPendingMedia(savedProject.id);
      markSaved(store);
      if (isCopy) showToast(t('sync.conflict', { name: savedProject.name }), 'info');
      else showToast(t('ar.save.saved'));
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
