import { expect, test } from '../support/fixtures.ts';

const weights = async ({ owner }) => (await owner.get('/batches')).items.map(({ netKg }) => netKg);

test('three batches saved offline survive a restart and a 401, and arrive exactly once', async ({
  company,
  newPhone,
  server,
}) => {
  const leader = await company.invite('leader');
  await company.owner.delete(`/sizes/${company.small.id}`);
  const phone = await newPhone(leader);
  await phone.setOffline(true);
  for (const digits of ['250', '250', '80.5']) await phone.record(digits);
  await phone.page.reload();
  await phone.sees('Offline · 3 changes not synced', '€696.60');
  await expect(phone.text('Not synced')).toHaveCount(3);

  await server.services.db.pool.query(
    'delete from sign_ins using members where members.id = $1 and members.account_id = sign_ins.account_id',
    [leader.id],
  );
  await phone.setOffline(false);
  await phone.sees('Sign in again');
  expect(await weights(company)).toEqual([]);
  await phone.signIn(leader);
  await phone.lacks('Not synced');
  await phone.restart();
  expect(await weights(company)).toEqual([250, 250, 80.5]);
});

test('bad input names its field and stays, and a double tap saves once', async ({ company, newPhone }) => {
  const phone = await newPhone(company.owner);
  await phone.tap('Add production');
  await phone.pick('Location', 'Hall 2');
  await phone.pick('Size', 'Large');
  await phone.fill({ 'Net kg': '1.250', 'Gross kg (optional)': '12,5,5' });
  await phone.tap('Save');
  await phone.sees('Do you mean 1250 or 1.25?', '“12,5,5” is not a number.');
  await expect(phone.field('Net kg')).toHaveValue('1.250');

  await phone.fill({ 'Net kg': ' 250,5 kg', 'Gross kg (optional)': '600' });
  await phone.sees('€300.60', 'yield 41.8%');
  await phone.button('Save and next').dblclick();
  await phone.lacks('Fill this in.');
  await phone.press('7');
  await phone.button('Save').evaluate((button) => [button.click(), button.click()]);
  await phone.sees('€309.00');
  await phone.lacks('Not synced');
  expect(await weights(company)).toEqual([250.5, 7]);
});

test('an owner adds the missing rate from the form, then edits and deletes the batch', async ({
  company,
  newPhone,
}) => {
  await company.addBatch({ date: '2026-03-25', sizeId: company.small.id });
  const phone = await newPhone(company.owner);
  await phone.open('Cod · Small');
  await phone.open('No rate');
  await phone.fill({ '€ per kg net': '1,10' });
  await phone.tap('Save');
  await phone.sees('Rate saved · 1 batch repriced', '€275.00');
  await phone.press('0');
  await phone.tap('Save');
  await expect.poll(() => weights(company)).toEqual([2500]);
  await phone.open('Cod · Small');
  await phone.tap('Delete');
  await phone.confirm('Delete');
  await expect.poll(() => weights(company)).toEqual([]);
});

test('a refused edit keeps its values, and can be entered anew', async ({ company, newPhone }) => {
  const { id } = await company.addBatch({ date: '2026-03-25' });
  const phone = await newPhone(await company.invite('leader'));
  await phone.setOffline(true);
  await phone.open('Cod · Large');
  await phone.fill({ 'Net kg': '260' });
  await phone.tap('Save');
  await company.owner.delete(`/batches/${id}`);
  await phone.setOffline(false);
  await phone.open('1 change refused');
  await phone.sees('This has since been deleted.', '260 kg');
  await phone.tap('Edit');
  await phone.tap('Save');
  await phone.sees('Everything is synced');
  expect(await weights(company)).toEqual([260]);
});

test('common species come with their sizes, one price covers them all, and an archived one leaves the picker', async ({
  company,
  newPhone,
}) => {
  const phone = await newPhone(company.owner);
  await phone.tab('Setup');
  await phone.tab('Species');
  await phone.tap('Choose from common species');
  await phone.tick('Plaice');
  await phone.tap('Add 1 species');
  await phone.open('Cod');
  await phone.fill({ Name: 'plaice' });
  await phone.tap('Save');
  await phone.sees('There is already a species with this name.');
  await phone.fill({ Name: 'Cod' });
  await phone.tick('Archive');
  await phone.tap('Save');
  await phone.tab('Rates');
  await phone.tap('All sizes');
  await phone.fill({ '€ per kg net': '1.45' });
  await phone.tap('Save');
  await expect(phone.text('€1.45')).toHaveCount(4);
  await phone.tab('Today');
  await phone.tap('Add production');
  await expect(phone.field('Species').locator('option')).toHaveText(['Plaice']);
});
