import { useState } from 'react';

/** Props for a list or a `RefreshControl`. The indicator shows for the user's pull, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
