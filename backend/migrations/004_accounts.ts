import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type language_code as enum ('en', 'es');
    create type identity_provider as enum ('google', 'apple');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique check (email = lower(email)),
      display_name text not null default '',
      phone text,
      language language_code not null default 'en',
      company_id uuid references companies on delete set null,
      created_at timestamptz(3) not null default now()
    );
    create index on users (company_id) where company_id is not null;

    create table provider_identities (
      provider identity_provider not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      -- Apple only. Kept so that the token can be revoked when the account is deleted.
      encrypted_refresh_token text,
      created_at timestamptz(3) not null default now(),
      primary key (provider, subject)
    );
    create index on provider_identities (user_id);

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz(3) not null,
      created_at timestamptz(3) not null default now()
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    -- One row for each code sent. Only the newest of an address and purpose is valid; the others count
    -- towards the hourly limits until they are cleaned up.
    create table email_codes (
      id integer primary key generated always as identity (cycle),
      purpose text not null,
      email text not null,
      ip_hash text not null,
      code_hash text not null,
      attempt_count integer not null default 0,
      is_used boolean not null default false,
      created_at timestamptz(3) not null
    );
    create index on email_codes (email, purpose, created_at);
    create index on email_codes (ip_hash, created_at);

    alter table search_events add user_id uuid references users on delete set null;
    create index on search_events (user_id) where user_id is not null;
  `.execute(database);
}
