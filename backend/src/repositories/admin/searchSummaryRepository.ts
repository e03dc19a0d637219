import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

const TOP_SEARCH_COUNT = 20;

export interface SearchGroup {
  filters: Record<string, string | number | boolean>;
  searchCount: number;
}

export function countSearches(
  database: Database,
  since: Date,
): Promise<{ searchCount: number; emptySearchCount: number }> {
  return database
    .selectFrom('searchEvents')
    .select([
      sql<number>`count(*)::integer`.as('searchCount'),
      sql<number>`(count(*) filter (where result_count = 0))::integer`.as('emptySearchCount'),
    ])
    .where('createdAt', '>=', since)
    .executeTakeFirstOrThrow();
}

export function listTopSearches(
  database: Database,
  since: Date,
  { isEmptyOnly }: { isEmptyOnly: boolean },
): Promise<SearchGroup[]> {
  return database
    .selectFrom('searchEvents')
    .select(['filters', sql<number>`count(*)::integer`.as('searchCount')])
    .where('createdAt', '>=', since)
    .$if(isEmptyOnly, (query) => query.where('resultCount', '=', 0))
    .groupBy('filters')
    .orderBy('searchCount', 'desc')
    .$narrowType<Pick<SearchGroup, 'filters'>>()
    .limit(TOP_SEARCH_COUNT)
    .execute();
}
