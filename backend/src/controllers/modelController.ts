import type { Dependencies } from '../dependencies.ts';
import { findRegionAt } from '../geo/regionIndex.ts';
import { createNotFoundError } from '../http/apiError.ts';
import {
  countCatalogEntries,
  listCatalogCurrencies,
  listCatalogEntries,
} from '../repositories/catalogRepository.ts';
import { findListedCompany } from '../repositories/companyDirectoryRepository.ts';
import { findListedModel } from '../repositories/modelDetailRepository.ts';
import { insertSearchEvent } from '../repositories/searchEventRepository.ts';
import { findCompanyIdsServing, type PointInRegion } from '../repositories/serviceRegionRepository.ts';
import type { IdParams } from '../schemas/commonSchemas.ts';
import type { CatalogCurrency, ModelDetail, ModelPage, ModelQuery } from '../schemas/modelSchemas.ts';
import { toModelDetail, toModelSummary } from '../services/catalogViews.ts';

const MAX_RESULT_COUNT = 1000;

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

  const { items, nextCursor } = await listCatalogEntries(database, filter, query);
  const page = { items: items.map(toModelSummary), nextCursor };
  if (cursor) return { ...page, resultCount: null, isResultCountCapped: false };

  const matchCount = nextCursor
    ? await countCatalogEntries(database, filter, MAX_RESULT_COUNT + 1)
    : items.length;
  const resultCount = Math.min(matchCount, MAX_RESULT_COUNT);
  const filters = getSearchFilters(query, point);
  // A query by ids looks up known models, and is not a search.
  if (!query.ids && Object.keys(filters).length > 0)
    await insertSearchEvent(database, { userId: caller?.id, filters, resultCount });
  return { ...page, resultCount, isResultCountCapped: matchCount > MAX_RESULT_COUNT };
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
