import AsyncStorage from '@react-native-async-storage/async-storage';
import { installFakeApi } from '../../dev/fakeApi';
import { useSessionStore } from '../../stores/sessionStore';
import { createMemoryTokenStorage, createQuoteJobPayload, createUser } from '../../testing/accountBuilders';
import { requestApi } from '../apiClient';
import { ApiError } from '../ApiError';
import { queryClient } from '../queryClient';
import { jobQueue } from '../queue/appQueue';
import { sendQuote } from '../quotes/quoteJobs';
import { getAccountQueryKey, registerSignOutHook } from './accountData';
import { endSession, expireSession, loadSession, startSession } from './session';
import { connectSessionToApi } from './sessionMonitor';

const ANA = { user: createUser({ id: 'ana' }), token: 'token-of-ana' };
const BEN = { user: createUser({ id: 'ben' }), token: 'token-of-ben' };

const api = installFakeApi();
const tokenStorage = createMemoryTokenStorage();
const removeAccountData = jest.fn().mockResolvedValue(undefined);
registerSignOutHook({ removeAccountData });
connectSessionToApi(tokenStorage);

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await loadSession(tokenStorage);
}

beforeEach(async () => {
  useSessionStore.setState(useSessionStore.getInitialState());
  await jobQueue.removeJobs(() => true);
  await startSession(tokenStorage, ANA);
  removeAccountData.mockClear();
});

test('restores the session after a restart', async () => {
  await restartApp();

  expect(useSessionStore.getState()).toEqual(ANA);
});

test('keeps the token out of unencrypted storage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(ANA.token);
});

test('ignores a token that the keychain kept from an earlier installation', async () => {
  await AsyncStorage.clear();

  await restartApp();

  expect(useSessionStore.getState()).toEqual({ user: null, token: null });
});

test("never pairs a user with another user's token after an interrupted sign-in", async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(startSession(tokenStorage, BEN)).rejects.toThrow('SQLITE_FULL');

  await restartApp();

  expect(useSessionStore.getState()).toEqual({ user: ANA.user, token: null });
});

describe('a 401', () => {
  beforeEach(() =>
    api.addRoute('get', '/me', () => {
      throw new ApiError(401, { code: 'unauthenticated', message: 'Expired' });
    }),
  );

  test('expires the session and keeps the user', async () => {
    await expect(requestApi('get', '/me', {})).rejects.toThrow('Expired');

    expect(useSessionStore.getState()).toEqual({ user: ANA.user, token: null });
  });

  test('for an earlier token leaves the current session alone', async () => {
    await expect(requestApi('get', '/me', { token: 'earlier' })).rejects.toThrow('Expired');

    expect(useSessionStore.getState()).toEqual(ANA);
  });
});

test("signing out offline removes the account's session, queue, cache and feature data", async () => {
  await sendQuote('ana', createQuoteJobPayload('quote'));
  queryClient.setQueryData(getAccountQueryKey('ana'), 'private');

  await endSession(tokenStorage);

  expect(await tokenStorage.readValue()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryData(getAccountQueryKey('ana'))).toBeUndefined();
  expect(removeAccountData).toHaveBeenCalledWith('ana');
});

describe('when another account signs in after a session expired', () => {
  beforeEach(() => expireSession(tokenStorage));

  test("the first account's data is removed", async () => {
    await startSession(tokenStorage, BEN);

    expect(removeAccountData).toHaveBeenCalledWith('ana');
  });

  test('its unsent work is kept', async () => {
    await sendQuote('ana', createQuoteJobPayload('quote'));

    await startSession(tokenStorage, BEN);

    expect(jobQueue.store.getJobs()).toMatchObject([{ accountId: 'ana' }]);
  });
});
