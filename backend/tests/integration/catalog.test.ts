import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { replaceServiceRegions } from '../../dev/seed/replaceServiceRegions.ts';
import { DAY_MS } from '../../src/time.ts';
import { createUser } from '../support/accountBuilders.ts';
import { createCompany, createModel } from '../support/builders.ts';
import { TEMUCO } from '../support/placeFixtures.ts';
import { useTestServer } from '../support/testServer.ts';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries.ts';

const server = useTestServer();

async function getPage(query = {}) {
  return (await server.api.get('/api/v1/models').query(query).expect(200)).body;
}

async function listNames(query = {}) {
  return (await getPage(query)).items.map((model) => model.name);
}

describe('visibility', () => {
  test.each(['draft', 'archived'] as const)('hides a model with status %s', async (status) => {
    const model = await createModel(server, { status });

    expect(await listNames()).toEqual([]);
    await server.api.get(`/api/v1/models/${model.id}`).expect(404);
  });

  test.each([{ publishStatus: 'pending' }, { publishStatus: 'suspended' }, { paidUntil: null }] as const)(
    'hides the models of a company that changes to %o',
    async (change) => {
      const model = await createModel(server);
      await server.database.updateTable('companies').set(change).execute();

      expect(await listNames()).toEqual([]);
      await server.api.get(`/api/v1/models/${model.id}`).expect(404);
    },
  );

  test('lists a company through its paid-until day and not after', async () => {
    const company = await createCompany(server, { paidUntil: server.clock.now().toISOString().slice(0, 10) });
    await createModel(server, { companyId: company.id });
    expect(await listNames()).toHaveLength(1);

    server.advanceClock(DAY_MS);

    expect(await listNames()).toEqual([]);
  });

  test('lists the models of a reactivated company under its current name', async () => {
    const company = await createCompany(server, { publishStatus: 'suspended' });
    await createModel(server, { companyId: company.id });

    await server.database.updateTable('companies').set({ publishStatus: 'active', name: 'Nueva' }).execute();

    expect((await getPage()).items[0].company).toEqual({ id: company.id, name: 'Nueva' });
  });

  test('hides a model that is published while its company is being suspended', async () => {
    await createModel(server, { status: 'draft' });
    const suspension = await server.database.startTransaction().execute();
    await suspension.updateTable('companies').set({ publishStatus: 'suspended' }).execute();

    const publication = server.database.updateTable('houseModels').set({ status: 'published' }).execute();
    await waitForBlockedQueries(server, 1);
    await suspension.commit().execute();
    await publication;

    expect(await listNames()).toEqual([]);
  });

  test('refuses to publish an incomplete model', async () => {
    await expect(createModel(server, { price: null })).rejects.toThrow('published_model_is_complete');
  });
});

describe('filters', () => {
  test.each([
    [{ bedrooms: 3 }, ['Medium']],
    [{ minBedrooms: 3 }, ['Large', 'Medium']],
    [{ minAreaM2: 90, maxAreaM2: 200 }, ['Large', 'Medium']],
    [{ maxAreaM2: 89.9 }, ['Small']],
    [{ currency: 'USD', minPrice: 50_000, maxPrice: 100_000 }, ['Medium']],
    [{ currency: 'EUR' }, ['Large']],
    [{ bedrooms: 1, minAreaM2: 90 }, []],
  ])('%o lists %o', async (query, expectedNames) => {
    await createModel(server, { name: 'Small', bedrooms: 1, areaM2: 36, price: 40_000 });
    await createModel(server, { name: 'Medium', bedrooms: 3, areaM2: 90, price: 100_000 });
    await createModel(server, { name: 'Large', bedrooms: 5, areaM2: 200, price: 90_000, currency: 'EUR' });

    expect((await listNames(query)).sort()).toEqual(expectedNames);
  });

  test.each(['nirre', 'ÑIRRE', 'ñir 12', 'austral nirre', "nirre' --"])(
    'finds a model by the text %s',
    async (q) => {
      const company = await createCompany(server, { name: 'Maderas Austral' });
      await createModel(server, { name: 'Ñirre 120', companyId: company.id });
      await createModel(server, { name: 'Lenga 120' });

      expect(await listNames({ q })).toEqual(['Ñirre 120']);
    },
  );

  test('lists the models of one company', async () => {
    const { companyId } = await createModel(server, { name: 'Own' });
    await createModel(server, { name: 'Other' });

    expect(await listNames({ companyId })).toEqual(['Own']);
  });

  test('lists models by id', async () => {
    const favourite = await createModel(server, { name: 'Favourite' });
    await createModel(server);

    expect(await listNames({ ids: favourite.id })).toEqual(['Favourite']);
  });

  test('lists no model for an empty list of ids', async () => {
    await createModel(server);

    expect(await listNames({ ids: '' })).toEqual([]);
  });

  test('lists the models of companies that serve a point', async () => {
    const { companyId } = await createModel(server, { name: 'Near' });
    await replaceServiceRegions(server.database, companyId, [
      { countryCode: 'CL', adminName: 'La Araucanía' },
    ]);
    await createModel(server, { name: 'Far' });

    expect(await listNames(TEMUCO)).toEqual(['Near']);
  });

  test.each([
    [{ minPrice: 1 }, { currency: 'required' }],
    [{ lat: 1 }, { lng: 'required' }],
    [{ lat: 91, lng: 0 }, { lat: 'tooBig' }],
    [{ bedrooms: '1e99' }, { bedrooms: 'tooBig' }],
    [{ ids: 'a' }, { 'ids.0': 'invalid' }],
    [{ cursor: 'x' }, { cursor: 'invalid' }],
    [{ q: 'a\0' }, undefined],
  ])('refuses %o', async (query, expectedFields) => {
    const response = await server.api.get('/api/v1/models').query(query).expect(422);
    expect(response.body.fields).toEqual(expectedFields);
  });
});

