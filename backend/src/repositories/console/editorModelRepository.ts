import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { HouseModels } from '../../db/schema.generated.ts';
import type { ModelContent } from '../../schemas/consoleModelSchemas.ts';

export interface ModelKey {
  companyId: string;
  modelId: string;
}

export type EditorModelRow = Selectable<HouseModels> & { imageIds: string[]; draft: ModelContent | null };

export function listEditorModels(
  database: Database,
  companyId: string,
  modelId?: string,
): Promise<EditorModelRow[]> {
  return database
    .selectFrom('houseModels')
    .leftJoin('modelDrafts', 'modelDrafts.modelId', 'houseModels.id')
    .selectAll('houseModels')
    .select('modelDrafts.content as draft')
    .select(
      sql<string[]>`array(
        select image_id from house_model_images where model_id = house_models.id order by position
      )`.as('imageIds'),
    )
    .where('companyId', '=', companyId)
    .$if(modelId !== undefined, (query) => query.where('houseModels.id', '=', modelId!))
    .orderBy('createdAt', 'desc')
    .execute();
}

/**
 * A statement of its own: a join would return the draft as it was before the wait for the lock.
 * FOR UPDATE would deadlock with a change to the company, whose trigger inserts a row that refers to the model.
 */
export async function lockModel(transaction: Database, { companyId, modelId }: ModelKey): Promise<void> {
  await transaction
    .selectFrom('houseModels')
    .select('id')
    .where('id', '=', modelId)
    .where('companyId', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}

export async function insertEmptyModel(
  database: Database,
  companyId: string,
  currency: string | null,
): Promise<string> {
  const { id } = await database
    .insertInto('houseModels')
    .values({ companyId, name: '', currency })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateModel(
  database: Database,
  modelId: string,
  values: Updateable<HouseModels>,
): Promise<void> {
  await database
    .updateTable('houseModels')
    .set({ ...values, updatedAt: sql`now()` })
    .where('id', '=', modelId)
    .execute();
}

export async function deleteModel(database: Database, modelId: string): Promise<void> {
  await database.deleteFrom('houseModels').where('id', '=', modelId).execute();
}

/** True for a model whose editor was opened and left without any input. */
export function isUntouched({ status, name, draft }: EditorModelRow): boolean {
  return status === 'draft' && name === '' && draft === null;
}

export async function saveDraft(database: Database, modelId: string, content: ModelContent): Promise<void> {
  await database
    .insertInto('modelDrafts')
    .values({ modelId, content })
    .onConflict((conflict) => conflict.column('modelId').doUpdateSet({ content }))
    .execute();
}

export async function deleteDraft(database: Database, modelId: string): Promise<void> {
  await database.deleteFrom('modelDrafts').where('modelId', '=', modelId).execute();
}

export async function replaceModelImages(
  database: Database,
  modelId: string,
  imageIds: string[],
): Promise<void> {
  await database.deleteFrom('houseModelImages').where('modelId', '=', modelId).execute();
  await database
    .insertInto('houseModelImages')
    .values(imageIds.map((imageId, position) => ({ modelId, imageId, position })))
    .execute();
}
