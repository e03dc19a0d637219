import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ModelListResult } from '../../hooks/catalog/useModelList';
import { AppText, Button, ErrorState, spacing } from '../ui';
import { ModelCardSkeleton } from './ModelCard';

interface ModelListFooterProps {
  result: ModelListResult;
  hasModels: boolean;
  errorAction?: ReactElement;
}

export function ModelListFooter({ result, hasModels, errorAction }: ModelListFooterProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasFailed = result.isError && !result.isFetching;

  if (!hasModels && hasFailed) {
    return (
      <ErrorState error={result.error} onRetry={() => void result.refetch()}>
        {errorAction}
      </ErrorState>
    );
  }
  if (!hasModels || (result.hasNextPage && !hasFailed)) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.footer}>
        <ModelCardSkeleton />
        {!hasModels && <ModelCardSkeleton />}
      </View>
    );
  }
  return (
    <View style={[styles.footer, { paddingBottom: spacing.xl + insets.bottom }]}>
      {result.hasNextPage && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('catalog.loadMore')}
          onPress={() => void result.fetchNextPage()}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('catalog.price.notice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
