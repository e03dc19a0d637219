import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.ts';
import { applyMigrations } from '../src/applyMigrations.ts';
import { loadConfig, type Config } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startWorker } from '../src/jobs/startWorker.ts';
import { registerShutdown } from '../src/shutdown.ts';
import { startServer } from '../src/startServer.ts';
import { createDatabaseIfMissing, getDatabaseName } from './databaseAdmin.ts';
import { DEFAULT_DATABASE_URL, devEnvironment } from './devEnvironment.ts';
import { seedCatalog } from './seed/seedCatalog.ts';
import { seedTestLogins } from './testLogins.ts';
import { startIdentityProvider } from './identityProvider.ts';
import { startMailSink } from './mailSink.ts';

/** The address at which a phone or a TV on the same network reaches this machine. */
function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function loadDevConfig(smtpUrl: string): Config {
  const { DATABASE_URL = DEFAULT_DATABASE_URL, HOST = getLocalNetworkAddress(), PORT = '4000' } = process.env;
  return loadConfig({
    ...devEnvironment,
    PUBLIC_URL: `http://${HOST}:${PORT}`,
    RECEIVER_DIRECTORY: path.join(import.meta.dirname, '../../frontend/receiver/dist'),
    STORAGE_DIRECTORY: path.join(import.meta.dirname, '../storage', getDatabaseName(DATABASE_URL)),
    SMTP_URL: smtpUrl,
    ...process.env,
  });
}

async function prepareDatabase(config: Config): Promise<void> {
  const { DATABASE_URL } = config;
  const isNew = await createDatabaseIfMissing(DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port/sunplot.',
    );
    process.exit(1);
  });
  // The default directory can hold the files of a dropped database of the same name.
  if (isNew && config.STORAGE_DRIVER !== 's3' && !process.env.STORAGE_DIRECTORY)
    await rm(config.STORAGE_DIRECTORY, { recursive: true, force: true });
}

const mailSink = await startMailSink(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
const identityProvider = await startIdentityProvider();
const config = loadDevConfig(mailSink.smtpUrl);
await prepareDatabase(config);

const dependencies = { ...createDependencies(config), identityProviders: identityProvider.providers };
await applyMigrations(dependencies);
await seedCatalog(dependencies);
await seedTestLogins(dependencies.database);

const app = express();
app.use('/dev', cors());
app.use(mailSink.router, identityProvider.router);
app.use(createApp(dependencies));

const stopWorker = await startWorker(dependencies);
const stopServer = await startServer(app, dependencies);
registerShutdown(dependencies, () =>
  Promise.all([stopServer(), stopWorker(), mailSink.close(), identityProvider.close()]),
);
console.log(`API: ${config.PUBLIC_URL}`);
