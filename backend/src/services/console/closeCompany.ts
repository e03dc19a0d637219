import type { Dependencies } from '../../dependencies.ts';
import { deleteFilesJob } from '../../jobs/deleteFilesJob.ts';
import {
  deleteCompany,
  findConsoleCompany,
  listCompanyFileIds,
  updateCompany,
} from '../../repositories/console/consoleCompanyRepository.ts';
import { listCompanyUsers } from '../../repositories/userRepository.ts';
import { getImageDirectoryKey, getVersionDirectoryKey } from '../catalogFiles.ts';
import { getSourceDirectoryKey } from './sourceFiles.ts';

/** Deletes a company that was never approved, with its drafts and files. The caller holds its lock. */
export async function deleteApplication(
  { database, jobQueue }: Dependencies,
  companyId: string,
): Promise<void> {
  const { imageIds, imports } = await listCompanyFileIds(database, companyId);
  const importKeys = imports.flatMap(({ id, sourceId }) => [
    getVersionDirectoryKey(id),
    getSourceDirectoryKey(sourceId),
  ]);
  await jobQueue.enqueue(database, deleteFilesJob, {
    directoryKeys: [...imageIds.map(getImageDirectoryKey), ...importKeys],
  });
  await deleteCompany(database, companyId);
}

/** A company without members must not collect requests that nobody can read. The caller holds its lock. */
export async function closeCompanyWithoutMembers(scoped: Dependencies, companyId: string): Promise<void> {
  const { database, clock } = scoped;
  if ((await listCompanyUsers(database, companyId)).length > 0) return;

  const company = await findConsoleCompany(database, companyId, clock.now());
  if (company?.publishStatus === 'pending') await deleteApplication(scoped, companyId);
  else await updateCompany(database, companyId, { publishStatus: 'suspended' });
}
