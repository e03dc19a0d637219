import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { applyMigrations } from '../src/applyMigrations.ts';
import { loadConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  replaceDatabaseName,
} from './databaseAdmin.ts';
import { DEFAULT_DATABASE_URL, devEnvironment } from './devEnvironment.ts';

/** Adds a random suffix to the database name, so that concurrent runs do not collide. */
export function createUniqueDatabaseUrl(baseUrl: string): string {
  return replaceDatabaseName(baseUrl, `${getDatabaseName(baseUrl)}_${randomBytes(4).toString('hex')}`);
}

/** Creates a migrated database whose name starts with that of TEST_DATABASE_URL. The caller drops it. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = createUniqueDatabaseUrl(
    process.env.TEST_DATABASE_URL ?? `${DEFAULT_DATABASE_URL}_test`,
  );
  await createDatabaseIfMissing(databaseUrl).catch((cause: unknown) => {
    throw new Error('Cannot create a test database; start PostgreSQL or set TEST_DATABASE_URL', { cause });
  });

  const dependencies = createDependencies(
    loadConfig({ ...devEnvironment, DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: tmpdir() }),
  );
  try {
    await applyMigrations(dependencies).finally(() => dependencies.pool.end());
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return databaseUrl;
}
