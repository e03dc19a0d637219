import { loadConfig } from './config.ts';
import { createDependencies } from './dependencies.ts';
import { startWorker } from './jobs/startWorker.ts';
import { registerShutdown } from './shutdown.ts';
import { startTemporaryFileCleanup } from './temporaryFiles.ts';

const dependencies = createDependencies(loadConfig(process.env));
startTemporaryFileCleanup(dependencies.logger);
registerShutdown(dependencies, await startWorker(dependencies));
dependencies.logger.info('Worker started');
