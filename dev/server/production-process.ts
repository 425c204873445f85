import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import root from '../../package.json' with { type: 'json' };

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Sends a signal, and gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the command behind `npm start` on loopback. */
export async function startServerProcess(
  databaseUrl: string,
  smtpUrl: string,
  port = 0,
): Promise<ServerProcess> {
  const child = spawn(root.scripts.start, {
    shell: true,
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'facturen@example.com',
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(() => child.exitCode);
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), exited.then(() => [])]);
  if (!line) throw new Error('The server did not start.');
  return {
    url: `http://127.0.0.1:${JSON.parse(line).port}`,
    child,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
