import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database, type Pool } from './db/database.ts';
import { createJobQueue, type JobQueue } from './jobs/jobQueue.ts';
import { createLogger } from './logger.ts';
import { createIdentityProviders, type IdentityProviders } from './services/identity/identityProviders.ts';
import { createSmtpMailer, type Mailer } from './services/mailer.ts';
import { createDiskStore } from './storage/diskStore.ts';
import type { ObjectStore } from './storage/objectStore.ts';
import { createS3Store } from './storage/s3Store.ts';

export interface Clock {
  now(): Date;
}

/** Everything outside the process that routes and jobs use. The dev entry and tests replace some of it. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  clock: Clock;
  /** The pool behind `database`, for libraries that run their own SQL. */
  pool: Pool;
  database: Database;
  objectStore: ObjectStore;
  jobQueue: JobQueue;
  mailer: Mailer;
  identityProviders: IdentityProviders;
}

export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config);
  const pool = createPool(config, logger);
  return {
    config,
    logger,
    clock: { now: () => new Date() },
    pool,
    database: createDatabase(pool),
    objectStore:
      config.STORAGE_DRIVER === 's3' ? createS3Store(config) : createDiskStore(config.STORAGE_DIRECTORY),
    jobQueue: createJobQueue(pool, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    identityProviders: createIdentityProviders(config),
  };
}
