/** An asymmetric matcher for an object whose numbers equal those of `expected` to two decimals. */
export function closeTo<Expected extends object>(expected: Expected) {
  return expect.objectContaining(
    Object.fromEntries(Object.entries(expected).map(([key, value]) => [key, expect.closeTo(value)])),
  );
}
