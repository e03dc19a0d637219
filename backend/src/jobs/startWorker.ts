import type { Dependencies } from '../dependencies.ts';
import { allJobs } from './allJobs.ts';

const POLLING_INTERVAL_S = 1;
const STOP_TIMEOUT_MS = 20_000;

/** Returns a function that waits for running jobs and stops the worker. */
export async function startWorker(dependencies: Dependencies): Promise<() => Promise<void>> {
  const { boss } = dependencies.jobQueue;
  await boss.start();

  for (const job of allJobs) {
    if (job.schedule) await boss.schedule(job.name, job.schedule, {});
    await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: POLLING_INTERVAL_S },
      async ([{ id, data }]) => {
        try {
          await job.handle(data, dependencies);
        } catch (error) {
          dependencies.logger.error({ err: error, jobName: job.name, jobId: id }, 'Job failed');
          throw error;
        }
      },
    );
  }
  return () => boss.stop({ timeout: STOP_TIMEOUT_MS });
}
