import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useArAccess } from '../../hooks/ar/useArAccess';
import { useProjects } from '../../stores/projectStore';
import type { ModelDetail } from '../../types/catalog';
import { Button, type ButtonProps, ListGroup, ListRow } from '../ui';
import { ArAccessScreen } from './ArAccessScreen';
import { ArLoadingScreen } from './ArLoadingScreen';

const STEPS = [
  { key: 'scan', icon: 'phone-portrait-outline' },
  { key: 'place', icon: 'home-outline' },
  { key: 'explore', icon: 'sunny-outline' },
] as const;

interface ArAccessGateProps {
  model: ModelDetail;
  projectId: string | undefined;
  children: ReactNode;
}

/** The remote tour of this project, else of one with this model, else of the latest; else the 3D preview. */
function AlternativeButton({
  model: { id: modelId },
  projectId,
  variant,
}: Omit<ArAccessGateProps, 'children'> & Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projects = useProjects();
  const tourProjectId =
    projectId ?? (projects.find(({ model }) => model.id === modelId) ?? projects.at(0))?.id;

  return tourProjectId === undefined ? (
    <Button
      label={t('ar.access.preview')}
      icon="cube-outline"
      variant={variant}
      onPress={() => navigation.navigate('ModelPreview', { modelId })}
    />
  ) : (
    <Button
      label={t('ar.access.remoteTour')}
      icon="walk"
      variant={variant}
      onPress={() => navigation.navigate('RemoteTour', { projectId: tourProjectId })}
    />
  );
}

/** Renders `children` once the phone supports AR and the camera is allowed. */
export function ArAccessGate({ children, ...target }: ArAccessGateProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestCamera, retry } = useArAccess();
  if (status === 'granted') return children;
  if (status === 'checking') return <ArLoadingScreen />;

  const actionsByStatus = {
    undetermined: <Button label={t('common.continue')} icon="camera" onPress={requestCamera} />,
    denied: (
      <>
        <Button
          label={t('common.openSettings')}
          icon="settings-outline"
          onPress={() => void Linking.openSettings()}
        />
        <AlternativeButton {...target} variant="secondary" />
      </>
    ),
    unsupported: <AlternativeButton {...target} variant="primary" />,
    checkFailed: (
      <>
        <Button label={t('common.retry')} icon="refresh" onPress={retry} />
        <AlternativeButton {...target} variant="secondary" />
      </>
    ),
  };
  const textKey = status === 'undetermined' ? 'intro' : status;
  return (
    <ArAccessScreen
      model={target.model}
      title={t(`ar.access.${textKey}Title`)}
      message={t(`ar.access.${textKey}Message`)}
      actions={actionsByStatus[status]}
    >
      {status === 'undetermined' && (
        <ListGroup>
          {STEPS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`ar.access.steps.${key}.title`)}
              subtitle={t(`ar.access.steps.${key}.message`)}
            />
          ))}
        </ListGroup>
      )}
    </ArAccessScreen>
  );
}
