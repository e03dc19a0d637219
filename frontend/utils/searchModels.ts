import { toSearchText } from '../../backend/src/rules/searchText';
import type { ModelSummary } from '../types/catalog';
import type { ModelQuery, ModelSort } from './catalogFilters';

type ModelComparator = (first: ModelSummary, second: ModelSummary) => number;

const comparePrices: ModelComparator = (first, second) =>
  first.currency.localeCompare(second.currency) || first.price - second.price;

const COMPARATOR_BY_SORT: Record<ModelSort, ModelComparator> = {
  // A summary has no publication date, so the input order is kept.
  newest: () => 0,
  priceAsc: comparePrices,
  priceDesc: (first, second) => comparePrices(second, first),
  areaAsc: (first, second) => first.areaM2 - second.areaM2,
  areaDesc: (first, second) => second.areaM2 - first.areaM2,
};

function isInRange(value: number, min: number = 0, max: number = Infinity): boolean {
  return value >= min && value <= max;
}

function matchesText({ name, company }: ModelSummary, text: string): boolean {
  const modelText = toSearchText(`${name} ${company.name}`);
  return toSearchText(text)
    .split(/(?= )/)
    .every((wordPrefix) => modelText.includes(wordPrefix));
}

function matchesQuery(model: ModelSummary, query: ModelQuery): boolean {
  return (
    matchesText(model, query.q ?? '') &&
    isInRange(model.bedrooms, query.bedrooms ?? query.minBedrooms, query.bedrooms) &&
    isInRange(model.areaM2, query.minAreaM2, query.maxAreaM2) &&
    (query.currency === undefined || model.currency === query.currency) &&
    isInRange(model.price, query.minPrice, query.maxPrice)
  );
}

/** Applies the text, bedroom, area and price filters and the sort order of `GET /models` to `models`. */
export function searchModels(models: ModelSummary[], query: ModelQuery): ModelSummary[] {
  return models
    .filter((model) => matchesQuery(model, query))
    .sort(COMPARATOR_BY_SORT[query.sort ?? 'newest']);
}
