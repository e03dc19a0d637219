import { findBestIndexes, getPriceMismatch } from './comparison';

describe('getPriceMismatch', () => {
  it.each([
    [null, { currency: 'EUR', priceScope: 'kit' }],
    ['currency', { currency: 'USD', priceScope: 'kit' }],
    ['scope', { currency: 'EUR', priceScope: 'turnkey' }],
  ] as const)('is %s between a kit in EUR and %o', (expected, other) => {
    expect(getPriceMismatch([{ currency: 'EUR', priceScope: 'kit' }, other])).toBe(expected);
  });
});

describe('findBestIndexes', () => {
  it('returns every index that ties for the highest value', () => {
    expect(findBestIndexes([4, 2, 4], 'highest')).toEqual([0, 2]);
  });

  it('returns the index of the lowest value', () => {
    expect(findBestIndexes([4, 2, 3], 'lowest')).toEqual([1]);
  });

  it('returns no index when all values are equal', () => {
    expect(findBestIndexes([3, 3], 'highest')).toEqual([]);
  });
});
