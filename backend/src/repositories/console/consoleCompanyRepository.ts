import {
  sql,
  type AliasableExpression,
  type ExpressionBuilder,
  type Selectable,
  type Updateable,
} from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Companies, DB } from '../../db/schema.generated.ts';
import type { CompanyStanding } from '../../rules/console.ts';
import type { CompanyInput } from '../../schemas/consoleCompanySchemas.ts';
import { isCompanyListed } from '../listedCompany.ts';

export type ConsoleCompanyRow = Selectable<Companies> & { standing: CompanyStanding; regionCount: number };

export function selectStanding(
  eb: ExpressionBuilder<DB, 'companies'>,
  now: Date,
): AliasableExpression<CompanyStanding> {
  return sql<CompanyStanding>`case
    when ${isCompanyListed(eb, now)} then 'listed'
    when companies.publish_status = 'active' then 'lapsed'
    when companies.publish_status = 'suspended' then 'suspended'
    when companies.status_note is null then 'pending'
    else 'rejected'
  end`;
}

export function findConsoleCompany(
  database: Database,
  companyId: string,
  now: Date,
): Promise<ConsoleCompanyRow | undefined> {
  return database
    .selectFrom('companies')
    .selectAll()
    .select((eb) => selectStanding(eb, now).as('standing'))
    .select(
      sql<number>`(select count(*)::integer from service_regions where company_id = companies.id)`.as(
        'regionCount',
      ),
    )
    .where('id', '=', companyId)
    .executeTakeFirst();
}

/** Serializes changes to a company's status, members, regions and number of models until the transaction ends. */
export async function lockCompany(transaction: Database, companyId: string): Promise<void> {
  await transaction
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
}

export async function insertCompany(database: Database, company: CompanyInput): Promise<string> {
  const { id } = await database
    .insertInto('companies')
    .values(company)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateCompany(
  database: Database,
  companyId: string,
  values: Updateable<Companies>,
): Promise<void> {
  await database.updateTable('companies').set(values).where('id', '=', companyId).execute();
}

export async function deleteCompany(database: Database, companyId: string): Promise<void> {
  await database.deleteFrom('companies').where('id', '=', companyId).execute();
}

export async function listCompanyFileIds(
  database: Database,
  companyId: string,
): Promise<{ imageIds: string[]; imports: { id: string; sourceId: string }[] }> {
  const images = await database
    .selectFrom('images')
    .select('id')
    .where('companyId', '=', companyId)
    .execute();
  const imports = await database
    .selectFrom('modelImports')
    .innerJoin('houseModels', 'houseModels.id', 'modelImports.modelId')
    .select(['modelImports.id', 'sourceId'])
    .where('companyId', '=', companyId)
    .execute();
  return { imageIds: images.map(({ id }) => id), imports };
}
