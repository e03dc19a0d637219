import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NearbyCompany } from '../../hooks/companies/useNearbyCompanies';
import { isConnectionError } from '../../services/ApiError';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Button, spacing } from '../ui';
import { NearbyCompanyRowSkeleton } from './NearbyCompanyRow';
import { SheetMessage } from './SheetMessage';

/** The empty, error or loading state of the list. */
export function NearbyCompaniesPlaceholder({
  query,
}: {
  query: UseInfiniteQueryResult<NearbyCompany[]>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.data?.length === 0) {
    return (
      <SheetMessage icon="business-outline" title={t('nearby.emptyTitle')} message={t('nearby.emptyMessage')}>
        <Button
          variant="secondary"
          label={t('catalog.browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
        />
      </SheetMessage>
    );
  }
  if (query.error && !query.isFetching) {
    const isOffline = isConnectionError(query.error);
    return (
      <SheetMessage
        icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone="warning"
        title={t(isOffline ? 'common.noConnection' : 'common.loadFailed')}
        message={getErrorMessage(query.error)}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch())}
        />
      </SheetMessage>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
      <NearbyCompanyRowSkeleton />
      <NearbyCompanyRowSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.sm } });
