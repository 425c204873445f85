import { COMPANY, codCompany, serverForTests } from '@graat/dev/test/index.ts';
import { pdfPages } from '@graat/dev/test/pdf.ts';
import { range } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';

const server = await serverForTests();
const INBOX = 'boekhouding@example.com';

async function invoiced(clientValues = {}) {
  const company = await codCompany(server);
  await company.owner.put('/company', { ...COMPANY, accountingEmail: INBOX });
  await company.owner.put(`/clients/${company.client.id}`, { ...company.client, ...clientValues });
  await company.addBatch();
  const invoice = await company.addInvoice();
  return { ...company, invoice, path: `/invoices/${invoice.id}` };
}

test('the client gets a PDF with all that a Dutch invoice must carry, and the UBL file', async () => {
  const { owner, client, path } = await invoiced();
  expect((await owner.post(`${path}/email`)).status).toBe('sent');
  const mail = await server.mail.take(client.billingEmail);
  expect([mail.from.value[0].name, mail.replyTo.text, mail.subject]).toEqual([
    COMPANY.name,
    owner.email,
    'Factuur ZS-2026-0001 van Zeezicht Fileerwerk',
  ]);
  expect(mail.attachments).toMatchObject([
    { filename: 'ZS-2026-0001.pdf', content: await owner.get(`${path}/pdf`) },
    { filename: 'ZS-2026-0001.xml', content: await owner.get(`${path}/ubl`) },
  ]);
  const [front, appendix] = await pdfPages(mail.attachments[0].content);
  const required = [
    'Zeezicht Fileerwerk Noorderkade 12 8321 MA Urk Nederland',
    'Noorderkade Vis',
    'KvK-nr. 12345678',
    'NL000099998B57',
    'ZS-2026-0001',
    '10 april 2026',
    '10 mei 2026',
    '2 – 8 mrt 2026',
    'Fileren: Cod · Large 250 € 1,20 € 300,00',
    'Btw 21% € 63,00',
    'Totaal € 363,00',
    'NL91 ABNA 0417 1643 00',
  ];
  for (const text of required) expect(front).toContain(text);
  expect(appendix).toContain('2 mrt 2026 Hall 2 Cod Large 250');
});

test('names in any alphabet, with markup, stay text; and reverse charge is stated', async () => {
  const name = 'Łódź Ψάρι Риба <b>R&D;</b> &amp;';
  const { owner, path, invoice } = await invoiced({
    name,
    country: 'BE',
    vatNumber: 'BE0000000196',
    reverseCharge: true,
    language: 'en',
  });
  expect(invoice).toMatchObject({ vatPct: 0, total: 300 });
  const [front] = await pdfPages(await owner.get(`${path}/pdf`));
  for (const text of [name, 'btw verlegd', 'BE0000000196', 'Belgium', 'Total €300.00']) {
    expect(front).toContain(text);
  }
  const { Invoice } = new XMLParser({ removeNSPrefix: true, parseTagValue: false }).parse(
    await owner.get(`${path}/ubl`),
    true,
  );
  expect(Invoice).toMatchObject({
    AccountingCustomerParty: { Party: { EndpointID: '0000000196', PartyName: { Name: name } } },
    TaxTotal: { TaxSubtotal: { TaxCategory: { ID: 'AE', Percent: '0' } } },
  });
});

async function pagesWithLines(count) {
  const { owner, cod, addRate, addBatch, addInvoice } = await codCompany(server);
  for (const sortOrder of range(count)) {
    const { id: sizeId } = await owner.add('/sizes', {
      speciesId: cod.id,
      label: `Klasse ${sortOrder}`,
      sortOrder,
    });
    await Promise.all([addRate({ sizeId }), addBatch({ sizeId })]);
  }
  const pages = await pdfPages(await owner.get(`/invoices/${(await addInvoice()).id}/pdf`));
  return pages.filter((page) => page.includes('Fileren:'));
}

test('a long table repeats its heading and cuts no row', async () => {
  const withLines = await pagesWithLines(70);
  expect(withLines.length).toBeGreaterThan(1);
  for (const page of withLines) expect(page).toContain('Omschrijving Netto kg');
  expect(withLines.join('|').match(/Fileren: Cod · Klasse \d+ 250 € 1,20 € 300,00/g)).toHaveLength(70);
});

test('totals that do not fit under the lines take the last line along to the next page', async () => {
  expect(await pagesWithLines(16)).toEqual([
    expect.not.stringContaining('Subtotaal'),
    expect.stringMatching(/Omschrijving Netto kg.*Klasse 15 .*Subtotaal excl\. btw € 4\.800,00/),
  ]);
});

test('a failed e-mail changes nothing', async () => {
  const { owner, path, invoice } = await invoiced();
  server.mail.behaviour = 'refuse';
  await expect(owner.post(`${path}/email`)).rejects.toThrow('502 mail_rejected');
  expect(await owner.get(path)).toEqual(invoice);
});

test('two exports at once send one mail, and a later one none', async () => {
  const { owner, path } = await invoiced();
  const answers = [
    ...(await Promise.all([owner.post(`${path}/export`), owner.post(`${path}/export`)])),
    await owner.post(`${path}/export`),
  ];
  expect(server.mail.mails).toMatchObject([{ recipient: INBOX, attachments: [{}, {}] }]);
  for (const answer of answers) {
    expect(answer).toMatchObject({
      status: 'exported',
      externalId: server.mail.mails[0].messageId,
      sentAt: null,
    });
  }
  expect(await owner.post(`${path}/email`)).toMatchObject({ status: 'exported', sentAt: expect.any(String) });
});

test('an export without an address says where to set it', async () => {
  const { owner, path } = await invoiced();
  await owner.put('/company', COMPANY);
  expect(await owner.post(`${path}/export`)).toMatchObject({
    status: 'export_failed',
    exportError: expect.stringContaining('Settings'),
  });
});

test('a mail server that hangs fails the export, holds up no batch, and Retry works', async () => {
  const { owner, path, invoice, addBatch } = await invoiced();
  await owner.get(`${path}/pdf`);
  server.mail.behaviour = 'hang';
  const exports = Promise.all(range(12).map(() => owner.post(`${path}/export`)));
  await expect
    .poll(
      async () =>
        (await server.services.db.pool.query('select from invoices where exporting_until > now()')).rowCount,
      { timeout: 5000 },
    )
    .toBe(1);
  expect(await Promise.race([exports, addBatch()])).toMatchObject({ revenue: 300 });
  for (const answer of await exports) {
    expect(answer).toEqual({
      ...invoice,
      status: 'export_failed',
      exportError: 'The mail server cannot be reached. Try again later.',
    });
  }
  server.mail.behaviour = 'accept';
  expect(await owner.post(`${path}/export`)).toMatchObject({ status: 'exported', exportError: null });
});
