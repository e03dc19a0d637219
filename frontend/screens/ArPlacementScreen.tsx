import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArAccessGate } from '../components/ar/ArAccessGate';
import { ArLoadingScreen } from '../components/ar/ArLoadingScreen';
import { ArWorkspace } from '../components/ar/ArWorkspace';
import { MissingProjectScreen } from '../components/projects/MissingProjectScreen';
import { ErrorState, Header, Screen } from '../components/ui';
import { useModel } from '../hooks/catalog/useModel';
import { useFileUri } from '../hooks/useFileUri';
import type { ScreenProps } from '../navigation/routes';
import { useProject, useProjectStore } from '../stores/projectStore';

function NewPlacement({ modelId }: { modelId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: model, error, refetch } = useModel(modelId);

  if (model) {
    return (
      <ArAccessGate model={model} projectId={undefined}>
        <ArWorkspace model={model} project={null} referencePhotoUri={null} />
      </ArAccessGate>
    );
  }
  if (!error) return <ArLoadingScreen />;
  return (
    <Screen header={<Header title={t('ar.title')} />}>
      <ErrorState error={error} onRetry={() => void refetch()} />
    </Screen>
  );
}

function SavedPlacement({ projectId }: { projectId: string }): ReactElement {
  // A snapshot, so that a change from another device cannot end the session.
  const [project] = useState(useProject(projectId));
  const photoPath = project?.imagePaths.referencePhoto;
  const photoUri = useFileUri(photoPath);

  if (!project) return <MissingProjectScreen />;
  if (photoPath && photoUri === undefined) return <ArLoadingScreen />;
  return (
    <ArAccessGate model={project.model} projectId={projectId}>
      <ArWorkspace model={project.model} project={project} referencePhotoUri={photoUri ?? null} />
    </ArAccessGate>
  );
}

export function ArPlacementScreen({ route: { params } }: ScreenProps<'ArPlacement'>): ReactElement {
  const isLoadingProjects = useProjectStore(({ status }) => status === 'loading');

  if ('modelId' in params) return <NewPlacement key={params.modelId} modelId={params.modelId} />;
  return isLoadingProjects ? (
    <ArLoadingScreen />
  ) : (
    <SavedPlacement key={params.projectId} projectId={params.projectId} />
  );
}
