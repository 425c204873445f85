import { UNREACHABLE_INBOX } from '@graat/dev/stand-ins/accounting.ts';
import { COMPANY } from '@graat/dev/test/actors.ts';
import { pdfPages } from '@graat/dev/test/pdf.ts';
import { expect, test } from '../support/fixtures.ts';

test('acceptance 8: three batches of week 12 become a numbered invoice, and are locked', async ({
  company,
  newPhone,
  server,
}) => {
  await company.addRate({ sizeId: company.small.id, pricePerKgNet: 1.5 });
  for (const values of [
    { date: '2026-03-16' },
    { date: '2026-03-17', netKg: 150 },
    { date: '2026-03-22', sizeId: company.small.id, netKg: 80 },
  ]) {
    await company.addBatch(values);
  }
  const phone = await newPhone(company.owner);
  await phone.tab('Invoices');
  await phone.open('Noorderkade Vis');
  await phone.sees('Week 12', '400 kg × €1.20', '80 kg × €1.50', 'VAT 21%', '€126.00', '€726.00');
  await phone.tap('Finalize');
  await phone.confirm('Finalize');
  await phone.sees('ZS-2026-0001');
  await phone.tap('E-mail');
  await phone.confirm('Send');
  await phone.sees('Sent');
  const [front] = await pdfPages(
    (await server.mail.take(company.client.billingEmail)).attachments[0].content,
  );
  for (const text of [
    'ZS-2026-0001',
    'Cod · Large 400 € 1,20 € 480,00',
    'Cod · Small 80 € 1,50 € 120,00',
    'Btw 21% € 126,00',
  ]) {
    expect(front).toContain(text);
  }

  await phone.back();
  await phone.tab('Today');
  await phone.open('All batches');
  await phone.tap('Previous');
  await expect(phone.text('Invoiced')).toHaveCount(3);
  await phone.open('Invoiced');
  await phone.sees('This batch has been invoiced');
  await phone.lacks('Save');
});

test('acceptance 9: a failed export shows its cause and Retry, and changes no data', async ({
  company,
  newPhone,
  server,
}) => {
  const { owner } = company;
  const invoice = await company.addBatch().then(() => company.addInvoice());
  const phone = await newPhone(owner);
  await phone.tab('Invoices');
  await phone.open('ZS-2026-0001');
  await phone.tap('Send to accounting');
  await phone.open('No accounting package is linked yet');
  await phone.fill({ 'Inbox address of your accounting package': UNREACHABLE_INBOX });
  await phone.tap('Save');
  await phone.tap('Retry');
  await phone.sees('Export failed', 'The mail server cannot be reached. Try again later.');
  expect(await owner.get(`/invoices/${invoice.id}`)).toEqual({
    ...invoice,
    status: 'export_failed',
    exportError: expect.any(String),
  });

  await owner.put('/company', { ...COMPANY, accountingEmail: 'books@example.com' });
  await phone.tap('Retry');
  await phone.sees('Exported');
  expect((await server.mail.take('books@example.com')).attachments).toHaveLength(2);
});

test('a draft leaves out a batch, is reopened and deleted; a correction credits one batch', async ({
  company,
  newPhone,
}) => {
  await Promise.all([company.addBatch(), company.addBatch({ netKg: 100 })]);
  const phone = await newPhone(company.owner);
  await phone.tab('Invoices');
  await phone.open('2 batches');
  await phone.tab('Batches (2/2)');
  await phone.tick('100 kg');
  await phone.tap('Save draft');
  await phone.sees('€120.00', '€363.00');
  await phone.open('Draft');
  await phone.sees('Batches (1/2)');
  await phone.tap('Delete');
  await phone.confirm('Delete');

  await phone.open('2 batches');
  await phone.tap('Finalize');
  await phone.confirm('Finalize');
  await phone.open('Make a correction invoice');
  await phone.tick('250 kg');
  await phone.tap('Finalize');
  await phone.confirm('Finalize');
  await phone.sees('ZS-2026-0002', '-100 kg × €1.20', '-€145.20');
});
