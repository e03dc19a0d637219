import { applyMigrations } from './applyMigrations.ts';
import { loadConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';

const dependencies = createDependencies(loadConfig(process.env));
await applyMigrations(dependencies);
await dependencies.pool.end();
