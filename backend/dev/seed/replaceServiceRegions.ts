import type { Database } from '../../src/db/database.ts';
import { getGeometryBox } from '../../src/geo/boundingBox.ts';
import type { BoundingBox, RegionGeometry, RegionName } from '../../src/schemas/placeSchemas.ts';

/** With neither `polygon` nor `bbox`, the two names must be those of a region in the bundled list. */
export interface ServiceRegionInput extends RegionName {
  bbox?: BoundingBox | null;
  polygon?: RegionGeometry | null;
}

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
