import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export async function checkDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
