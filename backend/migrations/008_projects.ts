import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create type media_type as enum ('photo', 'video', 'thumbnail', 'referencePhoto');

    create table projects (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      model_version_id uuid not null references model_versions,
      -- The model as the owner saw it, which outlives changes to the catalog.
      model_snapshot jsonb not null,
      name text not null,
      plot_label text not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null,
      plot_width_m double precision not null,
      plot_depth_m double precision not null,
      plot_heading_deg double precision not null,
      heading_deg double precision not null,
      offset_x double precision not null,
      offset_z double precision not null,
      elevation_m double precision not null,
      pool jsonb,
      anchor jsonb,
      -- Media ids without a foreign key: a phone saves the project first and uploads these images afterwards.
      thumbnail_id uuid,
      reference_photo_id uuid,
      revision integer not null,
      writer_id uuid not null,
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null
    );
    create index on projects (owner_id, id);
    create index on projects (model_version_id);

    create table media (
      id uuid primary key,
      project_id uuid not null references projects on delete cascade,
      owner_id uuid not null references users on delete cascade,
      type media_type not null,
      mime_type text not null,
      directory_key text not null,
      size_bytes integer not null,
      duration_s double precision,
      created_at timestamptz(3) not null
    );
    create index on media (project_id);
    create index on media (owner_id) include (size_bytes);

    -- The ids of deleted projects and media, so that a late request or another phone cannot restore them.
    create table tombstones (
      owner_id uuid not null references users on delete cascade,
      id uuid not null,
      primary key (owner_id, id)
    );
  `.execute(database);
}
