import { expect, onTestFinished, test } from 'vitest';
import { simulate } from '../simulation/simulate.ts';
import { startTestServer } from '../test/server.ts';

test.each([1, 2])(
  'five phones lose nothing through every mishap (seed %i)',
  { timeout: 180_000 },
  async (seed) => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const some = expect.any(Number);
    expect(await simulate(server, 700, seed)).toEqual({
      fates: { stored: some, superseded: some, failed: some },
      phonesThatDisagree: 0,
    });
    expect(server.logged.filter((line) => line.includes('"failed"'))).toEqual([]);
  },
);
