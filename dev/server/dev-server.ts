import { createApp } from '@graat/backend/src/app.ts';
import type { Services } from '@graat/backend/src/platform/context.ts';
import { listen } from '@graat/backend/src/platform/listen.ts';
import { migrate } from '@graat/backend/src/platform/migrate.ts';
import { openServices } from '@graat/backend/src/platform/services.ts';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { accountingStandIn } from '../stand-ins/accounting.ts';
import { startMailCatcher, type CaughtMail, type MailCatcher } from '../stand-ins/mail-catcher.ts';

export interface DevServerOptions {
  databaseUrl: string;
  port?: number;
  host?: string;
  /** The origins of an app that is served elsewhere. */
  appOrigins?: string[];
  /** An exported web build, to serve beside the API. */
  appFolder?: string;
  onMail?: (mail: CaughtMail) => void;
  services?: Partial<Services>;
}

export interface DevServer {
  url: string;
  services: Services;
  mail: MailCatcher;
  close(): Promise<void>;
}

/** The server's dev entry point: the real app, handed a mail catcher and the accounting stand-in. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port = 0, host = '127.0.0.1', appOrigins, appFolder } = options;
  await migrate(databaseUrl);
  const mail = await startMailCatcher(options.onMail);
  const real = openServices({
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    MAIL_FROM: 'facturen@example.com',
    CHROMIUM_PATH: process.env.CHROMIUM_PATH,
  });
  real.log.level = 'error';
  const services = { ...real, accounting: accountingStandIn(real.accounting), ...options.services };

  const app = new Hono();
  if (appOrigins) app.use(cors({ origin: appOrigins, maxAge: 7200 }));
  if (appFolder) app.get('*', serveStatic({ root: appFolder }));
  app.mount('/', createApp(services).fetch, { replaceRequest: false });
  const server = await listen(app, port, host);
  return {
    url: `http://127.0.0.1:${server.port}`,
    services,
    mail,
    async close() {
      await server.close();
      await Promise.all([mail.close(), services.db.pool.end()]);
    },
  };
}
