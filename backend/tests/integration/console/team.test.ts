import { expect, test } from 'vitest';
import { INVITATION_LIFETIME_DAYS } from '../../../src/rules/console.ts';
import { DAY_MS } from '../../../src/time.ts';
import { createMember, createUser, type TestUser } from '../../support/accountBuilders.ts';
import { callApi } from '../../support/callApi.ts';
import { runQueuedJobs, useTestServer } from '../../support/testServer.ts';

const server = useTestServer();

/** Returns the path that accepts the invitation. */
async function inviteUser(member: TestUser, invitee: TestUser) {
  await callApi(server, member, 'post', '/company/invitations')
    .send({ email: ` ${invitee.email.toUpperCase()} ` })
    .expect(204);
  const { body } = await callApi(server, invitee, 'get', '/membership');
  return `/invitations/${body.invitations[0].id}/acceptance`;
}

test("an invitation is sent by e-mail in the inviter's language", async () => {
  const invitee = await createUser(server);
  await inviteUser(await createMember(server, { language: 'es' }), invitee);
  await runQueuedJobs(server);

  expect(server.sentMail).toMatchObject([{ to: invitee.email, subject: 'Únete a Casas del Sur en Sunplot' }]);
});

test('accepting an invitation joins the company', async () => {
  const [member, invitee] = [await createMember(server), await createUser(server)];
  await callApi(server, invitee, 'post', await inviteUser(member, invitee)).expect(204);

  const { body } = await callApi(server, member, 'get', '/company/team');

  expect(body).toMatchObject({ members: [{ id: member.id }, { id: invitee.id }], invitations: [] });
});

test('an expired invitation cannot be accepted', async () => {
  const invitee = await createUser(server);
  const path = await inviteUser(await createMember(server), invitee);
  server.advanceClock(INVITATION_LIFETIME_DAYS * DAY_MS);

  expect((await callApi(server, invitee, 'post', path)).status).toBe(404);
});

test('a member of another company cannot accept', async () => {
  const invitee = await createMember(server);
  const { body } = await callApi(
    server,
    invitee,
    'post',
    await inviteUser(await createMember(server), invitee),
  );

  expect(body.code).toBe('alreadyInCompany');
});

test('a removed member loses access at once', async () => {
  const member = await createMember(server);
  const colleague = await createMember(server, { companyId: member.companyId });
  await callApi(server, member, 'delete', `/company/members/${colleague.id}`).expect(204);

  expect((await callApi(server, colleague, 'get', '/company/quotes')).status).toBe(403);
});

test('one member stays when the last two leave at once', async () => {
  const first = await createMember(server);
  const second = await createMember(server, { companyId: first.companyId });

  const responses = await Promise.all(
    [first, second].map((member) => callApi(server, member, 'delete', `/company/members/${member.id}`)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});
