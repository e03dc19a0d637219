import { randomUUID } from 'node:crypto';
import { replaceServiceRegions } from '../../../dev/seed/replaceServiceRegions.ts';
import { createMember } from '../../support/accountBuilders.ts';
import { callApi } from '../../support/callApi.ts';
import { COMPANY_PROFILE, createEditor } from '../../support/consoleBuilders.ts';
import { createRotatedJpegWithGps } from '../../support/imageFixtures.ts';
import { ARAUCANIA, SQUARE_AROUND_PUCON } from '../../support/placeFixtures.ts';
import {
  allowAnyMember,
  allowMember,
  allowOwner,
  allowSignedIn,
  type AuthorizationRow,
  type Fixture,
  type OperationRequest,
} from './authorizationRow.ts';

const createImageFile = async () => ({ content: await createRotatedJpegWithGps(), name: 'photo.jpg' });

async function createRegionParams({ server, member, companyId }: Fixture) {
  await replaceServiceRegions(server.database, companyId, [ARAUCANIA]);
  return { id: (await callApi(server, member, 'get', '/company/regions')).body.items[0].id };
}

async function inviteOwner({ server, companyId, owner }: Fixture) {
  const invitation = { id: randomUUID(), companyId, email: owner.email, expiresAt: '2100-01-01' };
  await server.database.insertInto('companyInvitations').values(invitation).execute();
  return { params: { id: invitation.id } };
}

async function createImageParams({ server, member, model }: Fixture) {
  const { images } = await createEditor(server, member, model.id).getModel();
  return { params: { id: model.id, imageId: images[0].id } };
}

/** A row for an operation on the fixture's published model. */
function createModelRow(
  operationId: string,
  status: number,
  prepare?: (fixture: Fixture) => Promise<OperationRequest>,
): AuthorizationRow {
  return {
    operationId,
    prepare: async (fixture) => ({ params: { id: fixture.model.id }, ...(await prepare?.(fixture)) }),
    expected: allowMember(status),
  };
}

export const consoleRows: AuthorizationRow[] = [
  { operationId: 'getMembership', expected: allowSignedIn() },
  {
    operationId: 'applyForCompany',
    prepare: () => ({ body: COMPANY_PROFILE }),
    expected: { ...allowSignedIn(201), member: 409, otherMember: 409 },
  },
  {
    operationId: 'saveCompanyProfile',
    prepare: () => ({ body: COMPANY_PROFILE }),
    expected: allowAnyMember(),
  },
  {
    operationId: 'withdrawApplication',
    async prepare({ server, companyId }) {
      await server.database
        .updateTable('companies')
        .set({ publishStatus: 'pending' })
        .where('id', '=', companyId)
        .execute();
      return {};
    },
    expected: { ...allowAnyMember(204), otherMember: 409 },
  },
  {
    operationId: 'uploadLogo',
    prepare: async () => ({ file: await createImageFile() }),
    expected: allowAnyMember(),
  },
  { operationId: 'removeLogo', expected: allowAnyMember() },

  { operationId: 'listServiceRegions', expected: allowAnyMember() },
  { operationId: 'addServiceRegion', prepare: () => ({ body: ARAUCANIA }), expected: allowAnyMember(204) },
  {
    operationId: 'redrawServiceRegion',
    prepare: async (fixture) => ({
      params: await createRegionParams(fixture),
      body: { name: 'Lakes', vertices: SQUARE_AROUND_PUCON },
    }),
    expected: allowMember(204),
  },
  {
    operationId: 'removeServiceRegion',
    prepare: async (fixture) => ({ params: await createRegionParams(fixture) }),
    expected: allowMember(204),
  },

  { operationId: 'getTeam', expected: allowAnyMember() },
  {
    operationId: 'inviteColleague',
    prepare: () => ({ body: { email: 'colleague@example.com' } }),
    expected: allowAnyMember(204),
  },
  { operationId: 'revokeInvitation', prepare: inviteOwner, expected: allowMember(204) },
  { operationId: 'acceptInvitation', prepare: inviteOwner, expected: allowOwner(204) },
  { operationId: 'declineInvitation', prepare: inviteOwner, expected: allowOwner(204) },
  {
    operationId: 'removeMember',
    prepare: async ({ server, companyId }) => ({
      params: { id: (await createMember(server, { companyId })).id },
    }),
    expected: allowMember(204),
  },

  { operationId: 'listCompanyModels', expected: allowAnyMember() },
  { operationId: 'createDraft', expected: allowAnyMember(201) },
  createModelRow('readEditorModel', 200),
  createModelRow('updateSpecs', 200, async () => ({ body: { name: 'Raulí' } })),
  createModelRow('deleteDraftModel', 204, async ({ server, member }) => ({
    params: { id: (await callApi(server, member, 'post', '/company/models')).body.id },
  })),
  createModelRow('discardChanges', 200),
  createModelRow('uploadModelFile', 202, async () => ({
    file: { content: Buffer.from('glTF'), name: 'house.glb' },
  })),
  createModelRow('createUploadLink', 201),
  createModelRow('reimportModelFile', 202, async ({ server, member, model }) => {
    await createEditor(server, member, model.id).upload('/file', Buffer.from('glTF'));
    return { body: { unit: 'mm' } };
  }),
  createModelRow('dismissImport', 200),
  createModelRow('addModelImage', 201, async () => ({ file: await createImageFile() })),
  createModelRow('removeModelImage', 200, createImageParams),
  createModelRow('setCoverImage', 200, createImageParams),
  createModelRow('uploadPlan', 200, async () => ({ file: await createImageFile() })),
  createModelRow('removePlan', 200),
  createModelRow('publishModel', 200, async ({ server, companyId }) => {
    await replaceServiceRegions(server.database, companyId, [ARAUCANIA]);
    return {};
  }),
  createModelRow('archiveModel', 200),
  createModelRow('confirmPrice', 200, async () => ({ body: { priceDate: '2026-04-01' } })),
];
