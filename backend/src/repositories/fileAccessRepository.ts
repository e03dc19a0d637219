import { sql } from 'kysely';
import type { Database } from '../db/database.ts';

export interface FileAccess {
  companyId: string;
  isPublic: boolean;
}

/** An image is public as a logo, or as a picture or plan of a model that is or was published and is not a draft. */
export function findImageAccess(database: Database, id: string): Promise<FileAccess | undefined> {
  const isPublic = sql<boolean>`(
    exists (
      select from house_model_images join house_models on house_models.id = model_id
      where image_id = images.id and status <> 'draft' and published_at is not null
    )
    or exists (select from house_models where plan_image_id = images.id and status <> 'draft' and published_at is not null)
    or exists (select from companies where logo_image_id = images.id)
  )`;
  return database
    .selectFrom('images')
    .select(['companyId', isPublic.as('isPublic')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findVersionAccess(database: Database, id: string): Promise<FileAccess | undefined> {
  return database
    .selectFrom('modelVersions')
    .innerJoin('houseModels', 'houseModels.id', 'modelVersions.modelId')
    .select(['houseModels.companyId', 'modelVersions.isPublic'])
    .where('modelVersions.id', '=', id)
    .executeTakeFirst();
}
