import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Pool } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';

/** A job can run more than once, after a failure or a crash, so `handle` must be idempotent. */
export interface Job<Payload extends object = object> {
  name: string;
  /** Overrides the default policy: 12 retries with exponential backoff, and 15 minutes for each attempt. */
  options?: PgBoss.RetryOptions & PgBoss.ExpirationOptions;
  /** A cron expression in UTC, for a job that runs by itself with an empty payload. */
  schedule?: string;
  handle(payload: Payload, dependencies: Dependencies): Promise<void>;
}

export interface JobQueue {
  boss: PgBoss;
  /** When `database` is a transaction, the job exists only if that transaction commits. */
  enqueue<Payload extends object>(
    database: Database,
    job: Job<Payload>,
    payload: Payload,
    options?: Pick<PgBoss.SendOptions, 'startAfter'>,
  ): Promise<void>;
}

/** How often workers look for attempts that expired, such as those of a killed worker. */
const MAINTENANCE_INTERVAL_S = 30;
const DEFAULT_JOB_OPTIONS = { retryLimit: 12, retryDelay: 5, retryBackoff: true };

export function createJobQueue(pool: Pool, logger: Logger): JobQueue {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_S,
  });
  boss.on('error', (error) => logger.error({ reason: error.message }, 'Job queue failed'));

  return {
    boss,
    async enqueue(database, job, payload, options) {
      const jobId = await boss.send(job.name, payload, {
        ...DEFAULT_JOB_OPTIONS,
        ...job.options,
        ...options,
        db: { executeSql: (text, values) => database.executeQuery(CompiledQuery.raw(text, values)) },
      });
      if (!jobId) throw new Error(`Queue ${job.name} does not exist; list the job in allJobs and migrate`);
    },
  };
}
