import { en } from './en';
import { es } from './es';

/** The interpolation names of every text, by its key. */
function listPlaceholders(texts: object, prefix = ''): [string, string[]][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/\{\{\w+/g))].sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('gives every Spanish text the key and placeholders of its English text', () => {
  expect(Object.fromEntries(listPlaceholders(es))).toEqual(Object.fromEntries(listPlaceholders(en)));
});
