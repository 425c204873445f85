import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
/** Expo needs no account and no network for any of this. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function runExpo(
  workspace: 'dev' | 'frontend',
  args: string[],
  env: NodeJS.ProcessEnv,
  stdio: StdioOptions,
): ChildProcess {
  const cwd = fileURLToPath(new URL(`../../${workspace}`, import.meta.url));
  return spawn(process.execPath, [CLI, ...args], {
    cwd,
    stdio,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
  });
}

export async function exportApp(
  workspace: 'dev' | 'frontend',
  args: string[],
  apiUrl?: string,
): Promise<void> {
  const expo = runExpo(
    workspace,
    ['export', ...args],
    { EXPO_PUBLIC_API_URL: apiUrl, NODE_ENV: 'production' },
    ['ignore', 'ignore', 'inherit'],
  );
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`Exporting ${workspace} failed.`);
}

export const WEB_BUILD = fileURLToPath(new URL('../dist', import.meta.url));

/** The optimised web build that the browser tests and the benchmarks serve beside the API. */
export function buildWebApp(): Promise<void> {
  return exportApp('dev', ['--platform', 'web']);
}
