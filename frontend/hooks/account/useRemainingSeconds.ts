import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads the clock on each tick, so that the count is right after a visit to the mail app. */
export function useRemainingSeconds(deadlineMs: number): number {
  const getRemainingSeconds = useCallback(
    () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
    [deadlineMs],
  );
  return useSyncExternalStore(subscribeToTicks, getRemainingSeconds);
}
