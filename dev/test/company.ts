import { randomUUID } from 'node:crypto';
import { instantAt, instantOf } from '@graat/domain';
import { CLIENT, emptyCompany, newEmail, redeem } from './actors.ts';

/** A Dutch wall-clock time, such as `03-08 06:00`, in 2026 unless it names a year. */
export function at(time) {
  const [date, clock] = time.split(' ');
  return instantAt(date.length === 5 ? `2026-${date}` : date, clock, 'Europe/Amsterdam');
}

/** A company with one client and two halls, where cod Large costs €1.20 from 1 March and Small has no rate. */
export async function codCompany(server) {
  const owner = await emptyCompany(server);
  const client = await owner.add('/clients', CLIENT);
  const hall = await owner.add('/locations', { name: 'Hall 2', clientId: client.id, leaderIds: [] });
  const otherHall = await owner.add('/locations', { name: 'Hall 9', clientId: client.id, leaderIds: [] });
  const cod = await owner.add('/species', { name: 'Cod' });
  const large = await owner.add('/sizes', { speciesId: cod.id, label: 'Large', sortOrder: 1 });
  const small = await owner.add('/sizes', { speciesId: cod.id, label: 'Small', sortOrder: 2 });
  const product = { speciesId: cod.id, sizeId: large.id };
  const addRate = (values = {}) =>
    owner.add('/rates', {
      clientId: client.id,
      ...product,
      pricePerKgNet: 1.2,
      validFrom: '2026-03-01',
      ...values,
    });
  const now = () => instantOf(server.now());
  const batch = (values = {}) => ({
    date: '2026-03-02',
    locationId: hall.id,
    ...product,
    netKg: 250,
    updatedAt: now(),
    ...values,
  });
  const addMember = (values = {}) =>
    owner.add('/members', {
      name: 'Anna Kowalska',
      role: 'employee',
      hourlyCost: 30,
      active: true,
      ...values,
    });
  const hours = (member, start, end, values = {}) => ({
    memberId: member.id,
    locationId: hall.id,
    start: at(start),
    end: end && at(end),
    editReason: 'Forgot',
    updatedAt: now(),
    ...values,
  });
  const addDraft = (values = {}) =>
    owner.add('/invoices', {
      clientId: client.id,
      periodFrom: '2026-03-02',
      periodTo: '2026-03-08',
      ...values,
    });
  const finalize = (draft) => owner.post(`/invoices/${draft.id}/finalize`, { expectedTotal: draft.total });

  return {
    owner,
    client,
    hall,
    otherHall,
    cod,
    large,
    small,
    rate: await addRate(),
    addRate,
    addMember,
    addDraft,
    finalize,
    batch,
    hours,
    addBatch: (values = {}) => owner.add('/batches', batch(values)),
    addHours: (...given) => owner.add('/clock-entries', hours(...given)),
    addInvoice: async (values = {}) => finalize(await addDraft(values)),
    clockIn: (by, member, time, location = hall) =>
      by.post('/clock-in', { id: randomUUID(), memberId: member.id, locationId: location.id, at: at(time) }),
    clockOut: (by, member, time) => by.post('/clock-out', { memberId: member.id, at: at(time) }),
    /** A member with a login. A leader leads the first hall. */
    async invite(role, values = {}) {
      const { id, email } = await addMember({
        role,
        email: newEmail(),
        ...(role === 'leader' && { name: 'Marek Bosman' }),
        ...values,
      });
      if (role === 'leader') {
        hall.leaderIds.push(id);
        await owner.put(`/locations/${hall.id}`, hall);
      }
      return redeem(server, email);
    },
  };
}
