import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database.ts';
import { getGeometryBox } from '../geo/boundingBox.ts';
import type {
  BoundingBox,
  Coordinates,
  Region,
  RegionGeometry,
  RegionName,
} from '../schemas/placeSchemas.ts';

/** With neither `polygon` nor `bbox`, the two names must be those of a region in the bundled list. */
export interface ServiceRegionInput extends RegionName {
  bbox?: BoundingBox | null;
  polygon?: RegionGeometry | null;
}

/** The caller passes a transaction. */
export async function replaceServiceRegions(
  database: Database,
  companyId: string,
  regions: ServiceRegionInput[],
): Promise<void> {
  await database.deleteFrom('serviceRegions').where('companyId', '=', companyId).execute();
  if (regions.length === 0) return;

  const rows = regions.map(({ countryCode, adminName, bbox, polygon }, position) => ({
    companyId,
    position,
    countryCode,
    adminName,
    polygon,
    bbox: polygon ? getGeometryBox(polygon) : bbox,
  }));
  await database.insertInto('serviceRegions').values(rows).execute();
}

export type ServiceRegionRow = Region & { companyId: string; polygon: RegionGeometry | null };

/** A point, and the bundled region that it lies in. */
export interface PointInRegion extends Coordinates {
  region: RegionName | undefined;
}

const REGION_COLUMNS = ['companyId', 'countryCode', 'adminName', 'bbox', 'polygon'] as const;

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
