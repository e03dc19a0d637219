import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;

    create function get_search_words(content text) returns text[] language sql immutable strict
    return array(
      select distinct left(word, 20)
      from regexp_split_to_table(lower(public.unaccent('public.unaccent', content)), '[^[:alnum:]]+') word
      where word <> ''
    );

    -- Stored prefixes turn a prefix search into an equality search, whose selectivity the planner knows.
    create function get_search_prefixes(content text) returns text[] language sql immutable strict
    return array(
      select distinct left(word, prefix_length)
      from unnest(get_search_words(content)) word, generate_series(1, length(word)) prefix_length
    );

    -- One row for each published model of an active company, so that filters, sorts and counts need no join.
    -- Only the triggers below write it.
    create table catalog_entries (
      id uuid primary key references house_models on delete cascade,
      company_id uuid not null,
      paid_until date not null,
      published_at timestamptz(3) not null,
      area_m2 double precision not null,
      bedrooms integer not null,
      price double precision not null,
      currency text collate "C" not null,
      bathrooms integer not null,
      floors integer not null,
      price_scope price_scope not null,
      price_date date not null,
      cover_image_id uuid not null,
      cover_blurhash text not null,
      name text not null,
      company_name text not null,
      search_prefixes text[] not null
    ) with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

    -- Each index holds every filter column, so a scan that skips rows never reads the table.
    create index on catalog_entries (published_at, id)
      include (paid_until, company_id, bedrooms, area_m2, currency, price);
    create index on catalog_entries (area_m2, id)
      include (paid_until, company_id, bedrooms, published_at, currency, price);
    create index on catalog_entries (currency, price, id)
      include (paid_until, company_id, bedrooms, published_at, area_m2);
    create index on catalog_entries (bedrooms, area_m2, id)
      include (paid_until, company_id, published_at, currency, price);
    create index on catalog_entries (bedrooms, currency, area_m2)
      include (paid_until, company_id, id, published_at, price);
    create index on catalog_entries (company_id)
      include (paid_until, id, bedrooms, published_at, area_m2, currency, price);
    -- Bedrooms, area and price rise together, so a filter on one can leave its matches at the far end of
    -- another's order. These shorten that scan; the partial ones serve the app's "5 or more bedrooms".
    create index on catalog_entries (bedrooms, currency, price, id) include (paid_until, company_id, area_m2);
    create index on catalog_entries (currency, area_m2, id) include (paid_until, company_id, bedrooms, price);
    create index on catalog_entries (area_m2, id)
      include (paid_until, company_id, bedrooms, currency, price) where bedrooms >= 5;
    create index on catalog_entries (currency, price, id)
      include (paid_until, company_id, bedrooms, area_m2) where bedrooms >= 5;
    create index on catalog_entries using gin (search_prefixes) with (fastupdate = off);
    alter table catalog_entries alter search_prefixes set statistics 1000;

    create view catalog_entry_sources as
      select
        model.id, model.company_id, company.paid_until, model.published_at, model.area_m2, model.bedrooms,
        model.price, model.currency, model.bathrooms, model.floors, model.price_scope, model.price_date,
        cover.id as cover_image_id, cover.blurhash as cover_blurhash, model.name, company.name as company_name,
        get_search_prefixes(model.name || ' ' || company.name) as search_prefixes
      from house_models model
      join companies company on company.id = model.company_id
      cross join lateral (
        select images.id, images.blurhash
        from house_model_images join images on images.id = image_id
        where model_id = model.id order by position limit 1
      ) cover
      where model.status = 'published' and company.publish_status = 'active' and company.paid_until is not null;

    create function refresh_catalog_entry(model_id uuid) returns void language plpgsql as $$
    begin
      -- The lock orders this refresh before or after a concurrent suspension of the company.
      perform from companies where id = (select company_id from house_models where id = model_id) for no key update;
      delete from catalog_entries where id = model_id;
      insert into catalog_entries select * from catalog_entry_sources where id = model_id;
    end $$;

    create function refresh_catalog() returns trigger language plpgsql as $$
    begin
      case tg_table_name
        when 'house_models' then perform refresh_catalog_entry(new.id);
        when 'house_model_images' then perform refresh_catalog_entry(coalesce(new.model_id, old.model_id));
        when 'companies' then perform refresh_catalog_entry(id) from house_models where company_id = new.id;
      end case;
      return null;
    end $$;

    create trigger refresh_catalog after update on house_models
      for each row when ('published' in (old.status, new.status)) execute function refresh_catalog();
    create trigger refresh_catalog after insert or update or delete on house_model_images
      for each row execute function refresh_catalog();
    create trigger refresh_catalog after update of name, publish_status, paid_until on companies
      for each row execute function refresh_catalog();

    -- Every ring of a GeoJSON Polygon or MultiPolygon. A point is inside when an odd number of rings contain it.
    create function get_rings(geometry jsonb) returns polygon[] language sql immutable strict
    return array(
      select translate(substr(ring::text, 2, length(ring::text) - 2), '[]', '()')::polygon
      from jsonb_path_query(
        geometry,
        case geometry->>'type' when 'Polygon' then '$.coordinates[*]'::jsonpath else '$.coordinates[*][*]' end
      ) ring
    );
    alter table service_regions add rings polygon[] generated always as (get_rings(polygon)) stored;
  `.execute(database);
}
