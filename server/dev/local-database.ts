import {userInfo} from 'node:os';
import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {getErrorMessage} from '../src/run-command.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** DATABASE_URL, or a local PostgreSQL with the operating system's user name, as psql assumes. */
export function getLocalDatabaseUrl(): string {
  const userName = encodeURIComponent(
    process.env.PGUSER ?? userInfo().username,
  );
  return (
    process.env.DATABASE_URL ||
    `postgres://${userName}@127.0.0.1:5432/porchlight`
  );
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function connectOrCreateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== UNKNOWN_DATABASE_SQLSTATE
    ) {
      throw error;
    }
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`,
    );
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await connectOrCreateDatabase(databaseUrl);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${getErrorMessage(error)}). Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/porchlight.`,
      {cause: error},
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    checkOrder: false,
    log: () => {},
  });
}
