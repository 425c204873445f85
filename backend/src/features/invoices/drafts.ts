import {
  Refusal,
  vatPctFor,
  type Client,
  type DraftChoices,
  type DraftInput,
  type DraftSubject,
  type Invoice,
  type InvoiceSummary,
} from '@graat/domain';
import type { MemberVisit, Reading } from '../../platform/context.ts';
import { readCompany } from '../company/queries.ts';
import { readRecord } from '../records/reads.ts';
import { findLiving, storeRecord, write } from '../records/writes.ts';
import { clientView } from '../setup/queries.ts';
import {
  countOfSubject,
  readChoices,
  readStanding,
  readUnbilled,
  reserve,
  type Subject,
} from './batch-queries.ts';
import { readInvoice } from './queries.ts';
import { invoiceView } from './view.ts';

export function refuseFinal({ status }: InvoiceSummary): void {
  if (status !== 'draft') throw new Refusal('invoice_final');
}

/** Only owners invoice, and they see every field. */
export async function readClient(reading: Reading, id: string): Promise<Required<Client>> {
  return (await readRecord(reading, clientView, id, 'clientId')) as Required<Client>;
}

type Terms = Pick<DraftChoices, 'vatPct' | 'reverseCharge'>;

async function resolve(reading: Reading, given: DraftSubject): Promise<{ subject: Subject; terms: Terms }> {
  if (given.correctsInvoiceId) {
    const original = await readRecord(reading, invoiceView, given.correctsInvoiceId, 'correctsInvoiceId');
    if (original.status === 'draft') throw new Refusal('invoice_draft');
    if (original.correctsInvoiceId) throw new Refusal('correction_of_correction');
    const { id, clientId, periodFrom, periodTo, vatPct, reverseCharge } = original;
    return {
      subject: { clientId, periodFrom, periodTo, correctsInvoiceId: id },
      terms: { vatPct, reverseCharge },
    };
  }
  // The schema requires all three of a draft that is no correction.
  const { clientId, periodFrom, periodTo } = given as Subject;
  const [client, company] = await Promise.all([readClient(reading, clientId), readCompany(reading)]);
  return {
    subject: { clientId, periodFrom, periodTo, correctsInvoiceId: null },
    terms: { vatPct: vatPctFor(client, company.defaultVatPct), reverseCharge: client.reverseCharge },
  };
}

export async function readDraftChoices(
  reading: Reading,
  query: DraftSubject & { draftId?: string },
): Promise<DraftChoices> {
  const { subject, terms } = await resolve(reading, query);
  const batches = await readChoices(reading, subject, query.draftId);
  return subject.correctsInvoiceId
    ? { ...terms, batches, standing: await readStanding(reading, subject.correctsInvoiceId), earlier: null }
    : { ...terms, batches, standing: null, earlier: (await readUnbilled(reading, subject))[0] ?? null };
}

export function saveDraft(visit: MemberVisit, id: string, input: DraftInput): Promise<Invoice> {
  return write(visit, async (writing) => {
    const stored = await findLiving(writing, invoiceView, id);
    if (stored) refuseFinal(stored);
    const { subject } = await resolve(writing, input);
    const wanted = input.batchIds && [...new Set(input.batchIds)];
    const batches = await readChoices(writing, subject, id, wanted);

    const taken = subject.correctsInvoiceId ? 'already_credited' : 'batch_taken';
    if (wanted && batches.length < wanted.length) {
      const allBelong = (await countOfSubject(writing, subject, wanted)) === wanted.length;
      throw new Refusal(allBelong ? taken : 'batch_outside', { field: 'batchIds' });
    }
    if (!wanted && subject.correctsInvoiceId && batches.length === 0) throw new Refusal(taken);

    await storeRecord(writing, invoiceView.table, id, subject);
    await reserve(
      writing,
      id,
      batches.map((batch) => batch.id),
    );
    return readInvoice(writing, id);
  });
}
