import type { Dependencies } from '../dependencies.ts';
import { findRegionAt } from '../geo/regionIndex.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { listCatalogCurrencies, searchCatalog } from '../repositories/catalogRepository.ts';
import { findListedCompany } from '../repositories/companyDirectoryRepository.ts';
import { findListedModel } from '../repositories/modelDetailRepository.ts';
import { insertSearchEvent } from '../repositories/searchEventRepository.ts';
import { findCompanyIdsServing, type PointInRegion } from '../repositories/serviceRegionRepository.ts';
import type { IdParams } from '../schemas/commonSchemas.ts';
import type { CatalogCurrency, ModelDetail, ModelPage, ModelQuery } from '../schemas/modelSchemas.ts';
import { toModelDetail, toModelSummary } from '../services/catalogViews.ts';

type SearchFilters = Record<string, string | number | boolean | undefined>;

/** What a SearchEvent keeps: a point is reduced to its region. */
function getSearchFilters(query: ModelQuery, point: PointInRegion | undefined): SearchFilters {
  const { lat, lng, ids, companyId, sort, cursor, limit, q, ...filters } = query;
  return {
    ...filters,
    ...(q && { q }),
    ...(point && {
      nearMe: true,
      countryCode: point.region?.countryCode,
      adminName: point.region?.adminName,
    }),
  };
}

export async function listModels(
  { caller, query }: { caller: { id: string } | null; query: ModelQuery },
  { database, clock }: Dependencies,
): Promise<ModelPage> {
  const { lat, lng, cursor } = query;
  const point =
    lat !== undefined && lng !== undefined ? { lat, lng, region: findRegionAt({ lat, lng }) } : undefined;
  const filter = {
    ...query,
    now: clock.now(),
    nearbyCompanyIds: point && (await findCompanyIdsServing(database, point)),
  };

  const page = await searchCatalog(database, filter, query);

  const filters = getSearchFilters(query, point);
  // A later page continues a search, and a query by ids looks up known models.
  if (!cursor && !query.ids && Object.keys(filters).length > 0) {
    await insertSearchEvent(database, { userId: caller?.id, filters, resultCount: page.resultCount });
  }
  return { ...page, items: page.items.map(toModelSummary) };
}

export async function listCurrencies(
  _input: object,
  { database, clock }: Dependencies,
): Promise<{ items: CatalogCurrency[] }> {
  return { items: await listCatalogCurrencies(database, clock.now()) };
}

export async function getModel(
  { params }: { params: IdParams },
  { database, clock }: Dependencies,
): Promise<ModelDetail> {
  const model = await findListedModel(database, params.id, clock.now());
  const company = model && (await findListedCompany(database, model.companyId, clock.now()));
  if (!model || !company) throw createNotFoundError('Model');
  return toModelDetail(model, company);
}
