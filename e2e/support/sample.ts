import { addSampleCompany } from '@graat/dev/sample/company.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '@graat/dev/sample/logins.ts';
import { SMALL } from '@graat/dev/sample/plans.ts';
import { actor } from '@graat/dev/test/actors.ts';
import { test as base } from './camera.ts';

export const test = base.extend({
  async sample({ server, language, newPhone }, use) {
    const sample = await addSampleCompany(server, { ...SMALL, language });
    await use({
      ...sample,
      owner: actor(server, sample.tokens.owner),
      phoneOf: (role) => newPhone({ email: TEST_LOGINS[role] }, TEST_PASSWORD),
    });
  },
});
