import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { EmailCodes } from '../db/schema.generated.ts';

export type EmailCodeRow = Selectable<EmailCodes>;
export type EmailCodeTarget = Pick<EmailCodeRow, 'purpose' | 'email'>;

/** Makes other processes wait, until the transaction ends, before they issue a code for either key. */
export async function lockEmailCodeKeys(transaction: Database, email: string, ipHash: string): Promise<void> {
  // The first argument separates the two key spaces. The fixed order of the locks prevents deadlocks.
  await sql`select pg_advisory_xact_lock(1, hashtext(${ipHash}))`.execute(transaction);
  await sql`select pg_advisory_xact_lock(2, hashtext(${email}))`.execute(transaction);
}

/** Newest first. */
export function listCodesOfAddress(
  database: Database,
  { purpose, email }: EmailCodeTarget,
  since: Date,
): Promise<EmailCodeRow[]> {
  return database
    .selectFrom('emailCodes')
    .selectAll()
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .where('createdAt', '>', since)
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Newest first. */
export function listCodesOfIp(
  database: Database,
  ipHash: string,
  since: Date,
): Promise<{ createdAt: Date }[]> {
  return database
    .selectFrom('emailCodes')
    .select('createdAt')
    .where('ipHash', '=', ipHash)
    .where('createdAt', '>', since)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function insertEmailCode(database: Database, values: Insertable<EmailCodes>): Promise<number> {
  const { id } = await database
    .insertInto('emailCodes')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Returns the new attempt count, or undefined when the code is used or has no attempts left. */
export async function recordAttempt(
  database: Database,
  id: number,
  maxAttempts: number,
): Promise<number | undefined> {
  const row = await database
    .updateTable('emailCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', id)
    .where('isUsed', '=', false)
    .where('attemptCount', '<', maxAttempts)
    .returning('attemptCount')
    .executeTakeFirst();
  return row?.attemptCount;
}

/** Returns false when a concurrent request used the code first. */
export async function markCodeUsed(database: Database, id: number): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('emailCodes')
    .set({ isUsed: true })
    .where('id', '=', id)
    .where('isUsed', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** A code that was guessed at stays, so that its attempts count towards the hourly limits. */
export async function deleteUnattemptedCode(database: Database, id: number): Promise<void> {
  await database.deleteFrom('emailCodes').where('id', '=', id).where('attemptCount', '=', 0).execute();
}

export async function deleteCodesCreatedBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('emailCodes').where('createdAt', '<=', cutoff).execute();
}
