import {
  Refusal,
  idField,
  type Invoice,
  type InvoiceDocument,
  type InvoiceStatus,
  type InvoiceSummary,
} from '@graat/domain';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { allOf, assigned } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { cursorFormat, pageFrom } from '../records/cursor.ts';
import { readRecord } from '../records/reads.ts';
import type { Writing } from '../records/writes.ts';
import { INVOICE_STATUS, invoiceView, type Frozen, type InvoiceRow } from './view.ts';

const LOG_PAGE = 50;
const logCursor = cursorFormat('after', z.tuple([z.int(), idField]));
/** Drafts rank above every number. */
const RANK = sql`coalesce(year * 10000000::bigint + sequence, 99990000000)`;

export async function readInvoice(reading: Reading, id: string): Promise<Invoice> {
  const summary = await readRecord(reading, invoiceView, id);
  const details = await reading.db.one<Omit<Invoice, keyof InvoiceSummary>>(sql`
    select coalesce(
             (select to_json(batch_ids) from invoices where id = ${id}),
             to_json(array(select id from batches where draft_id = ${id}))
           ) as "batchIds",
           (select count(*) from batches where invoice_id = ${id} and draft_id is null) as "creditableBatches",
           (
             select coalesce(json_agg(json_build_object('id', id, 'number', document ->> 'number') order by issued_at), '[]')
             from invoices where corrects_invoice_id = ${id}
           ) as corrections`);
  return { ...summary, ...details };
}

export async function readDocument({ db, caller }: Reading, id: string): Promise<InvoiceDocument> {
  const row = await db.first<{ document: Frozen | null; work: InvoiceDocument['work'] }>(sql`
    select document, work from invoices where id = ${id} and company_id = ${caller.companyId}`);
  if (!row) throw new Refusal('not_found');
  if (!row.document) throw new Refusal('invoice_draft');
  return { ...row.document, work: row.work };
}

export async function readInvoiceLog(
  reading: Reading,
  { status, clientId, after }: { status?: InvoiceStatus; clientId?: string; after?: string },
): Promise<{ items: InvoiceSummary[]; next: string | null }> {
  const { db, caller } = reading;
  const [rank, id] = after ? logCursor.read(after) : [];
  const matches = allOf(
    status && sql`${INVOICE_STATUS} = ${status}`,
    clientId && sql`client_id = ${clientId}`,
    after && sql`(${RANK}, id) < (${rank}, ${id})`,
  );
  const rows = await db.all<InvoiceRow & { rank: number }>(sql`
    select ${RANK} as rank, ${invoiceView.columns(caller)} from invoices
    where company_id = ${caller.companyId} and ${matches} order by rank desc, id desc limit ${LOG_PAGE + 1}`);
  const { items, next } = pageFrom(rows, LOG_PAGE, (last) => logCursor.write([last.rank, last.id]));
  return { items: items.map((row) => invoiceView.finish(row, reading)), next };
}

export async function updateInvoice({ db, rev }: Writing, id: string, fields: object): Promise<void> {
  await db.all(sql`update invoices set ${assigned({ ...fields, rev })} where id = ${id}`);
}
