import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isNotFoundError } from '../../services/ApiError';
import { removeFavorite, useIsFavorite } from '../../stores/favoritesStore';
import { Button, EmptyState, ErrorState, Header, Screen } from '../ui';

interface ModelUnavailableProps {
  modelId: string;
  error: Error;
  onRetry: () => void;
}

export function ModelUnavailable({ modelId, error, onRetry }: ModelUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFavorite = useIsFavorite(modelId);
  return (
    <Screen header={<Header title="" />}>
      {isNotFoundError(error) ? (
        <EmptyState
          icon="home-outline"
          tone="neutral"
          title={t('modelDetail.notFoundTitle')}
          message={t('modelDetail.notFoundMessage')}
        >
          <Button
            label={t('catalog.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' }, { pop: true })}
          />
          {isFavorite && (
            <Button
              variant="plain"
              label={t('modelDetail.removeFavorite')}
              onPress={() => removeFavorite(modelId)}
            />
          )}
        </EmptyState>
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
