import { randomUUID } from 'node:crypto';
import { listen } from '@graat/backend/src/platform/listen.ts';
import { HOUR_MS, batchInput, instantOf, stampEdit } from '@graat/domain';
import { httpApi } from '@graat/frontend/src/services/http-api.ts';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { phoneParts } from '../stand-ins/phone-parts.ts';
import { PASSWORD, actor, at, codCompany, serverForTests } from '../test/index.ts';
import { startApp } from '../test/phone.ts';

// The app's real client, queue and cache reach the real server through a network that each test controls.
const server = await serverForTests();
const OFFLINE = (c) => c.text('Bad gateway', 502);
let answer;
const forward = (c) => proxy(server.url + c.req.url.replace(/^http:\/\/[^/]+/, ''), c.req);
const network = await listen(
  new Hono().all('*', (c) => (answer ?? forward)(c)),
  0,
  '127.0.0.1',
);
afterAll(network.close);

let company, leader, parts, app, clockError;
beforeEach(async () => {
  [answer, clockError] = [undefined, 0];
  company = await codCompany(server);
  leader = await company.invite('leader');
  parts = {
    ...phoneParts(httpApi(`http://127.0.0.1:${network.port}`)),
    clock: () => server.now() + clockError,
  };
  app = await startApp(parts, leader);
});

const put = (values = {}, old = {}) => ({
  kind: 'putBatch',
  id: old.id ?? randomUUID(),
  madeOn: old.updatedAt,
  body: batchInput.parse(
    company.batch({
      date: old.date ?? '2026-04-10',
      ...values,
      updatedAt: stampEdit(app.now(), old.updatedAt),
    }),
  ),
});
const clockIn = () => ({
  kind: 'clockIn',
  body: { id: randomUUID(), memberId: leader.id, locationId: company.hall.id, at: instantOf(app.now()) },
});
const clockOut = () => ({
  kind: 'clockOut',
  typed: false,
  body: { memberId: leader.id, at: instantOf(app.now()) },
});
const save = (...writes) => app.sync.save(writes).then(app.sync.run);
const reconnect = () => Promise.resolve((answer = undefined)).then(app.sync.run);
const onServer = async (path = '/batches') => (await company.owner.get(path)).items;
const signInAgain = ({ email }) => actor(server).post('/auth/login', { email, password: PASSWORD });

test.each([
  ['a Wi-Fi login page', (c) => c.html('<h1>Log in</h1>')],
  ["a proxy's own 401", (c) => c.text('Unauthorized', 401)],
  ["a proxy's own 404", (c) => c.json({ message: 'Not found' }, 404)],
  ['429', (c) => c.json({ error: { code: 'busy', message: 'Busy' } }, 429)],
  ['500', (c) => c.json({ error: { code: 'server_error', message: 'Oops' } }, 500)],
  ['a lost reply', (c) => forward(c).then(() => OFFLINE(c))],
])('%s keeps a batch queued and priced, over a restart, until it arrives once', async (_, bad) => {
  answer = bad;
  await save(put(), put());
  app = await startApp(parts);
  expect(app.batches()).toMatchObject([{ revenue: 300, unsynced: true }, { revenue: 300 }]);
  await reconnect();
  expect([(await onServer()).length, app.batches().length, app.state().queue]).toMatchObject([
    2,
    2,
    { items: [], failed: [] },
  ]);
});

test('a batch that was sent stays on screen, over a restart, until the cache has it', async () => {
  answer = (c) => (c.req.path === '/sync' ? OFFLINE(c) : forward(c));
  await save(put());
  expect((await startApp(parts)).batches()).toMatchObject([{ netKg: 250, unsynced: false }]);
});

test('edits to an invoiced and a deleted batch fail visibly, and the rest arrive', async () => {
  const [invoiced, deleted] = [await company.addBatch(), await company.addBatch({ date: '2026-04-10' })];
  await company.clockIn(leader, leader, '04-10 06:00');
  answer = OFFLINE;
  await save(put({ netKg: 260 }, invoiced), put({ netKg: 270 }, deleted), put({ netKg: 100 }), clockOut());
  await Promise.all([company.addInvoice(), company.owner.delete(`/batches/${deleted.id}`)]);
  await reconnect();
  expect((await startApp(parts)).state().queue.failed).toMatchObject([
    { reason: { code: 'invoiced' }, write: { body: { netKg: 260 } } },
    { reason: { code: 'deleted' }, write: { body: { netKg: 270 } } },
  ]);
  expect([await onServer(), await onServer('/clock-entries')]).toMatchObject([
    [{ netKg: 250 }, { netKg: 100 }],
    [{ hours: 6 }],
  ]);
});

