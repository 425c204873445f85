import { randomUUID } from 'node:crypto';
import { DAY_MS, instantOf } from '@graat/domain';
import { httpApi } from '@graat/frontend/src/services/http-api.ts';
import { range, sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addSampleCompany } from '../sample/company.ts';
import { LARGE } from '../sample/plans.ts';
import { phoneParts } from '../stand-ins/phone-parts.ts';
import { serverForTests } from '../test/index.ts';
import { startApp } from '../test/phone.ts';

const server = await serverForTests();
const { tokens, workerIds } = await addSampleCompany(server, { ...LARGE, days: 21 });

function expectWellWithinAndroidLimits({ storage }) {
  const megabytes = [...storage.values.values()].map((value) => Buffer.byteLength(value) / 1e6);
  expect(Math.max(...megabytes)).toBeLessThan(1.3);
  expect(sum(megabytes)).toBeLessThan(3.5);
}

test("the large company's owner gets ten days and no history", async () => {
  const parts = phoneParts(httpApi(server.url));
  await startApp(parts, { token: tokens.owner });
  const { batches, clockEntries } = (await startApp(parts)).state().records.tables;
  const dates = Object.values({ ...batches, ...clockEntries })
    .map(({ date }) => date)
    .sort();
  expect([dates.length > 4000, dates[0]]).toEqual([true, '2026-04-01']);
  expectWellWithinAndroidLimits(parts);
});

test('a leader keeps two weeks of 50 batches and a crew of 40 a day, unsynced', async () => {
  const parts = phoneParts(httpApi(server.url));
  await startApp(parts, { token: tokens.leader });
  const offline = { ...parts, connect: () => ({}) };
  const app = await startApp(offline);
  const [{ date, locationId, speciesId, sizeId }] = Object.values(app.state().records.tables.batches);
  for (const day of range(14)) {
    const at = instantOf(server.now() - day * DAY_MS);
    const body = { date, locationId, speciesId, sizeId, netKg: 250.5, grossKg: 600, note: '', updatedAt: at };
    const stint = (memberId) => [
      { kind: 'clockIn', body: { id: randomUUID(), memberId, locationId, at } },
      { kind: 'clockOut', body: { memberId, at }, typed: false },
    ];
    const crew = workerIds.slice(0, 40);
    await app.sync.save([
      ...range(50).map(() => ({ kind: 'putBatch', id: randomUUID(), body })),
      ...[...crew, ...crew].flatMap(stint),
    ]);
  }
  expect((await startApp(offline)).state().queue.items).toHaveLength(14 * 210);
  expectWellWithinAndroidLimits(parts);
});

test('a day that made way for newer work is not shown as whole after a save that was cut off', async () => {
  const parts = phoneParts(httpApi(server.url));
  const app = await startApp(parts, { token: tokens.owner });
  await server.services.db.pool.query(`
    with turn as (update revisions set rev = rev + 1 returning rev)
    update batches set note = repeat('x', 1500), rev = turn.rev from turn where date = '2026-04-09'`);
  const { setItem } = parts.storage;
  let writesLeft = 8;
  parts.storage.setItem = (...given) => setItem.apply({ full: writesLeft-- <= 0 }, given);
  await app.sync.run();
  expect(app.state().records.recentFrom).toBe('2026-04-03');
  expect((await startApp(parts)).state().records.recentFrom).toBe('2026-04-03');
});

test('long notes shorten the days on the phone instead of filling it', async () => {
  await server.services.db.pool.query(`update batches set note = repeat('x', 1500)`);
  const parts = phoneParts(httpApi(server.url));
  expect((await startApp(parts, { token: tokens.owner })).state().records.recentFrom).toBe('2026-04-08');
  expectWellWithinAndroidLimits(parts);
});
