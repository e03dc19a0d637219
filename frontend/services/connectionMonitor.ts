import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOffline, useConnectionStore } from '../stores/connectionStore';
import { checkServerHealth } from './apiClient';

const HEALTH_CHECK_INTERVAL_MS = 8000;

function checkUnreachableServer(): void {
  const { hasNetwork, isServerReachable } = useConnectionStore.getState();
  if (hasNetwork && !isServerReachable) void checkServerHealth();
}

/** Keeps the connection store and the query client informed. Returns a function that stops it. */
export function startConnectionMonitor(): () => void {
  // NetInfo's own reachability test calls a third-party host, and only our server's reachability matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    useConnectionStore.setState({ hasNetwork: isConnected !== false });
    checkUnreachableServer();
  });
  const unsubscribeFromStore = useConnectionStore.subscribe((connection) =>
    onlineManager.setOnline(!isOffline(connection)),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(checkUnreachableServer, HEALTH_CHECK_INTERVAL_MS);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromStore();
    appStateSubscription.remove();
    clearInterval(timer);
  };
}
