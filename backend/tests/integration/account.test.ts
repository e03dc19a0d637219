import { describe, expect, test } from 'vitest';
import { deleteExpiredRowsJob } from '../../src/jobs/deleteExpiredRowsJob.ts';
import { createSession } from '../../src/services/sessions.ts';
import { storeImage } from '../../src/services/storeImage.ts';
import { DAY_MS } from '../../src/time.ts';
import { createMember, createUser, type TestUser } from '../support/accountBuilders.ts';
import { createCompany, createModel } from '../support/builders.ts';
import { createRotatedJpegWithGps } from '../support/imageFixtures.ts';
import { sendQuote } from '../support/quoteBuilders.ts';
import { countStoredFiles } from '../support/storedFiles.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';

const server = useTestServer();

const getAccount = ({ token }: { token: string }) =>
  server.api.get('/api/v1/me').auth(token, { type: 'bearer' });
const updateAccount = (user: TestUser, body: object) =>
  server.api.patch('/api/v1/me').set(user.headers).send(body);
const deleteAccount = (user: TestUser) => server.api.delete('/api/v1/me').set(user.headers).expect(204);

describe('sessions', () => {
  test('stores only a hash of the token', async () => {
    const { token } = await createUser(server);

    const rows = await server.database.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test("signing out revokes that session and not the user's other ones", async () => {
    const user = await createUser(server);
    const token = await createSession(server, user.id);

    await server.api.delete('/api/v1/auth/session').set(user.headers);

    expect([(await getAccount(user)).status, (await getAccount({ token })).status]).toEqual([401, 200]);
  });

  test('a session expires after 90 days without use', async () => {
    const user = await createUser(server);
    server.advanceClock(90 * DAY_MS);

    expect((await getAccount(user)).status).toBe(401);
  });

  test('use extends a session', async () => {
    const user = await createUser(server);
    server.advanceClock(60 * DAY_MS);
    await getAccount(user);
    server.advanceClock(60 * DAY_MS);

    expect((await getAccount(user)).status).toBe(200);
  });

  test('the hourly job deletes expired sessions and codes, and keeps current ones', async () => {
    await createUser(server);
    await server.api.post('/api/v1/auth/email/start').send({ email: 'old@example.com' });
    server.advanceClock(91 * DAY_MS);
    const { id: userId } = await createUser(server);
    await server.api.post('/api/v1/auth/email/start').send({ email: 'new@example.com' });

    await deleteExpiredRowsJob.handle({}, server);

    expect(await server.database.selectFrom('sessions').select('userId').execute()).toEqual([{ userId }]);
    expect(await server.database.selectFrom('emailCodes').select('email').execute()).toEqual([
      { email: 'new@example.com' },
    ]);
  });
});

describe('editing the profile', () => {
  test('changes only the given fields', async () => {
    const user = await createUser(server);

    const { body } = await updateAccount(user, { phone: '+56 9 5555 0101' });

    expect(body).toMatchObject({ displayName: user.displayName, phone: '+56 9 5555 0101' });
  });

  test('ignores the address and the company', async () => {
    const user = await createUser(server);
    const { companyId } = await createMember(server);

    const { body } = await updateAccount(user, { email: 'other@example.com', companyId });

    expect(body).toMatchObject({ email: user.email, companyId: null });
  });

  test('names each invalid field', async () => {
    const { body } = await updateAccount(await createUser(server), { displayName: ' ', phone: 'call me' });

    expect(body.fields).toEqual({ displayName: 'tooSmall', phone: 'invalid' });
  });
});

test("the export holds the user's own data, with their text unchanged", async () => {
  const text = '<script>=1+1\n🏡';
  const user = await createUser(server, { displayName: text });
  const model = await createModel(server);
  await sendQuote(server, user, model.id, { message: text });
  await sendQuote(server, await createUser(server), model.id);
  await server.api.get('/api/v1/models?bedrooms=3').set(user.headers);

  const { body } = await server.api.get('/api/v1/me/export').set(user.headers).expect('Content-Type', /json/);

  expect(body).toMatchObject({
    user: { displayName: text },
    quoteRequests: [{ message: text }],
    searches: [{ filters: { bedrooms: 3 } }],
  });
});

describe('deleting the account', () => {
  async function getPublishStatus(id: string) {
    const query = server.database.selectFrom('companies').select('publishStatus').where('id', '=', id);
    return (await query.executeTakeFirstOrThrow()).publishStatus;
  }

  test('ends every session', async () => {
    const user = await createUser(server);
    const token = await createSession(server, user.id);

    await deleteAccount(user);

    expect((await getAccount({ token })).status).toBe(401);
  });

  test("removes the user's files", async () => {
    const user = await createUser(server);
    const key = `users/${user.id}/photo.jpg`;
    await server.objectStore.put(key, Buffer.from('photo'));

    await deleteAccount(user);
    await runQueuedJobs(server);

    expect(await server.objectStore.getSizeBytes(key)).toBeNull();
  });

  test('withdraws unanswered requests and erases answered ones', async () => {
    const [buyer, member] = [await createUser(server), await createMember(server)];
    const model = await createModel(server, { companyId: member.companyId });
    await sendQuote(server, buyer, model.id);
    const { id } = await sendQuote(server, buyer, model.id);
    await server.api.patch(`/api/v1/quotes/${id}`).set(member.headers).send({ status: 'contacted' });

    await deleteAccount(buyer);

    const { body } = await server.api.get('/api/v1/company/quotes').set(member.headers);
    expect(body.items).toMatchObject([
      { id, name: null, email: null, phone: null, regionLabel: null, message: null },
    ]);
  });

  test('keeps a company active while a member remains', async () => {
    const member = await createMember(server);
    await createMember(server, { companyId: member.companyId });

    await deleteAccount(member);

    expect(await getPublishStatus(member.companyId)).toBe('active');
  });

  test("deletes the last member's application, with its contact details and files", async () => {
    const company = await createCompany(server, {
      publishStatus: 'pending',
      contactPhone: '+56 9 5555 0101',
    });
    const member = await createMember(server, { companyId: company.id });
    await storeImage(server, { source: await createRotatedJpegWithGps(), companyId: company.id });

    await deleteAccount(member);
    await runQueuedJobs(server);

    expect(await server.database.selectFrom('companies').select('id').execute()).toEqual([]);
    expect(await countStoredFiles(server)).toBe(0);
  });

  test('suspends a company whose last two members leave at once', async () => {
    const member = await createMember(server);
    const colleague = await createMember(server, { companyId: member.companyId });

    await Promise.all([deleteAccount(member), deleteAccount(colleague)]);

    expect(await getPublishStatus(member.companyId)).toBe('suspended');
  });
});
