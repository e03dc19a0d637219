import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import type { ModelDetail } from '../../types/catalog';

export function getModelQuery(modelId: string | undefined): UseQueryOptions<ModelDetail> {
  return {
    queryKey: ['model', modelId],
    queryFn:
      modelId === undefined
        ? skipToken
        : ({ signal }) => requestApi('get', '/models/{id}', { path: { id: modelId }, signal }),
    meta: PERSISTED_QUERY,
  };
}

export function useModel(modelId: string | undefined): UseQueryResult<ModelDetail> {
  return useQuery(getModelQuery(modelId));
}
