import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ServiceRegions } from '../../db/schema.generated.ts';

export type RegionRow = Selectable<ServiceRegions>;
export type RegionValues = Pick<Insertable<ServiceRegions>, 'countryCode' | 'adminName' | 'bbox' | 'polygon'>;

export function listRegions(database: Database, companyId: string): Promise<RegionRow[]> {
  return database
    .selectFrom('serviceRegions')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('position')
    .execute();
}

export async function insertRegion(database: Database, region: Insertable<ServiceRegions>): Promise<void> {
  await database.insertInto('serviceRegions').values(region).execute();
}

export async function updateRegion(
  database: Database,
  regionId: string,
  values: RegionValues,
): Promise<void> {
  await database.updateTable('serviceRegions').set(values).where('id', '=', regionId).execute();
}

export async function deleteRegion(database: Database, regionId: string): Promise<void> {
  await database.deleteFrom('serviceRegions').where('id', '=', regionId).execute();
}
