import { LIMITS, idField, type Changes } from '@graat/domain';
import { sortBy } from 'es-toolkit';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { allOf } from '../../platform/columns.ts';
import type { Reading, Viewpoint } from '../../platform/context.ts';
import type { RecordView } from './view.ts';

export const revField = z.int().min(0);

/** A place in the order of changes: after a whole rev, or after one record within it. */
export const position = z.object({ rev: revField, id: idField.optional() });
export type Position = z.output<typeof position>;
type Placed = Required<Position>;

export interface ChangeRange {
  after: Position;
  upTo: number;
  /** Whether the reader may hold records that have left since. */
  withDepartures: boolean;
  /** Applies to records and departures alike. */
  filter?: Sql;
  /** Applies to records only. */
  itemFilter?: Sql;
  /** The caller's earlier viewpoints, when theirs has changed. */
  former?: Viewpoint[];
}

function within(rev: Sql, { caller }: Reading, { after, upTo, filter }: ChangeRange): Sql {
  return allOf(
    sql`company_id = ${caller.companyId} and ${rev} <= ${upTo}`,
    after.id ? sql`(${rev}, id) > (${after.rev}, ${after.id})` : sql`${rev} > ${after.rev}`,
    filter,
  );
}

function departed<Item, Row>(reading: Reading, view: RecordView<Item, Row>, range: ChangeRange): Sql {
  const { caller } = reading;
  const inRange = within(sql`rev`, reading, range);
  const seen = join([caller, ...(range.former ?? [])].map(view.visible), ' or ', '(', ')');
  return sql`
    select rev, id from (
      select rev, id from departures where kind = ${view.table} and ${inRange} and ${seen}
      union all
      select rev, id from ${raw(view.table)} where ${!!range.former} and ${inRange} and ${seen}
    ) gone
    where not exists (
      select from ${raw(view.table)}
      where id = gone.id and company_id = ${caller.companyId} and ${allOf(view.visible(caller), range.filter)}
    )`;
}

/** A page of what changed in a range, and where the next page starts if there is one. */
export async function readChanges<Item, Row>(
  reading: Reading,
  view: RecordView<Item, Row>,
  range: ChangeRange,
): Promise<Changes<Item> & { next?: Position }> {
  const { db, caller } = reading;
  const rev = view.rev?.(reading) ?? sql`rev`;
  const onePage = sql`order by rev, id limit ${LIMITS.pageSize + 1}`;
  const rows = await db.all<Row & Placed>(sql`
    select ${rev} as rev, ${view.columns(caller)} from ${raw(view.table)}
    where ${allOf(within(rev, reading, range), view.visible(caller), range.itemFilter)} ${onePage}`);
  const gone = range.withDepartures
    ? await db.all<Placed>(sql`${departed(reading, view, range)} ${onePage}`)
    : [];

  const overflows = rows.length + gone.length > LIMITS.pageSize;
  const last = overflows ? sortBy<Placed>([...rows, ...gone], ['rev', 'id'])[LIMITS.pageSize - 1] : undefined;
  const onPage = (row: Placed): boolean =>
    !last || row.rev < last.rev || (row.rev === last.rev && row.id <= last.id);
  return {
    items: rows.filter(onPage).map(({ rev, ...row }) => view.finish(row as Row, reading)),
    deletedIds: [...new Set(gone.filter(onPage).map(({ id }) => id))],
    next: last && { rev: last.rev, id: last.id },
  };
}
