import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? `postgres://${encodeURIComponent(userInfo().username)}@localhost/graat_dev`;

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
function beside(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function ensureDevDatabase(): Promise<void> {
  await run(DATABASE_URL, 'select').catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
    return run(beside('postgres'), `create database ${pg.escapeIdentifier(name)}`);
  });
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `graat_tmp_${randomBytes(6).toString('hex')}`;
  await run(beside('postgres'), `create database ${name}`);
  return { url: beside(name), drop: () => run(beside('postgres'), `drop database ${name} with (force)`) };
}
