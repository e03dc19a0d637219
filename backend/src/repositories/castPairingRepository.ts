import type { Database } from '../db/database.ts';

/** Returns the new channel's id, or undefined if another TV holds `code`. */
export async function insertPairing(
  database: Database,
  code: string,
  expiresAt: Date,
): Promise<string | undefined> {
  const row = await database
    .insertInto('castPairings')
    .values({ code, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('channelId')
    .executeTakeFirst();
  return row?.channelId;
}

/** Deletes the pairing and returns its channel's id. Of concurrent callers, only one receives it. */
export async function deletePairing(
  database: Database,
  code: string,
  now: Date,
): Promise<string | undefined> {
  const row = await database
    .deleteFrom('castPairings')
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .returning('channelId')
    .executeTakeFirst();
  return row?.channelId;
}
