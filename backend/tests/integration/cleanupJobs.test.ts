import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deleteExpiredRowsJob } from '../../src/jobs/deleteExpiredRowsJob.ts';
import { deleteOrphanedFilesJob, MIN_ORPHAN_AGE_MS } from '../../src/jobs/deleteOrphanedFilesJob.ts';
import { getImageDirectoryKey, getVersionDirectoryKey } from '../../src/services/catalogFiles.ts';
import { getSourceDirectoryKey } from '../../src/services/console/sourceFiles.ts';
import { DAY_MS } from '../../src/time.ts';
import { createCompany } from '../support/builders.ts';
import { callApi } from '../support/callApi.ts';
import { createDraftEditor } from '../support/consoleBuilders.ts';
import { createHouseFile } from '../support/createHouseFile.ts';
import { createRotatedJpegWithGps } from '../support/imageFixtures.ts';
import { countStoredFiles } from '../support/storedFiles.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';

const server = useTestServer();

describe('orphaned files', () => {
  const storeFile = (directoryKey: string) =>
    server.objectStore.put(`${directoryKey}/file`, Buffer.from('1'));

  async function runCleanupAfter(durationMs: number) {
    server.advanceClock(durationMs);
    await deleteOrphanedFilesJob.handle({}, server);
  }

  test.each([
    ['an image', getImageDirectoryKey],
    ['a source', getSourceDirectoryKey],
    ['a version', getVersionDirectoryKey],
  ])('%s without a row is deleted', async (_name, getDirectoryKey) => {
    await createCompany(server);
    await storeFile(getDirectoryKey(randomUUID()));

    await runCleanupAfter(2 * MIN_ORPHAN_AGE_MS);

    expect(await countStoredFiles(server)).toBe(0);
  });

  test('a recent file is kept, because its row may be about to commit', async () => {
    await createCompany(server);
    await storeFile(getImageDirectoryKey(randomUUID()));

    await runCleanupAfter(MIN_ORPHAN_AGE_MS / 2);

    expect(await countStoredFiles(server)).toBe(1);
  });

  test('the image, source and version of a draft are kept', async () => {
    const editor = await createDraftEditor(server);
    await editor.upload('/images', await createRotatedJpegWithGps()).expect(201);
    await editor.upload('/file', await createHouseFile()).expect(202);
    await runQueuedJobs(server);
    const fileCount = await countStoredFiles(server);

    await runCleanupAfter(2 * MIN_ORPHAN_AGE_MS);

    expect(await countStoredFiles(server)).toBe(fileCount);
  });

  test('the files of an import that waits for its retry are kept', async () => {
    const editor = await createDraftEditor(server);
    await editor.upload('/file', Buffer.from('glTF')).expect(202);
    const { id } = await server.database.selectFrom('modelImports').select('id').executeTakeFirstOrThrow();
    await storeFile(getVersionDirectoryKey(id));

    await runCleanupAfter(2 * MIN_ORPHAN_AGE_MS);

    expect(await countStoredFiles(server)).toBe(2);
  });

  test('a directory that is not named by an id is kept', async () => {
    await createCompany(server);
    await storeFile(getImageDirectoryKey('backup'));

    await runCleanupAfter(2 * MIN_ORPHAN_AGE_MS);

    expect(await countStoredFiles(server)).toBe(1);
  });

  test('nothing is deleted while the database is empty', async () => {
    await storeFile(getImageDirectoryKey(randomUUID()));

    await runCleanupAfter(2 * MIN_ORPHAN_AGE_MS);

    expect(await countStoredFiles(server)).toBe(1);
  });
});

describe.each([
  'sessions',
  'emailCodes',
  'uploadLinks',
  'companyInvitations',
  'adminSessions',
  'castPairings',
] as const)('a row of %s', (table) => {
  async function countRowsAfter(durationMs: number) {
    const editor = await createDraftEditor(server);
    const email = 'colleague@example.com';
    await editor.call('post', '/upload-link').expect(201);
    await callApi(server, editor.member, 'post', '/company/invitations').send({ email }).expect(204);
    await server.api.post('/api/v1/auth/email/start').send({ email }).expect(200);
    await server.api.post('/api/v1/cast/pairings').expect(201);
    const adminSession = { email, tokenHash: 'hash', expiresAt: new Date(Date.now() + DAY_MS) };
    await server.database.insertInto('adminSessions').values(adminSession).execute();

    server.advanceClock(durationMs);
    await deleteExpiredRowsJob.handle({}, server);
    return (await server.database.selectFrom(table).selectAll().execute()).length;
  }

  test('is kept while it is valid', async () => {
    expect(await countRowsAfter(0)).toBe(1);
  });

  test('is deleted after it expires', async () => {
    expect(await countRowsAfter(1000 * DAY_MS)).toBe(0);
  });
});
