import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ConsoleModelCard } from '../components/console/ConsoleModelCard';
import { ConsoleOfflineBanner } from '../components/console/ConsoleOfflineBanner';
import { QueryScreen } from '../components/console/QueryScreen';
import { FilterBar } from '../components/console/ChipGroup';
import { Button, EmptyState, Header, Screen } from '../components/ui';
import { useCompanyModels, useInboxSummary } from '../hooks/console/useCompanyData';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { ScreenProps } from '../navigation/routes';
import { requestApi } from '../services/apiClient';
import { showErrorToast } from '../utils/showErrorToast';

const FILTERS = ['all', 'published', 'draft', 'archived'] as const;

export function ConsoleModelsScreen({ navigation }: ScreenProps<'ConsoleModels'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useCompanyModels();
  const refreshProps = usePullToRefresh(query.refetch);
  const requestCounts = useInboxSummary().data?.requestCounts ?? [];
  const create = useMutation({
    mutationFn: () => requestApi('post', '/company/models', {}),
    onSuccess: ({ id }) => navigation.navigate('ModelEditor', { modelId: id }),
    onError: showErrorToast,
  });
  const visibleModels = query.data?.filter(({ status }) => filter === 'all' || status === filter) ?? [];

  return (
    <QueryScreen title={t('console.models.title')} query={query} skeletonHeights={[40, 160, 160, 160]}>
      {(models) => (
        <Screen
          header={<Header title={t('console.models.title')} />}
          refreshControl={<RefreshControl {...refreshProps} />}
          footer={
            <Button
              icon="add"
              label={t('console.models.add')}
              isLoading={create.isPending}
              onPress={create.mutate}
            />
          }
        >
          <ConsoleOfflineBanner />
          {models.length > 0 && (
            <FilterBar
              label={t('console.status')}
              options={FILTERS.map((value) => ({ value, label: t(`console.models.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          )}
          {visibleModels.map((model) => (
            <ConsoleModelCard
              key={model.id}
              model={model}
              requestCount={requestCounts.find(({ modelId }) => modelId === model.id)?.requestCount ?? 0}
            />
          ))}
          {visibleModels.length === 0 && (
            <EmptyState
              hasPictures={models.length === 0}
              icon="home-outline"
              title={t(models.length === 0 ? 'console.models.emptyTitle' : 'console.models.noMatch')}
              message={models.length === 0 ? t('console.models.emptyMessage') : undefined}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
