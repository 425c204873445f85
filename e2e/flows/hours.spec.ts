import { at } from '@graat/dev/test/company.ts';
import { range } from 'es-toolkit';
import { expect, test } from '../support/fixtures.ts';

const entries = async ({ owner }) => (await owner.get('/clock-entries')).items;

test('acceptance 4: a worker who is clocked in can only clock out, and then sees the hours', async ({
  company,
  newPhone,
}) => {
  const worker = await company.invite('employee');
  await company.clockIn(company.owner, worker, '03-25 06:00');
  const phone = await newPhone(worker);
  await phone.sees(/^4:1\d:\d\d$/, 'Hall 2 · since 06:00');
  await phone.lacks('Clock in');
  await phone.tap('Clock out');
  await expect(phone.row('06:00 – 10:1')).toContainText(/4:1\d/);
  await phone.sees('Clock in');
});

test("acceptance 5: offline clocking shows at once, and reaches the leader's Crew hours", async ({
  company,
  newPhone,
}) => {
  const [worker, leader] = [
    await newPhone(await company.invite('employee')),
    await newPhone(await company.invite('leader')),
  ];
  await worker.setOffline(true);
  await worker.pick('Location', 'Hall 2');
  await worker.tap('Clock in');
  await worker.tap('Clock out');
  await worker.sees('Not synced', 'Offline · 2 changes not synced');
  await leader.tab('Hours');
  await leader.sees('No hours on this day');
  await worker.setOffline(false);
  await expect(leader.row('Anna Kowalska')).toContainText(/10:1\d\s–\s10:1\d/);
  await worker.lacks('Not synced');
});

test("yesterday's crew of 12 is clocked in with two taps, takes a break and goes home, offline", async ({
  company,
  newPhone,
}) => {
  for (const number of range(12)) {
    await company.addHours(
      await company.addMember({ name: `Worker ${number}` }),
      '03-24 06:00',
      '03-24 14:00',
    );
  }
  const phone = await newPhone(await company.invite('leader'));
  await phone.setOffline(true);
  await phone.tap('Clock crew in');
  await phone.tap('Clock in 12 people');
  await phone.sees(/^12 clocked in/);
  await phone.tap('Break');
  await phone.tick('Worker 7');
  for (const label of [
    'Break for 11 people',
    'Resume',
    'Resume with 11 people',
    'Clock crew out',
    'Clock out 12 people',
  ]) {
    await phone.tap(label);
  }
  await phone.setOffline(false);
  await phone.lacks(/not synced/);
  await expect
    .poll(async () => (await entries(company)).filter(({ date, end }) => date === '2026-03-25' && end).length)
    .toBe(23);
});

test('a leader adds a night shift and corrects it, and the worker reads why', async ({
  company,
  newPhone,
}) => {
  const worker = await company.invite('employee');
  await company.addHours(worker, '03-25 06:00', '03-25 09:00');
  const leader = await newPhone(await company.invite('leader'));
  await leader.tab('Hours');
  await leader.tap('Previous');
  await leader.tap('Add missed entry');
  await leader.pick('Employee', 'Anna Kowalska');
  await leader.fill({ Start: '22', End: '630', Reason: 'Flat battery' });
  await leader.tap('Save');
  await leader.sees('This overlaps with the entry of 06:00–09:00.');
  await leader.fill({ End: '6' });
  await leader.tap('Save');
  await leader.open('22:00 – 06:00');
  await leader.fill({ Start: '21.30' });
  await leader.tab('Wrong time');
  await leader.tap('Save');
  await leader.tap('Next');
  await leader.open('06:00 – 09:00');
  await leader.fill({ Reason: 'Entered twice' });
  await leader.tap('Delete');
  await leader.confirm('Delete');
  await expect
    .poll(() => entries(company))
    .toMatchObject([{ date: '2026-03-24', start: at('03-24 21:30'), hours: 8.5 }]);

  const own = await newPhone(worker);
  await own.tab('My hours');
  await own.sees('8:30', 'Entered twice');
  await own.open('Edited: Wrong time');
  await own.sees('Flat battery', /^Marek Bosman · 25 Mar/);
});

test.describe('around midnight', () => {
  test.use({ startTime: '03-09 05:30' });

  test('a night shift keeps its timer, and its batches their date', async ({ company, newPhone }) => {
    const leader = await company.invite('leader');
    await Promise.all([company.clockIn(leader, leader, '03-08 22:00'), company.addBatch()]);
    const phone = await newPhone(leader);
    await phone.record('100');
    await phone.sees(/^7:3\d:\d\d$/, '€120.00');
    await expect.poll(async () => (await company.owner.get('/batches')).items[1]?.date).toBe('2026-03-08');
  });

  test('a forgotten clock-out asks when work stopped', async ({ company, newPhone }) => {
    const worker = await company.invite('employee');
    await company.clockIn(worker, worker, '03-08 06:00');
    const phone = await newPhone(worker);
    await phone.lacks('Clock in');
    await phone.fill({ 'Stopped at': '14' });
    await phone.tap('Clock out');
    await phone.sees('Clock in');
    await expect.poll(() => entries(company)).toMatchObject([{ hours: 8, flagged: false }]);
  });

  test('a phone in Bucharest shows the Dutch day, time and week', async ({ company, newPhone, server }) => {
    server.setTime('03-15 23:30');
    const phone = await newPhone(await company.invite('leader'));
    await phone.tap('Clock in');
    await phone.sees('Sunday 15 March · week 11', /^Hall 2 · since 23:3/);
  });
});

test('a worker needs only a name, and is then found among many', async ({ company, newPhone }) => {
  await Promise.all(range(20).map(() => company.addMember()));
  const phone = await newPhone(company.owner);
  await phone.tab('Setup');
  await phone.tab('Employees');
  await phone.tap('Add employee');
  await phone.fill({ Name: 'Răzvan' });
  await phone.tap('Save');
  await phone.fill({ 'Search by name': ' RAZ' });
  await phone.sees('Răzvan');
  await phone.lacks('Anna Kowalska');
  await phone.tab('Hours');
  await phone.tap('Clock crew in');
  await phone.fill({ 'Search by name': 'razvan' });
  await phone.tick('Răzvan');
  await phone.open('Clock in 1');
  await expect.poll(() => entries(company)).toMatchObject([{ end: null }]);
  expect((await company.owner.get('/members')).items).toContainEqual(
    expect.objectContaining({ name: 'Răzvan', hourlyCost: 0, email: null }),
  );
});
