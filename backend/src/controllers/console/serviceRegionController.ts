import type { Dependencies } from '../../dependencies.ts';
import { getBoxCenter, getGeometryBox, getPolygons } from '../../geo/boundingBox.ts';
import { findRegionAt, findRegionByName, findRegionsInBox } from '../../geo/regionIndex.ts';
import { getServiceRegionOutline } from '../../geo/regionOutline.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import type { CompanyMember } from '../../middleware/permissions.ts';
import {
  deleteServiceRegion,
  insertServiceRegion,
  listServiceRegions,
  updateServiceRegion,
  type ServiceRegionRow,
  type RegionValues,
} from '../../repositories/serviceRegionRepository.ts';
import { MAX_REGION_COUNT } from '../../rules/console.ts';
import { findPolygonProblem } from '../../rules/polygonValidity.ts';
import type { IdParams } from '../../schemas/commonSchemas.ts';
import type { ConsoleRegion, DrawnRegionInput, RegionInput } from '../../schemas/consoleCompanySchemas.ts';
import type { RegionGeometry } from '../../schemas/placeSchemas.ts';
import { changeCompany } from '../../services/console/changeCompany.ts';

function toConsoleRegion(row: ServiceRegionRow): ConsoleRegion {
  const outerRing = row.polygon && getPolygons(row.polygon)[0][0];
  const vertices = outerRing && outerRing.slice(0, -1).map(([lng, lat]) => ({ lat, lng }));
  return { ...row, vertices, outline: getServiceRegionOutline(row) ?? null };
}

function toDrawnRegion({ name, vertices }: DrawnRegionInput): RegionValues {
  const ring = vertices.map(({ lat, lng }): [number, number] => [lng, lat]);
  const problem = findPolygonProblem(ring);
  if (problem) {
    throw new ApiError(
      422,
      'invalidPolygon',
      `vertices must form a simple polygon: ${JSON.stringify(problem)}`,
      { vertices: problem.code },
    );
  }
  const polygon: RegionGeometry = { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
  const bbox = getGeometryBox(polygon);
  const [west, , east] = bbox;
  if (east - west > 180)
    throw new ApiError(422, 'polygonTooWide', 'vertices must span at most 180 degrees of longitude');

  const region = findRegionAt(getBoxCenter(bbox)) ?? findRegionsInBox(bbox).at(0);
  if (!region) throw new ApiError(422, 'polygonOnWater', 'vertices must enclose land of a known country');
  return { countryCode: region.countryCode, adminName: name, polygon, bbox };
}

function toRegionValues(input: RegionInput): RegionValues {
  if ('vertices' in input) return toDrawnRegion(input);
  if (!findRegionByName(input)) throw createNotFoundError('Region');
  return input;
}

function changeRegion(
  { caller, params }: { caller: CompanyMember; params: IdParams },
  dependencies: Dependencies,
  change: (scoped: Dependencies) => Promise<void>,
): Promise<void> {
  return changeCompany(dependencies, caller.companyId, async (company, scoped) => {
    const regions = await listServiceRegions(scoped.database, company.id);
    if (!regions.some(({ id }) => id === params.id)) throw createNotFoundError('Region');
    await change(scoped);
  });
}

export async function listCompanyRegions(
  { caller }: { caller: CompanyMember },
  { database }: Dependencies,
): Promise<{ items: ConsoleRegion[] }> {
  return { items: (await listServiceRegions(database, caller.companyId)).map(toConsoleRegion) };
}

export function addServiceRegion(
  { caller, body }: { caller: CompanyMember; body: RegionInput },
  dependencies: Dependencies,
): Promise<void> {
  const values = toRegionValues(body);
  return changeCompany(dependencies, caller.companyId, async (company, { database }) => {
    const regions = await listServiceRegions(database, company.id);
    const isDuplicate = regions.some(
      ({ countryCode, adminName, polygon }) =>
        !polygon && !values.polygon && countryCode === values.countryCode && adminName === values.adminName,
    );
    if (isDuplicate) return;
    if (regions.length >= MAX_REGION_COUNT) {
      throw new ApiError(409, 'tooManyRegions', `A company can have at most ${MAX_REGION_COUNT} regions`);
    }
    await insertServiceRegion(database, {
      ...values,
      companyId: company.id,
      position: (regions.at(-1)?.position ?? -1) + 1,
    });
  });
}

export function redrawServiceRegion(
  request: { caller: CompanyMember; params: IdParams; body: DrawnRegionInput },
  dependencies: Dependencies,
): Promise<void> {
  const values = toDrawnRegion(request.body);
  return changeRegion(request, dependencies, ({ database }) =>
    updateServiceRegion(database, request.params.id, values),
  );
}

export function removeServiceRegion(
  request: { caller: CompanyMember; params: IdParams },
  dependencies: Dependencies,
): Promise<void> {
  return changeRegion(request, dependencies, ({ database }) =>
    deleteServiceRegion(database, request.params.id),
  );
}
