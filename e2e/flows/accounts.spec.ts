import { expect, test } from '../support/fixtures.ts';

test('a password is reset and changed, and the language outlives a restart', async ({
  company: { owner },
  newPhone,
  server,
}) => {
  const phone = await newPhone();
  await phone.fill({ 'E-mail address': owner.email });
  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  await phone.fill({
    'Code of 8 digits': (await server.mail.take(owner.email)).code,
    'New password': 'short',
  });
  await phone.tap('Continue');
  await phone.sees('Use at least 10 characters.');
  await phone.fill({ 'New password': 'a second password' });
  await phone.tap('Continue');

  await phone.tap('Settings');
  await phone.open('Change password');
  await phone.fill({ 'Current password': 'a second password', 'New password': 'a third password' });
  await phone.tap('Save');
  await phone.sees('Password changed');
  await phone.back();
  await phone.signOut();
  await phone.signIn(owner, 'a third password');
  await phone.tap('Settings');
  await phone.page.getByRole('radio', { name: 'Nederlands' }).click();
  await phone.restart();
  await phone.sees('Goedemorgen');
});

test("acceptance 10: an employee sees and keeps nothing of the owner's on the same phone", async ({
  company,
  newPhone,
}) => {
  const { owner } = company;
  await Promise.all([company.addBatch({ date: '2026-03-25' }), company.clockIn(owner, owner, '03-25 06:00')]);
  const phone = await newPhone(owner);
  const { page } = phone;
  await phone.tab('Dashboard');
  await phone.sees('€300');
  await phone.tab('Today');
  await phone.setOffline(true);
  await phone.record('99');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.sees(/1 change has not been synced/);
  await phone.confirm('Sign out');
  await phone.setOffline(false);

  const replies = [];
  page.on(
    'response',
    (response) => response.request().resourceType() === 'xhr' && replies.push(response.text()),
  );
  await phone.signIn(await company.invite('employee'));
  await expect(page.getByRole('tab')).toHaveText([/Today/, /My hours/]);
  await expect(page.getByRole('timer')).toHaveCount(0);
  await phone.tap('Clock in');
  await phone.tab('My hours');
  await phone.lacks('Not synced');
  await phone.tab('Today');
  await phone.tap('Settings');
  const onPhone = [
    await page.locator('body').textContent(),
    await page.evaluate(() => JSON.stringify(localStorage)),
    ...(await Promise.all(replies)),
  ];
  expect(onPhone.join()).not.toMatch(/€|revenue|pricePer|rateApplied|hourlyCost/);

  await phone.back();
  await phone.signOut();
  await phone.signIn(owner);
  await expect.poll(async () => (await owner.get('/batches')).items.length).toBe(2);
});
