import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Images } from '../db/schema.generated.ts';

export async function insertImage(database: Database, image: Insertable<Images>): Promise<void> {
  await database.insertInto('images').values(image).execute();
}
