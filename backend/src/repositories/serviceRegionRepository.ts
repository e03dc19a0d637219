import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { ServiceRegions } from '../db/schema.generated.ts';
import type { Coordinates, RegionName } from '../schemas/placeSchemas.ts';

export type ServiceRegionRow = Pick<Selectable<ServiceRegions>, (typeof REGION_COLUMNS)[number]>;

/** A point, and the bundled region that it lies in. */
export interface PointInRegion extends Coordinates {
  region: RegionName | undefined;
}

const REGION_COLUMNS = [
  'id',
  'companyId',
  'position',
  'countryCode',
  'adminName',
  'bbox',
  'polygon',
] as const;

/** A service region matches by its polygon if it has one, else by its box, else by its name. */
function containsPoint({ lat, lng, region }: PointInRegion): RawBuilder<boolean> {
  return sql<boolean>`(
    bbox is not null
      and (search_box && box(point(${lng}, ${lat})) or search_box && box(point(${lng + 360}, ${lat})))
      and (rings is null or (select count(*) % 2 = 1 from unnest(rings) ring where ring @> point(${lng}, ${lat})))
    or bbox is null and country_code = ${region?.countryCode ?? null} and admin_name = ${region?.adminName ?? null}
  )`;
}

export async function findCompanyIdsServing(database: Database, point: PointInRegion): Promise<string[]> {
  const rows = await database
    .selectFrom('serviceRegions')
    .select('companyId')
    .where(containsPoint(point))
    .execute();
  return [...new Set(rows.map((row) => row.companyId))];
}

/** For each of the companies, its first region that contains the point. */
export function listMatchingRegions(
  database: Database,
  companyIds: string[],
  point: PointInRegion,
): Promise<ServiceRegionRow[]> {
  return database
    .selectFrom('serviceRegions')
    .distinctOn('companyId')
    .select(REGION_COLUMNS)
    .where(sql<boolean>`company_id = any(${companyIds})`)
    .where(containsPoint(point))
    .orderBy('companyId')
    .orderBy('position')
    .execute();
}

export function listServiceRegions(database: Database, companyId: string): Promise<ServiceRegionRow[]> {
  return database
    .selectFrom('serviceRegions')
    .select(REGION_COLUMNS)
    .where('companyId', '=', companyId)
    .orderBy('position')
    .execute();
}

export type RegionValues = Pick<Insertable<ServiceRegions>, 'countryCode' | 'adminName' | 'bbox' | 'polygon'>;

export async function insertServiceRegion(
  database: Database,
  region: Insertable<ServiceRegions>,
): Promise<void> {
  await database.insertInto('serviceRegions').values(region).execute();
}

export async function updateServiceRegion(
  database: Database,
  regionId: string,
  values: RegionValues,
): Promise<void> {
  await database.updateTable('serviceRegions').set(values).where('id', '=', regionId).execute();
}

export async function deleteServiceRegion(database: Database, regionId: string): Promise<void> {
  await database.deleteFrom('serviceRegions').where('id', '=', regionId).execute();
}
