import { startSignIn } from '@graat/backend/src/platform/authentication.ts';
import { DEFAULT_TIME_ZONE, HOUR_MS, dateIn, type Api, type SignIn } from '@graat/domain';
import { httpApi } from '@graat/frontend/src/services/http-api.ts';
import { countBy, noop } from 'es-toolkit';
import { addSampleCompany, redeemCode } from '../sample/company.ts';
import { idOf } from '../sample/ids.ts';
import { cycle } from '../sample/names.ts';
import { SMALL } from '../sample/plans.ts';
import type { DevServer } from '../server/dev-server.ts';
import { seededDice, type Dice } from './dice.ts';
import { nextWrite } from './doings.ts';
import { simulatedPhone, type Phone, type World } from './phone.ts';
import { agreesWithServer, fatesOf, type Fate } from './reckoning.ts';

export interface Outcome {
  fates: Partial<Record<Fate, number>>;
  /** Where a phone that had just synced held something else than the server. */
  disagreements: string[];
}

const STEPS_PER_CHECK = 10;

/** An owner, two leaders and two employees. */
async function fivePhones(
  server: DevServer,
  world: World,
  owner: Api,
  workerIds: string[],
): Promise<Phone[]> {
  for (const index of [1, 3]) {
    const member = await owner.getMember({ id: cycle(workerIds, index) });
    const email = `worker${index}@graat.test`;
    await owner.putMember({ id: member.id, body: { ...member, email, hourlyCost: 30 } });
    await redeemCode(server, email);
  }
  const { items } = await owner.listMembers({ query: {} });
  return items.flatMap(({ id, authUserId }) => {
    const signIn = async (): Promise<SignIn> => {
      const token = await startSignIn(server.services.db, authUserId ?? '', world.now);
      return { token, ...(await world.connect(token, () => 'en').getMe()) };
    };
    return authUserId ? simulatedPhone(world, id, signIn) : [];
  });
}

/** Meanwhile the owner changes a rate, changes who leads a hall, or invoices the day. */
async function officeWork(owner: Api, { dice, now }: World, leaderIds: string[]): Promise<void> {
  const rate = dice.oneOf((await owner.listRates({ query: {} })).items);
  const { id, name, clientId = '' } = cycle((await owner.listLocations({ query: {} })).items, 0);
  if (rate && dice.chance(60)) {
    await owner.putRate({ id: rate.id, body: { ...rate, pricePerKgNet: dice.between(50, 250) / 100 } });
  } else if (dice.chance(50)) {
    await owner.putLocation({
      id,
      body: { name, clientId, leaderIds: leaderIds.filter(() => dice.chance(80)) },
    });
  } else {
    const subject = {
      clientId,
      periodFrom: dateIn(now, DEFAULT_TIME_ZONE),
      periodTo: dateIn(now, DEFAULT_TIME_ZONE),
    };
    const priced = (await owner.getDraftChoices({ query: subject })).batches.filter(
      ({ pricePerKg }) => pricePerKg > 0,
    );
    const draft = await owner.putInvoice({
      id: idOf(`invoice ${now}`),
      body: { ...subject, batchIds: priced.map((batch) => batch.id) },
    });
    if (priced.length > 0) {
      await owner.finalizeInvoice({ id: draft.id, body: { expectedTotal: draft.total } });
    }
  }
}

async function befall(phone: Phone, dice: Dice): Promise<void> {
  if (dice.chance(phone.offline ? 20 : 8)) phone.offline = !phone.offline;
  if (dice.chance(phone.storageFull ? 40 : 3)) phone.storageFull = !phone.storageFull;
  if (dice.chance(3)) phone.clockError = dice.between(-3 * HOUR_MS, 3 * HOUR_MS);
  if (dice.chance(4)) phone.kill();
  if (dice.chance(2)) await (await phone.directApi()).logout().catch(noop);
}

/**
 * Ends the mishaps, and restarts and syncs each phone three times over: in the first round a phone may
 * only hear that its sign-in has ended, by the second all have sent, and in the third all read that.
 */
async function settle(world: World, phones: readonly Phone[]): Promise<void> {
  world.hostile = false;
  for (const phone of [...phones, ...phones, ...phones]) {
    Object.assign(phone, { offline: false, storageFull: false }).kill();
    await (await phone.wake())?.run();
  }
}

/** Has five phones save some number of writes through every mishap, lets things settle, and takes stock. */
export async function simulate(server: DevServer, writes: number, seed: number): Promise<Outcome> {
  const world: World = {
    dice: seededDice(seed),
    now: Date.parse('2026-03-25T09:00:00Z'),
    hostile: true,
    connect: httpApi(server.url),
    taken: [],
  };
  const { dice } = world;
  server.services.clock = () => world.now;
  const { tokens, workerIds } = await addSampleCompany(server, {
    ...SMALL,
    clients: 2,
    locations: 2,
    workers: 6,
    species: 1,
    days: 7,
  });
  const owner = world.connect(tokens.owner, () => 'en');
  const phones = await fivePhones(server, world, owner, workerIds);

  const disagreements: string[] = [];
  async function check(phone: Phone, when: string): Promise<void> {
    if (!(await agreesWithServer(phone))) disagreements.push(`phone ${phones.indexOf(phone)} at ${when}`);
  }

  for (let step = 0, saved = 0; saved < writes; step++) {
    world.now += dice.between(1000, 60_000);
    if (dice.chance(3)) await officeWork(owner, world, workerIds.slice(0, 2));
    const phone = cycle(phones, dice.between(0, 4));
    await befall(phone, dice);
    const sync = await phone.wake();
    const write = nextWrite(phone, dice, `write ${step}`);
    if (write && (await sync?.save([write]).then(() => true, noop))) {
      phone.saved.push(write);
      saved++;
    }
    if ((await sync?.run()) && step % STEPS_PER_CHECK === 0) await check(phone, `step ${step}`);
  }

  await settle(world, phones);
  for (const phone of phones) await check(phone, 'the end');
  return {
    fates: countBy(await fatesOf(server.services.db, phones, world.taken), (fate) => fate),
    disagreements,
  };
}
