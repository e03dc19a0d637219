import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Media } from '../db/schema.generated.ts';

export type MediaRow = Selectable<Media>;

export function findMedia(database: Database, id: string): Promise<MediaRow | undefined> {
  return database.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
}

export function listProjectMedia(database: Database, projectId: string): Promise<MediaRow[]> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function getMediaUsage(
  database: Database,
  ownerId: string,
): Promise<{ fileCount: number; sizeBytes: number }> {
  return database
    .selectFrom('media')
    .select(sql<number>`count(*)::integer`.as('fileCount'))
    .select(sql<number>`coalesce(sum(size_bytes), 0)::numeric`.as('sizeBytes'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
}

export function insertMedia(database: Database, media: Insertable<Media>): Promise<MediaRow> {
  return database.insertInto('media').values(media).returningAll().executeTakeFirstOrThrow();
}

export async function deleteMediaRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('media').where('id', '=', id).execute();
}
