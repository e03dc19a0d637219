import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { MAX_PROJECT_COUNT } from '../../src/controllers/projectController.ts';
import { createUser, type TestUser } from '../support/accountBuilders.ts';
import { createModel } from '../support/builders.ts';
import {
  createMediaFields,
  createProject,
  createProjectBody,
  uploadMedia,
} from '../support/projectBuilders.ts';
import { countStoredFiles } from '../support/storedFiles.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';

const server = useTestServer();
const POOL = { lengthM: 8, widthM: 4, depthM: 1.5, offsetX: 12, offsetZ: 0, rotationDeg: 0 };
const LATER = '2026-06-22T12:00:00.000Z';
let owner: TestUser;
let modelId: string;

beforeEach(async () => {
  owner = await createUser(server);
  modelId = (await createModel(server)).id;
});

const getProject = (id) => server.api.get(`/api/v1/projects/${id}`).set(owner.headers);
const putProject = (id, body) => server.api.put(`/api/v1/projects/${id}`).set(owner.headers).send(body);
const deleteProject = (id) => server.api.delete(`/api/v1/projects/${id}`).set(owner.headers);

describe('saving', () => {
  test('returns the pool, the anchor record and the model as they were sent', async () => {
    const anchor = {
      formatVersion: 1,
      cameraToPlot: { x: 1, y: 1.5, z: 9, yawDeg: 12.25 },
      image_target: null,
    };
    const { id, body } = await createProject(server, owner, modelId, { pool: POOL, anchor });

    const { baseRevision, writerId, ...fields } = body;
    expect((await getProject(id).expect(200)).body).toMatchObject({ ...fields, revision: 1, media: [] });
  });

  test('accepts a project whose model was archived in the meantime', async () => {
    const body = await createProjectBody(server, modelId);
    await server.database.updateTable('houseModels').set({ status: 'archived' }).execute();

    const response = await putProject(randomUUID(), body).expect(200);

    expect(response.body.model.version.id).toBe(body.modelVersionId);
  });

  test('refuses a version that was never published', async () => {
    const draft = await createModel(server, { status: 'draft' });
    const body = await createProjectBody(server, modelId, { modelVersionId: draft.versionId });

    await putProject(randomUUID(), { ...body, model: { ...body.model, id: draft.id } }).expect(422);
  });

  test.each([
    [{ pool: { ...POOL, lengthM: 18 } }, { 'pool.lengthM': 'tooBig' }],
    [{ pool: { ...POOL, depthM: 0.9 } }, { 'pool.depthM': 'tooSmall' }],
    [{ pool: { ...POOL, offsetX: 7 } }, { pool: 'poolOverlapsHouse' }],
    [{ pool: POOL, offsetX: 8 }, { pool: 'poolOverlapsHouse' }],
    [{ timeZone: 'Mars/Olympus' }, { timeZone: 'invalid' }],
    [{ name: 'a\0' }, undefined],
    [{ anchor: { note: '\ud83c' } }, undefined],
    [{ name: '  ' }, { name: 'tooSmall' }],
    [{ createdAt: '0000-01-01T00:00:00Z' }, { createdAt: 'invalid' }],
  ])('refuses %o', async (overrides, expectedFields) => {
    const response = await putProject(
      randomUUID(),
      await createProjectBody(server, modelId, overrides),
    ).expect(422);

    expect(response.body.fields).toEqual(expectedFields);
  });

  test('limits the number of projects, and still accepts edits', async () => {
    const { id, body } = await createProject(server, owner, modelId);
    const row = await server.database.selectFrom('projects').selectAll().executeTakeFirstOrThrow();
    const copies = Array.from({ length: MAX_PROJECT_COUNT - 1 }, () => ({ ...row, id: randomUUID() }));
    await server.database.insertInto('projects').values(copies).execute();

    expect((await putProject(randomUUID(), body).expect(422)).body.code).toBe('tooManyProjects');
    await putProject(id, { ...body, baseRevision: 1 }).expect(200);
  });

  test("lists only the user's projects, page by page", async () => {
    const ids = [
      (await createProject(server, owner, modelId)).id,
      (await createProject(server, owner, modelId)).id,
    ];
    await createProject(server, await createUser(server), modelId);
    const getPage = async (cursor?) =>
      (await server.api.get('/api/v1/projects').set(owner.headers).query({ limit: 1, cursor })).body;

    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.nextCursor);

    expect([firstPage.items[0].id, secondPage.items[0].id, secondPage.nextCursor]).toEqual([
      ...ids.sort(),
      null,
    ]);
  });
});

describe('conflicts', () => {
  test('a repeated save makes no new revision', async () => {
    const { id, body } = await createProject(server, owner, modelId);

    expect((await putProject(id, body).expect(200)).body.revision).toBe(1);
  });

  test('a writer that lost a response can save a later edit', async () => {
    const { id, body } = await createProject(server, owner, modelId);

    const response = await putProject(id, { ...body, name: 'Later', updatedAt: LATER }).expect(200);

    expect(response.body).toMatchObject({ name: 'Later', revision: 2 });
  });

  test('a delayed request does not undo a later edit', async () => {
    const { id, body } = await createProject(server, owner, modelId, { name: 'Later', updatedAt: LATER });

    await putProject(id, { ...body, name: 'Earlier', updatedAt: body.createdAt }).expect(200);

    expect((await getProject(id)).body.name).toBe('Later');
  });

  test('of two concurrent edits from one revision, exactly one is stored', async () => {
    const { id, body } = await createProject(server, owner, modelId);

    const responses = await Promise.all(
      ['A', 'B'].map((name) => putProject(id, { ...body, name, baseRevision: 1, writerId: randomUUID() })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('deletion', () => {
  test('removes the rows at once, and the files through a job of the same transaction', async () => {
    const { id } = await createProject(server, owner, modelId);
    await uploadMedia(server, owner, createMediaFields(id));
    await uploadMedia(server, owner, createMediaFields(id));

    await deleteProject(id).expect(204);

    expect(await server.database.selectFrom('media').select('id').execute()).toEqual([]);
    expect(await countStoredFiles(server)).toBe(2);
    await runQueuedJobs(server);
    expect(await countStoredFiles(server)).toBe(0);
  });

  test('a deleted project stays deleted', async () => {
    const { id, body } = await createProject(server, owner, modelId);
    await deleteProject(id).expect(204);

    await getProject(id).expect(410);
    await putProject(id, { ...body, baseRevision: 1 }).expect(410);
    expect((await uploadMedia(server, owner, createMediaFields(id))).status).toBe(410);
    await deleteProject(id).expect(204);
  });

  test('a deletion that overtakes the first save wins', async () => {
    const id = randomUUID();
    await deleteProject(id).expect(204);

    await putProject(id, await createProjectBody(server, modelId)).expect(410);
  });

  test('deleting the account removes its projects and files', async () => {
    const { id } = await createProject(server, owner, modelId);
    await uploadMedia(server, owner, createMediaFields(id));

    await server.api.delete('/api/v1/me').set(owner.headers).expect(204);
    await runQueuedJobs(server);

    expect(await server.database.selectFrom('projects').select('id').execute()).toEqual([]);
    expect(await countStoredFiles(server)).toBe(0);
  });
});
