import {
  LONGEST_SHIFT_HOURS,
  clockEntryRecord,
  entryOf,
  instantOf,
  type ClockEntry,
  type Shift,
} from '@graat/domain';
import { without } from 'es-toolkit';
import sql, { raw, type Sql } from 'sql-template-tag';
import { selected } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { atOwnLocations, type RecordView } from '../records/view.ts';

export const SHIFT_COLUMNS = selected(without(Object.keys(clockEntryRecord.shape), 'hours', 'flagged'));
export const LONGEST_SHIFT = raw(`interval '${LONGEST_SHIFT_HOURS} hours'`);

export const entryView: RecordView<ClockEntry, Shift> = {
  table: 'clock_entries',
  columns: () => SHIFT_COLUMNS,
  visible: (viewpoint) => sql`${atOwnLocations(viewpoint)} or member_id = ${viewpoint.memberId}`,
  finish: (shift, { now }) => entryOf(shift, now),
};

export function flaggedAt(now: number): Sql {
  return sql`(auto_closed or "end" - start > ${LONGEST_SHIFT}
    or ("end" is null and ${instantOf(now)}::timestamptz - start > ${LONGEST_SHIFT}))`;
}

export async function hasLocation({ db, caller }: Reading, id: string): Promise<boolean> {
  return !!(await db.first(
    sql`select from locations where id = ${id} and company_id = ${caller.companyId}`,
    'prepared',
  ));
}
