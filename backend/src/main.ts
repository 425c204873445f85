import { once } from 'node:events';
import { createApp } from './app.ts';
import { readConfig } from './platform/config.ts';
import { listen } from './platform/listen.ts';
import { migrate } from './platform/migrate.ts';
import { openServices } from './platform/services.ts';

try {
  const config = readConfig(process.env);
  await migrate(config.DATABASE_URL);
  const services = openServices(config);
  const server = await listen(createApp(services), config.PORT, config.HOST);
  const stopped = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  services.log.info({ host: config.HOST, port: server.port }, 'listening');

  await stopped;
  await server.close();
  await services.db.pool.end();
} catch (error) {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(`Graat could not run: ${cause instanceof Error ? cause.message : String(cause)}`);
  process.exit(1);
}
