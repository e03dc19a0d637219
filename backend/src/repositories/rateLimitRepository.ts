import type { Database } from '../db/database.ts';

export async function deleteExpiredRateLimits(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
}
