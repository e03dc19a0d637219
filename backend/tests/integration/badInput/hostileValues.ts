import fc from 'fast-check';

const SOME_UUID = '5f0c1c7e-8a45-4c3b-9d2e-1b7a6c4d8e90';

export const EDGE_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '😀\u202e\u0301',
  "'; drop table users; --",
  '%_\\',
  "a:* & !(b | '",
  'a\r\nBcc: b@example.com',
  '../../..',
  '__proto__',
  'constructor',
  'http://[',
];

export const EDGE_NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  1e-46,
  1e-7,
  2 ** 15,
  2 ** 31,
  2 ** 53,
  1e21,
  1e39,
  1.7e308,
  -1.7e308,
];

export const EDGE_DATES = [
  '0000-01-01',
  '0001-01-01',
  '1969-12-31',
  '2024-02-29',
  '2026-02-30',
  '9999-12-31',
];

export const edgeDateTime = fc
  .tuple(
    fc.constantFrom(...EDGE_DATES),
    fc.constantFrom('00:00:00', '23:59:59.999999999', `12:00:00.${'1'.repeat(200)}`),
    fc.constantFrom('Z', 'Z', '+23:59', '-23:59'),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

const edgeText = fc.constantFrom(...EDGE_TEXTS);
const edgeNumber = fc.constantFrom(...EDGE_NUMBERS);

/** Cursors with the shapes of real sort keys, so that their values reach the query. */
export const forgedCursor = fc
  .oneof(
    fc.tuple(fc.oneof(edgeDateTime, edgeNumber, edgeText), fc.constant(SOME_UUID)),
    fc.tuple(fc.constant('USD'), edgeNumber, fc.constant(SOME_UUID)),
    fc.jsonValue({ maxDepth: 1 }),
  )
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Values that ignore the schema. `undefined` omits the property. */
export const hostileValue: fc.Arbitrary<unknown> = fc.oneof(
  edgeText,
  edgeNumber,
  fc.constantFrom<unknown>(
    undefined,
    null,
    true,
    [],
    {},
    ['a', 'b'],
    'NaN',
    'Infinity',
    '1e999',
    'x'.repeat(5000),
  ),
);
