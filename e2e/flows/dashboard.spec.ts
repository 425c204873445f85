import { expect, test } from '../support/fixtures.ts';

test('acceptance 6: two workers of 4 h on 400 kg do 50 kg/h', async ({ company, newPhone }) => {
  for (const name of ['Anna', 'Radu']) {
    await company.addHours(await company.addMember({ name }), '03-25 06:00', '03-25 10:00');
  }
  await company.addBatch({ date: '2026-03-25', netKg: 400 });
  const phone = await newPhone(company.owner);
  await phone.tab('Dashboard');
  for (const row of [
    'Anna200 kg · 4.0 h50.0kg/h',
    'Radu200 kg · 4.0 h50.0kg/h',
    'Hall 2400 kg · 8.0 h50.0kg/h',
  ]) {
    await expect(phone.page.locator('body')).toContainText(row);
  }
});

test('acceptance 7: €300 less 8 h at €30 is €60; a bar opens its batches; the figures outlive the signal', async ({
  company,
  newPhone,
}) => {
  await company.addHours(await company.addMember(), '03-02 06:00', '03-02 14:00');
  await Promise.all([company.addBatch({ netKg: 150 }), company.addBatch({ netKg: 100 })]);
  const phone = await newPhone(company.owner);
  const openMarch = () => phone.tab('Dashboard').then(() => phone.tab('Custom'));
  await openMarch();
  await expect(phone.row('Cod · Large')).toContainText('€60€300 revenue − €240 labour');
  await phone.tap('2 Mar 2026: €300.00');
  await phone.sees('€300.00', '€180.00', '€120.00');

  await phone.setOffline(true);
  await phone.page.reload();
  await openMarch();
  await phone.sees('€60', /^Last synced 25 Mar, 10:1/);
  await phone.pick('Client', 'Noorderkade Vis');
  await phone.sees('This needs a connection');
});

test("a leader's figures refresh by themselves, at the standard cost, and lead to what is missing", async ({
  company,
  newPhone,
}) => {
  const phone = await newPhone(await company.invite('leader', { hourlyCost: 32 }));
  await phone.tab('Dashboard');
  await phone.sees('No production in this period');
  await company.addBatch({ date: '2026-03-24', locationId: company.otherHall.id });
  await company.addBatch({ date: '2026-03-24', netKg: 100 });
  await expect(phone.text('€120').first()).toBeVisible({ timeout: 40_000 });
  await phone.sees(/standard cost of €30.00 per hour/);
  await phone.open('100 kg without hours');
  await phone.sees('Yesterday', 'No hours on this day');
});
