import fc from 'fast-check';
import { formatNumberInput, parseLocaleNumber } from './parseLocaleNumber';

describe('parseLocaleNumber', () => {
  it.each([
    ['45.000.000', 'es', 45_000_000],
    ['$45.000.000', 'es', 45_000_000],
    ['2.450,5', 'es', 2450.5],
    ['120,5', 'es', 120.5],
    ['45.000', 'es', 45_000],
    ['UF 2.450', 'es', 2450],
    ['45 000 000 CLP', 'es', 45_000_000],
    ['45,000,000', 'en', 45_000_000],
    ['US$ 2,450.50', 'en', 2450.5],
    ['120.5 m²', 'en', 120.5],
    ['0.125', 'en', 0.125],
    ['.5', 'en', 0.5],
    ['-0,3', 'es', -0.3],
  ])('reads %s in %s as %d', (text, locale, expected) => {
    expect(parseLocaleNumber(text, locale)).toEqual({ status: 'valid', value: expected });
  });

  it.each([
    ['120.5', 'es', 120.5],
    ['120,5', 'en', 120.5],
    ['45.000.000', 'en', 45_000_000],
  ])('accepts the separators of another region in %s (%s)', (text, locale, expected) => {
    expect(parseLocaleNumber(text, locale)).toEqual({ status: 'valid', value: expected });
  });

  it.each([
    ['45,000', 'es'],
    ['45.000', 'en'],
  ])('reports both readings of %s in %s', (text, locale) => {
    expect(parseLocaleNumber(text, locale)).toEqual({
      status: 'ambiguous',
      groupedValue: 45_000,
      decimalValue: 45,
    });
  });

  it.each(['abc', '1.2.3', '45.00.000', '1,2.5', '1e6', '12 5', '45k', '$', ',', '1-2', '9'.repeat(16)])(
    'rejects %s',
    (text) => {
      expect(parseLocaleNumber(text, 'es')).toEqual({ status: 'invalid' });
    },
  );

  it('reports blank text as empty', () => {
    expect(parseLocaleNumber('  ', 'en')).toEqual({ status: 'empty' });
  });
});

describe('formatNumberInput', () => {
  it('groups digits as the locale does', () => {
    expect([formatNumberInput(45_000_000, 'es'), formatNumberInput(45_000_000, 'en')]).toEqual([
      '45.000.000',
      '45,000,000',
    ]);
  });

  it('produces text that parses back to the same value', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1e13 }),
        fc.constantFrom('en', 'es', 'es-CL'),
        (cents, locale) => {
          const value = cents / 100;
          expect(parseLocaleNumber(formatNumberInput(value, locale), locale)).toEqual({
            status: 'valid',
            value,
          });
        },
      ),
    );
  });
});
