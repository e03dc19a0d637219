import { createApp } from './app.ts';
import { loadConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { checkDatabase } from './repositories/healthRepository.ts';
import { registerShutdown } from './shutdown.ts';
import { startServer } from './startServer.ts';
import { startTemporaryFileCleanup } from './temporaryFiles.ts';

const dependencies = createDependencies(loadConfig(process.env));
startTemporaryFileCleanup(dependencies.logger);
await checkDatabase(dependencies.database);
registerShutdown(dependencies, await startServer(createApp(dependencies), dependencies));