test("an owner's queue waits out an employee's turn on the same phone", async () => {
  await company.addBatch({ date: '2026-04-10' });
  app = await startApp(parts, await signInAgain(company.owner));
  answer = OFFLINE;
  await save(put({ netKg: 99 }));
  await app.session.signOut();
  answer = undefined;

  const employee = await startApp(parts, await company.invite('employee'));
  expect(employee.state().queue.items).toEqual([]);
  expect(JSON.stringify([employee.state(), ...parts.storage.values.values()])).not.toMatch(
    /revenue|price|cost/i,
  );
  expect(await onServer()).toHaveLength(1);
  await startApp(parts, await signInAgain(company.owner));
  expect((await onServer())[1]).toMatchObject({ netKg: 99, createdBy: company.owner.id });
});

test('a reply that comes after signing out leaves nothing on the phone', async () => {
  await company.addBatch({ date: '2026-04-10' });
  answer = (c) => forward(c).finally(() => c.req.path === '/sync' && app.session.signOut());
  await app.sync.run();
  expect([app.batches(), [...parts.storage.values.keys()]]).toEqual([[], []]);
});

test('a leader who becomes an employee loses every rate and batch', async () => {
  await save(put());
  await company.owner.put(`/members/${leader.id}`, {
    ...(await company.owner.get(`/members/${leader.id}`)),
    role: 'employee',
  });
  await app.sync.run();
  expect(JSON.stringify([app.state(), ...parts.storage.values.values()])).not.toMatch(
    /revenue|price|leader/i,
  );
});

describe('a phone that runs 2 h fast', () => {
  test.each([['knows it'], ['finds out by the refusal']])('stores true times when it %s', async (how) => {
    const batch = await company.addBatch({ date: '2026-04-10' });
    server.setTime('04-11 06:00');
    clockError = 2 * HOUR_MS;
    if (how === 'knows it') await app.sync.run();
    await save(clockIn());
    answer = OFFLINE;
    server.setTime('04-11 10:00');
    await save(put({ netKg: 1 }, batch), clockOut());
    server.setTime('04-11 10:30');
    await company.owner.put(`/batches/${batch.id}`, company.batch({ netKg: 2 }));
    await reconnect();
    expect(await onServer('/clock-entries')).toMatchObject([
      { start: at('04-11 06:00'), end: at('04-11 10:00') },
    ]);
    expect([await onServer(), app.state().queue.failed]).toMatchObject([
      [{ netKg: 2 }],
      [{ reason: { code: 'stale' } }],
    ]);
  });

  test('and is put right before it syncs still gets a batch and its edit through, in order', async () => {
    [answer, clockError] = [OFFLINE, 2 * HOUR_MS];
    const made = put();
    await save(made, put({ netKg: 260 }, { ...made.body, id: made.id }));
    clockError = 0;
    await reconnect();
    expect([await onServer(), app.state().queue.failed]).toMatchObject([[{ netKg: 260 }], []]);
  });
});

test('a write that cannot be stored is refused, and neither shown nor sent', async () => {
  parts.storage.full = true;
  await expect(app.sync.save([put()])).rejects.toThrow('Storage failed');
  parts.storage.full = false;
  await Promise.all([save(put({ netKg: 1 })), save(put({ netKg: 2 }))]);
  expect([await onServer(), app.batches().length]).toMatchObject([[{ netKg: 1 }, { netKg: 2 }], 2]);
});

test.each(['{"format":1,"value":{"items":[{', '{"format":2,"value":{}}'])(
  'the unreadable queue %s is set aside and reported',
  async (text) => {
    parts.storage.values.set(`graat.queue.${leader.id}`, text);
    app = await startApp(parts);
    await save(put());
    expect([...parts.storage.values.values()]).toContain(text);
    expect([(await startApp(parts)).state().queue.setAside, (await onServer()).length]).toEqual([true, 1]);
  },
);

test('the deletion of a batch that was refused is accounted for too', async () => {
  const refused = put({ locationId: company.otherHall.id });
  await save(refused, { kind: 'deleteBatch', id: refused.id, was: refused.body });
  expect(app.state().queue.failed.map(({ reason }) => reason.code)).toEqual([
    'not_your_location',
    'not_found',
  ]);
});
