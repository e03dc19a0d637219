import { describe, expect, test } from 'vitest';
import { searchPlaces } from '../../src/geo/placeSearch.ts';
import { findRegionAt } from '../../src/geo/regionIndex.ts';
import { getViewportOutlines } from '../../src/geo/regionOutline.ts';

describe('searchPlaces', () => {
  test.each([
    ['araucania', 'La Araucanía', 'CL'],
    ['NUBLE', 'Ñuble', 'CL'],
    ['pucon', 'Pucón', 'CL'],
    ['temu', 'Temuco', 'CL'],
    ['Castro, Chile', 'Castro', 'CL'],
    ['cordoba españa', 'Córdoba', 'ES'],
    ['ohiggins', "Libertador General Bernardo O'Higgins", 'CL'],
    ['lodz', 'Łódź', 'PL'],
    ['puerto varas', 'Puerto Varas', 'CL'],
  ])('ranks first for %s: %s, %s', (q, name, countryCode) => {
    expect(searchPlaces({ q, limit: 5 })[0]).toMatchObject({ name, countryCode });
  });

  test('narrows a town by its region', () => {
    expect(searchPlaces({ q: 'portland maine', limit: 5 })[0]).toMatchObject({
      name: 'Portland',
      adminName: 'Maine',
    });
  });

  test('returns only the requested type', () => {
    const types = searchPlaces({ q: 'valpa', type: 'region', limit: 5 }).map((place) => place.type);
    expect(new Set(types)).toEqual(new Set(['region']));
  });

  test.each(['%', '🏠', 'zzzzqq'])('finds nothing for %s', (q) => {
    expect(searchPlaces({ q, limit: 5 })).toEqual([]);
  });
});

describe('findRegionAt', () => {
  test.each([
    ['Punta Arenas, off the coarse shoreline', -53.163, -70.908, 'Magallanes y Antártica Chilena'],
    ['Castro, off the coarse shoreline', -42.472, -73.773, 'Los Lagos'],
    ['Easter Island', -27.12, -109.35, 'Valparaíso'],
    ["the sea inside Valparaíso's box", -30, -90, undefined],
    ['Berlin, a hole in Brandenburg', 52.52, 13.4, 'Berlin'],
    ['Attu, beyond the antimeridian', 52.9, 173, 'Alaska'],
    ['the north pole', 90, 0, undefined],
  ])('%s', (_name, lat, lng, adminName) => {
    expect(findRegionAt({ lat, lng })?.adminName).toBe(adminName);
  });
});

test('a viewport across the antimeridian holds the regions on both sides', () => {
  const countryCodes = getViewportOutlines([176, -22, -174, -15]).map((outline) => outline.countryCode);
  expect(countryCodes).toEqual(expect.arrayContaining(['FJ', 'TO']));
});
