import { randomUUID } from 'node:crypto';
import { createRotatedJpegWithGps } from '../../support/imageFixtures.ts';
import {
  createMediaFields,
  createProject,
  createProjectBody,
  uploadMedia,
} from '../../support/projectBuilders.ts';
import { allowOwner, allowSignedIn, type AuthorizationRow, type Fixture } from './authorizationRow.ts';

async function prepareProject({ server, owner, model }: Fixture) {
  return { params: { id: (await createProject(server, owner, model.id)).id } };
}

async function prepareMedia(fixture: Fixture) {
  const fields = createMediaFields((await prepareProject(fixture)).params.id);
  await uploadMedia(fixture.server, fixture.owner, fields);
  return { params: { id: fields.id } };
}

export const projectRows: AuthorizationRow[] = [
  { operationId: 'listProjects', expected: allowSignedIn() },
  { operationId: 'getProject', prepare: prepareProject, expected: allowOwner() },
  {
    operationId: 'saveProject',
    variant: 'with a new id',
    prepare: async ({ server, model }) => ({
      params: { id: randomUUID() },
      body: await createProjectBody(server, model.id),
    }),
    expected: allowSignedIn(),
  },
  {
    operationId: 'saveProject',
    variant: "with the id of the owner's project",
    prepare: async (fixture) => ({
      ...(await prepareProject(fixture)),
      body: await createProjectBody(fixture.server, fixture.model.id, { baseRevision: 1 }),
    }),
    expected: allowOwner(),
  },
  { operationId: 'deleteProject', prepare: prepareProject, expected: allowOwner(204) },
  {
    operationId: 'uploadMedia',
    prepare: async (fixture) => ({
      body: createMediaFields((await prepareProject(fixture)).params.id),
      file: { content: await createRotatedJpegWithGps(), name: 'photo.jpg' },
    }),
    expected: allowOwner(201),
  },
  { operationId: 'downloadMedia', prepare: prepareMedia, expected: allowOwner() },
  { operationId: 'deleteMedia', prepare: prepareMedia, expected: allowOwner(204) },
];
