import { getPricePerM2, isPriceOutdated } from './price';

describe('isPriceOutdated', () => {
  it('is false for the whole of the 180th day', () => {
    expect(isPriceOutdated('2026-01-01', new Date(2026, 5, 30, 23, 59))).toBe(false);
  });

  it('is true from the start of the 181st day', () => {
    expect(isPriceOutdated('2026-01-01', new Date(2026, 6, 1, 0, 1))).toBe(true);
  });
});

describe('getPricePerM2', () => {
  it('rounds to whole currency units', () => {
    expect(getPricePerM2({ price: 100_000, areaM2: 60 })).toBe(1667);
  });
});
