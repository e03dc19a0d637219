import { randomUUID } from 'node:crypto';
import type { TestUser } from './accountBuilders.ts';
import { createRotatedJpegWithGps } from './imageFixtures.ts';
import type { TestServer } from './testServer.ts';

export async function createProjectBody(server: TestServer, modelId: string, overrides = {}) {
  const { version, ...model } = (await server.api.get(`/api/v1/models/${modelId}`).expect(200)).body;
  return {
    name: 'Lake house',
    plotLabel: 'Pucón',
    lat: -39.28,
    lng: -71.95,
    timeZone: 'America/Santiago',
    plotWidthM: 30,
    plotDepthM: 40,
    plotHeadingDeg: 0,
    headingDeg: 180,
    offsetX: 0,
    offsetZ: 0,
    elevationM: 0,
    pool: null,
    anchor: null,
    thumbnailId: null,
    referencePhotoId: null,
    model,
    modelVersionId: version.id,
    baseRevision: 0,
    writerId: randomUUID(),
    createdAt: '2026-06-21T12:00:00.000Z',
    updatedAt: '2026-06-21T12:00:00.000Z',
    ...overrides,
  };
}

export async function createProject(server: TestServer, owner: TestUser, modelId: string, overrides = {}) {
  const id = randomUUID();
  const body = await createProjectBody(server, modelId, overrides);
  await server.api.put(`/api/v1/projects/${id}`).set(owner.headers).send(body).expect(200);
  return { id, body };
}

export function createMediaFields(projectId: string, overrides = {}) {
  return { id: randomUUID(), projectId, type: 'photo', createdAt: '2026-06-21T12:30:00.000Z', ...overrides };
}

/** Sends a photo unless `content` is given, and resolves to the response whatever its status. */
export async function uploadMedia(
  server: TestServer,
  owner: TestUser,
  fields: Record<string, string>,
  content?: Buffer,
) {
  const file = content ?? (await createRotatedJpegWithGps());
  return server.api.post('/api/v1/media').set(owner.headers).field(fields).attach('file', file, 'upload.jpg');
}
