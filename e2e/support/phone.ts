import { PASSWORD } from '@graat/dev/test/actors.ts';
import { i18n } from '@graat/frontend/src/i18n/i18n.ts';
import { expect } from '@playwright/test';

/** The app as someone uses it: by what they can see and tap. */
export function phoneOn(page, language) {
  const t = i18n.getFixedT(language);
  const visible = (locator) => locator.filter({ visible: true });
  const phone = {
    page,
    t,
    text: (text) => visible(page.getByText(text, { exact: true })),
    field: (label) => visible(page.getByLabel(label, { exact: true })),
    button: (name) => page.getByRole('button', { name, exact: true }).last(),
    /** The first button whose name holds some text. */
    row: (name) => page.getByRole('button', { name }).first(),
    tap: (name) => phone.button(name).click(),
    open: (name) => phone.row(name).click(),
    tab: (name, nth = -1) => page.getByRole('tab', { name, exact: true }).nth(nth).click(),
    tick: (name) => page.getByRole('checkbox', { name }).first().click(),
    confirm: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    pick: (label, option) => phone.field(label).selectOption({ label: option }),
    back: () => phone.tap(t('common.back')),
    /** Airplane mode. A phone has the app itself on board, so that still loads. */
    async setOffline(offline) {
      await page.unrouteAll({ behavior: 'wait' });
      if (offline) {
        await page.route('**', async (route) =>
          route.request().resourceType() === 'xhr'
            ? route.abort()
            : route.fulfill({ response: await route.fetch() }),
        );
      }
      await page.context().setOffline(offline);
    },
    /** Starts the app again, and waits until it has heard from the server. */
    async restart() {
      await page.reload({ waitUntil: 'commit' });
      await (await page.waitForResponse(/\/sync/)).finished();
    },
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await phone.field(label).fill(value);
    },
    async press(keys) {
      for (const key of keys) await phone.tap(key);
    },
    async pickDate(label, date, inNextMonth) {
      const [year, month, day] = date.split('-').map(Number);
      await phone.open(`${label}:`);
      await page
        .getByTestId(/paper-dates-day/)
        .first()
        .waitFor();
      if (inNextMonth) await page.getByTestId('react-native-paper-dates-next-month').click();
      await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).click();
    },
    async sees(...texts) {
      for (const text of texts) await expect(phone.text(text).first()).toBeVisible();
    },
    lacks: (text) => expect(phone.text(text)).toHaveCount(0),
    async signIn({ email }, password = PASSWORD) {
      await phone.fill({ [t('common.email')]: email, [t('session.password')]: password });
      await phone.tap(t('session.signIn'));
      await expect(phone.button(t('settings.title'))).toBeVisible();
    },
    async signOut() {
      await phone.tap(t('settings.title'));
      await phone.tap(t('session.signOut'));
      await phone.confirm(t('session.signOut'));
    },
    async record(digits) {
      await phone.tap(t('production.add'));
      await phone.press(digits);
      await phone.tap(t('common.save'));
    },
  };
  return phone;
}
