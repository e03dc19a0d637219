import { migrateDatabase } from './db/migrateDatabase.ts';
import type { Dependencies } from './dependencies.ts';
import { allJobs } from './jobs/allJobs.ts';

/** Brings the application's tables and the job queues up to date. */
export async function applyMigrations({ database, jobQueue: { boss } }: Dependencies): Promise<void> {
  await migrateDatabase(database);
  await boss.start();
  for (const job of allJobs) await boss.createQueue(job.name);
  await boss.stop({ graceful: false });
}
