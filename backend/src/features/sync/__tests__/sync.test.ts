import { CLIENT, at, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { mapValues, range } from 'es-toolkit';
import { expect, test } from 'vitest';

const server = await serverForTests();
const idsOf = ({ items }) => items.map(({ id }) => id);

test('a cursor misses nothing while sixteen writers commit, and pages hold 1,000', async () => {
  const { owner, rate, addBatch } = await codCompany(server);
  let writing = true;
  const writers = Promise.all(
    range(16).map(async () => {
      for (let count = 0; count < 65; count++) await addBatch({ date: '2026-04-10' });
    }),
  ).finally(() => (writing = false));
  const seen = new Set();
  let cursor = '';
  for (let last = false; !last;) {
    const done = !writing;
    const page = await owner.get(`/batches?updatedSince=${cursor}`);
    for (const id of idsOf(page)) seen.add(id);
    [cursor, last] = [page.cursor, done && !page.hasMore];
  }
  await writers;
  expect(seen.size).toBe(1040);

  // One repricing gives every batch the same rev, so the page ends inside it.
  await owner.put(`/rates/${rate.id}`, { ...rate, pricePerKgNet: 1.3 });
  const first = await owner.get(`/batches?updatedSince=${cursor}`);
  const second = await owner.get(`/batches?updatedSince=${first.cursor}`);
  expect([first.items.length, first.hasMore, second.hasMore]).toEqual([1000, true, false]);
  expect(new Set([...idsOf(first), ...idsOf(second)])).toEqual(seen);

  const start = await owner.get('/sync');
  const rest = await owner.get(`/sync?cursor=${start.cursor}`);
  expect([start.reset, start.hasMore, rest.reset, rest.hasMore]).toEqual([true, true, false, false]);
  expect(new Set([...idsOf(start.changes.batches), ...idsOf(rest.changes.batches)])).toEqual(seen);
});

test('a first sync holds no history, and a poll that finds nothing is small', async () => {
  const { owner, addBatch, addMember, addHours, clockIn, clockOut } = await codCompany(server);
  const worker = await addMember();
  const [, recent] = [await addBatch({ date: '2026-03-27' }), await addBatch({ date: '2026-03-28' })];
  await addHours(worker, '03-02 06:00', '03-02 14:00');
  const forgotten = await clockIn(owner, worker, '03-03 06:00');
  const { changes, cursor } = await owner.get('/sync');
  expect([idsOf(changes.batches), idsOf(changes.clockEntries)]).toEqual([[recent.id], [forgotten.id]]);
  expect(JSON.stringify(await owner.get(`/sync?cursor=${cursor}`)).length).toBeLessThan(200);

  await clockOut(owner, worker, '03-03 14:00');
  expect((await owner.get(`/sync?cursor=${cursor}`)).changes).toMatchObject({
    clockEntries: { items: [{ hours: 8 }] },
  });
});

test("a batch that is deleted, or leaves a leader's locations or a filter, is reported as deleted", async () => {
  const { owner, otherHall, invite, addBatch } = await codCompany(server);
  const leader = await invite('leader');
  const add = (values) => addBatch({ date: '2026-04-10', updatedAt: at('04-10 09:00'), ...values });
  const [deleted, moved, redated, foreign] = [
    await add(),
    await add(),
    await add(),
    await add({ locationId: otherHall.id }),
  ];
  const path = '/batches?from=2026-04-10&to=2026-04-10';
  const [listed, synced] = [await leader.get(path), await leader.get('/sync')];

  await owner.delete(`/batches/${deleted.id}`);
  await owner.delete(`/batches/${foreign.id}`);
  await owner.put(`/batches/${moved.id}`, {
    ...moved,
    locationId: otherHall.id,
    updatedAt: at('04-10 10:00'),
  });
  await owner.put(`/batches/${redated.id}`, { ...redated, date: '2026-04-09', updatedAt: at('04-10 10:00') });
  expect(await leader.get(`${path}&updatedSince=${listed.cursor}`)).toMatchObject({
    items: [],
    deletedIds: [deleted.id, moved.id, redated.id],
  });
  expect((await leader.get(`/sync?cursor=${synced.cursor}`)).changes.batches).toMatchObject({
    items: [{ id: redated.id }],
    deletedIds: [deleted.id, moved.id],
  });
});

test('a leader who changes location loses the old one and gets the new one', async () => {
  const { owner, hall, otherHall, invite, addBatch } = await codCompany(server);
  const leader = await invite('leader');
  const [old, next] = [
    await addBatch({ date: '2026-04-10' }),
    await addBatch({ date: '2026-04-10', locationId: otherHall.id }),
  ];
  const [listed, synced] = [await leader.get('/batches'), await leader.get('/sync')];
  await owner.put(`/locations/${hall.id}`, { ...hall, leaderIds: [] });
  await owner.put(`/locations/${otherHall.id}`, { ...otherHall, leaderIds: [leader.id] });
  expect(await leader.get(`/batches?updatedSince=${listed.cursor}`)).toMatchObject({
    items: [next],
    deletedIds: [old.id],
  });
  expect(await leader.get(`/sync?cursor=${synced.cursor}`)).toMatchObject({
    reset: true,
    changes: { batches: { items: [next] } },
  });
});

test('each role gets only its own records and fields', async () => {
  const { owner, client, hall, otherHall, rate, invite, addRate, addBatch, clockIn } =
    await codCompany(server);
  const [leader, worker] = [await invite('leader'), await invite('employee')];
  await addRate({ clientId: (await owner.add('/clients', CLIENT)).id });
  await addBatch({ date: '2026-04-10', locationId: otherHall.id });
  const [own, atHall] = [
    await clockIn(worker, worker, '04-10 06:00', otherHall),
    await clockIn(owner, owner, '04-10 06:00'),
  ];
  const fieldsOf = (record) => Object.keys(record).sort().join(' ');

  const led = await leader.get('/sync');
  expect(mapValues(led.changes, idsOf)).toMatchObject({
    clients: [client.id],
    locations: [hall.id],
    rates: [rate.id],
    clockEntries: [atHall.id],
  });
  expect(led.changes.batches).toBeUndefined();
  expect([led.company, led.changes.clients.items[0], led.changes.members.items[0]].map(fieldsOf)).toEqual([
    'id name timeZone',
    'id name',
    'active id name role',
  ]);
  expect(JSON.stringify(led)).not.toMatch(/cost/i);

  const worked = await worker.get('/sync');
  expect(mapValues(worked.changes, idsOf)).toEqual({
    members: [worker.id],
    locations: [otherHall.id, hall.id],
    clockEntries: [own.id],
  });
  expect([worked.me, worked.changes.locations.items[0]].map(fieldsOf)).toEqual([
    'active companyId email id name role',
    'archived id name',
  ]);
});
