import { useQuery } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import type { ApiSchemas } from '../../types/apiOperations';

export function useCatalogCurrencies(): ApiSchemas['CatalogCurrency'][] {
  const { data } = useQuery({
    queryKey: ['catalogCurrencies'],
    queryFn: ({ signal }) => requestApi('get', '/models/currencies', { signal }),
    meta: PERSISTED_QUERY,
  });
  return data?.items ?? [];
}
