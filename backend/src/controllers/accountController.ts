import type { Dependencies } from '../dependencies.ts';
import { deleteFilesJob } from '../jobs/deleteFilesJob.ts';
import { revokeAppleTokenJob } from '../jobs/revokeAppleTokenJob.ts';
import { lockCompany } from '../repositories/console/consoleCompanyRepository.ts';
import { listIdentities } from '../repositories/identityRepository.ts';
import { eraseQuotesOfUser, listQuotes } from '../repositories/quoteRepository.ts';
import { deleteUser, lockUser, updateUser } from '../repositories/userRepository.ts';
import { listSearchEventsOfUser } from '../repositories/searchEventRepository.ts';
import type { AccountExport } from '../schemas/accountExportSchema.ts';
import type { User, UserChanges } from '../schemas/accountSchemas.ts';
import { closeCompanyWithoutMembers } from '../services/console/closeCompany.ts';
import { getUserDirectoryKey } from '../services/projectAccess.ts';
import { exportProjects } from '../services/projectViews.ts';
import { toQuoteView } from '../services/quoteViews.ts';
import { runInTransaction } from '../services/runInTransaction.ts';

export async function getAccount({ caller }: { caller: User }): Promise<User> {
  return caller;
}

export function updateAccount(
  { caller, body }: { caller: User; body: UserChanges },
  { database }: Dependencies,
): Promise<User> {
  return updateUser(database, caller.id, body);
}

export async function exportAccount(
  { caller }: { caller: User },
  { database, clock }: Dependencies,
): Promise<AccountExport> {
  const searches = await listSearchEventsOfUser(database, caller.id);
  return {
    exportedAt: clock.now().toISOString(),
    user: caller,
    signInProviders: await listIdentities(database, caller.id),
    quoteRequests: (await listQuotes(database, { userId: caller.id })).map(toQuoteView),
    projects: await exportProjects(database, caller.id),
    searches: searches.map(({ filters, createdAt }) => ({ filters, createdAt: createdAt.toISOString() })),
  };
}

/** Sessions, identities, projects and media rows follow the user through their foreign keys. */
export function deleteAccount({ caller }: { caller: User }, dependencies: Dependencies): Promise<void> {
  return runInTransaction(dependencies, async (scoped) => {
    const { database, clock, jobQueue } = scoped;
    // The company before the user, which is the order in which the removal of a member locks them.
    if (caller.companyId) await lockCompany(database, caller.companyId);
    await lockUser(database, caller.id);

    for (const { encryptedRefreshToken } of await listIdentities(database, caller.id)) {
      if (encryptedRefreshToken)
        await jobQueue.enqueue(database, revokeAppleTokenJob, { encryptedRefreshToken });
    }
    await jobQueue.enqueue(database, deleteFilesJob, { directoryKeys: [getUserDirectoryKey(caller.id)] });
    await eraseQuotesOfUser(database, caller.id, clock.now());
    await deleteUser(database, caller.id);
    if (caller.companyId) await closeCompanyWithoutMembers(scoped, caller.companyId);
  });
}
