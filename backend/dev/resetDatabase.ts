import { dropDatabase } from './databaseAdmin.ts';
import { DEFAULT_DATABASE_URL } from './devEnvironment.ts';

// The next start of the dev entry creates and seeds it again.
await dropDatabase(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
