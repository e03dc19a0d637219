import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type quote_status as enum ('sent', 'contacted', 'closed', 'withdrawn');

    -- Every price that a model was published with. A queued request can name an earlier price than the
    -- current one, but never one that the company did not publish.
    create table published_prices (
      model_id uuid not null references house_models on delete cascade,
      price numeric(15, 2) not null,
      currency text not null,
      price_scope price_scope not null,
      price_date date not null,
      primary key (model_id, price_date, price, currency, price_scope)
    );

    create function record_published_price() returns trigger language plpgsql as $$
    begin
      insert into published_prices values (new.id, new.price, new.currency, new.price_scope, new.price_date)
        on conflict do nothing;
      return null;
    end $$;
    create trigger record_published_price after insert or update on house_models
      for each row when (new.status = 'published') execute function record_published_price();

    create table quote_requests (
      id uuid primary key,
      user_id uuid references users on delete set null,
      company_id uuid not null references companies on delete cascade,
      model_id uuid references house_models on delete set null,
      status quote_status not null default 'sent',

      -- What the buyer saw, unaffected by later edits of the company or the model.
      company_name text not null,
      model_name text not null,
      price numeric(15, 2) not null,
      currency text not null,
      price_scope price_scope not null,
      price_date date not null,

      -- Personal fields: null after withdrawal or account deletion.
      name text,
      email text,
      phone text,
      region_label text,
      start_month text,
      message text,
      project_summary jsonb,
      -- No foreign key, because the project may not be uploaded yet. Never shown to the company.
      project_id uuid,

      consent_at timestamptz(3) not null,
      consent_text_version text not null,
      has_project_summary_consent boolean not null,

      created_at timestamptz(3) not null,
      read_at timestamptz(3),
      contacted_at timestamptz(3),
      closed_at timestamptz(3),
      withdrawn_at timestamptz(3),

      constraint withdrawn_request_is_erased check (
        status <> 'withdrawn'
        or num_nonnulls(name, email, phone, region_label, start_month, message, project_summary, project_id) = 0
      )
    );
    create index on quote_requests (user_id, created_at, id);
    create index on quote_requests (company_id, created_at, id) where status <> 'withdrawn';
    create index on quote_requests (company_id, status, created_at, id);
    create index on quote_requests (model_id, created_at, id);
    create index on quote_requests (company_id, model_id) where status <> 'withdrawn';
    create index on quote_requests (company_id) where status = 'sent' and read_at is null;
  `.execute(database);
}
