import { AxiosError } from 'axios';
import { installFakeApi, type FakeApi } from '../../dev/fakeApi';
import { useConnectionStore } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { createQuote, createQuoteJobPayload, createUser } from '../../testing/accountBuilders';
import type { NewQuote } from '../../types/account';
import { ApiError } from '../ApiError';
import { queryClient } from '../queryClient';
import { jobQueue, startJobQueue } from '../queue/appQueue';
import { cancelQueuedQuote, sendQuote } from './quoteJobs';
import { mergeRequestItems } from './requestItems';

const ACCOUNT_ID = 'ana';
const MINUTE_MS = 60_000;

let api: FakeApi;
let stopQueue: () => void;
/** The id of every POST that reached the server, repeats included. */
let receivedIds: string[];
let withdrawalCount: number;

const queueQuote = (id: string) => sendQuote(ACCOUNT_ID, createQuoteJobPayload(id));
const setNetwork = (hasNetwork: boolean) => useConnectionStore.setState({ hasNetwork });

function serveQuotes(shouldDropResponse: () => boolean = () => false) {
  api.addRoute('post', '/quotes', ({ body }) => {
    receivedIds.push((body as NewQuote).id);
    if (shouldDropResponse()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return createQuote(body as NewQuote);
  });
}

function refuseQuotes(status: number, code: string) {
  api.addRoute('post', '/quotes', () => {
    throw new ApiError(status, { code, message: code });
  });
}

function serveWithdrawals(isQuoteStored: () => boolean) {
  api.addRoute('patch', '/quotes/{id}', () => {
    if (!isQuoteStored()) throw new ApiError(404, { code: 'notFound', message: 'Not found' });
    withdrawalCount += 1;
    return { id: 'quote', status: 'withdrawn' as const };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
  receivedIds = [];
  withdrawalCount = 0;
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSessionStore.setState({ user: createUser({ id: ACCOUNT_ID }), token: 'token-of-ana' });
  stopQueue = startJobQueue();
});

afterEach(async () => {
  stopQueue();
  await jobQueue.removeJobs(() => true);
  queryClient.clear();
  jest.useRealTimers();
});

test('delivers 1,000 queued quotes under their own ids when 30% of the responses are dropped', async () => {
  const ids = Array.from({ length: 1000 }, (_item, index) => `quote-${index}`);
  serveQuotes(() => receivedIds.length % 10 < 3);
  setNetwork(false);
  for (const id of ids) await queueQuote(id);

  setNetwork(true);
  await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

  expect(new Set(receivedIds)).toEqual(new Set(ids));
  expect(jobQueue.store.getJobs()).toEqual([]);
});

test('sends nothing while another account is signed in', async () => {
  serveQuotes();
  setNetwork(false);
  await queueQuote('quote');

  useSessionStore.setState({ user: createUser({ id: 'ben' }), token: 'token-of-ben' });
  setNetwork(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(receivedIds).toEqual([]);
});

test.each([
  [401, 'unauthenticated', 'waiting'],
  [429, 'rateLimited', 'waiting'],
  [500, 'internalError', 'waiting'],
  [404, 'unexpectedResponse', 'waiting'],
  [422, 'modelUnavailable', 'rejected'],
])('status %i with code %s leaves the request %s', async (status, code, expectedStatus) => {
  refuseQuotes(status, code);

  await queueQuote('quote');

  expect(mergeRequestItems(ACCOUNT_ID, jobQueue.store.getJobs(), [])).toMatchObject([
    { status: expectedStatus },
  ]);
});

test('lists once a request that arrived although its response was lost', async () => {
  serveQuotes(() => true);
  await queueQuote('quote');

  const items = mergeRequestItems(ACCOUNT_ID, jobQueue.store.getJobs(), [
    createQuote(createQuoteJobPayload('quote').body),
  ]);

  expect(items).toMatchObject([{ status: 'sent' }]);
});

describe('cancelling', () => {
  test('a request that never left the phone needs no call', async () => {
    setNetwork(false);
    await queueQuote('quote');

    await cancelQueuedQuote(ACCOUNT_ID, 'quote');

    expect(jobQueue.store.getJobs()).toEqual([]);
  });

  test('withdraws a request whose response was lost', async () => {
    serveQuotes(() => true);
    serveWithdrawals(() => true);
    await queueQuote('quote');

    await cancelQueuedQuote(ACCOUNT_ID, 'quote');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([receivedIds.length, withdrawalCount]).toEqual([1, 1]);
  });

  test('withdraws a request that the server stores after the cancellation', async () => {
    const storedAtMs = Date.now() + 10_000;
    serveWithdrawals(() => Date.now() >= storedAtMs);
    await queueQuote('quote');

    await cancelQueuedQuote(ACCOUNT_ID, 'quote');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(withdrawalCount).toBe(1);
  });

  test('stops trying when the request never arrived', async () => {
    serveWithdrawals(() => false);
    await queueQuote('quote');

    await cancelQueuedQuote(ACCOUNT_ID, 'quote');
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(jobQueue.store.getJobs()).toEqual([]);
  });
});
