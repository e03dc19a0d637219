import type { Dependencies } from './dependencies.ts';

/** On SIGINT or SIGTERM, runs `stop`, closes the database pool and exits. */
export function registerShutdown({ logger, pool }: Dependencies, stop: () => Promise<unknown>): void {
  let isStopping = false;

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    // npm and a terminal both forward Ctrl+C, so one key press can deliver the signal twice.
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Shutting down');
    await stop();
    await pool.end();
    process.exit(0);
  }

  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}
