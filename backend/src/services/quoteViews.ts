import type { Database } from '../db/database.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { createPage, decodeCursor, type Page } from '../http/paging.ts';
import { listQuotes, type QuoteFilter, type QuoteRowWithCover } from '../repositories/quoteRepository.ts';
import type { PageQuery } from '../schemas/commonSchemas.ts';
import { quoteCursorSchema, type CompanyQuote, type Quote } from '../schemas/quoteSchemas.ts';
import { toModelImage } from './catalogFiles.ts';

/** The fields of both readers. The route's response schema keeps only those of its own reader. */
export type QuoteView = Quote & CompanyQuote;

export function toQuoteView({ cover, ...row }: QuoteRowWithCover): QuoteView {
  return {
    ...row,
    coverImage: cover && toModelImage(cover),
    consentAt: row.consentAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
    contactedAt: row.contactedAt?.toISOString() ?? null,
    closedAt: row.closedAt?.toISOString() ?? null,
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
  };
}

export async function getQuoteView(
  database: Database,
  filter: QuoteFilter & { id: string },
): Promise<QuoteView> {
  const [row] = await listQuotes(database, filter);
  if (!row) throw createNotFoundError('Quote request');
  return toQuoteView(row);
}

export async function getQuotePage(
  database: Database,
  { cursor, limit, ...filter }: QuoteFilter & PageQuery,
): Promise<Page<QuoteView>> {
  const after = decodeCursor(cursor, quoteCursorSchema);
  const rows = await listQuotes(database, { ...filter, after, limit: limit + 1 });
  return createPage(rows.map(toQuoteView), limit, ({ createdAt, id }) => [createdAt, id]);
}
