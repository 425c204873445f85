import { hash } from 'node:crypto';
import { userInfo } from 'node:os';
import { memoize, noop } from 'es-toolkit';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';

/** For a frequent statement whose best plan does not depend on its values: it is planned once per connection. */
type Planning = 'prepared';

export interface Queries {
  all<Row = never>(statement: Sql, planning?: Planning): Promise<Row[]>;
  first<Row>(statement: Sql, planning?: Planning): Promise<Row | undefined>;
  one<Row>(statement: Sql, planning?: Planning): Promise<Row>;
}

export interface Database extends Queries {
  transaction<Result>(work: (db: Queries) => Promise<Result>): Promise<Result>;
  pool: pg.Pool;
}

const { builtins } = pg.types;
const readTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
pg.types.setTypeParser(builtins.TIMESTAMPTZ, (text) => readTimestamp(text).toISOString());
pg.types.setTypeParser(builtins.DATE, String);
pg.types.setTypeParser(builtins.NUMERIC, Number);
pg.types.setTypeParser(builtins.INT8, Number);
// As psql does. pg itself only looks at $USER, which services and containers often lack.
pg.defaults.user ??= userInfo().username;

/** Compiling a report, or starting workers for it, costs more than it saves. Its groups should stay in memory. */
const SESSION_SETTINGS =
  '-c jit=off -c max_parallel_workers_per_gather=0 -c work_mem=64MB -c idle_in_transaction_session_timeout=30s';

const nameOf = memoize((text: string) => hash('sha1', text));

function queriesOn(connection: pg.Pool | pg.PoolClient): Queries {
  const all = async <Row>({ text, values }: Sql, planning?: Planning): Promise<Row[]> =>
    (await connection.query({ text, values, name: planning && nameOf(text) })).rows;
  return {
    all,
    first: async <Row>(statement: Sql, planning?: Planning) => (await all<Row>(statement, planning))[0],
    async one<Row>(statement: Sql, planning?: Planning) {
      const [row] = await all<Row>(statement, planning);
      if (row === undefined) throw new Error(`No row from: ${statement.text}`);
      return row;
    },
  };
}

export function openDatabase(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    options: SESSION_SETTINGS,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its running query and leaves the pool; its event must not end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return {
    ...queriesOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query('begin');
        const result = await work(queriesOn(client));
        await client.query('commit');
        client.release();
        return result;
      } catch (error) {
        await client.query('rollback').then(() => client.release(), client.release);
        throw error;
      }
    },
    pool,
  };
}
