import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { useConnectionStore } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { ApiError } from '../ApiError';
import { JobQueue } from './JobQueue';
import type { JobRejection } from './types';

/** A new session, or time alone, can fix these. */
const RETRYABLE_CLIENT_STATUSES = [401, 403, 408, 429];

/** A 4xx without one of our error codes comes from a proxy or a captive portal, and is retried too. */
export function getRejection(error: unknown): JobRejection | null {
  if (!(error instanceof ApiError) || error.status === null || error.code === 'unexpectedResponse')
    return null;
  if (error.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(error.status)) return null;
  return { code: error.code, fields: error.fields };
}

export const jobQueue = new JobQueue({ storage: AsyncStorage, getRejection });

function updateQueueSession(): void {
  const { user, token } = useSessionStore.getState();
  const { hasNetwork } = useConnectionStore.getState();
  jobQueue.setSession(user && token && hasNetwork ? { accountId: user.id, token } : null);
}

/** Runs the queue while the phone has a session and a network. Returns a function that stops it. */
export function startJobQueue(): () => void {
  const unsubscribeFromSession = useSessionStore.subscribe(updateQueueSession);
  const unsubscribeFromConnection = useConnectionStore.subscribe((connection, previous) => {
    if (connection.hasNetwork !== previous.hasNetwork) updateQueueSession();
    else if (connection.isServerReachable && !previous.isServerReachable) jobQueue.retryJobs();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') jobQueue.retryJobs();
  });
  updateQueueSession();
  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnection();
    appStateSubscription.remove();
    jobQueue.setSession(null);
  };
}
