import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Users } from '../../src/db/schema.generated.ts';
import { toUser } from '../../src/repositories/userRepository.ts';
import { createSession } from '../../src/services/sessions.ts';
import { createCompany } from './builders.ts';
import type { TestServer } from './testServer.ts';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** A user with a session. Pass `user.headers` to supertest's `set`. */
export async function createUser(server: TestServer, overrides: Partial<Insertable<Users>> = {}) {
  const row = await server.database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.com`, displayName: 'Ana Rojas', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = await createSession(server, row.id);
  return { ...toUser(row), token, headers: { Authorization: `Bearer ${token}` } };
}

/** A signed-in member of a company, which is new and active by default. */
export async function createMember(server: TestServer, overrides: Partial<Insertable<Users>> = {}) {
  const companyId = overrides.companyId ?? (await createCompany(server)).id;
  return { ...(await createUser(server, { ...overrides, companyId })), companyId };
}

/** The code in the newest message to `email`. */
export function getEmailCode(server: TestServer, email: string): string {
  const code = server.sentMail.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was sent to ${email}`);
  return code;
}
