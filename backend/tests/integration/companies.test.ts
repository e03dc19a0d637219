import { describe, expect, test } from 'vitest';
import { replaceServiceRegions } from '../../dev/seed/replaceServiceRegions.ts';
import { createCompany, createModel } from '../support/builders.ts';
import { ARAUCANIA, TEMUCO } from '../support/placeFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

function createSquare(west, south, sideDeg) {
  const [east, north] = [west + sideDeg, south + sideDeg];
  // prettier-ignore
  return [[west, south], [east, south], [east, north], [west, north], [west, south]];
}

async function createCompanyServing(region, overrides = {}) {
  const company = await createCompany(server, overrides);
  await replaceServiceRegions(server.database, company.id, [{ ...ARAUCANIA, ...region }]);
  return company;
}

async function getNearbyPage(query) {
  return (await server.api.get('/api/v1/companies/near').query(query).expect(200)).body;
}

async function isServed(point) {
  return (await getNearbyPage(point)).items.length === 1;
}

describe('matching', () => {
  test.each([
    ['in the mainland', { lng: 11, lat: 11 }, true],
    ['in the hole', { lng: 15, lat: 15 }, false],
    ['on the island', { lng: 31, lat: 11 }, true],
    ['between mainland and island', { lng: 25, lat: 11 }, false],
  ])('a polygon with a hole and an island, for a point %s', async (_name, point, expected) => {
    const coordinates = [[createSquare(10, 10, 10), createSquare(14, 14, 2)], [createSquare(30, 10, 2)]];
    await createCompanyServing({ polygon: { type: 'MultiPolygon', coordinates } });

    expect(await isServed(point)).toBe(expected);
  });

  test.each([
    [178, true],
    [180, true],
    [-179.5, true],
    [-177, false],
    [0, false],
  ])('a box across the antimeridian, for longitude %d', async (lng, expected) => {
    await createCompanyServing({ bbox: [177, -19, -178, -16] });

    expect(await isServed({ lng, lat: -17 })).toBe(expected);
  });

  test.each([179, -179])('a polygon split at the antimeridian contains longitude %d', async (lng) => {
    const coordinates = [[createSquare(178, -18, 2)], [createSquare(-180, -18, 2)]];
    await createCompanyServing({ polygon: { type: 'MultiPolygon', coordinates } });

    expect(await isServed({ lng, lat: -17 })).toBe(true);
  });

  test('a polygon takes precedence over its box and its name', async () => {
    // prettier-ignore
    const triangle = [[-73, -39], [-72.5, -39], [-73, -38.5], [-73, -39]];
    await createCompanyServing({ polygon: { type: 'Polygon', coordinates: [triangle] } });

    expect(await isServed(TEMUCO)).toBe(false);
    expect(await isServed({ lng: -72.9, lat: -38.9 })).toBe(true);
  });

  test('a box takes precedence over the name', async () => {
    await createCompanyServing({ bbox: [-72, -40, -71, -39] });

    expect(await isServed(TEMUCO)).toBe(false);
  });

  test('a name matches the region of the point', async () => {
    await createCompanyServing({});

    expect(await isServed(TEMUCO)).toBe(true);
    expect(await isServed({ lat: -33.45, lng: -70.66 })).toBe(false);
  });

  test.each([{ publishStatus: 'suspended' }, { paidUntil: '2020-01-01' }])(
    'hides a company with %o',
    async (overrides) => {
      const company = await createCompanyServing({}, overrides);

      expect(await isServed(TEMUCO)).toBe(false);
      await server.api.get(`/api/v1/companies/${company.id}`).expect(404);
    },
  );
});

test('sends the outline of a shared region once', async () => {
  const company = await createCompanyServing({}, { name: 'A' });
  await createCompanyServing({}, { name: 'B' });
  await createModel(server, { companyId: company.id });

  expect(await getNearbyPage(TEMUCO)).toMatchObject({
    items: [
      { name: 'A', modelCount: 1, outlineIndex: 0 },
      { name: 'B', modelCount: 0, outlineIndex: 0 },
    ],
    outlines: [ARAUCANIA],
  });
});

test('pages nearby companies by name', async () => {
  for (const name of ['C', 'A', 'B']) await createCompanyServing({}, { name });

  const firstPage = await getNearbyPage({ ...TEMUCO, limit: 2 });
  const secondPage = await getNearbyPage({ ...TEMUCO, limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  expect(secondPage.nextCursor).toBeNull();
});

test("returns a company's profile without its billing state", async () => {
  const company = await createCompanyServing({});

  const { body } = await server.api.get(`/api/v1/companies/${company.id}`).expect(200);

  expect(body).toMatchObject({ serviceRegions: [ARAUCANIA], outlines: [ARAUCANIA] });
  expect(body).not.toHaveProperty('paidUntil');
});
