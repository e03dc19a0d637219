import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import supertest from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createPool } from '../../src/db/database.ts';
import { releaseLostClients } from '../../src/db/releaseLostClients.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { createDraftEditor } from '../support/consoleBuilders.ts';
import { createRotatedJpegWithGps } from '../support/imageFixtures.ts';
import { useTestServer } from '../support/testServer.ts';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

test('a database that drops connections makes the API answer serviceUnavailable', async () => {
  const database = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void database.close());
  await once(database, 'listening');
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${(database.address() as AddressInfo).port}/sunplot`;

  await supertest(createApp(createDependencies({ ...server.config, DATABASE_URL })))
    .get('/api/v1/models')
    .expect(503, /serviceUnavailable/);
});

test('a client that is lost and never released frees its slot in the pool', async () => {
  const pool = createPool(server.config, server.logger);
  releaseLostClients(pool);
  const client = await pool.connect();

  await expect(client.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();

  await expect.poll(() => pool.totalCount, { timeout: 15_000 }).toBe(0);
});

test('an image that a full store refuses is added once by the retry', async () => {
  const editor = await createDraftEditor(server);
  const image = await createRotatedJpegWithGps();
  const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.objectStore, 'put').mockRejectedValueOnce(error);
  await editor.upload('/images', image).expect(507, /storageFull/);

  await editor.upload('/images', image).expect(201);

  expect((await editor.getModel()).images).toHaveLength(1);
});
