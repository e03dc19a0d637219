import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Sessions } from '../db/schema.generated.ts';
import type { User } from '../schemas/accountSchemas.ts';
import { toUser } from './userRepository.ts';

export async function insertSession(database: Database, values: Insertable<Sessions>): Promise<void> {
  await database.insertInto('sessions').values(values).execute();
}

export async function findActiveSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<{ user: User; expiresAt: Date } | undefined> {
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('expiresAt')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return row && { user: toUser(row), expiresAt: row.expiresAt };
}

export async function extendSession(database: Database, tokenHash: string, expiresAt: Date): Promise<void> {
  await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
