import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ModelImports } from '../../db/schema.generated.ts';

export type ModelImportRow = Selectable<ModelImports>;

const UNFINISHED_STATUSES = ['queued', 'running'] as const;

export function insertImport(database: Database, values: Insertable<ModelImports>): Promise<ModelImportRow> {
  return database.insertInto('modelImports').values(values).returningAll().executeTakeFirstOrThrow();
}

export function findImport(database: Database, id: string): Promise<ModelImportRow | undefined> {
  return database.selectFrom('modelImports').selectAll().where('id', '=', id).executeTakeFirst();
}

export function listImports(database: Database, modelId: string): Promise<ModelImportRow[]> {
  return database.selectFrom('modelImports').selectAll().where('modelId', '=', modelId).execute();
}

/** Returns undefined when the import has finished or was deleted. */
export function startImportAttempt(
  database: Database,
  id: string,
): Promise<(ModelImportRow & { companyId: string }) | undefined> {
  return database
    .updateTable('modelImports')
    .from('houseModels')
    .set({ status: 'running', step: null, progress: 0, attemptCount: sql`attempt_count + 1` })
    .whereRef('houseModels.id', '=', 'modelImports.modelId')
    .where('modelImports.id', '=', id)
    .where('modelImports.status', 'in', UNFINISHED_STATUSES)
    .returningAll('modelImports')
    .returning('houseModels.companyId')
    .executeTakeFirst();
}

/** Returns false when the import has finished or was deleted. */
export async function updateUnfinishedImport(
  database: Database,
  id: string,
  values: Updateable<ModelImports>,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('modelImports')
    .set(values)
    .where('id', '=', id)
    .where('status', 'in', UNFINISHED_STATUSES)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Deletes versions that were never published, and imports left without a version, except `keptIds`. */
export async function deleteUnusedImports(
  database: Database,
  modelId: string,
  keptIds: string[],
): Promise<{ id: string; sourceId: string }[]> {
  const isNotKept = sql<boolean>`id <> all(${keptIds})`;
  await database
    .deleteFrom('modelVersions')
    .where('modelId', '=', modelId)
    .where('isPublic', '=', false)
    .where(isNotKept)
    .execute();
  return database
    .deleteFrom('modelImports')
    .where('modelId', '=', modelId)
    .where(isNotKept)
    .where('id', 'not in', database.selectFrom('modelVersions').select('id').where('modelId', '=', modelId))
    .returning(['id', 'sourceId'])
    .execute();
}
