import { describe, expect, test } from 'vitest';
import { createMember, createUser } from '../../support/accountBuilders.ts';
import { ADMIN_EMAIL } from '../../support/adminBrowser.ts';
import { createCompany } from '../../support/builders.ts';
import { callApi } from '../../support/callApi.ts';
import { COMPANY_PROFILE } from '../../support/consoleBuilders.ts';
import { createRotatedJpegWithGps, SVG_IMAGE } from '../../support/imageFixtures.ts';
import { runQueuedJobs, useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

describe('applying', () => {
  test('makes the applicant a member of a pending company', async () => {
    const user = await createUser(server);
    await callApi(server, user, 'post', '/company').send(COMPANY_PROFILE).expect(201);

    const { body } = await callApi(server, user, 'get', '/membership');

    expect(body.company).toMatchObject({ name: 'Casas Ñirre', standing: 'pending' });
  });

  test('tells the admins', async () => {
    await callApi(server, await createUser(server), 'post', '/company').send(COMPANY_PROFILE);
    await runQueuedJobs(server);

    expect(server.sentMail).toMatchObject([
      { to: ADMIN_EMAIL, subject: 'Casas Ñirre is waiting for review' },
    ]);
  });

  test('creates one company from concurrent applications', async () => {
    const user = await createUser(server);
    await Promise.all([1, 2, 3].map(() => callApi(server, user, 'post', '/company').send(COMPANY_PROFILE)));

    expect(await server.database.selectFrom('companies').select('id').execute()).toHaveLength(1);
  });

  test('names each invalid field', async () => {
    const profile = { name: ' ', description: '', contactPhone: 'call us', website: 'javascript:alert(1)' };
    const { body } = await callApi(server, await createUser(server), 'post', '/company')
      .send(profile)
      .expect(422);

    expect(Object.keys(body.fields)).toEqual(['name', 'contactPhone', 'website']);
  });

  test('submits a rejected application again when it is saved', async () => {
    const company = await createCompany(server, { publishStatus: 'pending', statusNote: 'Add a website' });
    const member = await createMember(server, { companyId: company.id });

    const { body } = await callApi(server, member, 'put', '/company').send(COMPANY_PROFILE);

    expect(body).toMatchObject({ standing: 'pending', statusNote: null });
  });

  test('is limited to five times a day, because each application is mailed to the admins', async () => {
    const user = await createUser(server);
    const submitApplication = () => callApi(server, user, 'post', '/company').send(COMPANY_PROFILE);
    for (let index = 0; index < 5; index++) {
      await submitApplication().expect(201);
      await callApi(server, user, 'delete', '/company').expect(204);
    }

    expect((await submitApplication()).body.code).toBe('rateLimited');
  });

  test('withdrawing frees the applicant', async () => {
    const user = await createUser(server);
    await callApi(server, user, 'post', '/company').send(COMPANY_PROFILE);
    await callApi(server, user, 'delete', '/company').expect(204);

    expect((await callApi(server, user, 'get', '/membership')).body.company).toBeNull();
  });
});

describe('the profile of an approved company', () => {
  test('keeps its name until an admin approves the new one', async () => {
    const { body } = await callApi(server, await createMember(server), 'put', '/company').send({
      ...COMPANY_PROFILE,
      description: 'Timber houses',
    });

    expect(body).toMatchObject({
      name: 'Casas del Sur',
      pendingName: 'Casas Ñirre',
      description: 'Timber houses',
    });
  });

  test('cannot lift its own suspension', async () => {
    const company = await createCompany(server, {
      publishStatus: 'suspended',
      statusNote: 'Unanswered requests',
    });
    const member = await createMember(server, { companyId: company.id });

    const { body } = await callApi(server, member, 'put', '/company').send({
      ...COMPANY_PROFILE,
      publishStatus: 'active',
    });

    expect(body).toMatchObject({ standing: 'suspended', statusNote: 'Unanswered requests' });
  });

  test('deletes the previous logo when it is replaced', async () => {
    const member = await createMember(server);
    const image = await createRotatedJpegWithGps();
    const uploadLogo = () =>
      callApi(server, member, 'post', '/company/logo').attach('file', image, 'logo.jpg');
    const firstUrl = (await uploadLogo()).body.logoUrl;
    const secondUrl = (await uploadLogo()).body.logoUrl;
    await runQueuedJobs(server);

    await server.api.get(secondUrl).expect(200);
    expect(await server.objectStore.getSizeBytes(firstUrl.replace('/files/', ''))).toBeNull();
  });

  test('refuses an SVG logo', async () => {
    const response = await callApi(server, await createMember(server), 'post', '/company/logo').attach(
      'file',
      SVG_IMAGE,
      'logo.png',
    );

    expect(response.status).toBe(422);
  });
});
