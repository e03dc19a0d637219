import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/database.ts';
import type { QuoteRequests } from '../db/schema.generated.ts';
import type { QuoteStatus } from '../rules/quote.ts';
import type { InboxSummary, QuoteCursor } from '../schemas/quoteSchemas.ts';

export type QuoteRow = Selectable<QuoteRequests>;
export type QuoteRowWithCover = QuoteRow & { cover: { id: string; blurhash: string } | null };

/** Every read names its reader. A company never matches a withdrawn request. */
export type QuoteFilter = ({ userId: string } | { companyId: string }) & {
  id?: string;
  modelId?: string;
  status?: QuoteStatus;
  after?: QuoteCursor;
  limit?: number;
};

export const ERASED_PERSONAL_FIELDS = {
  name: null,
  email: null,
  phone: null,
  regionLabel: null,
  startMonth: null,
  message: null,
  projectSummary: null,
  projectId: null,
} satisfies Updateable<QuoteRequests>;

/** Newest first. */
export function listQuotes(database: Database, filter: QuoteFilter): Promise<QuoteRowWithCover[]> {
  let query = database
    .selectFrom('quoteRequests')
    .selectAll()
    .select(({ selectFrom }) =>
      jsonObjectFrom(
        selectFrom('houseModelImages')
          .innerJoin('images', 'images.id', 'houseModelImages.imageId')
          .select(['images.id', 'images.blurhash'])
          .whereRef('houseModelImages.modelId', '=', 'quoteRequests.modelId')
          .orderBy('position')
          .limit(1),
      ).as('cover'),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');

  query =
    'userId' in filter
      ? query.where('userId', '=', filter.userId)
      : query.where('companyId', '=', filter.companyId).where('status', '<>', 'withdrawn');
  if (filter.id) query = query.where('id', '=', filter.id);
  if (filter.modelId) query = query.where('modelId', '=', filter.modelId);
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.after) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(filter.after)})`);
  if (filter.limit) query = query.limit(filter.limit);
  return query.execute();
}

/** Locks the row until the transaction ends, so that concurrent status changes apply one after the other. */
export function lockQuote(transaction: Database, id: string): Promise<QuoteRow | undefined> {
  return transaction
    .selectFrom('quoteRequests')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

/** Returns false when the id is taken. */
export async function insertQuote(database: Database, values: Insertable<QuoteRequests>): Promise<boolean> {
  const row = await database
    .insertInto('quoteRequests')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateQuote(
  database: Database,
  id: string,
  changes: Updateable<QuoteRequests>,
): Promise<void> {
  await database.updateTable('quoteRequests').set(changes).where('id', '=', id).execute();
}

export async function countQuotesSince(database: Database, userId: string, since: Date): Promise<number> {
  const { quoteCount } = await database
    .selectFrom('quoteRequests')
    .select(sql<number>`count(*)::integer`.as('quoteCount'))
    .where('userId', '=', userId)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return quoteCount;
}

/** Withdraws the user's unanswered requests and erases the personal fields of all of them. */
export async function eraseQuotesOfUser(transaction: Database, userId: string, now: Date): Promise<void> {
  const query = transaction.updateTable('quoteRequests').where('userId', '=', userId);
  await query.set(ERASED_PERSONAL_FIELDS).execute();
  await query.set({ status: 'withdrawn', withdrawnAt: now }).where('status', '=', 'sent').execute();
}

export async function getInboxCounts(database: Database, companyId: string): Promise<InboxSummary> {
  const query = database.selectFrom('quoteRequests').where('companyId', '=', companyId);
  const { unreadCount } = await query
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where('status', '=', 'sent')
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  const requestCounts = await query
    .select(['modelId', sql<number>`count(*)::integer`.as('requestCount')])
    .where('status', '<>', 'withdrawn')
    .where('modelId', 'is not', null)
    .groupBy('modelId')
    .$narrowType<{ modelId: string }>()
    .execute();
  return { unreadCount, requestCounts };
}
