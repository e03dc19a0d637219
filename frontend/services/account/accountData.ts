import { queryClient } from '../queryClient';
import { jobQueue } from '../queue/appQueue';

interface SignOutHook {
  /** Kinds of queued jobs that count as unsent work only if `hasUnsentWork` says so. */
  coveredJobKinds?: string[];
  /** True when the feature holds work that is not on the server. */
  hasUnsentWork?(accountId: string): boolean;
  removeAccountData(accountId: string): Promise<void>;
}

const signOutHooks = new Set<SignOutHook>();

/** Returns a function that removes the hook. */
export function registerSignOutHook(hook: SignOutHook): () => void {
  signOutHooks.add(hook);
  return () => signOutHooks.delete(hook);
}

/** The prefix for the key of any query that returns an account's private data. */
export function getAccountQueryKey(accountId: string | undefined): readonly unknown[] {
  return ['account', accountId];
}

/** Also true while the queue is unreadable, so that its jobs are never removed without a warning. */
export function hasUnsentWork(accountId: string): boolean {
  if (!jobQueue.store.isLoaded) return true;
  const hooks = [...signOutHooks];
  const coveredKinds = hooks.flatMap((hook) => hook.coveredJobKinds ?? []);
  return (
    jobQueue.store.getJobs().some((job) => job.accountId === accountId && !coveredKinds.includes(job.kind)) ||
    hooks.some((hook) => hook.hasUnsentWork?.(accountId))
  );
}

export async function removeAccountData(accountId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: getAccountQueryKey(accountId) });
  queryClient.removeQueries({ type: 'inactive', predicate: (query) => !query.meta?.isPersisted });
  for (const hook of signOutHooks) await hook.removeAccountData(accountId);
  // Last, so that it also removes any job that a hook caused.
  await jobQueue.removeJobs((job) => job.accountId === accountId);
}
