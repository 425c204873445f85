import type { Queries } from '@graat/backend/src/platform/database.ts';
import type { SyncReply } from '@graat/domain';
import {
  NO_RECORDS,
  withChanges,
  withoutOldWork,
  type Records,
} from '@graat/frontend/src/features/sync/store/records.ts';
import type { Write } from '@graat/frontend/src/features/sync/store/writes.ts';
import { countBy, isEqual, mapValues, omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Phone } from './phone.ts';

export type Fate = 'stored' | 'superseded' | 'failed' | 'lost' | 'doubled';

/** What a write leaves in the database. Only the clock-outs of one phone for one member share a trace. */
function traceOf(write: Write, by: string): string {
  switch (write.kind) {
    case 'putBatch':
      return write.body.note;
    case 'putClockEntry':
      return write.body.editReason;
    case 'clockIn':
      return `in ${write.body.id}`;
    case 'clockOut':
      return `out ${write.body.memberId} ${by}`;
    default:
      return `deleted ${write.id}`;
  }
}

/** What became of each write that an app called saved, going by the database and the failed lists. */
export async function fatesOf(
  db: Queries,
  phones: readonly Phone[],
  taken: readonly Write[],
): Promise<Fate[]> {
  const rows = await db.all<{ trace: string }>(sql`
    select note as trace from batches
    union all select reason from clock_audit
    union all select 'in ' || id from clock_ins
    union all select concat_ws(' ', 'out', member_id, by) from clock_outs
    union all select 'deleted ' || id from departures where deleted`);
  const traces = countBy(rows, ({ trace }) => trace);
  const batches = await db.all<{ id: string; stamp: string }>(
    sql`select id, updated_at as stamp from batches`,
  );
  const stamps = new Map(batches.map(({ id, stamp }) => [id, stamp]));
  const superseded = new Set(
    taken.flatMap((write) =>
      write.kind === 'putBatch' &&
      (traces[`deleted ${write.id}`] || (stamps.get(write.id) ?? '') > write.body.updatedAt)
        ? write.body.note
        : [],
    ),
  );

  return phones.flatMap(({ saved, memberId, runtime }) => {
    const failed = countBy(runtime.store.getState().queue.failed, ({ write }) => traceOf(write, memberId));
    const made = countBy(saved, (write) => traceOf(write, memberId));
    return Object.entries(made).flatMap(([trace, times]) =>
      Array.from({ length: times }, (_, nth): Fate => {
        const stored = traces[trace] ?? 0;
        if (stored > times) return 'doubled';
        if (nth < stored || (stored > 0 && trace.startsWith('deleted'))) return 'stored';
        if (nth < stored + (failed[trace] ?? 0)) return 'failed';
        return superseded.has(trace) ? 'superseded' : 'lost';
      }),
    );
  });
}

/** Whether a phone has sent everything, and holds just what a first sync would give it now. */
export async function agreesWithServer({ runtime, directApi }: Phone): Promise<boolean> {
  const api = await directApi();
  const { records, queue } = runtime.store.getState();
  let fresh = NO_RECORDS;
  for (let page: SyncReply | undefined; page?.hasMore !== false;) {
    page = await api.sync({ query: { cursor: page?.cursor } });
    fresh = withChanges(fresh, page);
  }
  // Hours and flags of open entries depend on when they were read.
  const timeless = ({ tables }: Records): object => ({
    ...tables,
    clockEntries: mapValues(tables.clockEntries, (entry) => omit(entry, ['hours', 'flagged'])),
  });
  return (
    queue.items.length === 0 &&
    isEqual(timeless(records), timeless(withoutOldWork({ ...fresh, recentFrom: records.recentFrom })))
  );
}
