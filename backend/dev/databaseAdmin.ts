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

/** Returns whether the database had to be created. */
export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const existing = await queryMaintenanceDatabase(databaseUrl, 'select from pg_database where datname = $1', [
    name,
  ]);
  if (existing.rowCount) return false;

  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
  return true;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `drop database if exists ${name} with (force)`);
}
