import { expect, test } from 'vitest';
import { ARAUCANIA } from '../support/placeFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer();

test('searches the bundled list', async () => {
  const { body } = await server.api.get('/api/v1/places').query({ q: 'pucon' }).expect(200);

  expect(body.items[0]).toMatchObject({
    type: 'town',
    name: 'Pucón',
    ...ARAUCANIA,
    lat: -39.282,
    lng: -71.954,
  });
});

test('returns the outlines in a viewport', async () => {
  const viewport = { west: -73, south: -39, east: -72.4, north: -38.5 };

  expect((await server.api.get('/api/v1/regions').query(viewport).expect(200)).body.items).toMatchObject([
    ARAUCANIA,
  ]);
});

test('returns an outline by name', async () => {
  const { body } = await server.api.get('/api/v1/regions/outline').query(ARAUCANIA).expect(200);

  expect(body).toMatchObject(ARAUCANIA);
});

test('answers 404 for an unknown region name', async () => {
  await server.api
    .get('/api/v1/regions/outline')
    .query({ ...ARAUCANIA, adminName: 'Atlantis' })
    .expect(404);
});

test('returns no region for a point at sea', async () => {
  await server.api.get('/api/v1/regions/at').query({ lat: -40, lng: -90 }).expect(200, { region: null });
});
