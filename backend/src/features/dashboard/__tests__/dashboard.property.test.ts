import { CLIENT, at, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { MINUTE_MS, addDays, instantOf } from '@graat/domain';
import { keyBy, mapValues, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { referenceDashboard } from './reference.ts';

const server = await serverForTests();
const between = (min, max) => fc.integer({ min, max });
const cents = (min, max) => between(min * 100, max * 100).map((value) => value / 100);
// Six days around the change to summer time.
const day = between(0, 5).map((days) => addDays('2026-03-26', days));

const worker = fc.record({
  hourlyCost: cents(0, 45),
  raise: fc.record({ hourlyCost: cents(20, 50), hourlyCostFrom: day }),
  shifts: fc.array(fc.record({ rest: between(0, 1200), minutes: between(1, 1080), place: between(0, 2) }), {
    minLength: 1,
    maxLength: 5,
  }),
  ending: fc.constantFrom('closed', 'open', 'leaves'),
});
const batch = fc.record({ date: day, place: between(0, 2), size: between(0, 1), netKg: cents(1, 900) });

/** The same tree, with every number allowed its final rounding. */
function roughly(expected) {
  if (typeof expected === 'number') {
    return expect.toSatisfy((actual) => Math.abs(actual - expected) < 0.00501);
  }
  return expected && mapValues(expected, roughly);
}

async function build(workers, batches) {
  const company = await codCompany(server);
  const { owner, hall, otherHall, large, small } = company;
  const farClient = await owner.add('/clients', CLIENT);
  const places = [
    hall,
    otherHall,
    await owner.add('/locations', { name: 'Far', clientId: farClient.id, leaderIds: [] }),
  ];
  await owner.put('/company', { ...(await owner.get('/company')), standardHourlyCost: 31.5 });
  const costs = {};
  for (const { hourlyCost, raise, shifts, ending } of workers) {
    const member = await company.addMember({ hourlyCost });
    costs[member.id] = (date) => (date >= raise.hourlyCostFrom ? raise.hourlyCost : hourlyCost);
    let time = Date.parse(at('03-26 04:00'));
    for (const shift of shifts) {
      const [start, end] = [shift.rest, shift.minutes].map((minutes) =>
        instantOf((time += minutes * MINUTE_MS)),
      );
      const open = shift === shifts.at(-1) && ending !== 'closed';
      await company.addHours(member, '03-26 04:00', null, {
        start,
        end: open ? null : end,
        locationId: places[shift.place].id,
      });
    }
    await owner.put(`/members/${member.id}`, { ...member, ...raise, active: ending !== 'leaves' });
  }
  await Promise.all(
    batches.map(({ place, size, ...values }) =>
      company.addBatch({ ...values, locationId: places[place].id, sizeId: [large, small][size].id }),
    ),
  );
  return { ...company, places, farClient, costs };
}

test('the SQL agrees with the reference, for an owner, a leader and one client', async () => {
  const companies = fc.tuple(
    fc.array(worker, { minLength: 3, maxLength: 6 }),
    fc.array(batch, { minLength: 8, maxLength: 20 }),
  );
  await fc.assert(
    fc.asyncProperty(companies, async (given) => {
      const { owner, invite, places, farClient, costs } = await build(...given);
      const [batches, entries] = [
        (await owner.get('/batches')).items,
        (await owner.get('/clock-entries')).items,
      ];
      const trueCost = ({ memberId, date }) => costs[memberId](date);
      const views = [
        [owner, '', places, trueCost],
        [owner, `&clientId=${farClient.id}`, [places[2]], trueCost],
        [await invite('leader'), '', [places[0]], () => 31.5],
      ];
      for (const [viewer, filter, seen, costOf] of views) {
        const actual = await viewer.get(`/dashboard?from=2026-03-27&to=2026-03-31${filter}`);
        const inView = ({ date, locationId }) =>
          date >= '2026-03-27' && date <= '2026-03-31' && seen.some(({ id }) => id === locationId);
        const expected = referenceDashboard({
          batches: batches.filter(inView),
          entries: entries.filter(inView),
          costOf,
          now: server.now(),
        });
        const keys = {
          revenueByDay: 'date',
          revenueByClient: 'clientId',
          products: 'sizeId',
          employees: 'memberId',
          locations: 'locationId',
        };
        const tables = mapValues(keys, (key, table) => keyBy(actual[table], (row) => row[key]));
        expect({ ...actual, ...tables }).toMatchObject(roughly(expected));
        for (const table of Object.keys(keys)) {
          expect(actual[table]).toHaveLength(Object.keys(expected[table]).length);
        }

        const allocated = sumBy(actual.products, ({ laborCost }) => laborCost);
        expect(allocated + actual.unallocatedLaborCost).toBeCloseTo(actual.totals.laborCost, 1);
      }
    }),
    { seed: 11, numRuns: 15, endOnFailure: true },
  );
});
