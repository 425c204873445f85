import { afterAll, beforeEach } from 'vitest';
import { startTestServer } from './server.ts';

export * from './actors.ts';
export * from './company.ts';

/** One server for a test file. Each test starts on Friday 10 April 2026, at noon. */
export async function serverForTests() {
  const server = await startTestServer();
  const reset = () => {
    server.setTime('04-10 12:00');
    Object.assign(server.mail, { behaviour: 'accept', mails: [] });
  };
  reset();
  beforeEach(reset);
  afterAll(server.close);
  return server;
}
