import {
  addDays,
  type Batch,
  type ClockEntry,
  type Company,
  type IsoDate,
  type SyncReply,
  type SyncedKind,
  type SyncedRecord,
} from '@graat/domain';
import { groupBy, pickBy, sumBy } from 'es-toolkit';
import { storedBytes } from '../../../store/disk.ts';

export type Tables = { [Kind in SyncedKind]: Record<string, SyncedRecord<Kind>> };

/** The phone's copy of what the server had at `cursor`. Only a sync changes it. */
export interface Records {
  cursor: string | null;
  /** Null until the first sync. */
  company: Company | null;
  /** Batches and hours are complete from this date on. */
  recentFrom: IsoDate;
  tables: Tables;
}

export const NO_RECORDS: Records = {
  cursor: null,
  company: null,
  recentFrom: '',
  tables: {
    members: {},
    clients: {},
    locations: {},
    species: {},
    sizes: {},
    rates: {},
    batches: {},
    clockEntries: {},
  },
};
export const KINDS = Object.keys(NO_RECORDS.tables) as SyncedKind[];

/** Leaves room in Android's 6 MB for the set-up and a full queue. */
const WORK_BUDGET_BYTES = 2_500_000;

export function withChanges(before: Records, reply: SyncReply): Records {
  const base = reply.reset ? NO_RECORDS : before;
  const tables: Record<SyncedKind, object> = { ...base.tables };
  for (const kind of KINDS) {
    const changes = reply.changes[kind];
    if (!changes) continue;
    const table = new Map(Object.entries(tables[kind]));
    for (const id of changes.deletedIds) table.delete(id);
    for (const item of changes.items) table.set(item.id, item);
    tables[kind] = Object.fromEntries(table);
  }
  return {
    cursor: reply.cursor,
    company: reply.company ?? base.company,
    recentFrom: reply.recentFrom > base.recentFrom ? reply.recentFrom : base.recentFrom,
    tables: tables as Tables,
  };
}

const weighed = new WeakMap<object, number>();

function bytesOf(record: Batch | ClockEntry): number {
  const bytes = weighed.get(record) ?? storedBytes(record);
  weighed.set(record, bytes);
  return bytes;
}

/** Drops the days that are too old, and more when a large company's do not fit. Open entries stay. */
export function withoutOldWork(records: Records): Records {
  const { batches, clockEntries } = records.tables;
  const days = groupBy([...Object.values(batches), ...Object.values(clockEntries)], ({ date }) => date);
  let bytes = 0;
  // The newest three may be tomorrow, today and last night's shift, which Today cannot do without.
  const firstLeftOut = Object.keys(days)
    .sort()
    .reverse()
    .find(
      (date, index) =>
        ((bytes += sumBy(days[date] ?? [], bytesOf)) > WORK_BUDGET_BYTES && index >= 3) ||
        date < records.recentFrom,
    );
  if (!firstLeftOut) return records;
  const recentFrom = firstLeftOut < records.recentFrom ? records.recentFrom : addDays(firstLeftOut, 1);
  const kept = {
    batches: pickBy(batches, ({ date }) => date >= recentFrom),
    clockEntries: pickBy(clockEntries, ({ date, end }) => date >= recentFrom || end === null),
  };
  return { ...records, recentFrom, tables: { ...records.tables, ...(kept as Partial<Tables>) } };
}
