import { expect, onTestFinished, test } from 'vitest';
import { simulate } from '../simulation/simulate.ts';
import { startTestServer } from '../test/server.ts';

const some = expect.any(Number);
const NOTHING_LOST = { fates: { stored: some, superseded: some, failed: some }, disagreements: [] };

async function run(writes, seed) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const outcome = await simulate(server, writes, seed);
  expect(server.logged.filter((line) => line.includes('"failed"'))).toEqual([]);
  return outcome;
}

test.each([1, 2])(
  'five phones lose nothing through every mishap (seed %i)',
  { timeout: 180_000 },
  async (seed) => {
    expect(await run(700, seed)).toEqual(NOTHING_LOST);
  },
);

test('a run that ends with a queue behind an ended sign-in settles, and its seed repeats it', async () => {
  const outcome = await run(150, 11);
  expect(outcome).toEqual(NOTHING_LOST);
  expect(await run(150, 11)).toEqual(outcome);
});
