import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { devEnvironment } from '../../../dev/devEnvironment.ts';
import { importModelJob, MAX_IMPORT_ATTEMPT_COUNT } from '../../../src/jobs/importModelJob.ts';
import { createDraftEditor, createPublishedEditor } from '../../support/consoleBuilders.ts';
import { createHouseFile } from '../../support/createHouseFile.ts';
import { listStoredFiles } from '../../support/storedFiles.ts';
import { runQueuedJobs, useTestServer } from '../../support/testServer.ts';

const server = useTestServer();
const houseFile = await createHouseFile();

const listVersions = () => server.database.selectFrom('modelVersions').select('id').execute();

/** A draft whose import is queued and has not run. */
async function uploadHouse() {
  const editor = await createDraftEditor(server);
  await editor.call('patch').send({ footprintWidthM: 12, footprintDepthM: 8 });
  const { body } = await editor.upload('/file', houseFile).expect(202);
  return { ...editor, importId: body.latestImport.id as string };
}

test('an import prefills empty specs and keeps typed ones', async () => {
  const editor = await uploadHouse();
  await editor.call('patch').send({ areaM2: 90 });
  await runQueuedJobs(server);

  expect((await editor.getModel()).specs).toMatchObject({
    areaM2: 90,
    floors: 1,
    roofType: 'flat',
    eaveDepthM: 0.5,
  });
});

test('an import never fills in the declared footprint', async () => {
  const editor = await createDraftEditor(server);
  await editor.upload('/file', houseFile);
  await runQueuedJobs(server);

  expect(await editor.getModel()).toMatchObject({
    latestImport: { status: 'succeeded' },
    specs: { footprintWidthM: null },
  });
});

test('an import saves its progress before it finishes', async () => {
  const editor = await uploadHouse();
  vi.spyOn(server.objectStore, 'put').mockRejectedValue(new Error('Storage is unavailable'));

  await expect(runQueuedJobs(server)).rejects.toThrow('Storage is unavailable');

  expect((await editor.getModel()).latestImport).toMatchObject({ status: 'running', step: 'writing' });
});

test('a failed import names the cause and leaves the previous version in place', async () => {
  const editor = await createPublishedEditor(server);
  const { version } = await editor.getModel();
  await editor.upload('/file', houseFile.subarray(0, 500)).expect(202);
  await runQueuedJobs(server);

  expect(await editor.getModel()).toMatchObject({
    version,
    latestImport: { status: 'failed', error: { code: 'corruptFile' } },
  });
});

test('a native file that only its extension identifies is refused with the format to export', async () => {
  const editor = await createDraftEditor(server);
  await editor
    .call('post', '/file')
    .attach('file', Buffer.from('compound file'), 'Casa Ñirre.rvt')
    .expect(202);

  await runQueuedJobs(server);

  expect((await editor.getModel()).latestImport?.error).toEqual({
    code: 'nativeFormat',
    parameters: { application: 'Revit', exportFormat: 'IFC' },
  });
});

test.each([
  ['a NUL character', 'Roof\0'],
  ['an emoji at the length limit', `${'Roof '.padEnd(79, 'x')}🏡`],
])('a file imports although a node name has %s', async (_description, roofName) => {
  const editor = await createDraftEditor(server);
  await editor.upload('/file', await createHouseFile({ roofName }));

  await runQueuedJobs(server);

  expect((await editor.getModel()).latestImport?.status).toBe('succeeded');
});

test('a terrace far from the house is refused', async () => {
  const terracePolygon = [
    { x: 0, z: 4 },
    { x: 3, z: 4 },
    { x: 3, z: 1e9 },
  ];

  const { body } = await (await uploadHouse()).call('post', '/import').send({ terracePolygon }).expect(422);

  expect(body.fields).toEqual({ terracePolygon: 'tooBig' });
});

test('an adjustment replaces the version and keeps one source file', async () => {
  const editor = await uploadHouse();
  await runQueuedJobs(server);
  await editor.call('post', '/import').send({ frontSide: '+x' }).expect(202);
  await runQueuedJobs(server);

  expect((await editor.getModel()).version?.manifest.footprintWidthM).toBeCloseTo(8, 1);
  expect(await listStoredFiles(server)).toEqual(['model.glb.gz', 'plan-0.png', 'shade.json.gz', 'source']);
});

test('a self-crossing terrace is refused', async () => {
  const terracePolygon = [
    { x: 0, z: 4 },
    { x: 3, z: 7 },
    { x: 3, z: 4 },
    { x: 0, z: 7 },
  ];
  const { body } = await (await uploadHouse()).call('post', '/import').send({ terracePolygon }).expect(422);

  expect(body.fields).toEqual({ terracePolygon: 'selfIntersecting' });
});

test('a newer upload wins over an import that is still running', async () => {
  const editor = await uploadHouse();
  const runningJob = runQueuedJobs(server);
  await vi.waitUntil(async () => (await editor.getModel()).latestImport?.status !== 'queued', 60_000);
  const { body } = await editor.upload('/file', houseFile);
  await runningJob;
  await runQueuedJobs(server);

  expect(await listVersions()).toEqual([{ id: body.latestImport.id }]);
});

test('a job that is delivered twice creates one version', async () => {
  const { importId } = await uploadHouse();
  await Promise.all([1, 2].map(() => importModelJob.handle({ importId }, server)));

  expect(await listVersions()).toEqual([{ id: importId }]);
});

test('the import of a killed worker is retried and creates one version', async () => {
  const editor = await uploadHouse();
  const { DATABASE_URL, STORAGE_DIRECTORY } = server.config;
  const worker = spawn(process.execPath, ['--import', 'tsx', 'src/worker.ts'], {
    env: { ...devEnvironment, DATABASE_URL, STORAGE_DIRECTORY },
  });
  try {
    await vi.waitUntil(async () => (await editor.getModel()).latestImport?.status === 'running', 90_000);
  } finally {
    worker.kill('SIGKILL');
  }
  await once(worker, 'exit');

  await sql`update pgboss.job set started_on = started_on - interval '1 hour'`.execute(server.database);
  await server.jobQueue.boss.maintain();
  await sql`update pgboss.job set start_after = now()`.execute(server.database);
  await runQueuedJobs(server);

  expect((await editor.getModel()).latestImport?.status).toBe('succeeded');
  expect(await listVersions()).toEqual([{ id: editor.importId }]);
}, 180_000);

test('an import whose attempts were all interrupted ends as failed', async () => {
  const editor = await uploadHouse();
  await server.database
    .updateTable('modelImports')
    .set({ status: 'running', attemptCount: MAX_IMPORT_ATTEMPT_COUNT })
    .execute();
  await runQueuedJobs(server);

  expect((await editor.getModel()).latestImport).toMatchObject({
    status: 'failed',
    error: { code: 'internalError' },
  });
});

test('deleting a draft deletes its stored files', async () => {
  const editor = await uploadHouse();
  await runQueuedJobs(server);
  await editor.call('delete').expect(204);
  await runQueuedJobs(server);

  expect(await listStoredFiles(server)).toEqual([]);
});
