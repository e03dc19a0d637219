import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { requestApi } from '../../services/apiClient';
import type { CompanyQuote } from '../../types/console';
import { useConsoleQueryKey } from './useConsoleQuery';

interface InboxFilter {
  status?: 'sent' | 'contacted' | 'closed';
  modelId?: string;
}

export function useInbox(filter: InboxFilter): UseInfiniteQueryResult<CompanyQuote[]> {
  return useInfiniteQuery({
    queryKey: useConsoleQueryKey('inbox', filter),
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/company/quotes', { query: { ...filter, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
