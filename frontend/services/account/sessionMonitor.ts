import { AppState } from 'react-native';
import type { TokenStorageAdapter } from '../../native/adapters/signIn';
import { navigationRef } from '../../navigation/navigationRef';
import { useSessionStore } from '../../stores/sessionStore';
import { setSessionHandlers } from '../apiClient';
import { i18n } from '../i18n';
import { expireSession, refreshUser } from './session';

function openSignIn(): void {
  // Android restarts an AR session that another screen has covered, which loses the placement.
  if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'ArPlacement') return;
  if (navigationRef.isReady()) return navigationRef.navigate('SignIn');
  // At start-up, the refusal can arrive before the navigator has mounted.
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigationRef.navigate('SignIn');
  });
}

/** Makes API calls carry the session, and opens Sign in over the current screen when the server refuses it. */
export function connectSessionToApi(tokenStorage: TokenStorageAdapter): void {
  setSessionHandlers({
    getToken: () => useSessionStore.getState().token,
    onRefused(refusedToken) {
      if (refusedToken !== useSessionStore.getState().token) return;
      // A refused token that stays in the keychain is only refused again.
      expireSession(tokenStorage).catch(() => undefined);
      openSignIn();
    },
  });
}

function refreshUserInBackground(): void {
  // After a failure the stored user stays in use until the next refresh.
  refreshUser().catch(() => undefined);
}

/** Refreshes the user now, in the foreground and after a language change. Returns a function that stops it. */
export function startSessionMonitor(): () => void {
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshUserInBackground();
  });
  i18n.on('languageChanged', refreshUserInBackground);
  refreshUserInBackground();
  return () => {
    appStateSubscription.remove();
    i18n.off('languageChanged', refreshUserInBackground);
  };
}
