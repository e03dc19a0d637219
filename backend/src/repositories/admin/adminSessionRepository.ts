import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { AdminSessions } from '../../db/schema.generated.ts';

export async function insertAdminSession(
  database: Database,
  session: Insertable<AdminSessions>,
): Promise<void> {
  await database.insertInto('adminSessions').values(session).execute();
}

export function findAdminSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<{ email: string } | undefined> {
  return database
    .selectFrom('adminSessions')
    .select('email')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteAdminSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('adminSessions').where('tokenHash', '=', tokenHash).execute();
}
