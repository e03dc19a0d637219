import type { Database } from '../db/database.ts';

export async function insertTombstone(database: Database, ownerId: string, id: string): Promise<void> {
  await database
    .insertInto('tombstones')
    .values({ ownerId, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasTombstone(database: Database, ownerId: string, id: string): Promise<boolean> {
  const query = database
    .selectFrom('tombstones')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '=', id);
  return (await query.executeTakeFirst()) !== undefined;
}
