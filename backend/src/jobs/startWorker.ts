import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Dependencies } from '../dependencies.ts';
import { checkDatabase } from '../repositories/healthRepository.ts';
import { allJobs } from './allJobs.ts';
import type { Job } from './jobQueue.ts';

const POLLING_INTERVAL_S = 1;
const STOP_TIMEOUT_MS = 20_000;

async function waitForDatabase({ database }: Dependencies): Promise<void> {
  for (;;) {
    try {
      return await checkDatabase(database);
    } catch {
      await sleep(POLLING_INTERVAL_S * 1000);
    }
  }
}

async function runJob(job: Job, { id, data }: PgBoss.Job<object>, dependencies: Dependencies): Promise<void> {
  try {
    await job.handle(data, dependencies);
  } catch (error) {
    dependencies.logger.error({ err: error, jobName: job.name, jobId: id }, 'Job failed');
    throw error;
  } finally {
    // pg-boss records the outcome in a query that it does not await, so a failure there ends the process.
    await waitForDatabase(dependencies);
  }
}

/** Returns a function that waits for running jobs and stops the worker. */
export async function startWorker(dependencies: Dependencies): Promise<() => Promise<void>> {
  const { boss } = dependencies.jobQueue;
  await boss.start();

  for (const job of allJobs) {
    if (job.schedule) await boss.schedule(job.name, job.schedule, {});
    const workerId: string = await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: POLLING_INTERVAL_S },
      async ([queuedJob]) => {
        await runJob(job, queuedJob, dependencies);
        // Fetches the next job at once; otherwise a queue drains at one job per polling interval.
        boss.notifyWorker(workerId);
      },
    );
  }
  return () => boss.stop({ timeout: STOP_TIMEOUT_MS });
}
