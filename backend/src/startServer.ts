import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Dependencies } from './dependencies.ts';
import { attachCastRelay } from './sockets/castRelay.ts';
import { MINUTE_MS } from './time.ts';

const STOP_TIMEOUT_MS = 10_000;
/** A 200 MB upload takes 27 minutes at 1 Mbit/s; Node's default is 5 minutes. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;

/** Returns a function that waits for open requests and stops the server. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<() => Promise<void>> {
  const { config, logger } = dependencies;
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, app);
  const closeRelayAndServer = attachCastRelay(server, dependencies);
  await once(server.listen(config.PORT, config.HOST), 'listening');
  logger.info({ host: config.HOST, port: config.PORT }, 'Server listening');

  return async () => {
    setTimeout(() => server.closeAllConnections(), STOP_TIMEOUT_MS).unref();
    await closeRelayAndServer();
  };
}
