import { randomUUID } from 'node:crypto';
import { CLIENT, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { expect, test } from 'vitest';

const server = await serverForTests();

test('what is in use is archived rather than deleted, and still takes a queued batch', async () => {
  const { owner, client, hall, cod, large, small, addBatch } = await codCompany(server);
  await addBatch();
  for (const [path, record] of Object.entries({
    clients: client,
    locations: hall,
    species: cod,
    sizes: large,
  })) {
    await expect(owner.delete(`/${path}/${record.id}`)).rejects.toThrow('409 in_use');
    expect((await owner.put(`/${path}/${record.id}`, { ...record, archived: true })).archived).toBe(true);
  }
  expect((await addBatch()).revenue).toBe(300);

  await owner.delete(`/sizes/${small.id}`);
  expect((await owner.send('DELETE', `/sizes/${small.id}`)).status).toBe(204);
  await expect(owner.put(`/sizes/${small.id}`, small)).rejects.toThrow('409 deleted');
});

test('an invoice keeps its location and size in use, also when its batch is gone', async () => {
  const { owner, hall, large, rate, addBatch, addInvoice, finalize } = await codCompany(server);
  const batch = await addBatch();
  await finalize(await owner.add('/invoices', { correctsInvoiceId: (await addInvoice()).id }));
  await Promise.all([owner.delete(`/batches/${batch.id}`), owner.delete(`/rates/${rate.id}`)]);
  await expect(owner.delete(`/locations/${hall.id}`)).rejects.toThrow('409 in_use');
  await expect(owner.delete(`/sizes/${large.id}`)).rejects.toThrow('409 in_use');
});

test('a location with work keeps its client, and a size its species', async () => {
  const { owner, hall, otherHall, large, addHours } = await codCompany(server);
  const [{ id: clientId }, { id: speciesId }] = [
    await owner.add('/clients', CLIENT),
    await owner.add('/species', { name: 'Plaice' }),
  ];
  await addHours(owner, '03-02 06:00', '03-02 14:00');
  await expect(owner.put(`/locations/${hall.id}`, { ...hall, clientId })).rejects.toThrow(
    '409 location_in_use',
  );
  expect((await owner.put(`/locations/${otherHall.id}`, { ...otherHall, clientId })).clientId).toBe(clientId);
  await expect(owner.put(`/sizes/${large.id}`, { ...large, speciesId })).rejects.toThrow('409 size_stays');
});

test('duplicates and unknown ids name their field', async () => {
  const [{ owner, hall, large, rate, batch }, other] = [await codCompany(server), await codCompany(server)];
  const cases = [
    ['species', { name: ' COD ' }, 409, 'name'],
    ['sizes', { ...large, label: 'large' }, 409, 'label'],
    ['rates', { ...rate, pricePerKgNet: 2 }, 409, 'validFrom'],
    [
      'members',
      { name: 'Twin', email: owner.email, role: 'leader', hourlyCost: 0, active: true },
      409,
      'email',
    ],
    ['clients', { ...CLIENT, reverseCharge: true, vatNumber: 'NL123456782B01' }, 422, 'reverseCharge'],
    ['locations', { ...hall, clientId: other.client.id }, 422, 'clientId'],
    ['locations', { ...hall, leaderIds: [other.owner.id] }, 422, 'leaderIds'],
    ['sizes', { ...large, speciesId: other.cod.id }, 422, 'speciesId'],
    ['rates', { ...rate, sizeId: other.large.id }, 422, 'sizeId'],
    ['batches', batch({ locationId: other.hall.id }), 422, 'locationId'],
    ['batches', batch({ speciesId: other.cod.id, sizeId: other.large.id }), 422, 'sizeId'],
  ];
  for (const [path, input, status, field] of cases) {
    const answer = await owner.send('PUT', `/${path}/${randomUUID()}`, input);
    expect([path, answer.status, Object.keys(answer.body.error.fields)]).toEqual([path, status, [field]]);
  }
});

test('several species with their sizes are added all or none', async () => {
  const { owner } = await codCompany(server);
  const named = (name) => ({
    id: randomUUID(),
    name,
    sizes: ['1', '2'].map((label) => ({ id: randomUUID(), label })),
  });
  await expect(owner.post('/species', { species: [named('Plaice'), named('Cod')] })).rejects.toThrow('409');
  expect(await owner.post('/species', { species: [named('Plaice')] })).toMatchObject({
    species: [{ name: 'Plaice' }],
    sizes: [
      { label: '1', sortOrder: 1 },
      { label: '2', sortOrder: 2 },
    ],
  });
});

test('a rate reprices the batches that are not invoiced', async () => {
  const { owner, rate, small, addBatch, addRate, addInvoice } = await codCompany(server);
  const batches = [
    await addBatch(),
    await addBatch({ date: '2026-03-09', netKg: 100 }),
    await addBatch({ date: '2026-03-09', sizeId: small.id }),
  ];
  const now = () => Promise.all(batches.map(({ id }) => owner.get(`/batches/${id}`)));
  await addInvoice();
  server.setTime('04-11 12:00');

  expect((await owner.put(`/rates/${rate.id}`, { ...rate, pricePerKgNet: 1.3 })).repriced).toBe(1);
  expect(await now()).toMatchObject([
    { revenue: 300 },
    { revenue: 130, updatedAt: batches[1].updatedAt },
    { revenue: 0, noRate: true },
  ]);
  expect((await addRate({ sizeId: small.id, pricePerKgNet: 2 })).repriced).toBe(1);
  expect((await owner.post('/rates', { deleteIds: [rate.id] })).repriced).toBe(1);
  expect(await now()).toMatchObject([
    { revenue: 300 },
    { revenue: 0, noRate: true },
    { revenue: 500, noRate: false },
  ]);
});
