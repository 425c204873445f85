import { Refusal } from '@graat/domain';
import sql, { raw } from 'sql-template-tag';
import { inserted, replaced } from '../../platform/columns.ts';
import type { MemberVisit, Reading } from '../../platform/context.ts';
import type { Queries } from '../../platform/database.ts';
import { isForeignKeyViolation } from '../../platform/errors.ts';
import type { RecordView } from './view.ts';

/** A transaction that holds its company's turn. What it changes is stamped with `rev`. */
export interface Writing extends Reading {
  rev: number;
}

/** Waits for the company's turn, and keeps it until the transaction ends. */
export async function takeTurn(db: Queries, companyId: string): Promise<number> {
  const bump = sql`update revisions set rev = rev + 1 where company_id = ${companyId} returning rev`;
  return (await db.one<{ rev: number }>(bump, 'prepared')).rev;
}

/** Runs one write. Never mail or print in it: all the company's other writes wait. */
export function write<Result>(
  { db, caller, now }: MemberVisit,
  work: (writing: Writing) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (db) => work({ db, caller, now, rev: await takeTurn(db, caller.companyId) }));
}

/** What is stored under an id that is about to be written. One that is not the caller's to see is refused. */
export async function findStored<Item, Row>(
  reading: Reading,
  view: RecordView<Item, Row>,
  id: string,
): Promise<Item | 'deleted' | undefined> {
  const { db, caller } = reading;
  const { seen, deletedInView, ...row } = await db.one<{
    seen: boolean | null;
    deletedInView: boolean | null;
  }>(
    sql`
      select stored.*, (
        select ${view.visible(caller)} from departures
        where id = ${id} and deleted and kind = ${view.table} and company_id = ${caller.companyId}
      ) as "deletedInView"
      from (select) always
      left join (
        select company_id = ${caller.companyId} and (${view.visible(caller)}) as seen, ${view.columns(caller)}
        from ${raw(view.table)} where id = ${id}
      ) stored on true`,
    'prepared',
  );
  if (seen === false || deletedInView === false) throw new Refusal('not_found');
  if (deletedInView) return 'deleted';
  return seen ? view.finish(row as Row, reading) : undefined;
}

/** As `findStored`, for a write that a deletion rules out. */
export async function findLiving<Item, Row>(
  reading: Reading,
  view: RecordView<Item, Row>,
  id: string,
): Promise<Item | undefined> {
  const stored = await findStored(reading, view, id);
  if (stored === 'deleted') throw new Refusal('deleted');
  return stored;
}

export async function storeRecord(
  { db, caller, rev }: Writing,
  table: string,
  id: string,
  fields: object,
): Promise<void> {
  const values = { ...fields, rev };
  const stored = await db.first(
    sql`
      insert into ${raw(table)} as stored ${inserted({ ...values, id, companyId: caller.companyId })}
      on conflict (id) do update set ${replaced(values)} where stored.company_id = excluded.company_id
      returning true`,
    'prepared',
  );
  if (!stored) throw new Refusal('not_found');
}

/** Deletes a record and gives it; gives nothing when it had been deleted before. */
export async function deleteRecord<Item, Row>(
  writing: Writing,
  view: RecordView<Item, Row>,
  id: string,
  guard?: (stored: Item) => void,
): Promise<Item | undefined> {
  const stored = await findStored(writing, view, id);
  if (stored === undefined) throw new Refusal('not_found');
  if (stored === 'deleted') return undefined;
  guard?.(stored);
  await writing.db.all(sql`delete from ${raw(view.table)} where id = ${id}`).catch((error: unknown) => {
    throw isForeignKeyViolation(error) ? new Refusal('in_use') : error;
  });
  return stored;
}

/** The route that deletes one record. */
export function deleter<Item, Row>(
  view: RecordView<Item, Row>,
  guard?: (stored: Item) => void,
): (visit: MemberVisit, request: { id: string }) => Promise<unknown> {
  return (visit, { id }) => write(visit, (writing) => deleteRecord(writing, view, id, guard));
}
