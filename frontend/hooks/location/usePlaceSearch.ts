import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import type { ApiSchemas } from '../../types/apiOperations';
import { useDebouncedValue } from '../useDebouncedValue';

export type Place = ApiSchemas['Place'];

const RESULT_LIMIT = 6;
const MAX_QUERY_LENGTH = 100;

/** Searches once typing pauses; empty `text` sends nothing. */
export function usePlaceSearch(text: string, type?: Place['type']): UseQueryResult<Place[]> {
  const q = useDebouncedValue(text.trim().slice(0, MAX_QUERY_LENGTH));
  return useQuery({
    queryKey: ['places', q, type],
    queryFn: q
      ? async ({ signal }) =>
          (await requestApi('get', '/places', { query: { q, type, limit: RESULT_LIMIT }, signal })).items
      : skipToken,
    placeholderData: q ? keepPreviousData : undefined,
  });
}
