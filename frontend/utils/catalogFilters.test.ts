import { areFiltersValid, hasActiveFilters, NO_FILTERS, toModelQuery } from './catalogFilters';

describe('toModelQuery', () => {
  it('matches a bedroom count exactly', () => {
    expect(toModelQuery({ ...NO_FILTERS, bedrooms: 3 })).toEqual({ sort: 'newest', bedrooms: 3 });
  });

  it('treats the last bedroom option as a minimum', () => {
    expect(toModelQuery({ ...NO_FILTERS, bedrooms: 5 })).toEqual({ sort: 'newest', minBedrooms: 5 });
  });

  it('omits a price range that has no currency', () => {
    expect(toModelQuery({ ...NO_FILTERS, maxPrice: 100 })).toEqual({ sort: 'newest' });
  });
});

describe('areFiltersValid', () => {
  it('rejects a maximum below its minimum', () => {
    expect(areFiltersValid({ ...NO_FILTERS, minAreaM2: 120, maxAreaM2: 80 })).toBe(false);
  });

  it('rejects text that is not a number', () => {
    expect(areFiltersValid({ ...NO_FILTERS, minPrice: NaN })).toBe(false);
  });
});

describe('hasActiveFilters', () => {
  it('does not count the sort order', () => {
    expect(hasActiveFilters({ ...NO_FILTERS, sort: 'areaAsc' })).toBe(false);
  });

  it('counts zero bedrooms', () => {
    expect(hasActiveFilters({ ...NO_FILTERS, bedrooms: 0 })).toBe(true);
  });
});
