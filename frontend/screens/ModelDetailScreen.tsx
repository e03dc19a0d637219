import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FavoriteButton } from '../components/catalog/FavoriteButton';
import { ModelDetailSkeleton } from '../components/modelDetail/ModelDetailSkeleton';
import { ModelFacts } from '../components/modelDetail/ModelFacts';
import { MediaViewSwitch, ModelMedia, type MediaView } from '../components/modelDetail/ModelMedia';
import { ModelUnavailable } from '../components/modelDetail/ModelUnavailable';
import { Button, HeroScreen, OfflineBanner, Row, spacing } from '../components/ui';
import { useModel } from '../hooks/catalog/useModel';
import { useModelPrefetch } from '../hooks/catalog/useModelPrefetch';
import type { ScreenProps } from '../navigation/routes';
import { isNotFoundError } from '../services/ApiError';
import type { ModelDetail } from '../types/catalog';

export function ModelDetailScreen({ route }: ScreenProps<'ModelDetail'>): ReactElement {
  const { modelId } = route.params;
  const { data: model, error, isFetching, refetch } = useModel(modelId);
  // A cached copy hides a failed refetch, but not the model's withdrawal.
  if (model && !isNotFoundError(error)) return <LoadedModel key={model.id} model={model} />;
  if (error && !isFetching)
    return <ModelUnavailable modelId={modelId} error={error} onRetry={() => void refetch()} />;
  return <ModelDetailSkeleton />;
}

function LoadedModel({ model }: { model: ModelDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<MediaView>('photos');
  useModelPrefetch(model);
  const params = { modelId: model.id };
  return (
    <HeroScreen
      title={model.name}
      hero={<ModelMedia model={model} view={view} />}
      trailing={<FavoriteButton model={model} />}
      footer={
        <Row style={styles.actions}>
          <Button
            variant="secondary"
            label={t('modelDetail.requestQuote')}
            onPress={() => navigation.navigate('RequestQuote', params)}
            style={styles.action}
          />
          <Button
            icon="scan"
            label={t('modelDetail.place')}
            onPress={() => navigation.navigate('ArPlacement', params)}
            style={styles.action}
          />
        </Row>
      }
    >
      <MediaViewSwitch value={view} onChange={setView} />
      <OfflineBanner />
      <ModelFacts model={model} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  // Side by side when both labels fit; otherwise the primary action goes on top.
  actions: { flexWrap: 'wrap-reverse' },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
