import { codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { expect, test } from 'vitest';

const server = await serverForTests();
const WEEK_10 = '/dashboard?from=2026-03-02&to=2026-03-08';

test('two workers of 4 h on 400 kg do 50 kg/h each', async () => {
  const { owner, addMember, addHours, addBatch } = await codCompany(server);
  await addHours(await addMember(), '03-02 06:00', '03-02 10:00');
  await addHours(await addMember(), '03-02 06:00', '03-02 10:00');
  await addBatch({ netKg: 400 });
  expect(await owner.get(WEEK_10)).toMatchObject({
    employees: [
      { netKg: 200, kgPerHour: 50 },
      { netKg: 200, kgPerHour: 50 },
    ],
    locations: [{ netKg: 400, hours: 8, kgPerHour: 50 }],
  });
});

test('hours without production lower the total profit only', async () => {
  const { owner, client, hall, addMember, addHours, addBatch } = await codCompany(server);
  const worker = await addMember();
  await addBatch();
  await addHours(worker, '03-02 06:00', '03-02 14:00');
  await addHours(worker, '03-03 06:00', '03-03 10:00');
  expect(await owner.get(WEEK_10)).toMatchObject({
    totals: { revenue: 300, netKg: 250, hours: 12, laborCost: 360, profit: -60 },
    products: [{ revenue: 300, laborCost: 240, profit: 60 }],
    unallocatedLaborCost: 120,
    locations: [{ kgPerHour: 20.83 }],
    revenueByDay: [{ date: '2026-03-02', revenue: 300 }],
    revenueByWeek: [{ week: '2026-W10', revenue: 300 }],
    revenueByClient: [{ clientId: client.id, revenue: 300 }],
    gaps: {
      hoursWithoutProduction: { amount: 4, date: '2026-03-03', locationId: hall.id },
      kgWithoutHours: null,
    },
  });
});

test('a leader sees the standard cost, and the owner the true one', async () => {
  const { owner, invite, addMember, addHours, addBatch } = await codCompany(server);
  const leader = await invite('leader', { hourlyCost: 32 });
  const worker = await addMember({ hourlyCost: 27.35 });
  await addBatch();
  await addHours(worker, '03-02 06:00', '03-02 14:00');
  expect(await owner.get(WEEK_10)).toMatchObject({ totals: { profit: 81.2 }, standardHourlyCost: null });
  expect(await leader.get(WEEK_10)).toMatchObject({ totals: { profit: 60 }, standardHourlyCost: 30 });

  await addHours(worker, '03-09 06:00', '03-09 06:30');
  expect((await owner.get('/dashboard?from=2026-03-09&to=2026-03-09')).totals.laborCost).toBe(13.68);
});

test('what makes a figure incomplete is reported', async () => {
  const { owner, small, addBatch, clockIn } = await codCompany(server);
  await addBatch({ sizeId: small.id, grossKg: 500 });
  await addBatch({ sizeId: small.id });
  await clockIn(owner, owner, '03-04 06:00');
  expect(await owner.get(WEEK_10)).toMatchObject({
    totals: { hours: 16 },
    products: [{ netKg: 500, yieldPct: 50, laborCost: 0 }],
    gaps: {
      noRateBatches: 2,
      flaggedEntries: 1,
      kgWithoutHours: { amount: 500, date: '2026-03-02' },
      memberIdsWithoutCost: [owner.id],
    },
  });
  expect((await owner.get('/dashboard?from=2026-03-02&to=2026-03-02')).locations).toMatchObject([
    { kgPerHour: null },
  ]);
});

test('weeks carry their ISO year, and a period is at most 10 years', async () => {
  const { owner, addBatch } = await codCompany(server);
  await addBatch({ date: '2025-12-29' });
  expect((await owner.get('/dashboard?from=2016-01-01&to=2025-12-31')).revenueByWeek).toMatchObject([
    { week: '2026-W01' },
  ]);
  await expect(owner.get('/dashboard?from=2016-01-01&to=2026-01-01')).rejects.toThrow(/422.*10 years/);
  await expect(owner.get('/dashboard?from=2026-01-02&to=2026-01-01')).rejects.toThrow('422');
});
