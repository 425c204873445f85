import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal, instantOf, type Invoice } from '@graat/domain';
import type { MemberVisit } from '../../platform/context.ts';
import type { Mail } from '../../platform/mailer.ts';
import { readAccount } from '../accounts/queries.ts';
import { readCompany } from '../company/queries.ts';
import { readClient } from '../invoices/drafts.ts';
import { readDocument, readInvoice, updateInvoice } from '../invoices/queries.ts';
import { write } from '../records/writes.ts';
import { invoiceMail } from './invoice-mail.ts';
import { pdfOf } from './pdf.ts';
import { claimExport, isBeingExported } from './queries.ts';

async function composeMail(visit: MemberVisit, id: string, to: string): Promise<Mail> {
  const document = await readDocument(visit, id);
  const owner = await readAccount(visit.db, visit.account.id);
  return { ...invoiceMail(document, await pdfOf(visit, id, document)), to, replyTo: owner.email };
}

function mailRefusal({ log }: MemberVisit, err: unknown): Refusal {
  log.warn({ err }, 'an invoice could not be mailed');
  const gotAnswer = err instanceof Error && 'responseCode' in err;
  return new Refusal(gotAnswer ? 'mail_rejected' : 'mail_unreachable');
}

function note(visit: MemberVisit, id: string, facts: object): Promise<Invoice> {
  return write(visit, async (writing) => {
    await updateInvoice(writing, id, facts);
    return readInvoice(writing, id);
  });
}

export async function emailInvoice(visit: MemberVisit, id: string): Promise<Invoice> {
  const client = await readClient(visit, (await readInvoice(visit, id)).clientId);
  const mail = await composeMail(visit, id, client.billingEmail);
  await visit.mailer.send(mail).catch((error: unknown) => Promise.reject(mailRefusal(visit, error)));
  return note(visit, id, { sentAt: instantOf(visit.clock()) });
}

export async function exportInvoice(visit: MemberVisit, id: string): Promise<Invoice> {
  const { db, language, accounting } = visit;
  const invoice = await readInvoice(visit, id);
  if (invoice.status === 'draft') throw new Refusal('invoice_draft');
  if (invoice.status === 'exported') return invoice;
  const failure = (refusal: Refusal): object => ({ exportError: refusal.bodyIn(language).error.message });

  const { accountingEmail } = await readCompany(visit);
  if (!accountingEmail) return note(visit, id, failure(new Refusal('accounting_unlinked')));
  const mail = await composeMail(visit, id, accountingEmail).catch((error: unknown) =>
    error instanceof Refusal ? error : Promise.reject(error),
  );
  if (mail instanceof Refusal) return note(visit, id, failure(mail));

  if (!(await claimExport(db, id))) {
    while (await isBeingExported(db, id)) await sleep(100);
    return readInvoice(visit, id);
  }
  const outcome = await accounting.handOver(mail).then(
    (externalId) => ({ externalId, exportedAt: instantOf(visit.clock()), exportError: null }),
    (error: unknown) => failure(mailRefusal(visit, error)),
  );
  return note(visit, id, { ...outcome, exportingUntil: null });
}
