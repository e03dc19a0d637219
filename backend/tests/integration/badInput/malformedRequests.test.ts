import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { createMember, createUser } from '../../support/accountBuilders.ts';
import { createModel } from '../../support/builders.ts';
import { callApi } from '../../support/callApi.ts';
import { createProjectBody } from '../../support/projectBuilders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();
const postJson = () => server.api.post('/api/v1/auth/email/start').type('json');

test.each([
  '/api/v1/models/%E0%A4%A',
  '/files/images/%00/full.webp',
  '/files/versions/..%2F..%2F/model.glb',
  '/static/%00',
  '/upload?code=%00',
  '/admin/companies/%00',
])('GET %s is no server error', async (url) => {
  expect((await server.api.get(url)).status).toBeLessThan(500);
});

test.each([
  ['Content-Type', 'application/json; charset=unknown'],
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
])('a JSON body with the wrong header %s: %s is refused', async (name, value) => {
  await postJson().set(name, value).send('{}').expect(400);
});

test('a gzipped body is limited by its inflated size', async () => {
  const body = gzipSync(`{"email":"${'a'.repeat(5_000_000)}"}`);

  await postJson()
    .set('Content-Encoding', 'gzip')
    .serialize((content) => content)
    .send(body)
    .expect(413);
});

test('a free-form value nested 100,000 levels deep is refused', async () => {
  const body = await createProjectBody(server, (await createModel(server)).id, {
    anchor: { value: 'nested' },
  });
  const json = JSON.stringify(body).replace('"nested"', '['.repeat(100_000) + ']'.repeat(100_000));

  await callApi(server, await createUser(server), 'put', `/projects/${randomUUID()}`)
    .type('json')
    .send(json)
    .expect(422);
});

test.each([
  ['no boundary', 'multipart/form-data', 'text'],
  ['a broken part header', 'multipart/form-data; boundary=b', '--b\r\n\0\r\n\r\n--b--'],
  [
    'a truncated file',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nstart',
  ],
])('a form with %s is refused', async (_name, contentType, body) => {
  const member = await createMember(server);

  await callApi(server, member, 'post', '/company/logo')
    .set('Content-Type', contentType)
    .send(body)
    .expect(400);
});
