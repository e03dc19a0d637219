import type { Database } from '../db/database.ts';
import type { QuotedPrice } from '../schemas/quoteSchemas.ts';
import { isCompanyListed } from './listedCompany.ts';

export interface QuotableModel extends QuotedPrice {
  modelName: string;
  companyId: string;
  companyName: string;
}

/** Only a published model of a listed company accepts requests. */
export function findQuotableModel(
  database: Database,
  modelId: string,
  now: Date,
): Promise<QuotableModel | undefined> {
  return database
    .selectFrom('houseModels')
    .innerJoin('companies', 'companies.id', 'houseModels.companyId')
    .select(['houseModels.name as modelName', 'companyId', 'companies.name as companyName'])
    .select(['price', 'currency', 'priceScope', 'priceDate'])
    .where('houseModels.id', '=', modelId)
    .where('houseModels.status', '=', 'published')
    .where((eb) => isCompanyListed(eb, now))
    .$narrowType<QuotedPrice>()
    .executeTakeFirst();
}

export async function wasPricePublished(
  database: Database,
  modelId: string,
  price: QuotedPrice,
): Promise<boolean> {
  const row = await database
    .selectFrom('publishedPrices')
    .select('modelId')
    .where((eb) => eb.and({ modelId, ...price }))
    .executeTakeFirst();
  return row !== undefined;
}
