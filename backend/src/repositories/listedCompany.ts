import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { DB } from '../db/schema.generated.ts';
import { toIsoDate } from '../time.ts';

/** Usage: `.where((eb) => isCompanyListed(eb, clock.now()))` in a query that includes `companies`. */
export function isCompanyListed(eb: ExpressionBuilder<DB, 'companies'>, now: Date): Expression<SqlBool> {
  return eb('companies.publishStatus', '=', 'active').and('companies.paidUntil', '>=', toIsoDate(now));
}
