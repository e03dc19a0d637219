import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import type { ApiSchemas } from '../../types/apiOperations';
import type { ModelSummary } from '../../types/catalog';
import type { ModelQuery } from '../../utils/catalogFilters';

export interface ModelListData {
  models: ModelSummary[];
  resultCount: number;
  isResultCountCapped: boolean;
}

export type ModelListResult = UseInfiniteQueryResult<ModelListData>;

function mergePages({ pages }: InfiniteData<ApiSchemas['ModelPage']>): ModelListData {
  const [{ resultCount, isResultCountCapped }] = pages;
  return { models: pages.flatMap((page) => page.items), resultCount, isResultCountCapped };
}

export function useModelList(query: ModelQuery, isEnabled: boolean = true): ModelListResult {
  return useInfiniteQuery({
    queryKey: ['models', query],
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/models', { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    enabled: isEnabled,
    meta: PERSISTED_QUERY,
  });
}
