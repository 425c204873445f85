import { randomUUID } from 'node:crypto';
import { at, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { addDays, findRate, priceBatch, sum } from '@graat/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const server = await serverForTests();

test('a batch takes the rate of its date', async () => {
  const { client, owner, addBatch, addRate } = await codCompany(server);
  await addRate({ pricePerKgNet: 1.3, validFrom: '2026-04-01' });
  const batch = await addBatch({ grossKg: 600 });
  expect(batch).toMatchObject({
    revenue: 300,
    yieldPct: 41.67,
    clientId: client.id,
    createdBy: owner.id,
    invoiceId: null,
  });
  expect(await owner.get(`/batches/${batch.id}`)).toEqual(batch);
  for (const [date, rateApplied] of [
    ['2026-02-28', 0],
    ['2026-03-31', 1.2],
    ['2026-04-01', 1.3],
    ['2026-04-02', 1.3],
  ]) {
    expect(await addBatch({ date })).toMatchObject({ date, rateApplied, noRate: rateApplied === 0 });
  }
});

test('two replays make one batch, and a second 250 kg on purpose is kept', async () => {
  const { owner, batch, addBatch } = await codCompany(server);
  const path = `/batches/${randomUUID()}`;
  await Promise.all([owner.put(path, batch()), owner.put(path, batch()), owner.put(path, batch())]);
  const { items, cursor } = await owner.get('/batches');
  await owner.put(path, batch());
  const second = await addBatch();
  expect([items.length, (await owner.get(`/batches?updatedSince=${cursor}`)).items]).toEqual([1, [second]]);
});

test('the latest edit wins, and a deletion is final', async () => {
  const { owner, invite, addBatch, batch } = await codCompany(server);
  const leader = await invite('leader');
  const path = `/batches/${(await addBatch({ updatedAt: at('04-10 09:00') })).id}`;
  await owner.put(path, batch({ netKg: 260, updatedAt: at('04-10 10:30') }));
  await expect(leader.put(path, batch({ netKg: 270, updatedAt: at('04-10 10:00') }))).rejects.toThrow(
    '409 stale',
  );
  await expect(leader.put(path, batch({ netKg: 270, updatedAt: at('04-10 12:01') }))).rejects.toThrow(
    '422 clock_ahead',
  );
  expect(await leader.get(path)).toMatchObject({ netKg: 260, recordedAt: at('04-10 09:00') });
  await owner.delete(path);
  await expect(leader.put(path, batch({ netKg: 280 }))).rejects.toThrow('409 deleted');
});

test("a refusal names its field, in the caller's language", async () => {
  const { owner, batch } = await codCompany(server);
  const refusalIn = async (language) =>
    (
      await owner.send('PUT', `/batches/${randomUUID()}`, batch({ netKg: 10_001 }), {
        'accept-language': language,
      })
    ).body.error;
  expect((await refusalIn('nl-BE,nl;q=0.9')).fields).toEqual({ netKg: 'Mag hoogstens 10.000 zijn.' });
  expect((await refusalIn('en-GB')).message).toBe('Check the input. netKg: Must be at most 10,000.');
});

test("the database prices as the phone does, and the log's pages add up to its totals", async () => {
  const { owner, rate, addBatch, addRate } = await codCompany(server);
  const date = fc.integer({ min: 0, max: 40 }).map((days) => addDays('2026-02-20', days));
  const scaled = (max, by) => fc.integer({ min: 1, max }).map((whole) => whole / by);
  const seeded = (values, numRuns) => fc.sample(fc.record(values), { seed: 7, numRuns });
  await Promise.all(
    [{ netKg: 100.5 }, ...seeded({ date, netKg: scaled(1_000_000, 100) }, 229)].map(addBatch),
  );
  const rates = [await owner.put(`/rates/${rate.id}`, { ...rate, pricePerKgNet: 1.13 })];
  for (const [week, price] of seeded({ pricePerKgNet: scaled(50_000, 10_000) }, 3).entries()) {
    rates.push(await addRate({ ...price, validFrom: addDays('2026-03-08', 7 * week) }));
  }

  const path = '/batch-log?from=2026-01-01&to=2026-12-31';
  const pages = [await owner.get(path)];
  while (pages.at(-1).next) pages.push(await owner.get(`${path}&after=${pages.at(-1).next}`));
  const batches = pages.flatMap(({ items }) => items);
  expect(new Set(batches.map(({ id }) => id)).size).toBe(230);
  for (const batch of batches) {
    expect(batch).toMatchObject(priceBatch(batch, findRate(rates, batch)?.pricePerKgNet));
  }
  expect(batches.find(({ netKg }) => netKg === 100.5).revenue).toBe(113.57);
  expect(pages[0].totals).toMatchObject([
    { batches: 230, revenue: sum(batches.map(({ revenue }) => revenue)) },
  ]);
});
