import { COMPANY, PASSWORD } from '@graat/dev/test/actors.ts';
import { test } from '../support/camera.ts';

test('from signing up to an empty company', async ({ newPhone, server }) => {
  const { t, tap, tab, open, back, fill, sees, shoot } = await newPhone();
  await shoot('start-01-sign-in');
  await fill({ [t('common.email')]: 'geertje@example.com', [t('session.password')]: 'wrong' });
  await tap(t('session.signIn'));
  await shoot('start-02-sign-in-refused');
  await tap(t('session.forgot'));
  await shoot('start-03-reset');
  await back();
  await tap(t('session.invited'));
  await shoot('start-04-invitation');
  await back();
  await tap(t('session.newCompany'));
  await fill({ [t('session.yourName')]: 'Geertje Kramer' });
  await shoot('start-05-sign-up');
  await tap(t('session.sendCode'));
  await fill({
    [t('session.code')]: (await server.mail.take('geertje@example.com')).code,
    [t('session.newPassword')]: PASSWORD,
  });
  await shoot('start-06-code');
  await tap(t('session.continue'));
  await fill({
    [t('company.name')]: COMPANY.name,
    [t('common.address')]: COMPANY.address,
    [t('common.postcode')]: COMPANY.postcode,
    [t('common.city')]: COMPANY.city,
  });
  await shoot('start-07-company');
  await fill({
    [t('common.vatNumber')]: COMPANY.vatNumber,
    [t('common.cocNumber')]: '123',
    [t('company.iban')]: 'NL91ABNA0417164301',
    [t('company.prefix')]: 'ZS',
  });
  await tap(t('company.create'));
  await shoot('start-08-company-errors');
  await fill({ [t('common.cocNumber')]: COMPANY.cocNumber, [t('company.iban')]: COMPANY.iban });
  await tap(t('company.create'));

  for (const list of ['clients', 'locations', 'species', 'sizes', 'rates', 'members']) {
    await tab(t(`setup.${list}.tab`));
    await shoot(`start-09-empty-${list}`);
  }
  for (const name of ['Hours', 'Dashboard', 'Invoices', 'Today']) {
    await tab(t(`common.tabs.${name}`));
    await shoot(`start-10-empty-${name.toLowerCase()}`);
  }
  await tap(t('settings.title'));
  await sees(t('settings.language'));
  await shoot('start-11-settings');
  const rows = {
    profile: 'Geertje',
    password: t('settings.changePassword'),
    sync: t('sync.title'),
    company: t('company.details'),
  };
  for (const [name, row] of Object.entries(rows)) {
    await open(row);
    await shoot(`start-12-${name}`, name === 'company' && t('company.nextNumber'));
    await back();
  }
});
