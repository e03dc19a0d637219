import type { ApiRequest, ApiSchemas } from '../types/apiOperations';

export type ModelQuery = NonNullable<ApiRequest<'get', '/models'>['query']>;
export type ModelSort = ApiSchemas['ModelSort'];

/** The last bedroom option means this many or more. */
export const MAX_BEDROOM_OPTION = 5;

export interface CatalogFilters {
  searchText: string;
  sort: ModelSort;
  bedrooms: number | null;
  minAreaM2: number | null;
  maxAreaM2: number | null;
  currency: string | null;
  minPrice: number | null;
  maxPrice: number | null;
  /** `placeName` is null for the phone's own position. */
  near: { lat: number; lng: number; placeName: string | null } | null;
}

export const NO_FILTERS: CatalogFilters = {
  searchText: '',
  sort: 'newest',
  bedrooms: null,
  minAreaM2: null,
  maxAreaM2: null,
  currency: null,
  minPrice: null,
  maxPrice: null,
  near: null,
};

export function isRangeReversed(min: number | null, max: number | null): boolean {
  return min !== null && max !== null && min > max;
}

/** A number field holds NaN while its text is not a number. */
export function areFiltersValid({ minAreaM2, maxAreaM2, minPrice, maxPrice }: CatalogFilters): boolean {
  const hasInvalidNumber = [minAreaM2, maxAreaM2, minPrice, maxPrice].some(Number.isNaN);
  return !hasInvalidNumber && !isRangeReversed(minAreaM2, maxAreaM2) && !isRangeReversed(minPrice, maxPrice);
}

export function hasActiveFilters(filters: CatalogFilters): boolean {
  const { searchText, bedrooms, minAreaM2, maxAreaM2, currency, near } = filters;
  return (
    searchText.trim() !== '' ||
    [bedrooms, minAreaM2, maxAreaM2, currency, near].some((value) => value !== null)
  );
}

export function toModelQuery(filters: CatalogFilters): ModelQuery {
  const { bedrooms, currency, near } = filters;
  return {
    q: filters.searchText.trim() || undefined,
    sort: filters.sort,
    ...(bedrooms !== null && (bedrooms === MAX_BEDROOM_OPTION ? { minBedrooms: bedrooms } : { bedrooms })),
    minAreaM2: filters.minAreaM2 ?? undefined,
    maxAreaM2: filters.maxAreaM2 ?? undefined,
    ...(currency !== null && {
      currency,
      minPrice: filters.minPrice ?? undefined,
      maxPrice: filters.maxPrice ?? undefined,
    }),
    ...(near && { lat: near.lat, lng: near.lng }),
  };
}
