import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a list's `onEndReached`. After a failure it does nothing, so that only Retry repeats the call. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
