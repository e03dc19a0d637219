import { expect, test } from 'vitest';
import { createMember, type TestUser } from '../../support/accountBuilders.ts';
import { createModel } from '../../support/builders.ts';
import { callApi } from '../../support/callApi.ts';
import { ARAUCANIA, PUCON, SQUARE_AROUND_PUCON, TEMUCO } from '../../support/placeFixtures.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

const addRegion = (member: TestUser, body: object) =>
  callApi(server, member, 'post', '/company/regions').send(body);
const listRegions = async (member: TestUser) =>
  (await callApi(server, member, 'get', '/company/regions')).body.items;
const countNearbyCompanies = async (point: object) =>
  (await server.api.get('/api/v1/companies/near').query(point)).body.items.length;
const createPublisher = async () =>
  createMember(server, { companyId: (await createModel(server)).companyId });

test('a bundled region lists the company inside it', async () => {
  await addRegion(await createPublisher(), ARAUCANIA).expect(204);

  expect(await countNearbyCompanies(TEMUCO)).toBe(1);
});

test('adding a bundled region twice keeps one', async () => {
  const member = await createMember(server);
  await addRegion(member, ARAUCANIA).expect(204);
  await addRegion(member, ARAUCANIA).expect(204);

  expect(await listRegions(member)).toHaveLength(1);
});

test('a drawn region lists the company only inside its polygon', async () => {
  await addRegion(await createPublisher(), { name: 'Lakes', vertices: SQUARE_AROUND_PUCON }).expect(204);

  expect([await countNearbyCompanies(PUCON), await countNearbyCompanies(TEMUCO)]).toEqual([1, 0]);
});

test('redrawing replaces the name and the vertices', async () => {
  const member = await createMember(server);
  await addRegion(member, { name: 'Lakes', vertices: SQUARE_AROUND_PUCON });
  const [{ id }] = await listRegions(member);
  const vertices = SQUARE_AROUND_PUCON.slice(1);

  await callApi(server, member, 'put', `/company/regions/${id}`)
    .send({ name: 'Volcano', vertices })
    .expect(204);

  expect(await listRegions(member)).toMatchObject([
    { id, countryCode: 'CL', adminName: 'Volcano', vertices },
  ]);
});

test('a self-crossing polygon is refused with the reason', async () => {
  const vertices = [0, 2, 1, 3].map((index) => SQUARE_AROUND_PUCON[index]);
  const { body } = await addRegion(await createMember(server), { name: 'Lakes', vertices }).expect(422);

  expect(body).toMatchObject({ code: 'invalidPolygon', fields: { vertices: 'selfIntersecting' } });
});

test('a polygon in the open ocean is refused', async () => {
  const vertices = SQUARE_AROUND_PUCON.map(({ lat, lng }) => ({ lat: lat - 10, lng: lng - 60 }));
  const { body } = await addRegion(await createMember(server), { name: 'Pacific', vertices }).expect(422);

  expect(body.code).toBe('polygonOnWater');
});
