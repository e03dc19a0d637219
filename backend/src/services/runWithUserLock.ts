import type { Database } from '../db/database.ts';
import { createUnauthenticatedError } from '../http/apiError.ts';
import { lockUser } from '../repositories/userRepository.ts';

/**
 * Runs `change` in a transaction that holds the user's lock. Every change to a user's projects, media and
 * quote requests takes it, so that checks and writes interleave neither with each other nor with the
 * deletion of the account.
 */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    if (!(await lockUser(transaction, userId))) throw createUnauthenticatedError();
    return change(transaction);
  });
}
