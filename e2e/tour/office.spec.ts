import { addSampleCompany } from '@graat/dev/sample/company.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '@graat/dev/sample/logins.ts';
import { LARGE } from '@graat/dev/sample/plans.ts';
import { test } from '../support/sample.ts';

test('the dashboard', async ({ sample }) => {
  const { t, page, tap, tab, open, sees, setOffline, shoot } = await sample.phoneOf('owner');
  const held = [];
  await page.route('**/dashboard?*', (route) => held.push(route), { times: 1 });
  await tab(t('common.tabs.Dashboard'));
  await shoot('dashboard-01-loading');
  await held[0].continue();
  await shoot('dashboard-02-week');
  await shoot('dashboard-03-revenue', t('dashboard.revenue'));
  await shoot('dashboard-04-products', t('dashboard.products'));
  await shoot('dashboard-05-productivity', t('dashboard.locations'));
  await tab(t('common.custom'));
  await shoot('dashboard-06-month', t('dashboard.revenue'));
  await tab(t('dashboard.per.client'));
  await shoot('dashboard-07-clients', t('dashboard.revenue'));
  await open(t('common.days', { count: 31 }));
  await shoot('dashboard-08-calendar');
  await tap(t('common.done'));
  await setOffline(true);
  await sees(t('common.stale'));
  await shoot('dashboard-09-stale');
  await tab(t('common.week'), 0);
  await tap(t('common.previous'));
  await shoot('dashboard-10-offline');
});

test('invoices', async ({ sample }) => {
  const { t, tap, tab, open, back, confirm, sees, setOffline, shoot } = await sample.phoneOf('owner');
  await tab(t('common.tabs.Invoices'));
  await shoot('invoices-01-unbilled');
  await shoot('invoices-02-list', t('common.status'));
  await tap(t('invoices.new'));
  await shoot('invoices-03-new');
  await back();
  await open('Noorderkade');
  await shoot('invoices-04-draft');
  await tap(t('common.next'));
  await tap(t('invoices.finalize'));
  await shoot('invoices-05-no-rate');
  await tap(t('common.previous'));
  await tab(/\(\d+\/\d+\)/);
  await shoot('invoices-06-batches');
  await tap(t('invoices.finalize'));
  await shoot('invoices-07-confirm');
  await confirm(t('invoices.finalize'));
  await sees(t('invoices.share'));
  await shoot('invoices-08-final');
  await shoot('invoices-09-totals', t('invoices.subtotal'));
  await tap(t('production.batchCount', { count: 50 }));
  await shoot('invoices-10-work');
  await back();
  await open(t('invoices.correct'));
  await shoot('invoices-11-correction');
  await back();
  await back();
  await open(t('invoices.statuses.export_failed'));
  await shoot('invoices-12-export-failed');
  await back();
  await setOffline(true);
  await shoot('invoices-13-offline');
});

test('set-up', async ({ sample }) => {
  const { t, tap, tab, open, back, tick, confirm, shoot } = await sample.phoneOf('owner');
  await tab(t('common.tabs.Setup'));
  const rows = {
    clients: 'Oosteroever',
    locations: 'Urk',
    sizes: /Large|Groot/,
    rates: /Large|Groot/,
    members: 'Marek',
    species: /Cod|Kabeljauw/,
  };
  for (const [list, row] of Object.entries(rows)) {
    await tab(t(`setup.${list}.tab`));
    await shoot(`setup-${list}-1-list`);
    await open(row);
    await shoot(`setup-${list}-2-form`);
    await back();
  }
  await open(rows.species);
  await tap(t('common.delete'));
  await confirm(t('common.delete'));
  await shoot('setup-species-3-in-use');
  await back();
  await tap(t('setup.species.common'));
  await tick(/Dab|Schar/);
  await shoot('setup-species-4-common');
});

test('long names and large amounts', async ({ company, newPhone }) => {
  const { owner, client, hall, cod, large, rate } = company;
  const names = [
    ['clients', client, { name: 'Coöperatieve Visverwerkingsindustrie Vereenigde Noordzeevissers U.A.' }],
    ['locations', hall, { name: 'Diepvriesproductiehal Noordzijde, tweede verdieping' }],
    ['species', cod, { name: 'Noordoost-Atlantische winterkabeljauw' }],
    ['sizes', large, { label: 'Extra groot, zonder vel en graat' }],
    ['rates', rate, { pricePerKgNet: 123.4567 }],
  ];
  for (const [path, record, values] of names) {
    await owner.put(`/${path}/${record.id}`, { ...record, ...values });
  }
  await company.addBatch({ date: '2026-03-25', netKg: 9999.99, grossKg: 24_000 });
  await company.clockIn(owner, owner, '03-25 00:05');
  await company.clockIn(
    owner,
    await company.addMember({ name: 'Małgorzata van den Broek-Szczepańska tot Oud-Alblas' }),
    '03-25 06:00',
  );

  const { t, tap, tab, open, back, shoot } = await newPhone(owner);
  await shoot('long-1-today');
  await open('winterkabeljauw');
  await shoot('long-2-batch');
  await back();
  for (const name of ['Hours', 'Dashboard', 'Setup', 'Invoices']) {
    await tab(t(`common.tabs.${name}`));
    await shoot(`long-3-${name.toLowerCase()}`);
  }
  await open('Coöperatieve');
  await shoot('long-4-draft', t('invoices.lines'));
  await tap(t('invoices.finalize'));
  await shoot('long-5-confirm');
});

test('two hundred workers', async ({ server, newPhone, language }) => {
  await addSampleCompany(server, { ...LARGE, language, days: 7 });
  const { t, tap, tab, shoot } = await newPhone({ email: TEST_LOGINS.owner }, TEST_PASSWORD);
  await tab(t('common.tabs.Dashboard'));
  await shoot('many-1-dashboard', t('dashboard.employees'));
  await tab(t('common.tabs.Setup'));
  await tab(t('setup.members.tab'));
  await shoot('many-2-employees');
  await tab(t('common.tabs.Hours'));
  await tap(t('hours.moves.out.open'));
  await shoot('many-3-crew');
});
