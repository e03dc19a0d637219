import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table search_events add user_id uuid references users on delete set null;
    create index on search_events (user_id) where user_id is not null;
  `.execute(database);
}
