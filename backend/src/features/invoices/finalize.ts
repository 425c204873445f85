import {
  Refusal,
  addDays,
  dateIn,
  instantOf,
  invoiceNumber,
  type Invoice,
  type InvoiceDocument,
  type InvoiceSummary,
} from '@graat/domain';
import { pick, sortBy, uniqBy } from 'es-toolkit';
import type { MemberVisit, Reading } from '../../platform/context.ts';
import { readCompany, yearIn } from '../company/queries.ts';
import { readRecord } from '../records/reads.ts';
import { write, type Writing } from '../records/writes.ts';
import { freeHeld, heldBy, lockHeld, readWork } from './batch-queries.ts';
import { readClient } from './drafts.ts';
import { readDocument, readInvoice, updateInvoice } from './queries.ts';
import { AMOUNTS, invoiceView, type Frozen } from './view.ts';

const PARTY = ['name', 'address', 'postcode', 'city', 'country', 'vatNumber', 'cocNumber'] as const;

async function appendixOf(reading: Reading, draft: InvoiceSummary): Promise<InvoiceDocument['work']> {
  const rows = await readWork(reading, draft.id);
  const sign = draft.correctsInvoiceId ? -1 : 1;
  const inLineOrder = uniqBy(draft.lines, (line) => line.sizeId).flatMap((line) =>
    rows
      .filter((row) => row.sizeId === line.sizeId)
      .map(({ sizeId, netKg, ...row }) => ({
        ...row,
        ...pick(line, ['speciesName', 'sizeLabel']),
        netKg: sign * netKg,
      })),
  );
  return sortBy(inLineOrder, ['date', 'locationName']);
}

async function freeze(writing: Writing, draft: InvoiceSummary): Promise<void> {
  const { now, caller } = writing;
  const [company, client] = await Promise.all([readCompany(writing), readClient(writing, draft.clientId)]);
  const original = draft.correctsInvoiceId ? await readDocument(writing, draft.correctsInvoiceId) : null;
  const issueDate = dateIn(now, caller.timeZone);
  const year = yearIn(now, caller.timeZone);
  const document: Frozen = {
    ...pick(draft, ['periodFrom', 'periodTo', ...AMOUNTS]),
    number: invoiceNumber(company.invoicePrefix, year, company.nextInvoiceNo),
    language: client.language,
    issueDate,
    dueDate: addDays(issueDate, client.paymentDays),
    reference: client.reference,
    corrects: original && pick(original, ['number', 'issueDate']),
    supplier: pick(company, [...PARTY, 'iban']),
    // A credit goes to the party that was charged, under the VAT number that was used.
    customer: original?.customer ?? pick(client, PARTY),
  };
  await updateInvoice(writing, draft.id, {
    year,
    sequence: company.nextInvoiceNo,
    issuedAt: instantOf(now),
    batchIds: heldBy(draft.id),
    document: JSON.stringify(document),
    work: JSON.stringify(await appendixOf(writing, draft)),
  });
}

export function finalize(visit: MemberVisit, id: string, expectedTotal: number): Promise<Invoice> {
  return write(visit, async (writing) => {
    const draft = await readRecord(writing, invoiceView, id);
    if (draft.status === 'draft') {
      if (draft.lines.length === 0) throw new Refusal('invoice_empty');
      if (draft.lines.some(({ pricePerKg }) => pricePerKg === 0)) throw new Refusal('invoice_no_rate');
      if (draft.total !== expectedTotal) throw new Refusal('total_changed');
      await freeze(writing, draft);
      await (draft.correctsInvoiceId ? freeHeld : lockHeld)(writing, id);
    }
    return readInvoice(writing, id);
  });
}
