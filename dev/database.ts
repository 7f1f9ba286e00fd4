import { userInfo } from 'node:os';

import pg from 'pg';

/** Returns `DATABASE_URL`, or the local `gearcall_dev` database as the current system user. */
export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost/gearcall_dev`;
}

/** Returns the address of the database `<name>_<suffix>` on the same PostgreSQL server. */
export function getScratchDatabaseUrl(suffix: string): string {
  const url = new URL(getDatabaseUrl());
  url.pathname += `_${suffix}`;
  return url.href;
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, name) => {
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (existing.rowCount === 0) {
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, name) => {
    await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
  });
}

export async function recreateDatabase(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await ensureDatabase(databaseUrl);
}

async function withMaintenanceClient(
  databaseUrl: string,
  run: (client: pg.Client, databaseName: string) => Promise<void>
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL.`
    );
  }
  try {
    await run(client, databaseName);
  } finally {
    await client.end();
  }
}
