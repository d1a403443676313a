import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { databaseUrl } from './environment';

const DATABASE_MISSING = '3D000';

export class PostgresUnreachable extends Error {
  constructor(url: string, cause: Error & { code?: string }) {
    const shown = new URL(url);
    shown.password = '';
    super(
      `Could not reach PostgreSQL at ${shown.href} (${cause.message || cause.code}).\n` +
        'Start PostgreSQL, or set DATABASE_URL in the environment or in .env.',
    );
  }
}

function withName(url: string, name: string): string {
  const renamed = new URL(url);
  renamed.pathname = `/${name}`;
  return renamed.href;
}

export const databaseName = (url: string): string =>
  decodeURIComponent(new URL(url).pathname.slice(1));

/** One statement, on a connection of its own. */
export async function query(
  url: string,
  statement: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw error.code === DATABASE_MISSING ? error : new PostgresUnreachable(url, error);
  });
  return client.query(statement, values).finally(() => client.end());
}

async function administer(statement: string): Promise<void> {
  await query(withName(databaseUrl, 'postgres'), statement);
}

export async function ensureDevDatabase(): Promise<void> {
  await query(databaseUrl, 'select 1').catch((error: { code?: string }) => {
    if (error.code !== DATABASE_MISSING) throw error;
    return administer(`create database ${pg.escapeIdentifier(databaseName(databaseUrl))}`);
  });
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new database on the server at `DATABASE_URL`: empty, or a copy of another. */
export async function createThrowawayDatabase(template = 'template1'): Promise<ThrowawayDatabase> {
  const name = `glassine_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${pg.escapeIdentifier(template)}`);
  return {
    url: withName(databaseUrl, name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
