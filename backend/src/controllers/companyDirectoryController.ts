import type { Dependencies } from '../dependencies.ts';
import { findRegionAt } from '../geo/regionIndex.ts';
import { getServiceRegionOutline } from '../geo/regionOutline.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { findListedCompany, listCompaniesByName } from '../repositories/companyDirectoryRepository.ts';
import {
  findCompanyIdsServing,
  listMatchingRegions,
  listServiceRegions,
} from '../repositories/serviceRegionRepository.ts';
import type { IdParams } from '../schemas/commonSchemas.ts';
import type { CompanyProfile, NearbyCompanyPage, NearbyCompanyQuery } from '../schemas/companySchemas.ts';
import type { RegionOutline } from '../schemas/placeSchemas.ts';
import { toCompany } from '../services/catalogViews.ts';

export async function listNearbyCompanies(
  { query }: { query: NearbyCompanyQuery },
  { database, clock }: Dependencies,
): Promise<NearbyCompanyPage> {
  const point = { lat: query.lat, lng: query.lng, region: findRegionAt(query) };
  const companyIds = await findCompanyIdsServing(database, point);
  const page = await listCompaniesByName(database, { companyIds, now: clock.now() }, query);
  const regions = await listMatchingRegions(
    database,
    page.items.map(({ id }) => id),
    point,
  );

  const outlines: RegionOutline[] = [];
  // Companies that match by name all match the point's own region, whose outline is sent once.
  let sharedOutlineIndex: number | undefined;
  const items = page.items.flatMap((company) => {
    const region = regions.find(({ companyId }) => companyId === company.id);
    const outline = region && getServiceRegionOutline(region);
    if (!outline) return [];
    const outlineIndex = region.bbox
      ? outlines.push(outline) - 1
      : (sharedOutlineIndex ??= outlines.push(outline) - 1);
    return { ...toCompany(company), modelCount: company.modelCount, outlineIndex };
  });
  return { items, outlines, nextCursor: page.nextCursor };
}

export async function getCompany(
  { params }: { params: IdParams },
  { database, clock }: Dependencies,
): Promise<CompanyProfile> {
  const company = await findListedCompany(database, params.id, clock.now());
  if (!company) throw createNotFoundError('Company');
  const regions = await listServiceRegions(database, company.id);
  return {
    ...toCompany(company),
    outlines: regions.flatMap((region) => getServiceRegionOutline(region) ?? []),
  };
}
