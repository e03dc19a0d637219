import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogHeader } from '../components/catalog/CatalogHeader';
import { ModelList } from '../components/catalog/ModelList';
import { Button, EmptyState, Screen } from '../components/ui';
import { useModelList } from '../hooks/catalog/useModelList';
import { useOfflineSearch } from '../hooks/catalog/useOfflineSearch';
import { useResultCountText } from '../hooks/catalog/useResultCountText';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import type { ModelSummary } from '../types/catalog';
import { hasActiveFilters, NO_FILTERS, toModelQuery } from '../utils/catalogFilters';

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const typedText = useDebouncedValue(filters.searchText);
  const appliedFilters = { ...filters, searchText: filters.searchText === '' ? '' : typedText };
  const query = toModelQuery(appliedFilters);
  const result = useModelList(query);
  const offlineData = useOfflineSearch(query);
  const listData = result.data ?? offlineData;
  const resultCountText = useResultCountText(listData);
  const listRef = useRef<FlashListRef<ModelSummary>>(null);
  useScrollToTop(listRef);

  const resetButton = hasActiveFilters(appliedFilters) ? (
    <Button variant="secondary" label={t('catalog.resetFilters')} onPress={() => setFilters(NO_FILTERS)} />
  ) : undefined;
  const emptyState = resetButton ? (
    <EmptyState icon="search-outline" title={t('catalog.noMatchTitle')} message={t('catalog.noMatchMessage')}>
      {resetButton}
    </EmptyState>
  ) : (
    <EmptyState icon="home-outline" title={t('catalog.emptyTitle')} message={t('catalog.emptyMessage')}>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void result.refetch()}
      />
    </EmptyState>
  );

  return (
    <Screen isScrollable={false}>
      <ModelList
        ref={listRef}
        result={result}
        models={listData?.models}
        header={<CatalogHeader filters={filters} resultCountText={resultCountText} onChange={setFilters} />}
        emptyState={emptyState}
        errorAction={resetButton}
      />
    </Screen>
  );
}
