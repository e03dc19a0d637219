import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { SearchEvents } from '../db/schema.generated.ts';

export async function insertSearchEvent(database: Database, event: Insertable<SearchEvents>): Promise<void> {
  await database.insertInto('searchEvents').values(event).execute();
}
