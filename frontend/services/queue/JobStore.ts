import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../utils/createMutex';
import { DeviceStorageError } from '../DeviceStorageError';
import type { JobInput, KeyValueStorage, QueuedJob } from './types';

const STORAGE_KEY_PREFIX = 'sunplot.job:';

/** Returns null for a corrupt entry, which stays on disk and must not block the other jobs. */
function parseJob(json: string | null): QueuedJob | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/**
 * Keeps the queued jobs on disk, one storage entry each, and mirrors them in `state`.
 * A change reaches `state` only after it is stored, and changes apply one at a time.
 */
export class JobStore {
  /** The jobs of every account, in ascending sequence. */
  readonly state = createStore<{ jobs: QueuedJob[] }>(() => ({ jobs: [] }));
  /** False until a read has succeeded; `state` is then empty whatever the disk holds. */
  isLoaded = false;
  private readonly runExclusively = createMutex();
  private lastRevision = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  getJobs(): QueuedJob[] {
    return this.state.getState().jobs;
  }

  loadJobs(): Promise<void> {
    return this.applyChange(async () => undefined);
  }

  putJob(kind: string, accountId: string, input: JobInput<unknown>): Promise<QueuedJob> {
    return this.applyChange(() => {
      const id = `${accountId}:${kind}:${input.key}`;
      const jobs = this.getJobs();
      const replacedJob = jobs.find((job) => job.id === id);
      return this.writeJob({
        ...input,
        id,
        kind,
        accountId,
        sequence: replacedJob?.sequence ?? (jobs[jobs.length - 1]?.sequence ?? 0) + 1,
        revision: this.createRevision(),
        enqueuedAt: new Date().toISOString(),
        wasAttempted: replacedJob?.wasAttempted ?? false,
        rejection: null,
      });
    });
  }

  /** Resolves to false, and changes nothing, when the job was replaced or removed in the meantime. */
  updateJob(job: QueuedJob, changes: Partial<QueuedJob>): Promise<boolean> {
    return this.applyChange(async () => {
      const currentJob = this.getJobs().find(({ revision }) => revision === job.revision);
      if (currentJob) await this.writeJob({ ...currentJob, ...changes });
      return currentJob !== undefined;
    });
  }

  removeJobs(shouldRemove: (job: QueuedJob) => boolean): Promise<QueuedJob[]> {
    return this.applyChange(async () => {
      const removedJobs = this.getJobs().filter(shouldRemove);
      if (removedJobs.length === 0) return removedJobs;
      await this.storage.multiRemove(removedJobs.map((job) => STORAGE_KEY_PREFIX + job.id));
      this.state.setState({ jobs: this.getJobs().filter((job) => !removedJobs.includes(job)) });
      return removedJobs;
    });
  }

  private createRevision(): number {
    this.lastRevision += 1;
    return this.lastRevision;
  }

  private async writeJob(job: QueuedJob): Promise<QueuedJob> {
    await this.storage.setItem(STORAGE_KEY_PREFIX + job.id, JSON.stringify(job)).catch((error: unknown) => {
      throw new DeviceStorageError(`Job ${job.id} was not stored: ${String(error)}`);
    });
    this.setJobs([...this.getJobs().filter(({ id }) => id !== job.id), job]);
    return job;
  }

  private async readJobs(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
    const entries = await this.storage.multiGet(keys);
    const jobs = entries.flatMap(([, json]) => parseJob(json) ?? []);
    this.lastRevision = Math.max(0, ...jobs.map((job) => job.revision));
    this.isLoaded = true;
    this.setJobs(jobs);
  }

  private setJobs(jobs: QueuedJob[]): void {
    this.state.setState({ jobs: jobs.sort((left, right) => left.sequence - right.sequence) });
  }

  private applyChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return this.runExclusively(async () => {
      if (!this.isLoaded) await this.readJobs();
      return change();
    });
  }
}
