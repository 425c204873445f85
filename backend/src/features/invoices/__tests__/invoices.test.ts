import { COMPANY, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { describe, expect, test } from 'vitest';

const server = await serverForTests();

describe('a draft', () => {
  test('rounds each line once, and has a line for each price', async () => {
    const { small, addRate, addBatch, addDraft } = await codCompany(server);
    await addRate({ sizeId: small.id, pricePerKgNet: 1.15 });
    await addRate({ pricePerKgNet: 1.3, validFrom: '2026-04-01' });
    for (const date of ['2026-03-02', '2026-03-03', '2026-03-04']) {
      expect((await addBatch({ date, sizeId: small.id, netKg: 10.5 })).revenue).toBe(12.08);
    }
    for (const date of ['2026-03-31', '2026-04-01']) await addBatch({ date, netKg: 100 });
    expect(await addDraft()).toMatchObject({
      status: 'draft',
      number: null,
      lines: [{ netKg: 31.5, amount: 36.23 }],
      vatAmount: 7.61,
      total: 43.84,
    });
    expect(await addDraft({ periodFrom: '2026-03-30', periodTo: '2026-04-05' })).toMatchObject({
      lines: [{ amount: 120 }, { amount: 130 }],
      subtotal: 250,
    });
  });

  test('covers at most a month', async () => {
    const { addDraft } = await codCompany(server);
    expect((await addDraft({ periodTo: '2026-04-01' })).status).toBe('draft');
    expect((await addDraft({ periodFrom: '2026-01-31', periodTo: '2026-02-28' })).status).toBe('draft');
    await expect(addDraft({ periodTo: '2026-04-02' })).rejects.toThrow(/422.*one month/);
  });

  test('reserves its batches, follows them, and frees them when deleted', async () => {
    const { owner, addBatch, addDraft, batch, finalize } = await codCompany(server);
    const [edited, moved, deleted] = [await addBatch(), await addBatch(), await addBatch()];
    const draft = await addDraft();
    const path = `/invoices/${draft.id}`;
    const { cursor } = await owner.get('/invoices');
    await expect(addDraft({ batchIds: [edited.id] })).rejects.toThrow('409 batch_taken');

    server.setTime('04-10 13:00');
    await owner.put(`/batches/${edited.id}`, batch({ netKg: 100 }));
    await owner.put(`/batches/${moved.id}`, batch({ date: '2026-03-09' }));
    await owner.delete(`/batches/${deleted.id}`);
    expect((await owner.get(`/invoices?updatedSince=${cursor}`)).items).toMatchObject([{ subtotal: 120 }]);
    expect((await owner.put(path, { ...draft, batchIds: null })).batchIds).toEqual([edited.id]);
    await expect(finalize(draft)).rejects.toThrow('409 total_changed');
    await expect(addDraft({ batchIds: [moved.id] })).rejects.toThrow('422 batch_outside');

    await owner.delete(path);
    expect((await addDraft()).batchIds).toEqual([edited.id]);
  });

  test('holds at most 20,000 batches', async () => {
    const { addBatch, addDraft } = await codCompany(server);
    const columns =
      'company_id, rev, date, location_id, client_id, species_id, size_id, created_by, recorded_at, updated_at, net_kg, rate_applied, note';
    const copies = `insert into batches (id, ${columns}) select gen_random_uuid(), ${columns} from batches, generate_series(1, 20000) where id = $1`;
    await server.services.db.pool.query(copies, [(await addBatch()).id]);
    await expect(addDraft()).rejects.toThrow(/422.*20,000/);
  });
});

describe('finalizing', () => {
  test('uses no number for an empty draft, or one without a rate', async () => {
    const { owner, small, addBatch, addDraft, addRate, addInvoice, finalize } = await codCompany(server);
    await expect(addInvoice()).rejects.toThrow('409 invoice_empty');
    await addBatch({ sizeId: small.id });
    const draft = await addDraft();
    await expect(finalize(draft)).rejects.toThrow('409 invoice_no_rate');
    await addRate({ sizeId: small.id });
    expect((await finalize(await owner.get(`/invoices/${draft.id}`))).number).toBe('ZS-2026-0001');
  });

  test('restarts the numbers in the new Dutch year', async () => {
    server.setTime('12-31 16:00');
    const { owner, addBatch, addInvoice } = await codCompany(server);
    await owner.put('/company', { ...COMPANY, nextInvoiceNo: 87 });
    await addBatch();
    expect((await addInvoice()).number).toBe('ZS-2026-0087');
    await expect(owner.put('/company', { ...COMPANY, nextInvoiceNo: 5 })).rejects.toThrow(
      '409 numbering_started',
    );
    await owner.put('/company', await owner.get('/company'));
    server.setTime('2027-01-01 00:30');
    await addBatch();
    expect(await addInvoice()).toMatchObject({
      number: 'ZS-2027-0001',
      dueAt: '2027-01-31',
      status: 'final',
    });
  });

  test('locks the batches and freezes all that is printed', async () => {
    const { owner, client, cod, hall, rate, batch, addBatch, addInvoice } = await codCompany(server);
    const path = `/batches/${(await addBatch()).id}`;
    const invoice = await addInvoice();
    const printed = () =>
      Promise.all(['', '/document', '/ubl'].map((part) => owner.get(`/invoices/${invoice.id}${part}`)));
    const before = await printed();

    server.setTime('04-10 13:00');
    expect((await owner.put(path, batch())).invoiceId).toBe(invoice.id);
    await expect(owner.put(path, batch({ netKg: 1 }))).rejects.toThrow('409 invoiced');
    await expect(owner.delete(path)).rejects.toThrow('409 invoiced');
    await expect(owner.put(`/invoices/${invoice.id}`, invoice)).rejects.toThrow('409 invoice_final');
    await expect(owner.delete(`/invoices/${invoice.id}`)).rejects.toThrow('409 invoice_final');
    await owner.put('/company', { ...COMPANY, name: 'Other', defaultVatPct: 9 });
    for (const [kind, record] of Object.entries({
      clients: client,
      species: cod,
      locations: hall,
      rates: rate,
    })) {
      await owner.put(`/${kind}/${record.id}`, { ...record, name: 'Other', pricePerKgNet: 9 });
    }
    expect(await printed()).toEqual(before);
  });

  test('leaves no late batch unnoticed', async () => {
    const { owner, client, addBatch, addInvoice } = await codCompany(server);
    await addBatch();
    await addInvoice();
    await addBatch({ date: '2026-03-04', netKg: 100 });
    const late = { clientId: client.id, batches: 1, revenue: 120, oldestDate: '2026-03-04' };
    expect((await owner.get('/unbilled')).items).toMatchObject([late]);
    expect(
      (await owner.get(`/draft-choices?clientId=${client.id}&periodFrom=2026-03-09&periodTo=2026-03-15`))
        .earlier,
    ).toMatchObject(late);
  });
});

describe('a correction', () => {
  test('credits 520 kg, so that 250 can be invoiced', async () => {
    const { owner, batch, addBatch, addDraft, addInvoice } = await codCompany(server);
    const { id } = await addBatch({ netKg: 520 });
    const wrong = await addInvoice();
    const credit = await addInvoice({ correctsInvoiceId: wrong.id });
    expect([wrong.total, credit]).toMatchObject([
      755.04,
      { total: -755.04, number: 'ZS-2026-0002', lines: [{ netKg: -520 }] },
    ]);

    server.setTime('04-10 13:00');
    await owner.put(`/batches/${id}`, batch());
    expect((await addInvoice()).total).toBe(363);
    expect((await owner.get('/dashboard?from=2026-03-01&to=2026-03-31')).totals.revenue).toBe(300);
    await expect(addDraft({ correctsInvoiceId: wrong.id, batchIds: [id] })).rejects.toThrow(
      '409 already_credited',
    );
    await expect(addDraft({ correctsInvoiceId: wrong.id })).rejects.toThrow('409 already_credited');
    await expect(addDraft({ correctsInvoiceId: credit.id })).rejects.toThrow('409 correction_of_correction');
  });

  test('keeps the original price and VAT, reserves its batches, and reprices them when final', async () => {
    const { owner, client, rate, addBatch, addDraft, addInvoice, finalize } = await codCompany(server);
    await owner.put(`/rates/${rate.id}`, { ...rate, pricePerKgNet: 1.15 });
    const [first] = [
      await addBatch({ netKg: 10.5 }),
      await addBatch({ netKg: 10.5 }),
      await addBatch({ netKg: 10.5 }),
    ];
    const invoice = await addInvoice();
    await owner.put(`/rates/${rate.id}`, { ...rate, pricePerKgNet: 2 });
    await owner.put(`/clients/${client.id}`, { ...client, vatPct: 9 });

    const one = await addDraft({ correctsInvoiceId: invoice.id, batchIds: [first.id] });
    const rest = await addInvoice({ correctsInvoiceId: invoice.id });
    const last = await finalize(await owner.get(`/invoices/${one.id}`));
    expect([invoice.total, rest.total, last.total]).toEqual([43.84, -29.22, -14.62]);
    expect(await owner.get(`/batches/${first.id}`)).toMatchObject({ invoiceId: null, revenue: 21 });
    expect((await owner.get('/invoice-log?status=final')).items.map(({ id }) => id)).toEqual([
      last.id,
      rest.id,
      invoice.id,
    ]);
  });
});
