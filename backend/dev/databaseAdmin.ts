import pg from 'pg';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

async function queryMaintenanceDatabase(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

async function doesDatabaseExist(databaseUrl: string): Promise<boolean> {
  const text = 'select from pg_database where datname = $1';
  return (await queryMaintenanceDatabase(databaseUrl, text, [getDatabaseName(databaseUrl)])).rowCount === 1;
}

/** Returns whether the database had to be created. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  if (await doesDatabaseExist(databaseUrl)) return false;

  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
  return true;
}

/** Ends the clients' connections itself: WITH (FORCE) needs a superuser whenever autovacuum is connected. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  if (!(await doesDatabaseExist(databaseUrl))) return;

  const name = getDatabaseName(databaseUrl);
  const identifier = pg.escapeIdentifier(name);
  await queryMaintenanceDatabase(databaseUrl, `alter database ${identifier} allow_connections false`);
  await queryMaintenanceDatabase(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and backend_type = 'client backend'`,
    [name],
  );
  await queryMaintenanceDatabase(databaseUrl, `drop database ${identifier}`);
}
