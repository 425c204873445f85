import { Refusal, type Page } from '@graat/domain';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import type { Reading } from '../../platform/context.ts';
import { position, readChanges, revField, type ChangeRange } from './changes.ts';
import { cursorFormat } from './cursor.ts';
import type { RecordView } from './view.ts';
import { viewpointsSince } from './viewpoints.ts';

const listCursor = cursorFormat(
  'updatedSince',
  z.object({ after: position, viewpoint: revField, formerViewpoint: revField.optional() }),
);

/** A cursor made under another viewpoint starts over, and then also reports what has left the caller's view. */
export async function listRecords<Item, Row>(
  reading: Reading,
  view: RecordView<Item, Row>,
  updatedSince: string | undefined,
  filters: Pick<ChangeRange, 'filter' | 'itemFilter'> = {},
): Promise<Page<Item>> {
  const { viewpointRev: viewpoint, companyRev: upTo } = reading.caller;
  const given = updatedSince ? listCursor.read(updatedSince) : { after: { rev: 0 }, viewpoint };
  const changed = given.viewpoint !== viewpoint;
  const formerViewpoint = given.formerViewpoint ?? (changed ? given.viewpoint : undefined);
  const { next, ...changes } = await readChanges(reading, view, {
    ...filters,
    after: changed ? { rev: 0 } : given.after,
    upTo,
    withDepartures: !!updatedSince,
    former: formerViewpoint === undefined ? undefined : await viewpointsSince(reading, formerViewpoint),
  });
  const cursor = listCursor.write(
    next ? { after: next, viewpoint, formerViewpoint } : { after: { rev: upTo }, viewpoint },
  );
  return { ...changes, cursor, hasMore: !!next };
}

/** Reads one record. Where its id came in a field of the request, a missing record is that field's fault. */
export async function readRecord<Item, Row>(
  reading: Reading,
  view: RecordView<Item, Row>,
  id: string,
  field?: string,
): Promise<Item> {
  const { db, caller } = reading;
  const row = await db.first<Row>(sql`
    select ${view.columns(caller)} from ${raw(view.table)}
    where id = ${id} and company_id = ${caller.companyId} and (${view.visible(caller)})`);
  if (!row) throw field ? new Refusal('unknown_id', { field }) : new Refusal('not_found');
  return view.finish(row, reading);
}

/** The route that lists a kind of record. */
export function lister<Item, Row>(
  view: RecordView<Item, Row>,
): (reading: Reading, request: { query: { updatedSince?: string } }) => Promise<Page<Item>> {
  return (reading, { query }) => listRecords(reading, view, query.updatedSince);
}

/** The route that reads one record. */
export function reader<Item, Row>(
  view: RecordView<Item, Row>,
): (reading: Reading, request: { id: string }) => Promise<Item> {
  return (reading, { id }) => readRecord(reading, view, id);
}
