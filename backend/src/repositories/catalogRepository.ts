import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import type { CatalogEntries, DB } from '../db/schema.generated.ts';
import { createPage, decodeCursor, type Page } from '../http/paging.ts';
import { currencySchema } from '../schemas/commonSchemas.ts';
import type { CatalogCurrency, ModelPage, ModelQuery, ModelSort } from '../schemas/modelSchemas.ts';
import { toIsoDate } from '../time.ts';

const MAX_RESULT_COUNT = 1000;

export type CatalogFilter = Omit<ModelQuery, 'lat' | 'lng' | 'sort' | 'cursor' | 'limit'> & {
  now: Date;
  nearbyCompanyIds?: string[];
};

export const SUMMARY_COLUMNS = [
  'catalogEntries.id',
  'catalogEntries.name',
  'catalogEntries.companyId',
  'catalogEntries.companyName',
  'catalogEntries.publishedAt',
  'catalogEntries.areaM2',
  'catalogEntries.bedrooms',
  'catalogEntries.bathrooms',
  'catalogEntries.floors',
  'catalogEntries.price',
  'catalogEntries.currency',
  'catalogEntries.priceScope',
  'catalogEntries.priceDate',
  'catalogEntries.coverImageId',
  'catalogEntries.coverBlurhash',
] as const;

export type CatalogEntry = Omit<Selectable<CatalogEntries>, 'paidUntil' | 'searchPrefixes'>;

interface SortOrder {
  columns: (keyof CatalogEntry)[];
  keySchema: z.ZodType<unknown[]>;
  direction: 'asc' | 'desc';
}

const BY_PRICE: Omit<SortOrder, 'direction'> = {
  columns: ['currency', 'price', 'id'],
  keySchema: z.tuple([currencySchema, z.number(), z.uuid()]),
};
const BY_AREA: Omit<SortOrder, 'direction'> = {
  columns: ['areaM2', 'id'],
  keySchema: z.tuple([z.number(), z.uuid()]),
};

const SORT_ORDERS: Record<ModelSort, SortOrder> = {
  newest: {
    columns: ['publishedAt', 'id'],
    keySchema: z.tuple([z.iso.datetime().pipe(z.coerce.date()), z.uuid()]),
    direction: 'desc',
  },
  priceAsc: { ...BY_PRICE, direction: 'asc' },
  priceDesc: { ...BY_PRICE, direction: 'desc' },
  areaAsc: { ...BY_AREA, direction: 'asc' },
  areaDesc: { ...BY_AREA, direction: 'desc' },
};

export function selectEntries(
  database: Database,
  filter: CatalogFilter,
): SelectQueryBuilder<DB, 'catalogEntries', object> {
  const conditions = [
    ['companyId', '=', filter.companyId],
    ['bedrooms', '=', filter.bedrooms],
    ['bedrooms', '>=', filter.minBedrooms],
    ['areaM2', '>=', filter.minAreaM2],
    ['areaM2', '<=', filter.maxAreaM2],
    ['currency', '=', filter.currency],
    ['price', '>=', filter.minPrice],
    ['price', '<=', filter.maxPrice],
  ] as const;

  let query = database
    .selectFrom('catalogEntries')
    .where('catalogEntries.paidUntil', '>=', toIsoDate(filter.now));
  for (const [column, operator, value] of conditions) {
    if (value !== undefined) query = query.where(column, operator, value);
  }
  if (filter.q) query = query.where(sql<boolean>`search_prefixes @> get_search_words(${filter.q})`);
  if (filter.ids) query = query.where(sql<boolean>`id = any(${filter.ids})`);
  if (filter.nearbyCompanyIds)
    query = query.where(sql<boolean>`company_id = any(${filter.nearbyCompanyIds})`);
  return query;
}

/** Stops one past MAX_RESULT_COUNT. */
async function countEntries(database: Database, filter: CatalogFilter): Promise<number> {
  const { entryCount } = await database
    .selectFrom(
      selectEntries(database, filter)
        .select('paidUntil')
        .limit(MAX_RESULT_COUNT + 1)
        .as('matches'),
    )
    .select(sql<number>`count(*)::integer`.as('entryCount'))
    .executeTakeFirstOrThrow();
  return entryCount;
}

export async function searchCatalog(
  database: Database,
  filter: CatalogFilter,
  { sort, cursor, limit }: Pick<ModelQuery, 'sort' | 'cursor' | 'limit'>,
): Promise<Page<CatalogEntry> & Pick<ModelPage, 'resultCount' | 'isResultCountCapped'>> {
  const { columns, keySchema, direction } = SORT_ORDERS[sort];
  const sortKey = decodeCursor(cursor, keySchema);
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  const ordering = sql.join(columns.map((column) => sql`${sql.ref(column)} ${sql.raw(direction)}`));

  const matchCount = await countEntries(database, filter);
  const isResultCountCapped = matchCount > MAX_RESULT_COUNT;
  // A few matches are collected first and then sorted, which the LIMIT forces. Otherwise the planner, which
  // overestimates rare combinations such as five bedrooms under 60 m², would walk the whole sort index.
  const matches = selectEntries(database, filter)
    .select(columns)
    .$if(!isResultCountCapped, (query) => query.limit(MAX_RESULT_COUNT));

  // The page's ids come from an index alone; only those rows are then read from the table.
  let pageIds = database
    .selectFrom(matches.as('matches'))
    .select('id')
    .orderBy(ordering)
    .limit(limit + 1);
  if (sortKey)
    pageIds = pageIds.where(
      sql`(${columnList})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(sortKey)})`,
    );

  const entries = await database
    .selectFrom('catalogEntries')
    .select(SUMMARY_COLUMNS)
    .where(sql<boolean>`id = any(array${pageIds})`)
    .orderBy(ordering)
    .execute();
  const page = createPage(entries, limit, (entry) => columns.map((column) => entry[column]));
  return { ...page, resultCount: Math.min(matchCount, MAX_RESULT_COUNT), isResultCountCapped };
}

/** Steps through the price index from one currency to the next, which a GROUP BY would scan in full. */
export async function listCatalogCurrencies(database: Database, now: Date): Promise<CatalogCurrency[]> {
  const listedEntries = sql`catalog_entries entry where paid_until >= ${toIsoDate(now)}`;
  const { rows } = await sql<CatalogCurrency>`
    with recursive currencies (code) as (
      select min(currency) from ${listedEntries}
      union all
      select (select min(currency) from ${listedEntries} and currency > code) from currencies where code is not null
    )
    select
      code as currency,
      (select min(price) from ${listedEntries} and currency = code) as min_price,
      (select max(price) from ${listedEntries} and currency = code) as max_price
    from currencies where code is not null
  `.execute(database);
  return rows;
}
