import { DEFAULT_TIME_ZONE, HOUR_MS, MINUTE_MS, addDays, dateIn, instantOf, type Api } from '@graat/domain';
import { httpApi } from '@graat/frontend/src/services/http-api.ts';
import type { DevServer } from '../server/dev-server.ts';
import { idOf } from './ids.ts';
import { addInvoices } from './invoices.ts';
import { TEST_LOGINS, TEST_PASSWORD } from './logins.ts';
import { COMPANY, cycle } from './names.ts';
import type { Plan } from './plans.ts';
import { addSetup, type SampleSetup } from './setup.ts';
import { addWork } from './work.ts';

export interface SampleCompany extends SampleSetup {
  tokens: typeof TEST_LOGINS;
}

const REASONS = {
  nl: { early: 'Eerder begonnen met messen slijpen', long: 'Doorgewerkt voor een spoedorder' },
  en: { early: 'Came early to sharpen the knives', long: 'Worked on for a rush order' },
};

/** What a real week has too: corrected hours, an overlong entry and a batch without a rate. Cod Large comes last. */
async function addIncidents(
  leader: Api,
  plan: Plan,
  { locationIds, sizeIds }: SampleSetup,
  now: number,
): Promise<void> {
  const date = dateIn(now, DEFAULT_TIME_ZONE);
  const locationId = cycle(locationIds, 0);
  const { items } = await leader.listClockEntries({
    query: { locationId, from: addDays(date, -5), to: addDays(date, -2) },
  });
  const shifted = (moment: string, ms: number): string => instantOf(Date.parse(moment) + ms);
  const long = cycle(items, 0);
  const early = cycle(items, items.length - 1);
  for (const body of [
    { ...early, start: shifted(early.start, -15 * MINUTE_MS), editReason: REASONS[plan.language].early },
    { ...long, end: shifted(long.start, 16.5 * HOUR_MS), editReason: REASONS[plan.language].long },
  ]) {
    await leader.putClockEntry({ id: body.id, body: { ...body, updatedAt: instantOf(now) } });
  }
  for (const [size, netKg, minutesAgo] of [
    [sizeIds.length - 1, 64.5, 12],
    [0, 182, 0],
  ] as const) {
    const { id: sizeId, speciesId } = await leader.getSize({ id: cycle(sizeIds, size) });
    await leader.putBatch({
      id: idOf(`batch of ${netKg}`),
      body: {
        date,
        locationId,
        speciesId,
        sizeId,
        netKg,
        updatedAt: instantOf(now - minutesAgo * MINUTE_MS),
      },
    });
  }
}

/** Redeems the next code that is mailed to an address, with the test password, and gives the token. */
export async function redeemCode({ url, mail }: DevServer, email: string): Promise<string> {
  const { code = '' } = await mail.take(email);
  const visitor = httpApi(url)(null, () => 'en');
  return (await visitor.confirmCode({ body: { email, code, password: TEST_PASSWORD } })).token;
}

/** Makes a believable company, mostly through the API, with a test login for each role. */
export async function addSampleCompany(server: DevServer, plan: Plan): Promise<SampleCompany> {
  const { url, services } = server;
  const apiFor = (token: string | null): Api => httpApi(url)(token, () => plan.language);
  const today = dateIn(services.clock(), DEFAULT_TIME_ZONE);

  await apiFor(null).register({ body: { name: 'Geertje Kramer', email: TEST_LOGINS.owner } });
  const ownerToken = await redeemCode(server, TEST_LOGINS.owner);
  const owner = apiFor(ownerToken);
  const company = await owner.createCompany({ body: COMPANY });
  const setup = await addSetup(owner, plan, today);
  const tokens = {
    owner: ownerToken,
    leader: await redeemCode(server, TEST_LOGINS.leader),
    employee: await redeemCode(server, TEST_LOGINS.employee),
  };

  await addWork(services, company.id, plan, setup, today);
  await addIncidents(apiFor(tokens.leader), plan, setup, services.clock());
  await addInvoices(services, owner, plan, setup.clientIds, today);
  return { ...setup, tokens };
}
