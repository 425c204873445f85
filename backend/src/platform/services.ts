import { accountingInbox } from './accounting.ts';
import type { Config } from './config.ts';
import type { Services } from './context.ts';
import { openDatabase } from './database.ts';
import { createLog } from './log.ts';
import { createMailer } from './mailer.ts';
import { createPrinter } from './printer.ts';
import { createRateLimits } from './rate-limits.ts';

/** The real database, mailer, printer, accounting link and clock. */
export function openServices(config: Omit<Config, 'PORT' | 'HOST'>): Services {
  const db = openDatabase(config.DATABASE_URL);
  const mailer = createMailer(config.SMTP_URL, config.MAIL_FROM);
  return {
    db,
    limits: createRateLimits(db.pool),
    mailer,
    printer: createPrinter(config.CHROMIUM_PATH),
    accounting: accountingInbox(mailer),
    clock: Date.now,
    log: createLog(),
  };
}
