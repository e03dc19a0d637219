import { sql } from 'kysely';
import { vi } from 'vitest';
import type { TestServer } from './testServer.ts';

const TIMEOUT_MS = 20_000;

/** Resolves once `queryCount` connections to the test's database wait for a lock. */
export async function waitForBlockedQueries({ database }: TestServer, queryCount: number): Promise<void> {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await query.execute(database)).rows.length === queryCount, TIMEOUT_MS);
}
