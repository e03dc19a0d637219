import { JobStore } from './JobStore';
import type {
  AttemptResult,
  JobHandler,
  JobInput,
  JobRejection,
  KeyValueStorage,
  QueuedJob,
  QueueSession,
} from './types';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface JobQueueOptions {
  storage: KeyValueStorage;
  /** Returns the reason for an error that no retry can fix, and null for any other error. */
  getRejection: (error: unknown) => JobRejection | null;
}

export interface JobKind<Payload> {
  /** Resolves once the job is on disk. */
  enqueueJob(accountId: string, input: JobInput<Payload>): Promise<QueuedJob<Payload>>;
  /** Picks the jobs of this kind that belong to accountId. */
  selectJobs(jobs: QueuedJob[], accountId: string): QueuedJob<Payload>[];
}

/**
 * A durable queue of API calls. Only jobs of the active session's account run, one of each kind at a
 * time, so a long upload never delays a quote request.
 */
export class JobQueue {
  readonly store: JobStore;
  private readonly handlers = new Map<string, JobHandler<unknown>>();
  private readonly runningJobs = new Map<QueuedJob, AbortController>();
  /** These three maps are keyed by job revision. */
  private readonly failureCounts = new Map<number, number>();
  private readonly retryTimers = new Map<number, ReturnType<typeof setTimeout>>();
  private readonly attemptListeners = new Map<number, (result: AttemptResult) => void>();
  private session: QueueSession | null = null;

  constructor(private readonly options: JobQueueOptions) {
    this.store = new JobStore(options.storage);
    this.store.state.subscribe(() => this.startRunnableJobs());
  }

  registerKind<Payload>(kind: string, handler: JobHandler<Payload>): JobKind<Payload> {
    this.handlers.set(kind, handler as JobHandler<unknown>);
    this.startRunnableJobs();
    return {
      enqueueJob: (accountId, input) =>
        this.store.putJob(kind, accountId, input) as Promise<QueuedJob<Payload>>,
      selectJobs: (jobs, accountId) =>
        jobs.filter((job) => job.kind === kind && job.accountId === accountId) as QueuedJob<Payload>[],
    };
  }

  /** Runs the jobs of the session's account without waiting for their retry delays. null pauses the queue. */
  setSession(session: QueueSession | null): void {
    if (session?.token !== this.session?.token) {
      this.runningJobs.forEach((controller) => controller.abort());
      this.attemptListeners.forEach((listener) => listener({ status: 'waiting' }));
      this.attemptListeners.clear();
    }
    this.session = session;
    this.retryJobs();
  }

  retryJobs(): void {
    // After another failed read, the next call tries again.
    if (!this.store.isLoaded) this.store.loadJobs().catch(() => undefined);
    this.retryTimers.forEach((timer) => clearTimeout(timer));
    this.retryTimers.clear();
    this.startRunnableJobs();
  }

  /** Removes the matching jobs, and aborts the calls of those that are running. */
  async removeJobs(shouldRemove: (job: QueuedJob) => boolean): Promise<QueuedJob[]> {
    const removedJobs = await this.store.removeJobs(shouldRemove);
    this.runningJobs.forEach((controller, runningJob) => {
      if (removedJobs.some(({ id }) => id === runningJob.id)) controller.abort();
    });
    return removedJobs;
  }

  /** Call right after enqueueJob. Resolves to 'waiting' at once when the job could not start. */
  waitForAttempt(job: QueuedJob): Promise<AttemptResult> {
    const isRunning = [...this.runningJobs.keys()].some(({ revision }) => revision === job.revision);
    if (!isRunning) return Promise.resolve({ status: 'waiting' });
    return new Promise((resolve) => this.attemptListeners.set(job.revision, resolve));
  }

  private startRunnableJobs(): void {
    const { session } = this;
    if (!session) return;
    const runningJobs = [...this.runningJobs.keys()];
    const busyKinds = new Set(runningJobs.map((job) => job.kind));
    const blockedOrderingKeys = new Set(runningJobs.map((job) => job.orderingKey));

    for (const job of this.store.getJobs()) {
      if (job.accountId !== session.accountId || job.rejection) continue;
      const handler = this.handlers.get(job.kind);
      const isBlocked =
        busyKinds.has(job.kind) ||
        blockedOrderingKeys.has(job.orderingKey) ||
        this.retryTimers.has(job.revision);
      blockedOrderingKeys.add(job.orderingKey);
      if (handler && !isBlocked) {
        busyKinds.add(job.kind);
        void this.runJob(job, handler, session);
      }
    }
  }

  private async runJob(job: QueuedJob, handler: JobHandler<unknown>, session: QueueSession): Promise<void> {
    const controller = new AbortController();
    this.runningJobs.set(job, controller);
    const result = await this.attemptJob(job, handler, session, controller.signal).catch(
      (): AttemptResult => ({ status: 'waiting' }),
    );
    if (result.status !== 'waiting') this.failureCounts.delete(job.revision);
    else if (!controller.signal.aborted) this.scheduleRetry(job);
    this.runningJobs.delete(job);
    this.attemptListeners.get(job.revision)?.(result);
    this.attemptListeners.delete(job.revision);
    this.startRunnableJobs();
  }

  /** Rejects when the job must be retried: after a transient handler error or a storage error. */
  private async attemptJob(
    job: QueuedJob,
    handler: JobHandler<unknown>,
    { accountId, token }: QueueSession,
    signal: AbortSignal,
  ): Promise<AttemptResult> {
    const isCurrent = job.wasAttempted || (await this.store.updateJob(job, { wasAttempted: true }));
    if (!isCurrent || signal.aborted) return { status: 'waiting' };

    try {
      await handler(job.payload, { accountId, requestOptions: { token, signal } });
    } catch (error) {
      const rejection = this.options.getRejection(error);
      if (!rejection) throw error;
      await this.store.updateJob(job, { rejection });
      return { status: 'rejected', rejection };
    }
    await this.store.removeJobs(({ revision }) => revision === job.revision);
    return { status: 'delivered' };
  }

  private scheduleRetry({ revision }: QueuedJob): void {
    const failureCount = this.failureCounts.get(revision) ?? 0;
    this.failureCounts.set(revision, failureCount + 1);
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      this.retryTimers.delete(revision);
      this.startRunnableJobs();
    }, delayMs);
    this.retryTimers.set(revision, timer);
  }
}
