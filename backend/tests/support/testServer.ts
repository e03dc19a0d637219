import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseName } from '../../dev/databaseAdmin.ts';
import { devEnvironment } from '../../dev/devEnvironment.ts';
import { createUniqueDatabaseUrl } from '../../dev/temporaryDatabase.ts';
import { createApp } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { createDependencies, type Dependencies } from '../../src/dependencies.ts';
import { allJobs } from '../../src/jobs/allJobs.ts';
import type { MailMessage } from '../../src/services/mailer.ts';

export interface TestServer extends Dependencies {
  api: supertest.Agent;
  /** What the mailer received, oldest first. */
  sentMail: MailMessage[];
  /** Moves the injected clock forwards. PostgreSQL's `now()` is unaffected. */
  advanceClock(durationMs: number): void;
}

interface TestServerOptions {
  environment?: Record<string, string>;
  /** Called before each test; returns the dependencies to replace. */
  override?: (dependencies: Dependencies) => Partial<Dependencies> | Promise<Partial<Dependencies>>;
}

async function deleteAllRows({ database }: Dependencies) {
  // DELETE is much faster than TRUNCATE on small tables. Projects restrict the deletion of model versions,
  // and the deletion of a company cascades through the tables that refer to each other.
  await sql`
    do $$ declare table_name text; begin
      delete from projects;
      delete from companies;
      for table_name in select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely' loop
        execute format('delete from %I', table_name);
      end loop;
      delete from pgboss.job;
    end $$
  `.execute(database);
}

/** Gives a test file its own clone of the template database, and each test a new app and empty tables. */
export function useTestServer({ environment, override }: TestServerOptions = {}): TestServer {
  const server = {} as TestServer;
  const templateDatabaseUrl = inject('templateDatabaseUrl');
  const databaseUrl = createUniqueDatabaseUrl(templateDatabaseUrl);
  let httpServer: Server;

  beforeAll(() => createDatabaseIfMissing(databaseUrl, getDatabaseName(templateDatabaseUrl)).then(() => {}));
  afterAll(() => dropDatabase(databaseUrl));

  beforeEach(async () => {
    const config = loadConfig({
      ...devEnvironment,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'sunplot-test-')),
      LOG_LEVEL: 'error',
      ...environment,
    });
    let clockOffsetMs = 0;
    const sentMail: MailMessage[] = [];
    const defaults = {
      ...createDependencies(config),
      mailer: { sendMail: async (message: MailMessage) => void sentMail.push(message) },
      clock: { now: () => new Date(Date.now() + clockOffsetMs) },
    };
    const dependencies = { ...defaults, ...(await override?.(defaults)) };
    await deleteAllRows(dependencies);

    httpServer = createApp(dependencies).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    Object.assign(server, dependencies, {
      api: supertest(httpServer),
      sentMail,
      advanceClock: (durationMs: number) => (clockOffsetMs += durationMs),
    });
  });

  afterEach(async () => {
    httpServer.close().closeAllConnections();
    await server.pool.end();
    await rm(server.config.STORAGE_DIRECTORY, { recursive: true, force: true });
  });

  return server;
}

/** Runs every job that is due, as the worker would, and returns their count. A failed job fails the test. */
export async function runQueuedJobs(server: TestServer): Promise<number> {
  let jobCount = 0;
  for (const job of allJobs) {
    for (const { id, data } of await server.jobQueue.boss.fetch<object>(job.name, { batchSize: 1000 })) {
      await job.handle(data, server);
      await server.jobQueue.boss.complete(job.name, id);
      jobCount += 1;
    }
  }
  return jobCount === 0 ? 0 : jobCount + (await runQueuedJobs(server));
}
