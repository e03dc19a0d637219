import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useIsOffline } from '../../stores/connectionStore';
import type { ApiSchemas } from '../../types/apiOperations';
import type { ModelSummary } from '../../types/catalog';
import type { ModelQuery } from '../../utils/catalogFilters';
import { searchModels } from '../../utils/searchModels';
import type { ModelListData } from './useModelList';

/** Every model of a cached list, once, with the data of its latest fetch. */
function listCachedModels(queryClient: QueryClient): ModelSummary[] {
  const models = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['models'] })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(
      ({ queryKey }) =>
        queryClient.getQueryData<InfiniteData<ApiSchemas['ModelPage']>>(queryKey)?.pages ?? [],
    )
    .flatMap((page) => page.items);
  return [...new Map(models.map((model) => [model.id, model])).values()];
}

/**
 * Runs `query` on the cached models. Returns undefined while online, with an empty cache, or for a query with
 * `lat` and `lng`, because the cache holds no service regions.
 */
export function useOfflineSearch(query: ModelQuery): ModelListData | undefined {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  if (!isOffline || query.lat !== undefined) return undefined;

  const cachedModels = listCachedModels(queryClient);
  if (cachedModels.length === 0) return undefined;
  const models = searchModels(cachedModels, query);
  return { models, resultCount: models.length, isResultCountCapped: false };
}
