import { at, codCompany, redeem, serverForTests } from '@graat/dev/test/index.ts';
import { expect, test } from 'vitest';

const server = await serverForTests();
const change = async (owner, { id }, values) =>
  owner.put(`/members/${id}`, { ...(await owner.get(`/members/${id}`)), ...values });

test('a raise to €33 from 1 April leaves 8 h of 2 March at €240', async () => {
  const { owner, addMember, addHours } = await codCompany(server);
  const worker = await addMember();
  await addHours(worker, '03-02 06:00', '03-02 14:00');
  await addHours(worker, '04-01 06:00', '04-01 14:00');
  expect((await change(owner, worker, { hourlyCost: 33, hourlyCostFrom: '2026-04-01' })).hourlyCost).toBe(33);
  const costOn = async (date) => (await owner.get(`/dashboard?from=${date}&to=${date}`)).totals.laborCost;
  expect([await costOn('2026-03-02'), await costOn('2026-04-01')]).toEqual([240, 264]);
});

test("a first cost holds for all time, a change from today, and saving today's cost changes nothing", async () => {
  const { owner, addMember } = await codCompany(server);
  const worker = await addMember({ hourlyCost: 0 });
  await change(owner, worker, { hourlyCost: 28 });
  await change(owner, worker, { hourlyCost: 30 });
  await change(owner, worker, { hourlyCost: 35, hourlyCostFrom: '2026-07-01' });
  expect(await change(owner, worker, { name: 'Anna K.' })).toMatchObject({
    hourlyCost: 30,
    hourlyCosts: [
      { from: null, cost: 28 },
      { from: '2026-04-10', cost: 30 },
      { from: '2026-07-01', cost: 35 },
    ],
  });
  const { hourlyCosts } = await change(owner, worker, { hourlyCost: 29, hourlyCostFrom: '2026-02-01' });
  expect(hourlyCosts).toEqual([
    { from: null, cost: 28 },
    { from: '2026-02-01', cost: 29 },
  ]);
});

test('deactivating ends sign-ins and the open entry, and past hours can still be added', async () => {
  const { owner, invite, clockIn, addHours } = await codCompany(server);
  const worker = await invite('employee');
  const entry = await clockIn(worker, worker, '04-10 06:00');
  await change(owner, worker, { active: false });
  await expect(worker.get('/me')).rejects.toThrow('401');
  expect(await owner.get(`/clock-entries/${entry.id}`)).toMatchObject({
    end: at('04-10 12:00'),
    flagged: true,
  });
  expect((await addHours(worker, '04-09 06:00', '04-09 14:00')).hours).toBe(8);
  await expect(clockIn(owner, worker, '04-10 12:01')).rejects.toThrow('409 member_inactive');
});

test('a queued clock-in from before someone left ends when they left', async () => {
  const { owner, addMember, clockIn } = await codCompany(server);
  const worker = await change(owner, await addMember(), { active: false });
  expect(await clockIn(owner, worker, '04-10 06:00')).toMatchObject({ hours: 6, flagged: true });
});

test('the last owner who can sign in stays', async () => {
  const { owner, addMember, invite } = await codCompany(server);
  await addMember({ role: 'owner' });
  await expect(change(owner, owner, { role: 'leader' })).rejects.toThrow('409 last_owner');
  await expect(change(owner, owner, { active: false })).rejects.toThrow('409 last_owner');
  await invite('owner');
  expect((await change(owner, owner, { role: 'leader' })).role).toBe('leader');
});

test('someone who has moved to another company comes back without a login', async () => {
  const [former, current] = [await codCompany(server), await codCompany(server)];
  const worker = await former.invite('employee');
  await change(former.owner, worker, { active: false });
  await current.addMember({ email: worker.email });
  const moved = await redeem(server, worker.email);
  expect((await change(former.owner, worker, { active: true })).authUserId).toBeNull();
  expect((await moved.get('/me')).member.id).toBe(moved.id);
});
