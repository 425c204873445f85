import assert from 'node:assert/strict';
import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { partition, sumBy } from 'es-toolkit';
import { TEST_LOGINS, TEST_PASSWORD } from '../sample/logins.ts';
import { exportApp } from '../start/expo.ts';

// Exports the production app for both phones, and checks what went into it.

const SERVER = 'https://graat.example.com';
const LARGEST_ANDROID_MB = 8;
/** Hermes has no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

for (const platform of ['android', 'ios']) {
  const folder = await mkdtemp(join(tmpdir(), 'graat-export-'));
  await exportApp(
    'frontend',
    ['--platform', platform, '--output-dir', folder, '--source-maps', '--clear', ...BYTECODE],
    SERVER,
  );
  const entries = (await readdir(folder, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  );
  const files = await Promise.all(
    entries.map(async ({ name, parentPath }) => ({ name, bytes: await readFile(join(parentPath, name)) })),
  );
  await rm(folder, { recursive: true });

  const [maps, shipped] = partition(files, ({ name }) => name.endsWith('.map'));
  const sources = maps.flatMap(({ bytes }): string[] => JSON.parse(bytes.toString()).sources);
  const ours = sources.filter((source) => !source.includes('node_modules'));
  const holds = (text: string): boolean => shipped.some(({ bytes }) => bytes.includes(text));
  const megabytes = sumBy(shipped, ({ bytes }) => bytes.length) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB with its assets, from ${sources.length} source files`);

  assert(
    holds(SERVER) && ours.some((source) => source.endsWith('src/App.tsx')),
    'The export does not hold the app.',
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|e2e|backend|test|__tests__)\//.test(source)),
    [],
    'The export holds a stand-in or a test.',
  );
  assert.deepEqual(
    [TEST_PASSWORD, ...Object.values(TEST_LOGINS)].filter(holds),
    [],
    'The export holds a test login.',
  );
  assert(
    platform !== 'android' || megabytes <= LARGEST_ANDROID_MB,
    `The export is over ${LARGEST_ANDROID_MB} MB.`,
  );
}
console.log('Neither holds a stand-in or a test login.');
