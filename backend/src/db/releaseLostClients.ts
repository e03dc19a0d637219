import type { PoolClient } from 'pg';
import type { Pool } from './database.ts';

/**
 * Socket.IO's adapter replaces a lost connection without releasing it, so each restart of PostgreSQL
 * would take one slot of its pool permanently.
 */
export function releaseLostClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}
