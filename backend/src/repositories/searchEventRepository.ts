import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { SearchEvents } from '../db/schema.generated.ts';

export async function insertSearchEvent(database: Database, event: Insertable<SearchEvents>): Promise<void> {
  await database.insertInto('searchEvents').values(event).execute();
}

export function listSearchEventsOfUser(
  database: Database,
  userId: string,
): Promise<Pick<Selectable<SearchEvents>, 'filters' | 'createdAt'>[]> {
  return database
    .selectFrom('searchEvents')
    .select(['filters', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
