import { randomUUID } from 'node:crypto';
import { httpApi } from '@graat/frontend/src/services/http-api.ts';
import { describe, expect, test } from 'vitest';
import { createFakeApi } from '../stand-ins/fake-api/index.ts';
import { setUpFloor } from '../test/floor.ts';
import { at, emptyCompany, redeem, serverForTests } from '../test/index.ts';

const server = await serverForTests();
const fake = createFakeApi(server.now);
const real = { connect: httpApi(server.url), ownerToken: (await emptyCompany(server)).token };
const refused = (call, refusal) => expect(call).rejects.toMatchObject(refusal);

describe.each([
  ['the fake', fake, async ({ id }) => id],
  ['the real server', real, async ({ email }) => (await redeem(server, email)).token],
])('%s', async (_, { connect, ownerToken }, tokenOf) => {
  const as = (token) => connect(token, () => 'en');
  const owner = as(ownerToken);
  const { employee, hall, batch } = await setUpFloor(owner);
  const worker = as(await tokenOf(employee));
  const put = (values, id = randomUUID()) => owner.putBatch({ id, body: { ...batch, ...values } });

  test('prices a batch by its date', async () => {
    expect(await put({})).toMatchObject({ revenue: 300, clientId: hall.clientId });
    expect(await put({ date: '2026-04-02' })).toMatchObject({ rateApplied: 1.3 });
    expect(await put({ date: '2026-02-02' })).toMatchObject({ revenue: 0, noRate: true });
  });

  test('takes a repeat, and refuses an older edit and an edit after a deletion', async () => {
    const stored = await put({});
    expect(await put({}, stored.id)).toEqual(stored);
    await refused(put({ netKg: 1 }, stored.id), { status: 409, code: 'stale' });
    await owner.deleteBatch(stored);
    await refused(put({ netKg: 1 }, stored.id), { status: 409, code: 'deleted' });
  });

  test('syncs changes and deletions', async () => {
    const gone = await put({ date: '2026-04-10' });
    const { cursor } = await owner.sync({ query: {} });
    const added = await put({ date: '2026-04-10' });
    await owner.deleteBatch(gone);
    const { reset, changes } = await owner.sync({ query: { cursor } });
    expect([reset, changes.batches]).toEqual([
      false,
      { items: expect.arrayContaining([added]), deletedIds: expect.arrayContaining([gone.id]) },
    ]);
  });

  test('refuses bad input, a wrong role and a wrong sign-in', async () => {
    await refused(put({ netKg: 0 }), { status: 422, fields: { netKg: 'Must be more than 0.' } });
    await refused(worker.listBatches({ query: {} }), { status: 403 });
    await refused(as('nonsense').sync({ query: {} }), { status: 401 });
    await refused(as(null).login({ body: { email: employee.email, password: 'wrong' } }), {
      code: 'wrong_login',
    });
    expect((await worker.sync({ query: {} })).changes.rates).toBeUndefined();
  });

  test('keeps one open entry', async () => {
    const place = { memberId: employee.id, locationId: hall.id };
    const clockIn = (time) => worker.clockIn({ body: { ...place, id: randomUUID(), at: at(time) } });
    await refused(worker.clockOut({ body: { ...place, at: at('04-10 05:00') } }), { code: 'not_clocked_in' });
    const entry = await clockIn('04-10 06:00');
    expect(await clockIn('04-10 07:00')).toEqual(entry);
    const second = { ...place, start: at('04-10 08:00'), editReason: 'Forgot', updatedAt: at('04-10 09:00') };
    await refused(owner.putClockEntry({ id: randomUUID(), body: second }), {
      status: 409,
      code: 'still_clocked_in',
    });
    expect(await worker.clockOut({ body: { ...place, at: at('04-10 10:00') } })).toMatchObject({
      id: entry.id,
      hours: 4,
    });
    await owner.deleteClockEntry({ id: entry.id, query: { reason: 'Was ill' } });
    expect((await owner.listClockEntries({ query: {} })).items).toEqual([]);
  });
});
