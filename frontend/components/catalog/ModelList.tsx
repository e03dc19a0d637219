import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModelListResult } from '../../hooks/catalog/useModelList';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ModelSummary } from '../../types/catalog';
import { loadNextPage } from '../../utils/loadNextPage';
import { spacing } from '../ui';
import { CompareBar } from './CompareBar';
import { ModelCard } from './ModelCard';
import { ModelListFooter } from './ModelListFooter';

interface ModelListProps {
  result: ModelListResult;
  /** Replaces the models of `result`. */
  models?: ModelSummary[];
  header?: FlashListProps<ModelSummary>['ListHeaderComponent'];
  emptyState: ReactElement;
  /** An action under Retry in the error state. */
  errorAction?: ReactElement;
  ref?: Ref<FlashListRef<ModelSummary>>;
}

/** Model cards with paging, pull to refresh, their loading and error states, and the compare bar. */
export function ModelList({
  result,
  models = result.data?.models,
  header,
  emptyState,
  errorAction,
  ref,
}: ModelListProps): ReactElement {
  const navigation = useNavigation();
  const pullToRefresh = usePullToRefresh(result.refetch);
  const openModel = useCallback(
    (modelId: string) => navigation.navigate('ModelDetail', { modelId }),
    [navigation],
  );
  const renderCard = useCallback(
    ({ item }: { item: ModelSummary }) => (
      <View style={styles.item}>
        <ModelCard model={item} onOpen={openModel} />
      </View>
    ),
    [openModel],
  );

  return (
    <>
      <FlashList
        ref={ref}
        tabIndex={0}
        data={models}
        renderItem={renderCard}
        keyExtractor={getModelId}
        ListHeaderComponent={header}
        ListFooterComponent={
          models?.length === 0 ? (
            emptyState
          ) : (
            <ModelListFooter result={result} hasModels={models !== undefined} errorAction={errorAction} />
          )
        }
        onEndReached={() => loadNextPage(result)}
        onEndReachedThreshold={2}
        // A new sort order must start at its top, not follow the card that was visible.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...pullToRefresh}
      />
      <CompareBar />
    </>
  );
}

function getModelId(model: ModelSummary): string {
  return model.id;
}

const styles = StyleSheet.create({ item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg } });
