import type { Quote } from '../../types/account';
import type { JobRejection, QueuedJob } from '../queue/types';
import { cancelQuoteJobs, sendQuoteJobs, type QueuedQuote } from './quoteJobs';

/** A request on the server, or one that is still on the phone. */
export interface RequestItem extends Omit<Quote, 'status'> {
  status: Quote['status'] | 'waiting' | 'rejected';
  rejection?: JobRejection | null;
}

function toRequestItem({ payload, enqueuedAt, rejection }: QueuedJob<QueuedQuote>): RequestItem {
  const { seenPrice, ...fields } = payload.body;
  return {
    phone: null,
    message: '',
    projectId: null,
    projectSummary: null,
    ...fields,
    ...seenPrice,
    ...payload.model,
    status: rejection ? 'rejected' : 'waiting',
    rejection,
    hasProjectSummaryConsent: Boolean(fields.projectSummary),
    createdAt: enqueuedAt,
    contactedAt: null,
    closedAt: null,
    withdrawnAt: null,
  };
}

/** Queued requests first. A request that is in both lists, because its response was lost, appears once. */
export function mergeRequestItems(accountId: string, jobs: QueuedJob[], quotes: Quote[]): RequestItem[] {
  const deliveredIds = new Set(quotes.map(({ id }) => id));
  const cancelledIds = new Set(cancelQuoteJobs.selectJobs(jobs, accountId).map(({ key }) => key));
  const queuedJobs = sendQuoteJobs.selectJobs(jobs, accountId).filter(({ key }) => !deliveredIds.has(key));
  return [...queuedJobs.reverse().map(toRequestItem), ...quotes.filter(({ id }) => !cancelledIds.has(id))];
}

export function isOpenRequest({ status }: RequestItem): boolean {
  return status === 'waiting' || status === 'sent' || status === 'contacted';
}
