import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type publish_status as enum ('pending', 'active', 'suspended');
    create type model_status as enum ('draft', 'published', 'archived');
    create type roof_type as enum ('gable', 'hip', 'flat', 'shed');
    create type price_scope as enum ('kit', 'assembled', 'turnkey');

    create table companies (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      description text not null default '',
      logo_image_id uuid,
      publish_status publish_status not null default 'pending',
      -- The last day, in UTC, on which an active company is listed. Null means unpaid.
      paid_until date,
      created_at timestamptz(3) not null default now()
    );

    create table service_regions (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      position integer not null,
      country_code text not null,
      admin_name text not null,
      -- West, south, east, north.
      bbox double precision[] check (cardinality(bbox) = 4),
      polygon jsonb check (polygon is null or bbox is not null),
      -- A box across the antimeridian continues past 180 degrees.
      search_box box generated always as (
        box(point(bbox[1], bbox[2]), point(bbox[3] + case when bbox[3] < bbox[1] then 360 else 0 end, bbox[4]))
      ) stored,
      unique (company_id, position)
    );
    create index on service_regions using gist (search_box) where bbox is not null;
    create index on service_regions (country_code, admin_name, company_id) where bbox is null;

    create table images (
      id uuid primary key,
      company_id uuid not null references companies on delete cascade,
      blurhash text not null,
      created_at timestamptz(3) not null default now()
    );
    create index on images (company_id);
    alter table companies add foreign key (logo_image_id) references images on delete set null;
    create index on companies (logo_image_id);

    create table house_models (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      status model_status not null default 'draft',
      name text not null,
      description text not null default '',
      area_m2 numeric(8, 2) check (area_m2 > 0),
      bedrooms integer check (bedrooms >= 0),
      bathrooms integer check (bathrooms >= 0),
      floors integer check (floors > 0),
      footprint_width_m double precision check (footprint_width_m > 0),
      footprint_depth_m double precision check (footprint_depth_m > 0),
      roof_type roof_type,
      eave_depth_m double precision check (eave_depth_m >= 0),
      stages jsonb not null default '[]',
      price numeric(15, 2) check (price > 0),
      currency text,
      price_scope price_scope,
      price_date date,
      plan_image_id uuid references images on delete set null,
      version_id uuid,
      -- Set by a trigger on first publication.
      published_at timestamptz(3),
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now(),
      constraint published_model_is_complete check (
        status <> 'published' or num_nulls(
          area_m2, bedrooms, bathrooms, floors, footprint_width_m, footprint_depth_m, roof_type, eave_depth_m,
          price, currency, price_scope, price_date, version_id
        ) = 0
      )
    );
    create index on house_models (company_id);
    create index on house_models (plan_image_id) where plan_image_id is not null;
    create index on house_models (version_id);

    -- The image with the lowest position is the cover. A model without images is not listed.
    create table house_model_images (
      model_id uuid not null references house_models on delete cascade,
      image_id uuid not null unique references images on delete cascade,
      position integer not null,
      primary key (model_id, image_id)
    );

    create table model_versions (
      id uuid primary key,
      model_id uuid not null references house_models on delete cascade,
      manifest jsonb not null,
      file_size_bytes integer not null,
      -- Set by a trigger. A version that was published once stays downloadable, because projects keep it.
      is_public boolean not null default false,
      created_at timestamptz(3) not null default now()
    );
    create index on model_versions (model_id);
    alter table house_models add foreign key (version_id) references model_versions;

    create function record_publication() returns trigger language plpgsql as $$
    begin
      new.published_at := coalesce(new.published_at, now());
      update model_versions set is_public = true where id = new.version_id and not is_public;
      return new;
    end $$;
    create trigger record_publication before insert or update on house_models
      for each row when (new.status = 'published') execute function record_publication();

    create table search_events (
      id uuid primary key default gen_random_uuid(),
      filters jsonb not null,
      result_count integer not null,
      created_at timestamptz(3) not null default now()
    );
    create index on search_events (created_at);
  `.execute(database);
}
