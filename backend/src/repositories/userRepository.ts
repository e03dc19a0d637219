import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Users } from '../db/schema.generated.ts';
import type { User, UserChanges } from '../schemas/accountSchemas.ts';

export function toUser(row: Selectable<Users>): User {
  return {
    id: row.id,
    displayName: row.displayName,
    email: row.email,
    phone: row.phone,
    language: row.language,
    role: row.companyId ? 'companyMember' : 'dreamer',
    companyId: row.companyId,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Returns the user with this address, created if there is none. An existing name is kept. */
export async function upsertUser(
  database: Database,
  values: Pick<User, 'email' | 'displayName' | 'language'>,
): Promise<User> {
  const row = await database
    .insertInto('users')
    .values(values)
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet({
        displayName: sql`coalesce(nullif(users.display_name, ''), excluded.display_name)`,
        language: values.language,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function updateUser(database: Database, id: string, changes: UserChanges): Promise<User> {
  // Setting `id` keeps the statement valid when `changes` is empty.
  const row = await database
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function listCompanyUsers(database: Database, companyId: string): Promise<User[]> {
  const rows = await database
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('createdAt')
    .execute();
  return rows.map(toUser);
}

/** Serializes a user's transactions until the current one ends. Returns false when the user is gone. */
export async function lockUser(transaction: Database, id: string): Promise<boolean> {
  const row = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteUser(database: Database, id: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', id).execute();
}
