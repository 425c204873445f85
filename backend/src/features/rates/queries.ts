import { rateRecord, type Rate } from '@graat/domain';
import { identity } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { selected } from '../../platform/columns.ts';
import { ownedBy, type RecordView } from '../records/view.ts';
import type { Writing } from '../records/writes.ts';

export const rateView: RecordView<Rate> = {
  table: 'rates',
  columns: () => selected(Object.keys(rateRecord.shape)),
  visible: (viewpoint) => ownedBy(viewpoint, 'clientIds', 'client_id'),
  finish: identity,
};

/** The price that applies to a row named `batch`, or 0 when none does. */
export const PRICE_OF_BATCH: Sql = sql`coalesce((
  select price_per_kg_net from rates
  where rates.company_id = batch.company_id and rates.client_id = batch.client_id
    and rates.size_id = batch.size_id and valid_from <= batch.date
  order by valid_from desc limit 1
), 0)`;

/** Gives the uninvoiced batches under some rates their right price, and counts those that had another. */
export async function reprice({ db, caller, rev }: Writing, rates: readonly Rate[]): Promise<number> {
  const idsOf = (field: 'clientId' | 'sizeId'): string[] => [...new Set(rates.map((rate) => rate[field]))];
  const { count } = await db.one<{ count: number }>(sql`
    with repriced as (
      update batches batch set rate_applied = ${PRICE_OF_BATCH}, rev = ${rev}
      where company_id = ${caller.companyId} and invoice_id is null
        and client_id = any(${idsOf('clientId')}::uuid[]) and size_id = any(${idsOf('sizeId')}::uuid[])
        and rate_applied <> ${PRICE_OF_BATCH}
      returning true
    )
    select count(*) from repriced`);
  return count;
}
