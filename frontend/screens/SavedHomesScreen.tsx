import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ModelList } from '../components/catalog/ModelList';
import { Button, EmptyState, Header, OfflineBanner, Screen, spacing } from '../components/ui';
import { useModelList } from '../hooks/catalog/useModelList';
import type { ScreenProps } from '../navigation/routes';
import { useFavoritesStore } from '../stores/favoritesStore';

/** The most ids that `GET /models` accepts. Older favourites keep the price and date they were saved with. */
const MAX_REFRESHED_COUNT = 200;

export function SavedHomesScreen({ navigation }: ScreenProps<'SavedHomes'>): ReactElement {
  const { t } = useTranslation();
  const favorites = useFavoritesStore((state) => state.models);
  const ids = favorites.slice(0, MAX_REFRESHED_COUNT).map(({ id }) => id);
  const result = useModelList({ ids: ids.join(',') }, ids.length > 0);
  const models = favorites.map(
    (favorite) => result.data?.models.find(({ id }) => id === favorite.id) ?? favorite,
  );
  return (
    <Screen isScrollable={false} header={<Header title={t('catalog.saved.title')} />}>
      <ModelList
        result={result}
        models={models}
        header={<OfflineBanner style={styles.banner} />}
        emptyState={
          <EmptyState
            hasPictures
            icon="heart"
            title={t('catalog.saved.emptyTitle')}
            message={t('catalog.saved.emptyMessage')}
          >
            <Button
              label={t('catalog.browse')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Catalog' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg, marginBottom: spacing.lg } });
