import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import type { DB } from './schema.generated.ts';

/** A connection pool or an open transaction; repositories accept either. */
export type Database = Kysely<DB>;
export type Pool = pg.Pool;

const CONNECTION_TIMEOUT_MS = 10_000;

// As a Date, a `date` column would shift with the server's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createPool(config: Config, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process, for example when PostgreSQL restarts.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost')),
  );
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
