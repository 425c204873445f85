import {
  LONGEST_SHIFT_MS,
  Refusal,
  instantOf,
  timesheetOf,
  type ClockInPunch,
  type ClockOutPunch,
  type Instant,
  type Shift,
  type ShiftChange,
  type Timesheet,
} from '@graat/domain';
import { difference } from 'es-toolkit';
import sql from 'sql-template-tag';
import { findEmployment } from '../members/queries.ts';
import { storeRecord, type Writing } from '../records/writes.ts';
import { addAuditLine } from './audit.ts';
import { SHIFT_COLUMNS, entryView } from './queries.ts';

/** Which part of whose timesheet: all from a time on, and whatever has a given id. */
export interface Excerpt {
  memberId: string;
  from: Instant;
  id?: string;
}

async function load(writing: Writing, { memberId, from, id }: Excerpt): Promise<Timesheet> {
  const { db } = writing;
  const reachingBack = instantOf(Date.parse(from) - LONGEST_SHIFT_MS - 1);
  const [employment, shifts, clockIns, clockOuts] = await Promise.all([
    findEmployment(writing, memberId),
    db.all<Shift>(
      sql`
        select ${SHIFT_COLUMNS} from clock_entries where member_id = ${memberId} and id = ${id}
        union
        select ${SHIFT_COLUMNS} from clock_entries
        where member_id = ${memberId} and tstzrange(start, "end") && tstzrange(${reachingBack}, null)`,
      'prepared',
    ),
    db.all<ClockInPunch>(
      sql`
        select id, at, by, location_id as "locationId", covered from clock_ins
        where (member_id = ${memberId} and id = ${id}) or (member_id = ${memberId} and covered and at >= ${from})`,
      'prepared',
    ),
    db.all<ClockOutPunch>(
      sql`select at, by, reach from clock_outs where member_id = ${memberId} and at >= ${from}`,
      'prepared',
    ),
  ]);
  if (!employment) throw new Refusal('unknown_id', { field: 'memberId' });
  return timesheetOf(memberId, { ...employment, shifts, clockIns, clockOuts });
}

async function storeChange(writing: Writing, change: ShiftChange): Promise<void> {
  const { id, ...fields } = change.shift;
  await Promise.all([
    change.removed
      ? writing.db.all(sql`delete from clock_entries where id = ${id}`)
      : storeRecord(writing, entryView.table, id, fields),
    addAuditLine(writing, change),
  ]);
}

/** Loads part of a member's timesheet, lets a rule work on it, and stores what the rule did. */
export async function onTimesheet<Result>(
  writing: Writing,
  excerpt: Excerpt,
  rule: (sheet: Timesheet) => Result,
): Promise<Result> {
  const { db } = writing;
  const loaded = await load(writing, excerpt);
  const sheet = { ...loaded };
  const result = rule(sheet);

  for (const change of sheet.changes) await storeChange(writing, change);
  for (const { id, at, by, locationId, covered } of difference(sheet.clockIns, loaded.clockIns)) {
    await db.all(
      sql`
        insert into clock_ins values (${sheet.memberId}, ${id}, ${at}, ${by}, ${locationId}, ${covered})
        on conflict (member_id, id) do update set covered = excluded.covered`,
      'prepared',
    );
  }
  for (const { at, by, reach } of difference(sheet.clockOuts, loaded.clockOuts)) {
    await db.all(sql`insert into clock_outs values (${sheet.memberId}, ${at}, ${by}, ${reach})`, 'prepared');
  }
  return result;
}
