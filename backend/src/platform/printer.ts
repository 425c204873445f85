import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { limitAsync } from 'es-toolkit';
import which from 'which';

export interface Printer {
  toPdf(html: string): Promise<Buffer>;
}

const PRINT_DEADLINE_MS = 30_000;
const AT_ONCE = 2;
const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const FLAGS = [
  '--headless',
  '--disable-gpu',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  '--no-pdf-header-footer',
  // Chromium refuses to start as root with its sandbox.
  ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
];

export function findChromium(configuredPath: string | undefined): string {
  const path = configuredPath ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** Starts Chromium for each document, so that it holds no memory in between. */
export function createPrinter(configuredPath: string | undefined): Printer {
  async function toPdf(html: string): Promise<Buffer> {
    const folder = await mkdtemp(join(tmpdir(), 'graat-print-'));
    const page = join(folder, 'page.html');
    const pdf = join(folder, 'page.pdf');
    try {
      await writeFile(page, html);
      const flags = [
        ...FLAGS,
        `--user-data-dir=${folder}`,
        `--print-to-pdf=${pdf}`,
        pathToFileURL(page).href,
      ];
      await promisify(execFile)(findChromium(configuredPath), flags, { timeout: PRINT_DEADLINE_MS });
      return await readFile(pdf);
    } finally {
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    }
  }
  return { toPdf: limitAsync(toPdf, AT_ONCE) };
}
