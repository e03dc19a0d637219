import { replaceServiceRegions } from '../../dev/seed/replaceServiceRegions.ts';
import type { EditorModel } from '../../src/schemas/consoleModelSchemas.ts';
import { createMember, type TestUser } from './accountBuilders.ts';
import { createModel } from './builders.ts';
import { callApi } from './callApi.ts';
import { ARAUCANIA } from './placeFixtures.ts';
import type { TestServer } from './testServer.ts';

export const COMPANY_PROFILE = { name: 'Casas Ñirre', description: '', contactPhone: null, website: null };

/** Calls the operations under one model's path as one member. */
export function createEditor(server: TestServer, member: TestUser, modelId: string) {
  const call = (method: Parameters<typeof callApi>[2], path = '') =>
    callApi(server, member, method, `/company/models/${modelId}${path}`);
  return {
    member,
    modelId,
    call,
    getModel: async (): Promise<EditorModel> => (await call('get').expect(200)).body,
    upload: (path: string, content: Buffer) => call('post', path).attach('file', content, 'upload'),
  };
}

/** An editor on a new, empty draft of a listed company that has a service region. */
export async function createDraftEditor(server: TestServer) {
  const member = await createMember(server);
  await replaceServiceRegions(server.database, member.companyId, [ARAUCANIA]);
  const { body } = await callApi(server, member, 'post', '/company/models').expect(201);
  return createEditor(server, member, body.id);
}

/** An editor on a published model that is ready to be published again. */
export async function createPublishedEditor(server: TestServer) {
  const { id, companyId } = await createModel(server);
  await replaceServiceRegions(server.database, companyId, [ARAUCANIA]);
  return createEditor(server, await createMember(server, { companyId }), id);
}

export async function listCatalogNames(server: TestServer): Promise<string[]> {
  const { body } = await server.api.get('/api/v1/models').expect(200);
  return body.items.map(({ name }: { name: string }) => name);
}
