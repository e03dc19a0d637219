import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FilterBar } from '../components/console/ChipGroup';
import { ConsoleOfflineBanner } from '../components/console/ConsoleOfflineBanner';
import { SkeletonBlocks } from '../components/console/QueryScreen';
import { InboxCard } from '../components/inbox/InboxCard';
import { Button, EmptyState, ErrorState, Header, Screen, spacing } from '../components/ui';
import { useInbox } from '../hooks/console/useInbox';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { ScreenProps } from '../navigation/routes';
import { loadNextPage } from '../utils/loadNextPage';

const FILTERS = ['all', 'sent', 'contacted', 'closed'] as const;

export function ConsoleInboxScreen({ route }: ScreenProps<'ConsoleInbox'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const inbox = useInbox({ status: filter === 'all' ? undefined : filter, modelId: route.params?.modelId });
  const hasFailed = inbox.isError && !inbox.isFetching;

  function renderEmptyState(): ReactElement {
    if (hasFailed) return <ErrorState error={inbox.error} onRetry={() => void inbox.refetch()} />;
    if (!inbox.data) return <SkeletonBlocks heights={[116, 116, 116]} />;
    if (filter === 'all')
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      );
    return (
      <EmptyState icon="funnel-outline" title={t('inbox.noMatch')}>
        <Button variant="secondary" label={t('inbox.showAll')} onPress={() => setFilter('all')} />
      </EmptyState>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!inbox.hasNextPage) return null;
    if (!hasFailed) return <SkeletonBlocks heights={[116]} />;
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => void inbox.fetchNextPage()}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={route.params ? t('inbox.modelTitle', { name: route.params.modelName }) : t('inbox.title')}
        />
      }
    >
      <View style={styles.filters}>
        {inbox.data && <ConsoleOfflineBanner />}
        <FilterBar
          label={t('console.status')}
          options={FILTERS.map((value) => ({ value, label: t(`inbox.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <FlashList
        data={inbox.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <InboxCard quote={item} />}
        ListEmptyComponent={
          <View style={(inbox.data || hasFailed) && styles.emptyState}>{renderEmptyState()}</View>
        }
        ListFooterComponent={renderFooter()}
        onEndReached={() => loadNextPage(inbox)}
        // A new request is inserted at the top, and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg + bottomInset }}
        {...usePullToRefresh(inbox.refetch)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { minHeight: 440 },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
