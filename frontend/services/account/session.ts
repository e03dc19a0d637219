import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStorageAdapter } from '../../native/adapters/signIn';
import { useSessionStore } from '../../stores/sessionStore';
import type { SignInResult, User } from '../../types/account';
import { requestApi } from '../apiClient';
import { getLanguage } from '../i18n';
import { hasUnsentWork, removeAccountData } from './accountData';

const USER_STORAGE_KEY = 'sunplot.user';

/** The token names its user, because the two are stored separately and iOS keeps the keychain after an uninstall. */
interface StoredToken {
  userId: string;
  token: string;
}

export async function loadSession(tokenStorage: TokenStorageAdapter): Promise<void> {
  const user: User | null = JSON.parse((await AsyncStorage.getItem(USER_STORAGE_KEY)) ?? 'null');
  // Set first: if the keychain cannot be read, the session counts as expired and the account's data stays.
  useSessionStore.setState({ user, token: null });
  const storedToken: StoredToken | null = JSON.parse((await tokenStorage.readValue()) ?? 'null');
  if (user && storedToken?.userId === user.id) useSessionStore.setState({ token: storedToken.token });
}

export async function startSession(
  tokenStorage: TokenStorageAdapter,
  { user, token }: SignInResult,
): Promise<void> {
  const previousId = useSessionStore.getState().user?.id;
  // Unsent work of an expired account stays on the phone until that account signs in again.
  if (previousId && previousId !== user.id && !hasUnsentWork(previousId)) await removeAccountData(previousId);

  await tokenStorage.writeValue(JSON.stringify({ userId: user.id, token } satisfies StoredToken));
  await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  useSessionStore.setState({ user, token });
}

/** Keeps the user and their data, so that queued work resumes after the next sign-in. */
export async function expireSession(tokenStorage: TokenStorageAdapter): Promise<void> {
  useSessionStore.setState({ token: null });
  await tokenStorage.removeValue();
}

/** Revokes the session and removes the account's data from the phone. */
export async function endSession(tokenStorage: TokenStorageAdapter): Promise<void> {
  const { user, token } = useSessionStore.getState();
  if (!user) return;
  if (token) {
    // Signing out must work offline. An unrevoked token is no longer stored anywhere, and expires.
    requestApi('delete', '/auth/session', { token }).catch(() => undefined);
    await expireSession(tokenStorage);
  }
  // The user is removed last, so that an interrupted sign-out can be repeated.
  await removeAccountData(user.id);
  await AsyncStorage.removeItem(USER_STORAGE_KEY);
  useSessionStore.setState({ user: null });
}

/** Ignores a response that arrives after its user has signed out. */
export async function storeUser(user: User): Promise<void> {
  if (useSessionStore.getState().user?.id !== user.id) return;
  useSessionStore.setState({ user });
  await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
}

/** Fetches the user, whose company can change elsewhere, and tells the server which language to write in. */
export async function refreshUser(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (!token) return;
  await storeUser(await requestApi('patch', '/me', { body: { language: getLanguage() }, token }));
}
