import { expect, test } from 'vitest';
import { UPLOAD_LINK_LIFETIME_MINUTES } from '../../../src/rules/console.ts';
import { MINUTE_MS } from '../../../src/time.ts';
import { createMember } from '../../support/accountBuilders.ts';
import { callApi } from '../../support/callApi.ts';
import { createDraftEditor } from '../../support/consoleBuilders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

const dropFile = (code: string) =>
  server.api.post('/upload').query({ code }).attach('file', Buffer.from('ISO-10303-21;'), 'Casa Ñirre.ifc');

async function createLink() {
  const editor = await createDraftEditor(server);
  const { body } = await editor.call('post', '/upload-link').expect(201);
  return { editor, code: body.code as string };
}

test("a dropped file starts the import of the link's model", async () => {
  const { editor, code } = await createLink();
  await dropFile(code).expect(202);

  expect((await editor.getModel()).latestImport).toMatchObject({
    fileName: 'Casa Ñirre.ifc',
    status: 'queued',
  });
});

test('a code can be typed in lower case with spaces', async () => {
  const { code } = await createLink();

  expect((await dropFile(code.toLowerCase().replaceAll('-', ' '))).status).toBe(202);
});

test('a link expires', async () => {
  const { code } = await createLink();
  server.advanceClock(UPLOAD_LINK_LIFETIME_MINUTES * MINUTE_MS);

  expect((await dropFile(code)).status).toBe(404);
});

test('a new link revokes the previous one', async () => {
  const { editor, code } = await createLink();
  await editor.call('post', '/upload-link');

  expect((await dropFile(code)).status).toBe(404);
});

test('a link stops working when its creator is removed from the company', async () => {
  const { editor, code } = await createLink();
  const colleague = await createMember(server, { companyId: editor.member.companyId });
  await callApi(server, colleague, 'delete', `/company/members/${editor.member.id}`).expect(204);

  expect((await dropFile(code)).status).toBe(404);
});

test("the page is in the browser's language", async () => {
  const { text } = await server.api.get('/upload').set('Accept-Language', 'es-CL,es;q=0.9');

  expect(text).toContain('Sube un archivo 3D');
});

test("markup in a model's name stays text", async () => {
  const { editor, code } = await createLink();
  await editor.call('patch').send({ name: '<script>alert(1)</script> 🏡' });

  const { text } = await server.api.get('/upload').query({ code });

  expect(text).toContain('&lt;script&gt;alert(1)&lt;/script&gt; 🏡');
});
