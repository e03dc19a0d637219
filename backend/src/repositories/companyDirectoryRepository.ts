import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import type { Companies, DB } from '../db/schema.generated.ts';
import { createPage, decodeCursor, type Page } from '../http/paging.ts';
import type { PageQuery } from '../schemas/commonSchemas.ts';
import type { Region } from '../schemas/placeSchemas.ts';
import { isCompanyListed } from './listedCompany.ts';

export type CompanyRow = Pick<Selectable<Companies>, 'id' | 'name' | 'description' | 'logoImageId'> & {
  serviceRegions: Region[];
};

const serviceRegionsJson = sql<Region[]>`(
  select coalesce(
    json_agg(json_build_object('countryCode', country_code, 'adminName', admin_name, 'bbox', bbox) order by position),
    '[]'
  )
  from service_regions where company_id = companies.id
)`;

const modelCount = sql<number>`(select count(*)::integer from catalog_entries where company_id = companies.id)`;

function selectListedCompanies(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'companies', CompanyRow> {
  return database
    .selectFrom('companies')
    .select(['id', 'name', 'description', 'logoImageId', serviceRegionsJson.as('serviceRegions')])
    .where((eb) => isCompanyListed(eb, now));
}

export function findListedCompany(
  database: Database,
  id: string,
  now: Date,
): Promise<CompanyRow | undefined> {
  return selectListedCompanies(database, now).where('id', '=', id).executeTakeFirst();
}

export async function listCompaniesByName(
  database: Database,
  { companyIds, now }: { companyIds: string[]; now: Date },
  { cursor, limit }: PageQuery,
): Promise<Page<CompanyRow & { modelCount: number }>> {
  const sortKey = decodeCursor(cursor, z.tuple([z.string(), z.uuid()]));
  let query = selectListedCompanies(database, now)
    .select(modelCount.as('modelCount'))
    // The subquery hides the list's length. Knowing it, the planner scans every company instead of the index.
    .where(sql<boolean>`id = any(array(select unnest(${companyIds}::uuid[])))`);
  if (sortKey) query = query.where(sql`(name, id)`, '>', sql`(${sql.join(sortKey)})`);

  const companies = await query
    .orderBy('name')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return createPage(companies, limit, ({ name, id }) => [name, id]);
}
