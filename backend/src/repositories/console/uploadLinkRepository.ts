import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { UploadLinks } from '../../db/schema.generated.ts';
import type { ModelKey } from './editorModelRepository.ts';

/** A model has one link, so a new link revokes the previous one. */
export async function saveUploadLink(database: Database, link: Insertable<UploadLinks>): Promise<void> {
  await database
    .insertInto('uploadLinks')
    .values(link)
    .onConflict((conflict) => conflict.column('modelId').doUpdateSet(link))
    .execute();
}

/** A link works only until it expires, and only while its creator belongs to the model's company. */
export function findUploadTarget(
  database: Database,
  codeHash: string,
  now: Date,
): Promise<(ModelKey & { companyName: string }) | undefined> {
  return database
    .selectFrom('uploadLinks')
    .innerJoin('houseModels', 'houseModels.id', 'uploadLinks.modelId')
    .innerJoin('companies', 'companies.id', 'houseModels.companyId')
    .innerJoin('users', 'users.id', 'uploadLinks.userId')
    .select(['uploadLinks.modelId', 'houseModels.companyId', 'companies.name as companyName'])
    .whereRef('users.companyId', '=', 'companies.id')
    .where('codeHash', '=', codeHash)
    .where('uploadLinks.expiresAt', '>', now)
    .executeTakeFirst();
}
