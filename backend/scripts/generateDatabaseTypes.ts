import { execFileSync } from 'node:child_process';
import { dropDatabase } from '../dev/databaseAdmin.ts';
import { createTemporaryDatabase } from '../dev/temporaryDatabase.ts';

// Arguments go to kysely-codegen: `--verify` fails when the generated file is stale.
const databaseUrl = await createTemporaryDatabase();
try {
  execFileSync('kysely-codegen', ['--url', databaseUrl, ...process.argv.slice(2)], { stdio: 'inherit' });
} finally {
  await dropDatabase(databaseUrl);
}
