import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table companies
      add column contact_phone text,
      add column website text,
      -- A requested name that an admin has not approved yet.
      add column pending_name text,
      -- The admin's reason for a suspension or, on a pending company, for a rejection.
      add column status_note text;

    alter table house_models
      add column taken_down_reason text,
      add constraint taken_down_model_is_not_published check (taken_down_reason is null or status <> 'published');

    create table company_invitations (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      email text not null,
      expires_at timestamptz(3) not null,
      unique (company_id, email)
    );
    create index on company_invitations (email);

    create type import_status as enum ('queued', 'running', 'succeeded', 'failed');

    -- A successful import and the model version that it produced have the same id.
    create table model_imports (
      id uuid primary key default gen_random_uuid(),
      model_id uuid not null references house_models on delete cascade,
      -- Imports that only change options share one stored source file.
      source_id uuid not null,
      file_name text not null,
      options jsonb not null,
      status import_status not null default 'queued',
      step text,
      progress real not null default 0,
      attempt_count integer not null default 0,
      error jsonb
    );
    create index on model_imports (model_id);

    -- The editor's working copy. Publishing copies it into house_models and deletes it.
    create table model_drafts (
      model_id uuid primary key references house_models on delete cascade,
      content jsonb not null
    );

    create table upload_links (
      model_id uuid primary key references house_models on delete cascade,
      code_hash text not null unique,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz(3) not null
    );
    create index on upload_links (user_id);

    create table admin_sessions (
      token_hash text primary key,
      email text not null,
      expires_at timestamptz(3) not null
    );
  `.execute(database);
}
