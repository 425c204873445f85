import { randomUUID } from 'node:crypto';
import { CLIENT, newEmail } from './actors.ts';

/** Through any `Api`, real or fake: a hall with a leader and a worker, where cod Large costs €1.20 and €1.30 from April. */
export async function setUpFloor(api) {
  const add = (put, body) => put({ id: randomUUID(), body });
  const member = (name, role) =>
    add(api.putMember, { name, role, email: newEmail(), hourlyCost: 30, active: true });
  const leader = await member('Marek Bosman', 'leader');
  const employee = await member('Anna Kowalska', 'employee');
  const client = await add(api.putClient, CLIENT);
  const hall = await add(api.putLocation, { name: 'Hall 2', clientId: client.id, leaderIds: [leader.id] });
  const { id: speciesId } = await add(api.putSpecies, { name: 'Cod' });
  const large = await add(api.putSize, { speciesId, label: 'Large', sortOrder: 1 });
  for (const [validFrom, pricePerKgNet] of [
    ['2026-03-01', 1.2],
    ['2026-04-01', 1.3],
  ]) {
    await add(api.putRate, { clientId: client.id, speciesId, sizeId: large.id, validFrom, pricePerKgNet });
  }
  const batch = {
    date: '2026-03-25',
    locationId: hall.id,
    speciesId,
    sizeId: large.id,
    netKg: 250,
    grossKg: null,
    note: '',
    updatedAt: '2026-03-25T08:00:00.000Z',
  };
  return { leader, employee, hall, batch };
}
