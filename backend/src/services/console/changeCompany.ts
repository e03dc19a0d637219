import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import {
  findConsoleCompany,
  lockCompany,
  type ConsoleCompanyRow,
} from '../../repositories/console/consoleCompanyRepository.ts';
import { getLogoUrl } from '../catalogFiles.ts';
import { runInTransaction } from '../runInTransaction.ts';

export type CompanyRecord = ConsoleCompanyRow & { logoUrl: string | null };

export async function getCompanyRecord(
  { database, clock }: Dependencies,
  companyId: string,
): Promise<CompanyRecord> {
  const company = await findConsoleCompany(database, companyId, clock.now());
  if (!company) throw createNotFoundError('Company');
  return { ...company, logoUrl: getLogoUrl(company.logoImageId) };
}

/** Runs `change` in a transaction that holds the company's lock. */
export function changeCompany<Result>(
  dependencies: Dependencies,
  companyId: string,
  change: (company: CompanyRecord, scoped: Dependencies) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(dependencies, async (scoped) => {
    await lockCompany(scoped.database, companyId);
    return change(await getCompanyRecord(scoped, companyId), scoped);
  });
}
