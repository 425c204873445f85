import {
  BATCH_LOG_PAGE,
  batchRecord,
  dateField,
  idField,
  instantField,
  yieldOf,
  type Batch,
  type BatchFilter,
  type BatchInput,
  type BatchLog,
  type ProductTotal,
} from '@graat/domain';
import { without } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { allOf, selected } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { PRICE_OF_BATCH } from '../rates/queries.ts';
import { cursorFormat, pageFrom } from '../records/cursor.ts';
import { atOwnLocations, workFilter, type RecordView } from '../records/view.ts';

type BatchRow = Omit<Batch, 'noRate' | 'yieldPct'>;

const COLUMNS = selected(without(Object.keys(batchRecord.shape), 'noRate', 'yieldPct'));
const finish = (row: BatchRow): Batch => ({
  ...row,
  noRate: row.rateApplied === 0,
  yieldPct: yieldOf(row.netKg, row.grossKg),
});

export const batchView: RecordView<Batch, BatchRow> = {
  table: 'batches',
  columns: () => COLUMNS,
  visible: atOwnLocations,
  finish,
};

/** The client of a batch's location, and the price that applies; nothing for an unknown location. */
export function findClientAndPrice(
  { db, caller }: Reading,
  input: BatchInput,
): Promise<{ clientId: string; price: number } | undefined> {
  return db.first(
    sql`
      select client_id as "clientId", ${PRICE_OF_BATCH} as price
      from (
        select company_id, client_id, ${input.sizeId}::uuid as size_id, ${input.date}::date as date
        from locations where id = ${input.locationId} and company_id = ${caller.companyId}
      ) batch`,
    'prepared',
  );
}

/** Takes a batch off its draft when it no longer fits that draft's client or period. */
export async function leaveUnfittingDraft({ db }: Reading, id: string): Promise<void> {
  await db.all(sql`
    update batches b set draft_id = null from invoices draft
    where b.id = ${id} and draft.id = b.draft_id
      and (b.client_id <> draft.client_id or b.date not between draft.period_from and draft.period_to)`);
}

const STATUS: Record<NonNullable<BatchFilter['status']>, Sql> = {
  noRate: sql`invoice_id is null and rate_applied = 0`,
  uninvoiced: sql`invoice_id is null`,
  invoiced: sql`invoice_id is not null`,
};

const logCursor = cursorFormat('after', z.tuple([dateField, instantField, idField]));

export async function readBatchLog(
  { db, caller }: Reading,
  { after, ...filter }: BatchFilter & { after?: string },
): Promise<BatchLog> {
  const matches = allOf(
    sql`company_id = ${caller.companyId}`,
    atOwnLocations(caller),
    workFilter(filter),
    filter.speciesId && sql`species_id = ${filter.speciesId}`,
    filter.sizeId && sql`size_id = ${filter.sizeId}`,
    filter.status && STATUS[filter.status],
  );
  const [date, recordedAt, id] = after ? logCursor.read(after) : [];
  const [rows, totals] = await Promise.all([
    db.all<BatchRow>(sql`
      select ${COLUMNS} from batches
      where ${allOf(matches, after && sql`(date, recorded_at, id) < (${date}, ${recordedAt}, ${id})`)}
      order by date desc, recorded_at desc, id desc limit ${BATCH_LOG_PAGE + 1}`),
    after
      ? undefined
      : db.all<ProductTotal>(sql`
          select species_id as "speciesId", size_id as "sizeId", count(*) as batches, sum(net_kg) as "netKg",
                 sum(revenue) as revenue, count(*) filter (where rate_applied = 0) as "noRateBatches"
          from batches where ${matches} group by species_id, size_id`),
  ]);
  return {
    ...pageFrom(rows.map(finish), BATCH_LOG_PAGE, (last) =>
      logCursor.write([last.date, last.recordedAt, last.id]),
    ),
    totals,
  };
}
