import { randomUUID } from 'node:crypto';
import { CLIENT, COMPANY, PASSWORD, at, codCompany, newEmail } from '@graat/dev/test/index.ts';
import { ENDPOINTS } from '@graat/domain';

/** A company with every role, and for each endpoint a maker of a good request about its first hall. */
export async function companyWithRequests(server) {
  const company = await codCompany(server);
  const { owner, client, hall, otherHall, cod, large, rate, addBatch, addMember, addDraft, addInvoice } =
    company;
  const [employee, leader, leaderElsewhere] = [
    await company.invite('employee'),
    await company.invite('leader'),
    await company.invite('leader'),
  ];
  await owner.put(`/locations/${hall.id}`, { ...hall, leaderIds: [leader.id] });
  await owner.put(`/locations/${otherHall.id}`, {
    ...otherHall,
    clientId: (await owner.add('/clients', CLIENT)).id,
    leaderIds: [leaderElsewhere.id],
  });

  const march = { from: '2026-03-01', to: '2026-03-31' };
  const week = { clientId: client.id, periodFrom: '2026-03-02', periodTo: '2026-03-08' };
  const addSize = () => owner.add('/sizes', { ...large, label: randomUUID() });
  const newRate = async () => ({ ...rate, id: randomUUID(), sizeId: (await addSize()).id });
  const addEntry = async () =>
    company.addHours(await addMember(), '03-02 06:00', '03-02 14:00', { updatedAt: at('04-01 12:00') });
  const draft = () => addBatch().then(() => addDraft());
  const invoice = await addBatch().then(() => addInvoice());
  const entry = await addEntry();

  const id = (record) => ({ id: record.id });
  const edit = (record, values = {}) => ({ id: record.id, body: { ...record, ...values } });
  const makers = {
    register: () => ({ body: { name: 'New', email: newEmail() } }),
    resetPassword: () => ({ body: { email: newEmail() } }),
    confirmCode: () => ({ body: { email: newEmail(), code: '12345678', password: PASSWORD } }),
    login: () => ({ body: { email: owner.email, password: PASSWORD } }),
    changePassword: () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } }),
    putMe: () => ({ body: { name: 'Renamed' } }),
    createCompany: () => ({ body: COMPANY }),
    putCompany: async () => ({ body: await owner.get('/company') }),
    getMember: () => id(leader),
    putMember: async () => edit(await addMember(), { hourlyCostFrom: '2026-04-01' }),
    inviteMember: () => addMember({ email: newEmail() }).then(id),
    getClient: () => id(client),
    putClient: () => owner.add('/clients', CLIENT).then(edit),
    deleteClient: () => owner.add('/clients', CLIENT).then(id),
    getLocation: () => id(hall),
    putLocation: () => owner.add('/locations', { ...hall, leaderIds: [] }).then(edit),
    deleteLocation: () => owner.add('/locations', { ...hall, leaderIds: [] }).then(id),
    getSpecies: () => id(cod),
    putSpecies: () => edit(cod),
    deleteSpecies: () => owner.add('/species', { name: randomUUID() }).then(id),
    addSpeciesWithSizes: () => ({
      body: { species: [{ ...cod, sizes: [{ id: randomUUID(), label: randomUUID() }] }] },
    }),
    getSize: () => id(large),
    putSize: () => addSize().then(edit),
    deleteSize: () => addSize().then(id),
    getRate: () => id(rate),
    putRate: async () => edit(await company.addRate(await newRate())),
    deleteRate: async () => id(await company.addRate(await newRate())),
    changeRates: async () => ({
      body: { put: [await newRate()], deleteIds: [(await company.addRate(await newRate())).id] },
    }),
    listBatches: () => ({ query: { ...march, locationId: hall.id, clientId: client.id } }),
    getBatch: () => addBatch().then(id),
    putBatch: async () =>
      edit(await addBatch({ updatedAt: at('04-01 12:00') }), company.batch({ netKg: 10 })),
    deleteBatch: () => addBatch().then(id),
    getBatchLog: () => ({ query: march }),
    clockIn: async () => ({
      body: {
        id: randomUUID(),
        memberId: (await addMember()).id,
        locationId: hall.id,
        at: at('04-10 06:00'),
      },
    }),
    clockOut: async () => ({ body: { memberId: (await addEntry()).memberId, at: at('03-02 15:00') } }),
    getClockEntry: () => id(entry),
    putClockEntry: async () =>
      edit(await addEntry(), { end: at('03-02 15:00'), updatedAt: at('04-02 12:00') }),
    deleteClockEntry: async () => ({ ...id(await addEntry()), query: { reason: 'Mistake' } }),
    getClockAudit: () => id(entry),
    listClockRemovals: () => ({ query: march }),
    getDashboard: () => ({ query: { ...march, clientId: client.id } }),
    getInvoice: () => id(invoice),
    putInvoice: () => draft().then(edit),
    deleteInvoice: () => draft().then(id),
    finalizeInvoice: () => draft().then((made) => ({ ...id(made), body: { expectedTotal: made.total } })),
    getDraftChoices: () => ({ query: week }),
    ...Object.fromEntries(
      ['emailInvoice', 'exportInvoice', 'getInvoicePdf', 'getInvoiceUbl', 'getInvoiceDocument'].map(
        (name) => [name, () => id(invoice)],
      ),
    ),
  };
  return {
    ...company,
    employee,
    leader,
    leaderElsewhere,
    requestFor: async (name) => (await makers[name]?.()) ?? {},
  };
}

export function call(caller, name, { id, query, body }) {
  const { method, path } = ENDPOINTS[name];
  return caller.send(
    method.toUpperCase(),
    `${path.replace('{id}', encodeURIComponent(id))}?${new URLSearchParams(query)}`,
    body,
  );
}

/** A digest of everything stored, apart from the counters that a refused request may move. */
export async function storedState(server) {
  const { pool } = server.services.db;
  const { rows } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits' order by 1`,
  );
  const digests = rows.map(({ tablename }) => `(select sum(hashtext(t::text)) from ${tablename} t)`);
  return (await pool.query(`select concat_ws(' ', ${digests}) as state`)).rows[0].state;
}
