import { addDays, type Api, type IsoDate } from '@graat/domain';
import { COMMON_SPECIES } from '@graat/frontend/src/features/setup/common-species.ts';
import { range } from 'es-toolkit';
import { idOf } from './ids.ts';
import { TEST_LOGINS } from './logins.ts';
import { clientDetails, cycle, workerName } from './names.ts';
import type { Plan } from './plans.ts';

export interface SampleSetup {
  clientIds: string[];
  locationIds: string[];
  /** Worker n works at location n, counting round. The first round are the team leaders. */
  workerIds: string[];
  /** The first is cod Large, and the last has no rate. */
  sizeIds: string[];
}

const COD = {
  nl: ['Kabeljauw', 'Groot', 'Middel', 'Klein'],
  en: ['Cod', 'Large', 'Medium', 'Small'],
} as const;
const idsOf = (kind: string, count: number): string[] => range(count).map((n) => idOf(`${kind} ${n}`));

async function addPricedSpecies(
  owner: Api,
  plan: Plan,
  clientIds: string[],
  today: IsoDate,
): Promise<string[]> {
  const others = COMMON_SPECIES.filter(({ en }) => en !== 'Cod' && en !== 'Dab').slice(0, plan.species - 1);
  const named = [
    COD[plan.language],
    ...others.map(
      (common) => [common[plan.language], ...common.sizesFromKg.map((_, size) => String(size + 1))] as const,
    ),
  ];
  const species = named.map(([name, ...labels]) => ({
    id: idOf(name),
    name,
    sizes: labels.map((label) => ({ id: idOf(`${name} ${label}`), label })),
  }));
  const { sizes } = await owner.addSpeciesWithSizes({ body: { species } });

  // A first price, today's and a coming one, in cents away from today's.
  const history = [
    { days: -plan.days - 35, cents: -5 },
    { days: -28, cents: 0 },
    { days: 84, cents: 5 },
  ];
  for (const [client, clientId] of clientIds.entries()) {
    const put = sizes.slice(0, -1).flatMap(({ id: sizeId, speciesId, sortOrder }, index) =>
      history.slice(0, index < 2 ? 3 : 2).map(({ days, cents }) => ({
        id: idOf(`rate ${clientId} ${sizeId} ${days}`),
        clientId,
        speciesId,
        sizeId,
        pricePerKgNet:
          (105 + 15 * sortOrder + 4 * client - 5 * species.findIndex(({ id }) => id === speciesId) + cents) /
          100,
        validFrom: addDays(today, days),
      })),
    );
    await owner.changeRates({ body: { put } });
  }
  return sizes.map(({ id }) => id);
}

export async function addSetup(owner: Api, plan: Plan, today: IsoDate): Promise<SampleSetup> {
  const clientIds = idsOf('client', plan.clients);
  const locationIds = idsOf('location', plan.locations);
  const workerIds = idsOf('worker', plan.workers);
  const logins: Partial<Record<number, string>> = {
    0: TEST_LOGINS.leader,
    [plan.locations]: TEST_LOGINS.employee,
  };
  for (const [index, id] of workerIds.entries()) {
    const role = index < plan.locations ? 'leader' : 'employee';
    const hourlyCost = (role === 'leader' ? 31 : 26) + (index % 4) * 0.75;
    await owner.putMember({
      id,
      body: { name: workerName(index), email: logins[index], role, hourlyCost, active: true },
    });
  }
  for (const [index, id] of clientIds.entries()) {
    await owner.putClient({
      id,
      body: { paymentDays: 30, billingEmail: `crediteuren${index + 1}@example.com`, ...clientDetails(index) },
    });
  }
  for (const [index, id] of locationIds.entries()) {
    const clientId = cycle(clientIds, index);
    // The leader with the test login leads all the first client's halls.
    const leaderIds = [cycle(workerIds, index), ...(clientId === clientIds[0] ? workerIds.slice(0, 1) : [])];
    const name = `${clientDetails(index % plan.clients).city} ${plan.language === 'nl' ? 'hal' : 'hall'} ${index + 1}`;
    await owner.putLocation({ id, body: { name, clientId, leaderIds } });
  }
  return {
    clientIds,
    locationIds,
    workerIds,
    sizeIds: await addPricedSpecies(owner, plan, clientIds, today),
  };
}
