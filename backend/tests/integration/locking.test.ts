import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Test } from 'supertest';
import { expect, test } from 'vitest';
import type { Database } from '../../src/db/database.ts';
import { lockCompany, updateCompany } from '../../src/repositories/console/consoleCompanyRepository.ts';
import { deleteMembership } from '../../src/repositories/console/teamRepository.ts';
import { deleteUser, lockUser } from '../../src/repositories/userRepository.ts';
import { MAX_MODEL_COUNT } from '../../src/rules/console.ts';
import { createMember, createUser } from '../support/accountBuilders.ts';
import { createModel } from '../support/builders.ts';
import { callApi } from '../support/callApi.ts';
import { createPublishedEditor } from '../support/consoleBuilders.ts';
import { createProjectBody } from '../support/projectBuilders.ts';
import { useTestServer } from '../support/testServer.ts';
import { waitForBlockedQueries } from '../support/waitForBlockedQueries.ts';

const server = useTestServer();

interface ConcurrentTransaction {
  takeLock(transaction: Database): Promise<unknown>;
  /** Runs while the request waits for the lock. */
  write(transaction: Database): Promise<unknown>;
}

async function getStatusDuring({ takeLock, write }: ConcurrentTransaction, request: Test) {
  const { pendingStatus } = await server.database.transaction().execute(async (transaction) => {
    await takeLock(transaction);
    const pendingStatus = request.then(({ status }) => status);
    await waitForBlockedQueries(server, 1);
    await write(transaction);
    return { pendingStatus };
  });
  return pendingStatus;
}

test("a model can be archived while an admin changes its company's paid-until date", async () => {
  const editor = await createPublishedEditor(server);
  const { companyId } = editor.member;
  const renewal: ConcurrentTransaction = {
    takeLock: (transaction) => lockCompany(transaction, companyId),
    write: (transaction) => updateCompany(transaction, companyId, { paidUntil: '2101-01-01' }),
  };

  expect(await getStatusDuring(renewal, editor.call('delete', '/publication'))).toBe(200);
});

test('an account can be deleted while a colleague removes it from the company', async () => {
  const member = await createMember(server);
  await createMember(server, { companyId: member.companyId });
  const removal: ConcurrentTransaction = {
    takeLock: (transaction) => lockCompany(transaction, member.companyId),
    write: (transaction) => deleteMembership(transaction, member.id),
  };

  expect(await getStatusDuring(removal, callApi(server, member, 'delete', '/me'))).toBe(204);
});

test('a project that is saved while its account is deleted gets status 401', async () => {
  const user = await createUser(server);
  const body = await createProjectBody(server, (await createModel(server)).id);
  const deletion: ConcurrentTransaction = {
    takeLock: (transaction) => lockUser(transaction, user.id),
    write: (transaction) => deleteUser(transaction, user.id),
  };

  const request = callApi(server, user, 'put', `/projects/${randomUUID()}`).send(body);

  expect(await getStatusDuring(deletion, request)).toBe(401);
});

test('of two concurrent drafts at the model limit, one is refused', async () => {
  const member = await createMember(server);
  const models = Array(MAX_MODEL_COUNT - 1).fill({ companyId: member.companyId, name: 'Lenga' });
  await server.database.insertInto('houseModels').values(models).execute();

  // The table lock delays each insert until both requests have started.
  const pendingStatuses = await server.database.transaction().execute(async (transaction) => {
    await sql`lock table house_models in share mode`.execute(transaction);
    const statuses = [1, 2].map(
      async () => (await callApi(server, member, 'post', '/company/models')).status,
    );
    await waitForBlockedQueries(server, 2);
    return statuses;
  });

  expect((await Promise.all(pendingStatuses)).sort()).toEqual([201, 409]);
});
