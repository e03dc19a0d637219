import type { NewQuote, Quote } from '../../types/account';
import { requestApi } from '../apiClient';
import { hasErrorCode, isNotFoundError } from '../ApiError';
import { jobQueue } from '../queue/appQueue';
import type { AttemptResult } from '../queue/types';
import { addQuoteToList, refreshQuoteList } from './quoteList';

/** How long the server may still be handling a send that the app has aborted. */
const LATE_ARRIVAL_WINDOW_MS = 60_000;

export interface QueuedQuote {
  body: NewQuote & Required<Pick<NewQuote, 'seenPrice'>>;
  /** What My requests shows until the server has the request. */
  model: Pick<Quote, 'modelName' | 'companyId' | 'companyName' | 'coverImage'>;
}

export const sendQuoteJobs = jobQueue.registerKind<QueuedQuote>(
  'sendQuote',
  async ({ body }, { accountId, requestOptions }) => {
    addQuoteToList(accountId, await requestApi('post', '/quotes', { body, ...requestOptions }));
  },
);

/** Withdraws a cancelled request that may have arrived although its response did not. */
export const cancelQuoteJobs = jobQueue.registerKind<{ id: string; cancelledAtMs: number }>(
  'cancelQuote',
  async ({ id, cancelledAtMs }, { accountId, requestOptions }) => {
    try {
      await requestApi('patch', '/quotes/{id}', {
        path: { id },
        body: { status: 'withdrawn' },
        ...requestOptions,
      });
    } catch (error) {
      if (isNotFoundError(error)) {
        // Not an ApiError, so that the queue retries it.
        if (Date.now() - cancelledAtMs < LATE_ARRIVAL_WINDOW_MS)
          throw new Error(`Quote ${id} may still arrive`);
      } else if (!hasErrorCode(error, 'quoteAlreadyHandled')) throw error;
    }
    await refreshQuoteList(accountId);
  },
);

/** Stores the request, then resolves with the outcome of the first attempt to send it. */
export async function sendQuote(accountId: string, quote: QueuedQuote): Promise<AttemptResult> {
  const { id } = quote.body;
  return jobQueue.waitForAttempt(
    await sendQuoteJobs.enqueueJob(accountId, { key: id, orderingKey: id, payload: quote }),
  );
}

export async function cancelQueuedQuote(accountId: string, id: string): Promise<void> {
  const [job] = await jobQueue.removeJobs((job) => job.accountId === accountId && job.key === id);
  // Without a job, the request was delivered while the user was confirming.
  const mayBeOnServer = !job || (job.wasAttempted && !job.rejection);
  if (!mayBeOnServer) return;
  await cancelQuoteJobs.enqueueJob(accountId, {
    key: id,
    orderingKey: id,
    payload: { id, cancelledAtMs: Date.now() },
  });
}
