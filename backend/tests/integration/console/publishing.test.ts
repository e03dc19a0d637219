import { describe, expect, test } from 'vitest';
import { HOUR_MS, toIsoDate } from '../../../src/time.ts';
import { callApi } from '../../support/callApi.ts';
import { createDraftEditor, createPublishedEditor, listCatalogNames } from '../../support/consoleBuilders.ts';
import { createHouseFile } from '../../support/createHouseFile.ts';
import { createRotatedJpegWithGps } from '../../support/imageFixtures.ts';
import { runQueuedJobs, useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

const getCatalogModel = async (modelId: string) => (await server.api.get(`/api/v1/models/${modelId}`)).body;

async function createCompleteDraft(houseFile: Buffer) {
  const editor = await createDraftEditor(server);
  await editor
    .call('patch')
    .send({
      name: 'Raulí',
      footprintWidthM: 12,
      footprintDepthM: 8,
      bedrooms: 3,
      bathrooms: 2,
      roofType: 'flat',
      price: 45_000_000,
      currency: 'CLP',
      priceScope: 'kit',
      priceDate: '2026-03-01',
    })
    .expect(200);
  await editor.upload('/images', await createRotatedJpegWithGps()).expect(201);
  await editor.upload('/file', houseFile).expect(202);
  await runQueuedJobs(server);
  return editor;
}

describe('a draft', () => {
  test('reaches the catalog at true scale from a file in millimetres', async () => {
    const editor = await createCompleteDraft(await createHouseFile({ unitsPerMetre: 1000 }));
    await editor.call('post', '/publication').expect(200);

    const { version } = await getCatalogModel(editor.modelId);

    expect(version.manifest).toMatchObject({ unit: 'mm', footprintWidthM: expect.closeTo(12, 1) });
    await server.api.get(version.modelFileUrl).expect(200);
  });

  test('is refused without a roof', async () => {
    const editor = await createCompleteDraft(await createHouseFile({ hasRoof: false }));

    await editor.call('post', '/publication').expect(422);
    expect((await editor.getModel()).problems).toEqual(['roofMissing']);
  });

  test('keeps its images from everyone outside the company', async () => {
    const editor = await createDraftEditor(server);
    const { body } = await editor.upload('/images', await createRotatedJpegWithGps());

    const memberResponse = await server.api.get(body.images[0].url).set(editor.member.headers);
    const anonymousResponse = await server.api.get(body.images[0].url);

    expect([memberResponse.status, anonymousResponse.status]).toEqual([200, 404]);
  });

  test('keeps concurrent edits of different fields', async () => {
    const editor = await createDraftEditor(server);
    await Promise.all(
      [{ name: 'Raulí' }, { bedrooms: 2 }, { price: 900 }].map((specs) => editor.call('patch').send(specs)),
    );

    expect((await editor.getModel()).specs).toMatchObject({ name: 'Raulí', bedrooms: 2, price: 900 });
  });

  test('is listed only once something has been entered', async () => {
    const editor = await createDraftEditor(server);
    const listModels = async () =>
      (await callApi(server, editor.member, 'get', '/company/models')).body.items;
    expect(await listModels()).toEqual([]);

    await editor.call('patch').send({ name: 'Raulí' });

    expect(await listModels()).toMatchObject([{ name: 'Raulí', status: 'draft' }]);
  });

  test('that stayed empty for a day is deleted when the next one starts', async () => {
    const editor = await createDraftEditor(server);
    server.advanceClock(25 * HOUR_MS);
    await callApi(server, editor.member, 'post', '/company/models').expect(201);

    expect((await editor.call('get')).status).toBe(404);
  });

  test('saves a name whose last emoji was cut in half', async () => {
    const editor = await createDraftEditor(server);
    const { body } = await editor
      .call('patch')
      .send({ name: 'Raulí 🏡🌲'.slice(0, -1) })
      .expect(200);

    expect(body.specs.name).toBe('Raulí 🏡');
  });

  test('refuses a price date in the future', async () => {
    const { body } = await (await createDraftEditor(server)).call('patch').send({ priceDate: '2999-01-01' });

    expect(body.fields).toEqual({ priceDate: 'invalid' });
  });
});

describe('a published model', () => {
  test('shows edits to buyers only after it is published again', async () => {
    const editor = await createPublishedEditor(server);
    await editor.call('patch').send({ name: 'Raulí' });
    expect(await listCatalogNames(server)).toEqual(['Lenga']);

    await editor.call('post', '/publication').expect(200);

    expect(await listCatalogNames(server)).toEqual(['Raulí']);
  });

  test('returns to its published values when changes are discarded', async () => {
    const editor = await createPublishedEditor(server);
    await editor.call('patch').send({ name: 'Raulí' });

    const { body } = await editor.call('delete', '/draft');

    expect(body).toMatchObject({ hasUnpublishedChanges: false, specs: { name: 'Lenga' } });
  });

  test('is refused when the declared size is off by more than 5%', async () => {
    const editor = await createPublishedEditor(server);
    const { body } = await editor.call('patch').send({ footprintWidthM: 13 });

    await editor.call('post', '/publication').expect(422);
    expect(body.problems).toEqual(['footprintMismatch']);
  });

  test("gives buyers the declared sides along the 3D model's axes", async () => {
    const editor = await createPublishedEditor(server);
    await editor.call('patch').send({ footprintWidthM: 8, footprintDepthM: 12 });
    await editor.call('post', '/publication').expect(200);

    expect(await getCatalogModel(editor.modelId)).toMatchObject({ footprintWidthM: 12, footprintDepthM: 8 });
  });

  test('keeps an image that only the draft has removed', async () => {
    const editor = await createPublishedEditor(server);
    const [image] = (await editor.getModel()).images;
    await editor.call('delete', `/images/${image.id}`).expect(200);

    expect((await getCatalogModel(editor.modelId)).coverImage.url).toBe(image.url);
  });

  test('publishes the chosen cover first', async () => {
    const editor = await createPublishedEditor(server);
    const { body } = await editor.upload('/images', await createRotatedJpegWithGps());
    await editor.call('put', `/cover/${body.images[1].id}`).expect(200);
    await editor.call('post', '/publication').expect(200);

    expect((await getCatalogModel(editor.modelId)).coverImage.url).toBe(body.images[1].url);
  });

  test("gives buyers the company's own plan", async () => {
    const editor = await createPublishedEditor(server);
    const { body } = await editor.upload('/plan', await createRotatedJpegWithGps());
    await editor.call('post', '/publication').expect(200);

    expect((await getCatalogModel(editor.modelId)).planImageUrl).toBe(body.planImage.url);
    await server.api.get(body.planImage.url).expect(200);
  });

  test("returns to the generated plan when the company's own is removed", async () => {
    const editor = await createPublishedEditor(server);
    await editor.upload('/plan', await createRotatedJpegWithGps());
    await editor.call('post', '/publication').expect(200);

    await editor.call('delete', '/plan').expect(200);
    await editor.call('post', '/publication').expect(200);

    const { planImageUrl, version } = await getCatalogModel(editor.modelId);
    expect(planImageUrl).toBe(version.planImageUrls[0]);
  });

  test('keeps the previous 3D file public after a replacement, for saved projects', async () => {
    const editor = await createCompleteDraft(await createHouseFile());
    await editor.call('post', '/publication').expect(200);
    const { version: previousVersion } = await getCatalogModel(editor.modelId);

    await editor.upload('/file', await createHouseFile());
    await runQueuedJobs(server);
    await editor.call('post', '/publication').expect(200);
    await runQueuedJobs(server);

    expect((await getCatalogModel(editor.modelId)).version.id).not.toBe(previousVersion.id);
    await server.api.get(previousVersion.modelFileUrl).expect(200);
  });

  test('leaves the catalog when it is archived', async () => {
    await (await createPublishedEditor(server)).call('delete', '/publication').expect(200);

    expect(await listCatalogNames(server)).toEqual([]);
  });

  test('cannot be deleted, and keeps its draft after the attempt', async () => {
    const editor = await createPublishedEditor(server);
    await editor.call('patch').send({ name: 'Raulí' });
    await editor.call('delete').expect(409);

    expect((await editor.getModel()).specs.name).toBe('Raulí');
  });

  test('confirming the price dates it today without publishing the draft', async () => {
    const editor = await createPublishedEditor(server);
    const priceDate = toIsoDate(new Date());
    await editor.call('patch').send({ name: 'Raulí' });

    const { body } = await editor.call('post', '/price-confirmation').send({ priceDate }).expect(200);

    expect(await getCatalogModel(editor.modelId)).toMatchObject({ name: 'Lenga', priceDate });
    expect(body.specs).toMatchObject({ name: 'Raulí', priceDate });
  });
});
