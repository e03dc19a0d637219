import type { TestProject } from 'vitest/node';
import { dropDatabase } from '../../dev/databaseAdmin.ts';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

export async function setup(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
