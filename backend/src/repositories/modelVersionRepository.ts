import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../db/database.ts';
import type { ModelVersions } from '../db/schema.generated.ts';

export type ModelVersionRow = Selectable<ModelVersions>;

export function insertModelVersion(
  database: Database,
  version: Insertable<ModelVersions>,
): Promise<ModelVersionRow> {
  return database.insertInto('modelVersions').values(version).returningAll().executeTakeFirstOrThrow();
}

export function findModelVersion(database: Database, id: string): Promise<ModelVersionRow | undefined> {
  return database.selectFrom('modelVersions').selectAll().where('id', '=', id).executeTakeFirst();
}
