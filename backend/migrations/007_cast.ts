import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row lives from the moment a TV shows its code until a phone claims it or it expires.
    create table cast_pairings (
      code text primary key,
      channel_id uuid not null default gen_random_uuid(),
      expires_at timestamptz(3) not null
    );
    create index on cast_pairings (expires_at);

    -- Required by Socket.IO's PostgreSQL adapter, for messages too large for NOTIFY.
    create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea
    );
  `.execute(database);
}
