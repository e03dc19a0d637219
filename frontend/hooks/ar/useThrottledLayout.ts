import { useEffect, useState } from 'react';
import { useArSession } from '../../contexts/ArSessionContext';
import type { Layout } from '../../stores/ar/arStore';

const THROTTLE_INTERVAL_MS = 100;

/** The house and the pool, which a gesture changes on every frame, at most once per interval. */
export function useThrottledLayout(): Layout {
  const { store } = useArSession();
  const [layout, setLayout] = useState<Layout>(store.getState);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(({ placement, pool }, previous) => {
      if (placement === previous.placement && pool === previous.pool) return;
      timeoutId ??= setTimeout(() => {
        timeoutId = undefined;
        setLayout(store.getState());
      }, THROTTLE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [store]);

  return { placement: layout.placement, pool: layout.pool };
}
