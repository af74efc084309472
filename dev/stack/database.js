import { userInfo } from 'node:os';

import pg from 'pg';

// As psql does, connect as the operating system's user when the address names none.
pg.defaults.user = userInfo().username;

export function getDatabaseUrl() {
  return process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/visitseal_dev';
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function runSql(databaseUrl, statement, parameters) {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/visitseal_dev.',
    );
  });
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceSql(databaseUrl, statement, parameters) {
  return runSql(replaceDatabaseName(databaseUrl, 'postgres'), statement, parameters);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  const rows = await runMaintenanceSql(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length > 0) return;
  await runMaintenanceSql(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceSql(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
