import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { deleteFilesJob } from '../../jobs/deleteFilesJob.ts';
import type { CompanyMember } from '../../middleware/permissions.ts';
import {
  deleteCompany,
  insertCompany,
  listCompanyFileIds,
  updateCompany,
} from '../../repositories/console/consoleCompanyRepository.ts';
import { deleteImages } from '../../repositories/console/editorModelRepository.ts';
import { listInvitations } from '../../repositories/console/teamRepository.ts';
import type { User } from '../../schemas/accountSchemas.ts';
import type { CompanyInput, ConsoleCompany, Membership } from '../../schemas/consoleCompanySchemas.ts';
import { getImageDirectoryKey, getVersionDirectoryKey } from '../../services/catalogFiles.ts';
import { changeCompany, getCompanyRecord, type CompanyRecord } from '../../services/console/changeCompany.ts';
import { requestReview } from '../../services/console/companyNotifications.ts';
import { getSourceDirectoryKey } from '../../services/console/sourceFiles.ts';
import { runInTransaction } from '../../services/runInTransaction.ts';
import { storeImage } from '../../services/storeImage.ts';
import { joinCompany } from './teamController.ts';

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

export function applyForCompany(
  { caller, body }: { caller: User; body: CompanyInput },
  dependencies: Dependencies,
): Promise<ConsoleCompany> {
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
  return changeCompany(dependencies, caller.companyId, async (company, { database, jobQueue }) => {
    if (company.publishStatus !== 'pending') {
      throw new ApiError(
        409,
        'alreadyApproved',
        `publishStatus must be pending; it is ${company.publishStatus}`,
      );
    }
    const { imageIds, imports } = await listCompanyFileIds(database, company.id);
    const importKeys = imports.flatMap(({ id, sourceId }) => [
      getVersionDirectoryKey(id),
      getSourceDirectoryKey(sourceId),
    ]);
    await jobQueue.enqueue(database, deleteFilesJob, {
      directoryKeys: [...imageIds.map(getImageDirectoryKey), ...importKeys],
    });
    await deleteCompany(database, company.id);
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
