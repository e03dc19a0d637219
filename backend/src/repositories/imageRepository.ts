import { sql, type Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Images } from '../db/schema.generated.ts';

export async function insertImage(database: Database, image: Insertable<Images>): Promise<void> {
  await database.insertInto('images').values(image).execute();
}

export function listImages(
  database: Database,
  imageIds: string[],
): Promise<{ id: string; blurhash: string }[]> {
  return database
    .selectFrom('images')
    .select(['id', 'blurhash'])
    .where(sql<boolean>`id = any(${imageIds})`)
    .execute();
}

export async function deleteImages(database: Database, imageIds: string[]): Promise<void> {
  await database
    .deleteFrom('images')
    .where(sql<boolean>`id = any(${imageIds})`)
    .execute();
}
