import { createFormatters } from './formatters';

describe('formatPrice', () => {
  it.each([
    ['es-CL', 45_000_000, 'CLP', '$45.000.000'],
    ['en-US', 45_000_000, 'CLP', 'CLP\u00A045,000,000'],
    ['es-CL', 2450, 'CLF', 'UF\u00A02.450'],
    ['es-ES', 189_500, 'EUR', '189.500\u00A0€'],
  ])('in %s writes %d %s as %s', (locale, amount, currency, expected) => {
    expect(createFormatters(locale).formatPrice(amount, currency)).toBe(expected);
  });
});

describe('formatDate', () => {
  it('reads a date without a time as a local calendar date', () => {
    expect(createFormatters('es-CL').formatDate('2026-09-06')).toBe('6 sep 2026');
  });
});
