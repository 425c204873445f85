import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

/** Applies the migrations that a database lacks. Servers that start together wait for each other. */
export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: noop,
  });
}
