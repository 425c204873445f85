import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { findChromium } from '@graat/backend/src/platform/printer.ts';
import { attempt } from 'es-toolkit';
import sql from 'sql-template-tag';
import { addSampleCompany } from '../sample/company.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../sample/logins.ts';
import { SMALL } from '../sample/plans.ts';
import { DATABASE_URL, ensureDevDatabase } from '../server/databases.ts';
import { startDevServer } from '../server/dev-server.ts';
import type { CaughtMail } from '../stand-ins/mail-catcher.ts';
import { runExpo } from './expo.ts';

function giveUp(line: string): never {
  console.error(line);
  process.exit(1);
}

async function freePort(setting: 'PORT' | 'APP_PORT', usual: number): Promise<number> {
  const port = Number(process.env[setting] ?? usual);
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening').catch(() =>
    giveUp(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`),
  );
  await once(probe.close(), 'close');
  return port;
}

function printMail({ recipient, subject, code, attachments }: CaughtMail): void {
  const contents = code ? `code ${code}` : attachments.map(({ filename }) => filename).join(', ');
  console.log(`Mail to ${recipient}: ${subject} (${contents})`);
}

/** Asks for the page and its script, so that the address works the moment that it is printed. */
async function firstBundle(url: string): Promise<void> {
  const page = await fetch(url).then(
    (response) => response.text(),
    () => '',
  );
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (script) await (await fetch(new URL(script, url))).arrayBuffer();
  else await sleep(300).then(() => firstBundle(url));
}

const { lan } = parseArgs({ options: { lan: { type: 'string' } } }).values;
const port = await freePort('PORT', 3000);
const appPort = await freePort('APP_PORT', 8081);
await ensureDevDatabase().catch((error: NodeJS.ErrnoException) =>
  giveUp(`Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`),
);

let seeded = false;
const server = await startDevServer({
  databaseUrl: DATABASE_URL,
  port,
  host: lan && '0.0.0.0',
  appOrigins: ['localhost', '127.0.0.1', lan].flatMap((host) => (host ? `http://${host}:${appPort}` : [])),
  onMail: (mail) => seeded && printMail(mail),
});
const expo = runExpo(
  'dev',
  ['start', '--port', String(appPort), lan ? '--lan' : '--localhost'],
  { EXPO_PUBLIC_API_URL: lan ? `http://${lan}:${port}` : server.url, REACT_NATIVE_PACKAGER_HOSTNAME: lan },
  ['ignore', 'inherit', 'inherit'],
);
process.on('exit', () => expo.kill());
expo.on('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

if (!(await server.services.db.first(sql`select from accounts limit 1`))) {
  console.log('Adding the sample company…');
  await addSampleCompany(server, {
    ...SMALL,
    language: new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('nl') ? 'nl' : 'en',
  });
}
seeded = true;

const address = `http://localhost:${appPort}`;
await firstBundle(address);
console.log(`\nGraat is running at ${address}${lan ? `, and for Expo Go at exp://${lan}:${appPort}` : ''}\n`);
for (const [role, email] of Object.entries(TEST_LOGINS)) {
  console.log(`  ${role.padEnd(9)} ${email.padEnd(20)} ${TEST_PASSWORD}`);
}
const [noChromium] = attempt<string, Error>(() => findChromium(process.env.CHROMIUM_PATH));
if (noChromium) console.warn(`\nInvoices cannot be printed: ${noChromium.message}`);
console.log('\nMails and their codes appear here. Ctrl-C stops everything.');
