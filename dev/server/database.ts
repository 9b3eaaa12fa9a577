import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Returns `DATABASE_URL`, or else the local `riffle_dev`, by socket if there is one, since that needs no password. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const port = process.env.PGPORT ?? '5432';
  const username = process.env.PGUSER ?? userInfo().username;
  const url = new URL(`postgresql://${encodeURIComponent(username)}@localhost:${port}/riffle_dev`);
  const host =
    process.env.PGHOST ?? SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  if (host) url.searchParams.set('host', host);
  return url.href;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function queryDatabase<Row extends object = Record<string, unknown>>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

/** Creates an empty database with a unique name, on the same PostgreSQL server as the development database. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `riffle_scratch_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: async () => {
      await queryDatabase(
        replaceDatabaseName(url, 'postgres'),
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      );
    },
  };
}
