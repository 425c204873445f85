import { readFile } from 'node:fs/promises';
import { CLIENT, COMPANY, PASSWORD } from '@graat/dev/test/actors.ts';
import { pdfPages } from '@graat/dev/test/pdf.ts';
import { numberFormats } from '@graat/domain';
import { expect, test } from '../support/fixtures.ts';

const addressIn = (t, { address, postcode, city }) => ({
  [t('common.address')]: address,
  [t('common.postcode')]: postcode,
  [t('common.city')]: city,
});

async function enterCode({ t, fill, tap }, server, email) {
  await fill({
    [t('session.code')]: (await server.mail.take(email)).code,
    [t('session.newPassword')]: PASSWORD,
  });
  await tap(t('session.continue'));
}

async function found(phone, server) {
  const { t, fill, tap } = phone;
  await tap(t('session.newCompany'));
  await fill({ [t('session.yourName')]: 'Geertje Kramer', [t('common.email')]: ' Geertje@Example.com' });
  await tap(t('session.sendCode'));
  await enterCode(phone, server, 'geertje@example.com');
  await fill({
    [t('company.name')]: COMPANY.name,
    ...addressIn(t, COMPANY),
    [t('common.vatNumber')]: 'nl0000.99998.b57',
    [t('common.cocNumber')]: COMPANY.cocNumber,
    [t('company.iban')]: 'nl91 abna 0417 1643 00',
    [t('company.prefix')]: 'ZS',
  });
  await tap(t('company.create'));
}

async function setUp({ t, fill, tap, tab, open, pick, pickDate, tick }) {
  async function add(list, values, more = undefined) {
    await tap(t(`setup.${list}.add`));
    await fill(values);
    await more?.();
    await tap(t('common.save'));
  }
  const follow = (list) => open(t(`setup.progress.${list}`));
  await add('clients', {
    [t('common.name')]: CLIENT.name,
    [t('setup.clients.billingEmail')]: CLIENT.billingEmail,
    ...addressIn(t, CLIENT),
  });
  await follow('locations');
  await add('locations', { [t('common.name')]: 'Hall 2' });
  await follow('species');
  await add('species', { [t('common.name')]: 'Cod' });
  await follow('sizes');
  for (const label of ['Large', 'Small']) await add('sizes', { [t('common.size')]: label });
  await follow('rates');
  for (const [price, date] of [
    ['1,20', '2026-03-01'],
    ['€ 1.30', '2026-04-01'],
  ]) {
    await add('rates', { [t('setup.rates.price')]: price }, () =>
      pick(t('common.size'), 'Large').then(() =>
        pickDate(t('setup.rates.validFrom'), date, date > '2026-03-31'),
      ),
    );
  }
  await tab(t('setup.members.tab'));
  const person = (name) => ({
    [t('common.name')]: name,
    [t('setup.members.email')]: `${name}@example.com`,
    [t('setup.members.cost')]: '30',
  });
  await add('members', person('Anna'));
  await add('members', person('Marek'), () =>
    pick(t('setup.members.role'), t('common.roles.leader')).then(() => tick('Hall 2')),
  );
}

for (const language of ['nl', 'en']) {
  test.describe(`in ${language}`, () => {
    test.use({ language, startTime: '03-30 06:00' });

    test('a new company works its first week, from signing up to the invoice', async ({
      newPhone,
      server,
    }) => {
      test.slow();
      const { euro, price } = numberFormats(language);
      const [owner, leader, worker] = [await newPhone(), await newPhone(), await newPhone()];
      const { t } = owner;
      const later = (time, ...phones) => {
        server.setTime(time);
        return Promise.all(phones.map((phone) => phone.restart()));
      };

      await test.step('acceptance 11: an empty start', async () => {
        await found(owner, server);
        for (const list of ['members', 'rates', 'sizes', 'species', 'locations', 'clients']) {
          await owner.tab(t(`setup.${list}.tab`));
          await owner.sees(t(`setup.${list}.first`));
        }
        await owner.tab(t('common.tabs.Dashboard'));
        await owner.sees(t('common.noProduction'));
        await owner.tab(t('common.tabs.Setup'));
      });

      await setUp(owner);
      for (const [phone, email] of [
        [leader, 'marek@example.com'],
        [worker, 'anna@example.com'],
      ]) {
        await phone.tap(t('session.invited'));
        await phone.fill({ [t('common.email')]: email });
        await enterCode(phone, server, email);
      }
      await worker.tap(t('hours.clockIn'));

      await test.step('acceptance 1: 250 kg earns €300', async () => {
        await leader.tap(t('production.add'));
        await leader.pick(t('common.size'), 'Large');
        await leader.press('250');
        await leader.sees(euro(300));
        await leader.tap(t('common.save'));
        await expect(leader.row('Cod · Large')).toContainText(euro(300));
        await owner.tab(t('common.tabs.Today'));
        await expect(owner.row('Cod · Large')).toContainText(euro(300));
      });
      await later('03-30 14:00', worker);
      await worker.tap(t('hours.clockOut'));

      await test.step('acceptance 3: 2 April takes the rate of 1 April', async () => {
        await later('04-02 09:00', leader);
        await leader.tap(t('production.add'));
        await leader.press('100');
        await leader.sees(`${price(1.3)}/kg`, euro(130));
        await leader.tap(t('production.saveAndNext'));
      });

      await test.step('acceptance 2: a batch without a rate is flagged, and blocks its invoice', async () => {
        await leader.pick(t('common.size'), 'Small');
        await leader.press('50');
        await leader.tap(t('common.save'));
        await expect(leader.row('Cod · Small')).toContainText(t('production.noRate'));
        await leader.lacks(t('sync.unsynced'));
        await later('04-06 09:00', owner);
        await owner.tab(t('common.tabs.Invoices'));
        await owner.tap(t('invoices.new'));
        await owner.tap(t('invoices.finalize'));
        await expect(owner.page.getByRole('alert')).toContainText(/no rate|zonder tarief/);
      });

      await owner.open(t('dashboard.noRate', { count: 1 }));
      await owner.fill({ [t('setup.rates.price')]: '1,4' });
      await owner.tap(t('common.save'));
      await owner.sees(euro(500), euro(105), euro(605));
      await owner.tap(t('invoices.finalize'));
      await owner.confirm(t('invoices.finalize'));
      const [download] = await Promise.all([
        owner.page.waitForEvent('download'),
        owner.tap(t('invoices.share')),
      ]);
      expect(download.suggestedFilename()).toBe('ZS-2026-0001.pdf');
      expect((await pdfPages(await readFile(await download.path())))[0]).toContain('Totaal € 605,00');
    });
  });
}
