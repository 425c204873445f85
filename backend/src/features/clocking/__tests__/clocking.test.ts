import { randomUUID } from 'node:crypto';
import { at, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { timeIn } from '@graat/domain';
import { range, sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await serverForTests();
const { owner, hall, otherHall, invite, clockIn, clockOut, hours, addHours } = await codCompany(server);
const leader = await invite('leader');
let worker;
beforeEach(async () => {
  worker = await invite('employee');
});

async function entries() {
  const { items } = await worker.get('/clock-entries');
  const time = (moment) => (moment ? timeIn(moment, 'Europe/Amsterdam') : '');
  return sortBy(items, ['start']).map(
    ({ start, end, flagged }) => `${time(start)}–${time(end)}${flagged ? '!' : ''}`,
  );
}
const auditOf = async ({ id }) => (await worker.get(`/clock-entries/${id}/audit`)).items;

describe('time', () => {
  test('a clock-in from Bucharest falls on the Dutch date', async () => {
    const punch = {
      id: randomUUID(),
      memberId: worker.id,
      locationId: hall.id,
      at: '2026-03-16T00:30:00+02:00',
    };
    expect(await worker.post('/clock-in', punch)).toMatchObject({
      date: '2026-03-15',
      start: at('03-15 23:30'),
    });
  });

  test.each([
    ['2026-03-08', '2026-03-09', 8],
    ['2026-03-28', '2026-03-29', 7],
    ['2025-10-25', '2025-10-26', 9],
  ])('22:00 on %s to 06:00 on %s is %i h on the first day', async (date, next, hours) => {
    await clockIn(worker, worker, `${date} 22:00`);
    expect(await clockOut(worker, worker, `${next} 06:00`)).toMatchObject({ date, hours, flagged: false });
  });

  test('a forgotten clock-out counts 16 h until the worker says 14:00', async () => {
    server.setTime('03-08 06:00');
    const entry = await clockIn(worker, worker, '03-08 06:00');
    server.setTime('03-09 05:55');
    expect(await worker.get(`/clock-entries/${entry.id}`)).toMatchObject({
      hours: 16,
      flagged: true,
      syncedLater: false,
    });
    expect(await clockOut(worker, worker, '03-08 14:00')).toMatchObject({
      hours: 8,
      flagged: false,
      syncedLater: true,
    });
    expect(await auditOf(entry)).toMatchObject([
      {
        editedBy: worker.id,
        reason: 'Synced later',
        before: { end: null },
        after: { end: at('03-08 14:00') },
      },
    ]);
    expect((await clockIn(worker, worker, '03-09 05:59')).end).toBeNull();
  });

  test('a time over 5 minutes ahead, or a clock-out without an entry, is refused', async () => {
    await expect(clockIn(worker, worker, '04-10 12:06')).rejects.toThrow('422 clock_ahead');
    await expect(addHours(worker, '04-10 06:00', '04-10 12:06')).rejects.toThrow('422 time_ahead');
    await addHours(worker, '04-09 06:00', '04-09 14:00');
    await expect(clockOut(worker, worker, '04-10 06:01')).rejects.toThrow('409 not_clocked_in');
    expect((await clockOut(worker, worker, '04-10 06:00')).hours).toBe(8);
  });
});

describe("the crew clock and a worker's own phone", () => {
  test.each([
    ['worker in 06:02, leader in 06:00, leader out 14:00', ['06:02–14:00']],
    ['worker in 06:02, worker out 12:00, leader in 06:00, leader out 14:00', ['06:02–12:00']],
    ['worker in 06:02, leader in 06:00, leader out 14:00, worker out 12:00', ['06:02–12:00']],
    ['worker in 06:00, worker out 14:00, leader out 09:00, leader in 09:30', ['06:00–09:00', '09:30–14:00']],
    ['worker in 06:00, leader in 09:30, leader out 14:00, worker out 09:00', ['06:00–09:00', '09:30–14:00']],
    ['worker in 10:00, leader in 06:00', ['06:00–10:00!', '10:00–']],
  ])('%s', async (arrivals, expected) => {
    server.setTime('04-10 15:00');
    for (const [who, direction, time] of arrivals.split(', ').map((arrival) => arrival.split(' '))) {
      await (direction === 'in' ? clockIn : clockOut)({ worker, leader }[who], worker, `04-10 ${time}`);
    }
    expect(await entries()).toEqual(expected);
  });

  test('an offline morning arrives after the leader added the afternoon', async () => {
    await leader.add('/clock-entries', hours(worker, '04-09 13:00', '04-09 16:00'));
    await clockIn(worker, worker, '04-09 06:00');
    await clockOut(worker, worker, '04-09 12:00');
    await clockOut(worker, worker, '04-09 15:00');
    expect(await entries()).toEqual(['06:00–12:00', '13:00–16:00']);
  });

  test.each([['before'], ['after']])("a moved start arrives %s the worker's clock-out", async (order) => {
    server.setTime('04-10 15:00');
    const { id } = await clockIn(worker, worker, '04-10 06:00');
    const correct = () =>
      leader.put(
        `/clock-entries/${id}`,
        hours(worker, '04-10 05:45', null, { updatedAt: at('04-10 14:30') }),
      );
    if (order === 'before') await correct();
    await clockOut(worker, worker, '04-10 14:00');
    await correct();
    expect(await entries()).toEqual(['05:45–14:00']);
    expect((await auditOf({ id })).filter(({ cause }) => cause === 'corrected')).toMatchObject([
      { editedByName: 'Marek Bosman', reason: 'Forgot' },
    ]);
  });

  test('a clock-in closes an entry that is open elsewhere, or forgotten', async () => {
    await clockIn(worker, worker, '04-09 06:00');
    await clockIn(worker, worker, '04-10 06:00');
    await clockIn(worker, worker, '04-10 10:00', otherHall);
    expect(await clockOut(leader, worker, '04-10 11:00')).toBeNull();
    expect(await entries()).toEqual(['06:00–22:00!', '06:00–10:00!', '10:00–']);
  });

  test('simultaneous clock-ins leave one entry', async () => {
    const answers = await Promise.all(
      range(10).map((index) => clockIn(index % 2 ? leader : worker, worker, `04-10 06:0${index}`)),
    );
    expect([new Set(answers.map(({ id }) => id)).size, (await entries()).length]).toEqual([1, 1]);
  });

  test('a worker clocks only themselves, and a leader only at their own locations', async () => {
    await expect(clockIn(worker, leader, '04-10 06:00')).rejects.toThrow('403');
    await expect(clockOut(worker, leader, '04-10 06:00')).rejects.toThrow('403');
    await expect(clockIn(leader, leader, '04-10 06:00', otherHall)).rejects.toThrow('403');
  });
});

describe('corrections', () => {
  test('an overlap is refused and named, and back to back is fine', async () => {
    await addHours(worker, '04-09 06:00', '04-09 14:00');
    await expect(addHours(worker, '04-09 13:00', '04-09 16:00')).rejects.toThrow(/409.*06:00–14:00/);
    await addHours(worker, '04-09 14:00', '04-09 16:00');
    await clockIn(worker, worker, '04-10 06:00');
    await expect(addHours(worker, '04-10 08:00', null)).rejects.toThrow('409 still_clocked_in');
    const stretch = server.services.db.pool.query(
      'update clock_entries set "end" = null where member_id = $1',
      [worker.id],
    );
    await expect(stretch).rejects.toThrow('no_overlap');
  });

  test('need a reason, may move to the day before, and the latest wins', async () => {
    const { id } = await addHours(worker, '04-09 00:30', '04-09 06:00', { updatedAt: at('04-10 10:00') });
    const correct = (values) =>
      leader.put(`/clock-entries/${id}`, hours(worker, '04-09 00:30', '04-09 05:00', values));
    await expect(correct({ editReason: ' ' })).rejects.toThrow('422');
    await expect(correct({ date: '2026-04-07' })).rejects.toThrow('422 entry_date');
    await expect(correct({ updatedAt: at('04-10 10:00') })).rejects.toThrow('409 stale');
    expect(await correct({ date: '2026-04-08' })).toMatchObject({
      date: '2026-04-08',
      hours: 4.5,
      editedBy: leader.id,
    });
  });

  test('a removal is final, and the worker can read why', async () => {
    const punch = { id: randomUUID(), memberId: worker.id, locationId: hall.id, at: at('04-10 11:59') };
    await worker.post('/clock-in', punch);
    await expect(leader.delete(`/clock-entries/${punch.id}`)).rejects.toThrow('422');
    await leader.delete(`/clock-entries/${punch.id}?reason=Was%20ill`);
    await owner.delete(`/clock-entries/${punch.id}?reason=Again`);
    expect([await worker.post('/clock-in', punch), await entries()]).toEqual([null, []]);
    const { items } = await worker.get('/clock-removals?from=2026-04-06&to=2026-04-12');
    expect(items).toMatchObject([{ reason: 'Was ill', before: { start: punch.at }, after: null }]);
    expect(await auditOf(punch)).toEqual(items);
  });

  test('approving an auto-closed entry takes it off the flagged list', async () => {
    const { id } = await clockIn(worker, worker, '01-05 06:00');
    await clockIn(worker, worker, '04-10 06:00');
    const flagged = async () => (await leader.get(`/clock-entries?flagged=true&memberId=${worker.id}`)).items;
    expect(await flagged()).toMatchObject([{ id }]);
    await leader.put(`/clock-entries/${id}`, hours(worker, '01-05 06:00', '01-05 22:00'));
    expect(await flagged()).toEqual([]);
  });
});
