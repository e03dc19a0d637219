import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import type { ApiSchemas } from '../../types/apiOperations';

export function useCompany(companyId: string | undefined): UseQueryResult<ApiSchemas['CompanyProfile']> {
  return useQuery({
    queryKey: ['company', companyId],
    queryFn:
      companyId === undefined
        ? skipToken
        : ({ signal }) => requestApi('get', '/companies/{id}', { path: { id: companyId }, signal }),
    meta: PERSISTED_QUERY,
  });
}
