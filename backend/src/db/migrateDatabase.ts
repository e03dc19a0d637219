import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { Database } from './database.ts';

const migrationFolder = path.join(import.meta.dirname, '../../migrations');

export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: new FileMigrationProvider({ fs, path, migrationFolder }),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
