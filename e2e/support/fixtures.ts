import { WEB_BUILD } from '@graat/dev/start/expo.ts';
import { codCompany } from '@graat/dev/test/company.ts';
import { startTestServer } from '@graat/dev/test/server.ts';
import { LOCALES } from '@graat/domain';
import { test as base, expect } from '@playwright/test';
import { phoneOn } from './phone.ts';

export { expect };

export const test = base.extend({
  language: ['en', { option: true }],
  textScale: [1, { option: true }],
  startTime: ['03-25 10:12', { option: true }],

  async server({ startTime }, use) {
    const server = await startTestServer({ ticking: true, appFolder: WEB_BUILD });
    server.setTime(startTime);
    await use(server);
    await server.close();
  },

  company: async ({ server }, use) => use(await codCompany(server)),

  /** Opens the app in a browser context of its own, and signs someone in. Its console must stay clean. */
  async newPhone({ browser, server, language }, use) {
    const complaints = [];
    const contexts = [];
    await use(async (user, password) => {
      contexts.push(await browser.newContext({ locale: LOCALES[language] }));
      const page = await contexts.at(-1).newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (line) => {
        // Chromium itself reports each request that is refused or finds no network.
        if (
          ['warning', 'error'].includes(line.type()) &&
          !line.text().startsWith('Failed to load resource')
        ) {
          complaints.push(line.text());
        }
      });
      await page.goto(server.url);
      const phone = phoneOn(page, language);
      if (user) await phone.signIn(user, password);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect([...new Set(complaints)]).toEqual([]);
  },
});
