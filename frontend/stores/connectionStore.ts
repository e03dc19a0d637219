import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  /** False from a call that timed out or found no server until the next response. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<Connection>(() => ({ hasNetwork: true, isServerReachable: true }));

export function isOffline(connection: Connection = useConnectionStore.getState()): boolean {
  return !connection.hasNetwork || !connection.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectionStore(isOffline);
}
