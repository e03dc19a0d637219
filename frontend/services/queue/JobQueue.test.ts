import { JobQueue } from './JobQueue';
import type { JobContext, KeyValueStorage } from './types';

const ANA = { accountId: 'ana', token: 'token-of-ana' };
const BEN = { accountId: 'ben', token: 'token-of-ben' };

class PermanentError extends Error {}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function createQueue(storage = createMemoryStorage()) {
  const queue = new JobQueue({
    storage,
    getRejection: (error) => (error instanceof PermanentError ? { code: error.message } : null),
  });
  const handler = jest.fn<Promise<void>, [string, JobContext]>().mockResolvedValue();
  const kind = queue.registerKind<string>('send', handler);
  const enqueueJob = (key: string, { orderingKey = key, payload = key } = {}) =>
    kind.enqueueJob(ANA.accountId, { key, orderingKey, payload });
  const getSentPayloads = () => handler.mock.calls.map(([payload]) => payload);
  return { queue, storage, handler, enqueueJob, getSentPayloads };
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const createUnsettledPromise = () => new Promise<void>(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('removes a job after its handler succeeds', async () => {
  const { queue, storage, enqueueJob } = createQueue();
  queue.setSession(ANA);

  const result = await queue.waitForAttempt(await enqueueJob('a'));

  expect(result).toEqual({ status: 'delivered' });
  expect(await storage.getAllKeys()).toEqual([]);
});

test('reports a job as waiting while the queue is paused', async () => {
  const { queue, handler, enqueueJob } = createQueue();

  expect(await queue.waitForAttempt(await enqueueJob('a'))).toEqual({ status: 'waiting' });
  expect(handler).not.toHaveBeenCalled();
});

test('runs stored jobs in order after a restart', async () => {
  const firstRun = createQueue();
  await firstRun.enqueueJob('b');
  await firstRun.enqueueJob('a');

  const secondRun = createQueue(firstRun.storage);
  await secondRun.queue.store.loadJobs();
  secondRun.queue.setSession(ANA);
  await flushPromises();

  expect(secondRun.getSentPayloads()).toEqual(['b', 'a']);
});

test('never runs a job under another account', async () => {
  const { queue, handler, enqueueJob } = createQueue();
  await enqueueJob('a');

  queue.setSession(BEN);
  await flushPromises();

  expect(handler).not.toHaveBeenCalled();
});

test('aborts a running job when the account changes', async () => {
  const { queue, handler, enqueueJob } = createQueue();
  handler.mockImplementation(createUnsettledPromise);
  queue.setSession(ANA);
  await enqueueJob('a');
  await flushPromises();

  queue.setSession(BEN);

  expect(handler.mock.calls[0][1].requestOptions.signal.aborted).toBe(true);
});

test('resumes with the new token after an expired session', async () => {
  const { queue, handler, enqueueJob } = createQueue();
  handler.mockRejectedValueOnce(new Error('401'));
  queue.setSession(ANA);
  await queue.waitForAttempt(await enqueueJob('a'));

  queue.setSession(null);
  queue.setSession({ ...ANA, token: 'renewed' });
  await flushPromises();

  expect(handler.mock.calls[1][1].requestOptions.token).toBe('renewed');
});

test('doubles the retry delay after each transient failure', async () => {
  const { queue, handler, enqueueJob } = createQueue();
  handler.mockRejectedValue(new Error('timeout'));
  queue.setSession(ANA);
  await enqueueJob('a');

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);

  expect(handler).toHaveBeenCalledTimes(3);
});

test('keeps a rejected job with its reason and runs the next one', async () => {
  const { queue, handler, enqueueJob, getSentPayloads } = createQueue();
  handler.mockRejectedValueOnce(new PermanentError('model_unavailable'));
  await enqueueJob('a', { orderingKey: 'shared' });
  await enqueueJob('b', { orderingKey: 'shared' });

  queue.setSession(ANA);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getSentPayloads()).toEqual(['a', 'b']);
  expect(queue.store.getJobs()).toMatchObject([{ key: 'a', rejection: { code: 'model_unavailable' } }]);
});

test('a transient failure delays only the jobs that share its orderingKey', async () => {
  const { queue, handler, enqueueJob, getSentPayloads } = createQueue();
  handler.mockRejectedValueOnce(new Error('503'));
  await enqueueJob('a', { orderingKey: 'shared' });
  await enqueueJob('b', { orderingKey: 'shared' });
  await enqueueJob('c');

  queue.setSession(ANA);
  await jest.advanceTimersByTimeAsync(2_000);

  expect(getSentPayloads()).toEqual(['a', 'c', 'a', 'b']);
});

test('a slow job does not delay jobs of another kind', async () => {
  const { queue, enqueueJob, getSentPayloads } = createQueue();
  const upload = queue.registerKind<null>('upload', createUnsettledPromise);
  queue.setSession(ANA);
  await upload.enqueueJob(ANA.accountId, { key: 'video', orderingKey: 'project', payload: null });

  await enqueueJob('a');
  await flushPromises();

  expect(getSentPayloads()).toEqual(['a']);
});

test('runs the new payload of a job that is replaced while it runs', async () => {
  const { queue, handler, enqueueJob, getSentPayloads } = createQueue();
  handler.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100)));
  queue.setSession(ANA);
  await enqueueJob('a', { payload: 'old' });
  await flushPromises();

  await enqueueJob('a', { payload: 'new' });
  await jest.advanceTimersByTimeAsync(100);

  expect(getSentPayloads()).toEqual(['old', 'new']);
});

test('does not run a removed job', async () => {
  const { queue, handler, enqueueJob } = createQueue();
  await enqueueJob('a');

  await queue.removeJobs((job) => job.key === 'a');
  queue.setSession(ANA);
  await flushPromises();

  expect(handler).not.toHaveBeenCalled();
});

test('rejects enqueueJob when storage is full, and accepts the next job', async () => {
  const { queue, storage, enqueueJob } = createQueue();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(enqueueJob('a')).rejects.toThrow('SQLITE_FULL');
  await enqueueJob('b');

  expect(queue.store.getJobs()).toMatchObject([{ key: 'b' }]);
});

test('a corrupt stored job does not block the others', async () => {
  const { queue, storage, enqueueJob, getSentPayloads } = createQueue();
  await storage.setItem('sunplot.job:ana:send:corrupt', '{"id":');
  queue.setSession(ANA);

  await enqueueJob('a');
  await flushPromises();

  expect(getSentPayloads()).toEqual(['a']);
});

test('reads the stored jobs again after a failed read', async () => {
  const { storage, enqueueJob } = createQueue();
  await enqueueJob('a');
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  const { queue, getSentPayloads } = createQueue(storage);
  await expect(queue.store.loadJobs()).rejects.toThrow('SQLITE_BUSY');

  queue.setSession(ANA);
  await flushPromises();

  expect(getSentPayloads()).toEqual(['a']);
});
