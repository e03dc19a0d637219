import type { NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../db/database.ts';
import type { ModelDetail } from '../schemas/modelSchemas.ts';
import { selectEntries, SUMMARY_COLUMNS, type CatalogEntry } from './catalogRepository.ts';
import type { ModelVersionRow } from './modelVersionRepository.ts';

export type ListedModelRow = CatalogEntry &
  Pick<
    ModelDetail,
    'description' | 'roofType' | 'eaveDepthM' | 'footprintWidthM' | 'footprintDepthM' | 'stages'
  > &
  Pick<ModelVersionRow, 'manifest' | 'fileSizeBytes'> & {
    versionId: string;
    planImageId: string | null;
    images: { id: string; blurhash: string }[];
  };

export function findListedModel(
  database: Database,
  id: string,
  now: Date,
): Promise<ListedModelRow | undefined> {
  return (
    selectEntries(database, { now })
      .innerJoin('houseModels', 'houseModels.id', 'catalogEntries.id')
      .innerJoin('modelVersions', 'modelVersions.id', 'houseModels.versionId')
      .where('catalogEntries.id', '=', id)
      .select(SUMMARY_COLUMNS)
      .select([
        'description',
        'roofType',
        'eaveDepthM',
        'footprintWidthM',
        'footprintDepthM',
        'stages',
        'planImageId',
      ])
      .select(['modelVersions.id as versionId', 'modelVersions.manifest', 'modelVersions.fileSizeBytes'])
      .select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('houseModelImages')
            .innerJoin('images', 'images.id', 'imageId')
            .select(['images.id', 'images.blurhash'])
            .where('houseModelImages.modelId', '=', id)
            .orderBy('position'),
        ).as('images'),
      )
      // The constraint published_model_is_complete guarantees these.
      .$narrowType<Record<'roofType' | 'eaveDepthM' | 'footprintWidthM' | 'footprintDepthM', NotNull>>()
      .executeTakeFirst()
  );
}
