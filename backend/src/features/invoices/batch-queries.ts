import {
  LIMITS,
  Refusal,
  type BillableBatch,
  type InvoiceDocument,
  type PricedKg,
  type Unbilled,
} from '@graat/domain';
import sql, { type Sql } from 'sql-template-tag';
import { allOf, selected } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { PRICE_OF_BATCH } from '../rates/queries.ts';
import type { Writing } from '../records/writes.ts';
import { kgPerLine } from './view.ts';

/** What a draft is about, with a correction's client and period taken from its original. */
export interface Subject {
  clientId: string;
  periodFrom: string;
  periodTo: string;
  correctsInvoiceId: string | null;
}

function ofSubject({ caller }: Reading, { clientId, periodFrom, periodTo }: Subject): Sql {
  return sql`company_id = ${caller.companyId} and client_id = ${clientId} and date between ${periodFrom} and ${periodTo}`;
}

/** The batches that a draft may take: those that no other draft holds, uninvoiced or on the original. */
export async function readChoices(
  reading: Reading,
  subject: Subject,
  draftId?: string,
  among?: readonly string[] | null,
): Promise<BillableBatch[]> {
  const available = allOf(
    subject.correctsInvoiceId
      ? sql`invoice_id = ${subject.correctsInvoiceId}`
      : sql`${ofSubject(reading, subject)} and invoice_id is null`,
    sql`draft_id is null or draft_id = ${draftId}`,
    among && sql`id = any(${among}::uuid[])`,
  );
  const batches = await reading.db.all<BillableBatch>(sql`
    select ${selected(['id', 'date', 'locationId', 'speciesId', 'sizeId', 'netKg'])}, rate_applied as "pricePerKg"
    from batches where ${available} order by date, recorded_at, id limit ${LIMITS.invoiceBatches + 1}`);
  if (batches.length > LIMITS.invoiceBatches) {
    throw new Refusal('invoice_too_large', { params: { limit: LIMITS.invoiceBatches } });
  }
  return batches;
}

/** How many of some batches belong to a subject, whether or not they are free. */
export async function countOfSubject(
  reading: Reading,
  subject: Subject,
  ids: readonly string[],
): Promise<number> {
  const belonging = subject.correctsInvoiceId
    ? sql`select unnest(batch_ids) as id from invoices where id = ${subject.correctsInvoiceId}`
    : sql`select id from batches where ${ofSubject(reading, subject)}`;
  const found = await reading.db.one<{ count: number }>(
    sql`select count(*) from (${belonging}) batch where id = any(${ids}::uuid[])`,
  );
  return found.count;
}

/** Makes these the only batches that a draft holds. Phones do not see reservations, so the rev stays. */
export async function reserve({ db }: Writing, draftId: string, ids: readonly string[]): Promise<void> {
  await db.all(
    sql`update batches set draft_id = null where draft_id = ${draftId} and id <> all(${ids}::uuid[])`,
  );
  await db.all(
    sql`update batches set draft_id = ${draftId} where id = any(${ids}::uuid[]) and draft_id is null`,
  );
}

export async function readStanding({ db }: Reading, invoiceId: string): Promise<PricedKg[]> {
  return (
    await db.one<{ lines: PricedKg[] }>(sql`select ${kgPerLine(sql`invoice_id = ${invoiceId}`)} as lines`)
  ).lines;
}

export type WorkRow = Omit<InvoiceDocument['work'][number], 'speciesName' | 'sizeLabel'> & { sizeId: string };

export function readWork({ db }: Reading, draftId: string): Promise<WorkRow[]> {
  return db.all(sql`
    select date, location_id as "locationId", size_id as "sizeId", sum(net_kg) as "netKg",
           (select name from locations where id = location_id) as "locationName"
    from batches where draft_id = ${draftId} group by date, location_id, size_id`);
}

export const heldBy = (draftId: string): Sql =>
  sql`array(select id from batches where draft_id = ${draftId})`;

export async function lockHeld({ db, rev }: Writing, invoiceId: string): Promise<void> {
  await db.all(
    sql`update batches set invoice_id = draft_id, draft_id = null, rev = ${rev} where draft_id = ${invoiceId}`,
  );
}

/** Frees the batches that a correction has credited, at today's rates. */
export async function freeHeld({ db, rev }: Writing, correctionId: string): Promise<void> {
  await db.all(sql`
    update batches batch set invoice_id = null, draft_id = null, rate_applied = ${PRICE_OF_BATCH}, rev = ${rev}
    where draft_id = ${correctionId}`);
}

/** Each client's batches that are on no invoice or draft, or only those before a subject's period. */
export function readUnbilled({ db, caller }: Reading, before?: Subject): Promise<Unbilled[]> {
  return db.all(sql`
    select client_id as "clientId", count(*) as batches, count(*) filter (where rate_applied = 0) as "noRateBatches",
           sum(revenue) as revenue, min(date) as "oldestDate", max(date) as "latestDate"
    from batches
    where company_id = ${caller.companyId} and invoice_id is null and draft_id is null
      and ${allOf(before && sql`client_id = ${before.clientId} and date < ${before.periodFrom}`)}
    group by client_id order by min(date), sum(revenue) desc`);
}
