import type { Dependencies } from '../dependencies.ts';
import {
  deleteSession,
  extendSession,
  findActiveSession,
  insertSession,
} from '../repositories/sessionRepository.ts';
import type { User } from '../schemas/accountSchemas.ts';
import { DAY_MS } from '../time.ts';
import { createToken, hashToken } from './tokens.ts';

/** A session ends after this long without use. */
const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;

type SessionDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  { database, clock }: SessionDependencies,
  userId: string,
): Promise<string> {
  const token = createToken();
  await insertSession(database, {
    tokenHash: hashToken(token),
    userId,
    expiresAt: getExpiryTime(clock.now()),
  });
  return token;
}

export async function findSessionUser(
  { database, clock }: SessionDependencies,
  token: string,
): Promise<User | null> {
  const tokenHash = hashToken(token);
  const session = await findActiveSession(database, tokenHash, clock.now());
  if (!session) return null;

  // Extending at most once a day keeps other requests free of writes.
  const expiresAt = getExpiryTime(clock.now());
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await extendSession(database, tokenHash, expiresAt);
  }
  return session.user;
}

export async function revokeSession({ database }: SessionDependencies, token: string): Promise<void> {
  await deleteSession(database, hashToken(token));
}

function getExpiryTime(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_LIFETIME_MS);
}
