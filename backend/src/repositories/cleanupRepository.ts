import type { Database } from '../db/database.ts';

const TABLES_WITH_EXPIRY = [
  'sessions',
  'adminSessions',
  'uploadLinks',
  'companyInvitations',
  'castPairings',
] as const;

export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  for (const table of TABLES_WITH_EXPIRY)
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}

export async function hasAnyCompany(database: Database): Promise<boolean> {
  return (await database.selectFrom('companies').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function listReferencedImageIds(database: Database, ids: string[]): Promise<{ id: string }[]> {
  return database.selectFrom('images').select('id').where('id', 'in', ids).execute();
}

export async function listReferencedSourceIds(database: Database, ids: string[]): Promise<{ id: string }[]> {
  return database.selectFrom('modelImports').select('sourceId as id').where('sourceId', 'in', ids).execute();
}

/**
 * An unfinished import writes to the directory of its future version. One statement reads both tables from
 * one snapshot, so an import that finishes meanwhile is found in one of them.
 */
export async function listReferencedVersionIds(database: Database, ids: string[]): Promise<{ id: string }[]> {
  const unfinishedImports = database
    .selectFrom('modelImports')
    .select('id')
    .where('id', 'in', ids)
    .where('status', 'in', ['queued', 'running']);
  return database
    .selectFrom('modelVersions')
    .select('id')
    .where('id', 'in', ids)
    .union(unfinishedImports)
    .execute();
}
