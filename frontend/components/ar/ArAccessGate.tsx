import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useArAccess } from '../../hooks/ar/useArAccess';
import { useProjects } from '../../stores/projectStore';
import { Button, type ButtonProps, EmptyState, Header, Screen } from '../ui';
import { ArLoadingScreen } from './ArLoadingScreen';

interface ArAccessGateProps {
  modelId: string;
  projectId: string | undefined;
  children: ReactNode;
}

/** The remote tour of this project, else of one with this model, else of the latest; else the 3D preview. */
function AlternativeButton({
  modelId,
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

  return (
    <Screen header={<Header title={t('ar.title')} />}>
      {status === 'undetermined' && (
        <EmptyState icon="camera" title={t('ar.access.introTitle')} message={t('ar.access.introMessage')}>
          <Button label={t('common.continue')} onPress={requestCamera} />
        </EmptyState>
      )}
      {status === 'denied' && (
        <EmptyState
          icon="videocam-off"
          tone="warning"
          title={t('ar.access.deniedTitle')}
          message={t('ar.access.deniedMessage')}
        >
          <Button
            label={t('common.openSettings')}
            icon="settings-outline"
            onPress={() => void Linking.openSettings()}
          />
          <AlternativeButton {...target} variant="secondary" />
        </EmptyState>
      )}
      {status === 'unsupported' && (
        <EmptyState
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('ar.access.unsupportedTitle')}
          message={t('ar.access.unsupportedMessage')}
        >
          <AlternativeButton {...target} variant="primary" />
        </EmptyState>
      )}
      {status === 'checkFailed' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title={t('ar.access.checkFailedTitle')}
          message={t('ar.access.checkFailedMessage')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={retry} />
          <AlternativeButton {...target} variant="secondary" />
        </EmptyState>
      )}
    </Screen>
  );
}
