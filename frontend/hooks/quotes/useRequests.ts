import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { requestApi } from '../../services/apiClient';
import { PERSISTED_QUERY } from '../../services/queryClient';
import { jobQueue } from '../../services/queue/appQueue';
import { getQuoteListKey, type QuotePages } from '../../services/quotes/quoteList';
import { mergeRequestItems, type RequestItem } from '../../services/quotes/requestItems';
import { useIsSignedIn } from '../../stores/sessionStore';
import type { Quote } from '../../types/account';

const PAGE_SIZE = 50;

function mergePages({ pages }: QuotePages): Quote[] {
  return pages.flatMap((page) => page.items);
}

export function useRequests(accountId: string): {
  requests: RequestItem[];
  query: UseInfiniteQueryResult<Quote[]>;
} {
  const query = useInfiniteQuery({
    queryKey: getQuoteListKey(accountId),
    queryFn: ({ pageParam, signal }) =>
      requestApi('get', '/quotes', { query: { cursor: pageParam, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    enabled: useIsSignedIn(),
    meta: PERSISTED_QUERY,
  });
  const jobs = useStore(jobQueue.store.state, (state) => state.jobs);
  const requests = useMemo(
    () => mergeRequestItems(accountId, jobs, query.data ?? []),
    [accountId, jobs, query.data],
  );
  return { requests, query };
}
