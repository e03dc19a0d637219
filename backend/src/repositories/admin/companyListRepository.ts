import { sql, type Expression, type ExpressionBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Companies, DB } from '../../db/schema.generated.ts';
import type { CompanyStanding } from '../../rules/console.ts';
import { selectStanding } from '../console/consoleCompanyRepository.ts';

export const COMPANY_FILTERS = ['review', 'listed', 'lapsed', 'suspended', 'rejected', 'all'] as const;
export type CompanyFilter = (typeof COMPANY_FILTERS)[number];

interface CompanyListQuery {
  filter: CompanyFilter;
  searchText: string;
  offset: number;
  limit: number;
}

type CompanyListRow = Selectable<Companies> & { standing: CompanyStanding; publishedModelCount: number };

function matchesFilter(
  eb: ExpressionBuilder<DB, 'companies'>,
  filter: CompanyFilter,
  now: Date,
): Expression<SqlBool> {
  if (filter === 'all') return eb.lit(true);
  if (filter === 'review')
    return eb(selectStanding(eb, now), '=', 'pending').or('pendingName', 'is not', null);
  return eb(selectStanding(eb, now), '=', filter);
}

export function listCompanies(
  database: Database,
  { filter, searchText, offset, limit }: CompanyListQuery,
  now: Date,
): Promise<CompanyListRow[]> {
  return database
    .selectFrom('companies')
    .selectAll()
    .select((eb) => selectStanding(eb, now).as('standing'))
    .select(
      sql<number>`(
        select count(*)::integer from house_models where company_id = companies.id and status = 'published'
      )`.as('publishedModelCount'),
    )
    .where((eb) => matchesFilter(eb, filter, now))
    .where(sql<boolean>`strpos(lower(name), lower(${searchText})) > 0`)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .offset(offset)
    .limit(limit)
    .execute();
}

export function countCompanies(database: Database, now: Date): Promise<Record<CompanyFilter, number>> {
  return database
    .selectFrom('companies')
    .select((eb) =>
      COMPANY_FILTERS.map((filter) =>
        sql<number>`(count(*) filter (where ${matchesFilter(eb, filter, now)}))::integer`.as(filter),
      ),
    )
    .executeTakeFirstOrThrow();
}
