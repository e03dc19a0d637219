import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { deleteFilesJob } from '../../jobs/deleteFilesJob.ts';
import type { CompanyMember } from '../../middleware/permissions.ts';
import { insertCompany, updateCompany } from '../../repositories/console/consoleCompanyRepository.ts';
import { listInvitations } from '../../repositories/console/teamRepository.ts';
import { deleteImages } from '../../repositories/imageRepository.ts';
import type { User } from '../../schemas/accountSchemas.ts';
import type { CompanyInput, ConsoleCompany, Membership } from '../../schemas/consoleCompanySchemas.ts';
import { getImageDirectoryKey } from '../../services/catalogFiles.ts';
import { changeCompany, getCompanyRecord, type CompanyRecord } from '../../services/console/changeCompany.ts';
import { deleteApplication } from '../../services/console/closeCompany.ts';
import { requestReview } from '../../services/console/companyNotifications.ts';
import { joinCompany } from '../../services/console/joinCompany.ts';
import { consumeRateLimit, type RateLimit } from '../../services/consumeRateLimit.ts';
import { runInTransaction } from '../../services/runInTransaction.ts';
import { storeImage } from '../../services/storeImage.ts';

/** Each application is mailed to the admins. */
const APPLICATION_LIMIT: RateLimit = { name: 'applyForCompany', maxRequestCount: 5, windowS: 24 * 60 * 60 };

export async function getMembership(
  { caller }: { caller: User },
  dependencies: Dependencies,
): Promise<Membership> {
  const { database, clock } = dependencies;
  return {
    company: caller.companyId ? await getCompanyRecord(dependencies, caller.companyId) : null,
    invitations: await listInvitations(database, { email: caller.email }, clock.now()),
  };
}

export async function applyForCompany(
  { caller, body }: { caller: User; body: CompanyInput },
  dependencies: Dependencies,
): Promise<ConsoleCompany> {
  await consumeRateLimit(dependencies, APPLICATION_LIMIT, caller.id);
  return runInTransaction(dependencies, async (scoped) => {
    const id = await insertCompany(scoped.database, body);
    await joinCompany(scoped, caller.id, id);
    await requestReview(scoped, { id, name: body.name });
    return getCompanyRecord(scoped, id);
  });
}

export function withdrawApplication(
  { caller }: { caller: CompanyMember },
  dependencies: Dependencies,
): Promise<void> {
  return changeCompany(dependencies, caller.companyId, async (company, scoped) => {
    if (company.publishStatus !== 'pending') {
      throw new ApiError(
        409,
        'alreadyApproved',
        `publishStatus must be pending; it is ${company.publishStatus}`,
      );
    }
    await deleteApplication(scoped, company.id);
  });
}

/** Saving a rejected application submits it again. An approved company's new name waits for an admin. */
export async function saveCompanyProfile(
  { caller, body }: { caller: CompanyMember; body: CompanyInput },
  dependencies: Dependencies,
): Promise<ConsoleCompany> {
  await changeCompany(dependencies, caller.companyId, async (company, scoped) => {
    if (company.publishStatus === 'pending') {
      await updateCompany(scoped.database, company.id, { ...body, statusNote: null });
      if (company.standing === 'rejected') await requestReview(scoped, { id: company.id, name: body.name });
      return;
    }
    const { name, ...profile } = body;
    const pendingName = name === company.name ? null : name;
    await updateCompany(scoped.database, company.id, { ...profile, pendingName });
    if (pendingName && !company.pendingName) await requestReview(scoped, company);
  });
  return getCompanyRecord(dependencies, caller.companyId);
}

async function deleteLogo(
  { logoImageId }: CompanyRecord,
  { database, jobQueue }: Dependencies,
): Promise<void> {
  if (!logoImageId) return;
  await deleteImages(database, [logoImageId]);
  await jobQueue.enqueue(database, deleteFilesJob, { directoryKeys: [getImageDirectoryKey(logoImageId)] });
}

export async function uploadLogo(
  { caller, file }: { caller: CompanyMember; file: UploadedFile },
  dependencies: Dependencies,
): Promise<ConsoleCompany> {
  await changeCompany(dependencies, caller.companyId, async (company, scoped) => {
    const image = await storeImage(scoped, { source: file.path, companyId: company.id });
    await deleteLogo(company, scoped);
    await updateCompany(scoped.database, company.id, { logoImageId: image.id });
  });
  return getCompanyRecord(dependencies, caller.companyId);
}

export async function removeLogo(
  { caller }: { caller: CompanyMember },
  dependencies: Dependencies,
): Promise<ConsoleCompany> {
  await changeCompany(dependencies, caller.companyId, deleteLogo);
  return getCompanyRecord(dependencies, caller.companyId);
}