describe('paging', () => {
  /** Copies one model, with a different price for each copy. */
  async function createModels(modelCount: number) {
    const { database } = server;
    const model = await createModel(server);
    const { companyId } = model;
    const ids = Array.from({ length: modelCount - 1 }, () => randomUUID());
    const copies = ids.map((id, index) => ({ ...model, id, stages: '[]', price: modelCount - index }));

    await database.insertInto('houseModels').values(copies).execute();
    await database
      .insertInto('images')
      .values(ids.map((id) => ({ id, companyId, blurhash: '00OZZy' })))
      .execute();
    await database
      .insertInto('houseModelImages')
      .values(ids.map((id) => ({ modelId: id, imageId: id, position: 0 })))
      .execute();
  }

  test.each([
    ['newest', 'EDCBA'],
    ['priceAsc', 'ECABD'],
    ['priceDesc', 'DBACE'],
    ['areaAsc', 'BDACE'],
    ['areaDesc', 'ECADB'],
  ])('pages through ties in the order %s', async (sort, expectedOrder) => {
    const models = [
      { name: 'A', price: 200, areaM2: 90.25 },
      { name: 'B', price: 200, areaM2: 50 },
      { name: 'C', price: 100.5, areaM2: 90.25 },
      { name: 'D', price: 200, areaM2: 50 },
      { name: 'E', price: 900, areaM2: 120, currency: 'EUR' },
    ];
    for (const [index, model] of models.entries()) {
      const id = `00000000-0000-4000-8000-00000000000${index}`;
      await createModel(server, { ...model, id, publishedAt: new Date(index < 3 ? 0 : 1) });
    }

    let order = '';
    let cursor;
    do {
      const page = await getPage({ sort, limit: 2, cursor });
      order += page.items.map((model) => model.name).join('');
      cursor = page.nextCursor;
    } while (cursor);

    expect(order).toBe(expectedOrder);
  });

  test('counts the results beyond the page', async () => {
    for (let index = 0; index < 3; index++) await createModel(server);

    expect(await getPage({ limit: 1 })).toMatchObject({ resultCount: 3, isResultCountCapped: false });
  });

  test('stops counting at 1,000 and still pages in order', async () => {
    await createModels(1200);

    const firstPage = await getPage({ sort: 'priceAsc', limit: 5 });
    const secondPage = await getPage({ sort: 'priceAsc', limit: 5, cursor: firstPage.nextCursor });

    expect(firstPage).toMatchObject({ resultCount: 1000, isResultCountCapped: true });
    expect([...firstPage.items, ...secondPage.items]).toEqual(
      (await getPage({ sort: 'priceAsc', limit: 10 })).items,
    );
  });

  test('answers 304 while the page is unchanged', async () => {
    await createModel(server);
    const { headers } = await server.api.get('/api/v1/models');

    await server.api.get('/api/v1/models').set('If-None-Match', headers.etag).expect(304);
  });
});

describe('search events', () => {
  const listEvents = () =>
    server.database.selectFrom('searchEvents').select(['userId', 'filters', 'resultCount']).execute();

  test('records filters, the user and the result count, and a region instead of coordinates', async () => {
    const user = await createUser(server);

    await server.api
      .get('/api/v1/models')
      .set(user.headers)
      .query({ bedrooms: 3, ...TEMUCO })
      .expect(200);

    const filters = { bedrooms: 3, nearMe: true, countryCode: 'CL', adminName: 'La Araucanía' };
    expect(await listEvents()).toEqual([{ userId: user.id, filters, resultCount: 0 }]);
  });

  test.each([{ sort: 'areaAsc' }, { ids: '', ...TEMUCO }])('records nothing for %o', async (query) => {
    await getPage(query);

    expect(await listEvents()).toEqual([]);
  });
});

test('lists the currencies of listed models with their price ranges', async () => {
  await createModel(server, { currency: 'USD', price: 10 });
  await createModel(server, { currency: 'USD', price: 30 });
  await createModel(server, { currency: 'CLF', price: 2450.5 });
  await createModel(server, { currency: 'EUR', status: 'draft' });

  await server.api.get('/api/v1/models/currencies').expect(200, {
    items: [
      { currency: 'CLF', minPrice: 2450.5, maxPrice: 2450.5 },
      { currency: 'USD', minPrice: 10, maxPrice: 30 },
    ],
  });
});

test('returns the detail of a model', async () => {
  const model = await createModel(server, { priceDate: '2026-06-21' });
  await replaceServiceRegions(server.database, model.companyId, [{ countryCode: 'CL', adminName: 'Ñuble' }]);

  const { body } = await server.api.get(`/api/v1/models/${model.id}`).expect(200);

  expect(body).toMatchObject({
    priceDate: '2026-06-21',
    images: [body.coverImage],
    planImageUrl: `/files/versions/${model.versionId}/plan-0.png`,
    company: { logoUrl: null, serviceRegions: [{ countryCode: 'CL', adminName: 'Ñuble', bbox: null }] },
    version: { id: model.versionId, glassFileUrl: null, manifest: { footprintWidthM: 12 } },
  });
});
