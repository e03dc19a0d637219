import { AxiosError } from 'axios';
import { installFakeApi } from '../dev/fakeApi';
import { isOffline, useConnectionStore } from '../stores/connectionStore';
import { createModelPage } from '../testing/catalogBuilders';
import { httpClient, requestApi, setSessionHandlers } from './apiClient';
import { ApiError } from './ApiError';

const onRefused = jest.fn();

function failModelList(status: number, body: object) {
  installFakeApi().addRoute('get', '/models', () => {
    throw new ApiError(status, body as ApiError['body']);
  });
}

function recordModelList() {
  const respond = jest.fn(() => createModelPage([]));
  installFakeApi().addRoute('get', '/models', respond);
  return respond;
}

beforeEach(() => {
  onRefused.mockClear();
  setSessionHandlers({ getToken: () => 'current-token', onRefused });
  useConnectionStore.setState(useConnectionStore.getInitialState());
});

describe('requestApi', () => {
  it('sends the session token', async () => {
    const respond = recordModelList();
    await requestApi('get', '/models', {});
    expect(respond).toHaveBeenCalledWith(expect.objectContaining({ authorization: 'Bearer current-token' }));
  });

  it("prefers the call's own token", async () => {
    const respond = recordModelList();
    await requestApi('get', '/models', { token: 'queued-token' });
    expect(respond).toHaveBeenCalledWith(expect.objectContaining({ authorization: 'Bearer queued-token' }));
  });

  it.each([401, 403])('reports the token that a %d refused', async (status) => {
    failModelList(status, { code: 'refused', message: '' });
    await expect(requestApi('get', '/models', {})).rejects.toMatchObject({ status });
    expect(onRefused).toHaveBeenCalledWith('current-token');
  });

  it('keeps the field errors of a 422', async () => {
    failModelList(422, { code: 'invalid', message: '', fields: { q: 'tooBig' } });
    await expect(requestApi('get', '/models', {})).rejects.toMatchObject({ fields: { q: 'tooBig' } });
  });

  it('distinguishes a timeout from an unreachable server', async () => {
    httpClient.defaults.adapter = () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
    await expect(requestApi('get', '/models', {})).rejects.toMatchObject({ status: null, code: 'timeout' });
  });

  it("treats a proxy's 502 as offline", async () => {
    failModelList(502, {});
    await expect(requestApi('get', '/models', {})).rejects.toMatchObject({ code: 'unreachable' });
    expect(isOffline()).toBe(true);
  });

  it('is online again after any response', async () => {
    useConnectionStore.setState({ isServerReachable: false });
    recordModelList();
    await requestApi('get', '/models', {});
    expect(isOffline()).toBe(false);
  });
});
