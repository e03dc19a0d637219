import type { Dependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import type { Page } from '../http/paging.ts';
import type { CompanyMember } from '../middleware/permissions.ts';
import {
  ERASED_PERSONAL_FIELDS,
  getInboxCounts,
  lockQuote,
  updateQuote,
  type QuoteRow,
} from '../repositories/quoteRepository.ts';
import type { QuoteStatus } from '../rules/quote.ts';
import type { User } from '../schemas/accountSchemas.ts';
import type { IdParams } from '../schemas/commonSchemas.ts';
import type {
  CompanyQuote,
  CompanyQuoteQuery,
  InboxSummary,
  Quote,
  QuoteQuery,
  QuoteState,
  QuoteStatusChange,
} from '../schemas/quoteSchemas.ts';
import { getQuotePage, getQuoteView } from '../services/quoteViews.ts';

const NEXT_STATUSES: Record<QuoteStatus, QuoteStatus[]> = {
  sent: ['contacted', 'closed', 'withdrawn'],
  contacted: ['closed'],
  closed: [],
  withdrawn: [],
};

export function listOwnQuotes(
  { caller, query }: { caller: User; query: QuoteQuery },
  { database }: Dependencies,
): Promise<Page<Quote>> {
  return getQuotePage(database, { ...query, userId: caller.id });
}

export function listCompanyQuotes(
  { caller, query }: { caller: CompanyMember; query: CompanyQuoteQuery },
  { database }: Dependencies,
): Promise<Page<CompanyQuote>> {
  return getQuotePage(database, { ...query, companyId: caller.companyId });
}

export function getInboxSummary(
  { caller }: { caller: CompanyMember },
  { database }: Dependencies,
): Promise<InboxSummary> {
  return getInboxCounts(database, caller.companyId);
}

export async function readCompanyQuote(
  { caller, params }: { caller: CompanyMember; params: IdParams },
  { database, clock }: Dependencies,
): Promise<CompanyQuote> {
  const quote = await getQuoteView(database, { companyId: caller.companyId, id: params.id });
  if (quote.readAt) return quote;

  const readAt = clock.now();
  await updateQuote(database, quote.id, { readAt });
  return { ...quote, readAt: readAt.toISOString() };
}

/** Repeating a change succeeds and changes nothing, so that a lost response can be retried. */
export function changeQuoteStatus(
  { caller, params, body: { status } }: { caller: User; params: IdParams; body: QuoteStatusChange },
  { database, clock }: Dependencies,
): Promise<QuoteState> {
  return database.transaction().execute(async (transaction) => {
    const quote = await lockQuote(transaction, params.id);
    if (!quote || !canSetStatus(caller, quote, status)) throw createNotFoundError('Quote request');
    if (quote.status === status) return quote;
    if (!NEXT_STATUSES[quote.status].includes(status)) {
      throw new ApiError(
        409,
        'quoteAlreadyHandled',
        `status cannot change from ${quote.status} to ${status}`,
      );
    }

    const now = clock.now();
    const changes = {
      withdrawn: { ...ERASED_PERSONAL_FIELDS, withdrawnAt: now },
      contacted: { contactedAt: now, readAt: quote.readAt ?? now },
      closed: { closedAt: now, readAt: quote.readAt ?? now },
    }[status];
    await updateQuote(transaction, quote.id, { ...changes, status });
    return { id: quote.id, status };
  });
}

function canSetStatus(caller: User, quote: QuoteRow, status: QuoteStatusChange['status']): boolean {
  if (status === 'withdrawn') return quote.userId === caller.id;
  return quote.companyId === caller.companyId && quote.status !== 'withdrawn';
}
