import { createModelSummary } from '../testing/catalogBuilders';
import type { ModelQuery } from './catalogFilters';
import { searchModels } from './searchModels';

const MODELS = [
  createModelSummary({ name: 'Casa Lenga', bedrooms: 3, areaM2: 96, price: 60_000_000 }),
  createModelSummary({ name: 'Refugio Coigüe', bedrooms: 1, areaM2: 36, price: 20_000_000 }),
  createModelSummary({ name: 'Hawthorn', bedrooms: 6, areaM2: 220, price: 400_000, currency: 'USD' }),
];

describe('searchModels', () => {
  it.each<[ModelQuery, string[]]>([
    [{}, ['Casa Lenga', 'Refugio Coigüe', 'Hawthorn']],
    [{ q: 'COIGUE' }, ['Refugio Coigüe']],
    [{ q: 'bosq cas' }, ['Casa Lenga']],
    [{ q: 'enga' }, []],
    [{ bedrooms: 3 }, ['Casa Lenga']],
    [{ minBedrooms: 5 }, ['Hawthorn']],
    [{ minAreaM2: 36, maxAreaM2: 96 }, ['Casa Lenga', 'Refugio Coigüe']],
    [{ currency: 'CLP', maxPrice: 30_000_000 }, ['Refugio Coigüe']],
    [{ sort: 'areaDesc' }, ['Hawthorn', 'Casa Lenga', 'Refugio Coigüe']],
    [{ sort: 'priceAsc' }, ['Refugio Coigüe', 'Casa Lenga', 'Hawthorn']],
  ])('answers %j with %j', (query, expectedNames) => {
    expect(searchModels(MODELS, query).map(({ name }) => name)).toEqual(expectedNames);
  });
});
