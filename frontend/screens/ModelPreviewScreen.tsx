import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FullScreenTour } from '../components/tour/FullScreenTour';
import { ErrorState, Header, Screen, Skeleton } from '../components/ui';
import { useModel } from '../hooks/catalog/useModel';
import { useTour } from '../hooks/tour/useTour';
import type { ScreenProps } from '../navigation/routes';
import { createPreviewSite } from '../scene/tourSite';
import type { ModelDetail } from '../types/catalog';

function ModelTour({ model }: { model: ModelDetail }): ReactElement {
  const { manifest } = model.version;
  const site = useMemo(() => createPreviewSite(manifest), [manifest]);
  const tourResult = useTour(model.version, site);
  return <FullScreenTour {...tourResult} model={model} title={model.name} subtitle={model.company.name} />;
}

export function ModelPreviewScreen({ route }: ScreenProps<'ModelPreview'>): ReactElement {
  const { t } = useTranslation();
  const { data: model, error, refetch } = useModel(route.params.modelId);
  if (model) return <ModelTour model={model} />;
  return (
    <Screen header={<Header title={t('tour.previewTitle')} />}>
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton style={styles.skeleton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 1 } });
