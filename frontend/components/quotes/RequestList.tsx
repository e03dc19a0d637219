import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestActions } from '../../hooks/quotes/useRequestActions';
import { useRequests } from '../../hooks/quotes/useRequests';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { jobQueue } from '../../services/queue/appQueue';
import { refreshQuoteList } from '../../services/quotes/quoteList';
import { loadNextPage } from '../../utils/loadNextPage';
import { SessionExpiredNotice } from '../account/SessionExpiredNotice';
import { Button, EmptyState, ErrorState, OfflineBanner, Sheet, spacing } from '../ui';
import { RequestCard, RequestCardSkeleton } from './RequestCard';
import { RequestDetails } from './RequestDetails';

export function RequestList({ accountId }: { accountId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requests, query } = useRequests(accountId);
  const actions = useRequestActions(accountId);
  // The id outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [details, setDetails] = useState({ id: '', isOpen: false });
  const detailsRequest = requests.find(({ id }) => id === details.id);

  const refreshRequests = useCallback(() => {
    jobQueue.retryJobs();
    return refreshQuoteList(accountId);
  }, [accountId]);
  const pullToRefresh = usePullToRefresh(refreshRequests);
  useFocusEffect(useCallback(() => void refreshRequests(), [refreshRequests]));

  function renderPlaceholder(): ReactElement | null {
    if (query.data) {
      return (
        <EmptyState
          hasPictures
          icon="chatbubbles"
          title={t('quotes.list.emptyTitle')}
          message={t('quotes.list.emptyMessage')}
        >
          <Button
            label={t('catalog.browse')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
          />
        </EmptyState>
      );
    }
    if (query.isError) return <ErrorState error={query.error} onRetry={refreshRequests} />;
    if (!query.isFetching) return null;
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
        <RequestCardSkeleton />
        <RequestCardSkeleton />
      </View>
    );
  }

  const hasContent = requests.length > 0 || query.data !== undefined;
  return (
    <>
      <View style={styles.notices}>
        {hasContent && <OfflineBanner style={styles.notice} />}
        <SessionExpiredNotice style={styles.notice} />
      </View>
      {requests.length === 0 ? (
        renderPlaceholder()
      ) : (
        <FlashList
          data={requests}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <RequestCard
                request={item}
                actions={actions}
                onOpenDetails={(id) => setDetails({ id, isOpen: true })}
              />
            </View>
          )}
          ListFooterComponent={
            query.isError && !query.isFetching ? (
              <Button
                variant="plain"
                icon="refresh"
                label={t('common.retry')}
                style={styles.item}
                onPress={refreshRequests}
              />
            ) : null
          }
          onEndReached={() => loadNextPage(query)}
          // A new request is added at the top and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          {...pullToRefresh}
        />
      )}
      <Sheet
        title={detailsRequest?.modelName ?? ''}
        isOpen={details.isOpen && detailsRequest !== undefined}
        onClose={() => setDetails({ ...details, isOpen: false })}
      >
        {detailsRequest && <RequestDetails request={detailsRequest} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  notice: { marginBottom: spacing.md },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  skeletons: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
