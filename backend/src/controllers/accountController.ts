import type { Dependencies } from '../dependencies.ts';
import { deleteFilesJob } from '../jobs/deleteFilesJob.ts';
import { revokeAppleTokenJob } from '../jobs/revokeAppleTokenJob.ts';
import { listIdentities } from '../repositories/identityRepository.ts';
import { eraseQuotesOfUser, listQuotes } from '../repositories/quoteRepository.ts';
import {
  deleteUser,
  lockUser,
  suspendCompanyWithoutMembers,
  updateUser,
} from '../repositories/userRepository.ts';
import { listSearchEventsOfUser } from '../repositories/searchEventRepository.ts';
import type { AccountExport } from '../schemas/accountExportSchema.ts';
import type { User, UserChanges } from '../schemas/accountSchemas.ts';
import { exportProjects } from '../services/projectViews.ts';
import { toQuoteView } from '../services/quoteViews.ts';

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
export function deleteAccount(
  { caller }: { caller: User },
  { database, clock, jobQueue }: Dependencies,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, caller.id);
    for (const { encryptedRefreshToken } of await listIdentities(transaction, caller.id)) {
      if (encryptedRefreshToken)
        await jobQueue.enqueue(transaction, revokeAppleTokenJob, { encryptedRefreshToken });
    }
    await jobQueue.enqueue(transaction, deleteFilesJob, { directoryKeys: [`users/${caller.id}`] });
    await eraseQuotesOfUser(transaction, caller.id, clock.now());
    await deleteUser(transaction, caller.id);
    if (caller.companyId) await suspendCompanyWithoutMembers(transaction, caller.companyId);
  });
}
