import {
  clockIn,
  clockOut,
  correctEntry,
  removeEntry,
  timesheetOf,
  type Clocker,
  type Shift,
  type Timesheet,
} from '@graat/domain';
import { createSelector } from '@reduxjs/toolkit';
import { attempt, groupBy, keyBy } from 'es-toolkit';
import type { RootState } from '../../../store/store.ts';
import { selectQueuedClocking, selectTable, selectTimeZone } from '../../sync/store/selectors.ts';
import { isBatchWrite, type Queued, type Write } from '../../sync/store/writes.ts';

export type ShownShift = Shift & { unsynced?: boolean };
type ClockWrite = Exclude<Write, { kind: 'putBatch' | 'deleteBatch' }>;

/** Plays a write by the server's own rules, as if it arrived the moment that it was made. */
function play(sheet: Timesheet, write: ClockWrite, by: string, timeZone: string): unknown {
  const at = (moment: string): Clocker => ({ by, timeZone, reach: null, now: Date.parse(moment) });
  switch (write.kind) {
    case 'clockIn':
      return clockIn(sheet, write.body, at(write.body.at));
    case 'clockOut':
      return clockOut(sheet, write.body.at, at(write.body.at));
    case 'putClockEntry':
      return correctEntry(sheet, write.id, write.body, at(write.body.updatedAt));
    case 'deleteClockEntry':
      return removeEntry(sheet, write.id, write.query.reason, by);
  }
}

const oldestFirst = (one: Shift, other: Shift): number =>
  Number(one.start > other.start) - Number(one.start < other.start);

/** The server's entries as they will be once the queue has arrived, oldest first. */
export function withQueuedShifts(
  stored: readonly Shift[],
  queue: readonly Queued[],
  myId: string,
  timeZone: string,
): ShownShift[] {
  const storedOf = groupBy(stored, ({ memberId }) => memberId);
  const sheets = new Map<string, Timesheet>();
  const unsynced = new Set<string>();
  for (const { write, sent } of queue) {
    if (isBatchWrite(write)) continue;
    const { memberId } = 'body' in write ? write.body : write.was;
    const sheet = sheets.get(memberId) ?? timesheetOf(memberId, { shifts: storedOf[memberId] ?? [] });
    sheets.set(memberId, sheet);
    // What the rules refuse here, the server will refuse too, and then it shows in the failed list.
    attempt(() => play(sheet, write, myId, timeZone));
    for (const { shift } of sheet.changes.splice(0)) if (!sent) unsynced.add(shift.id);
  }
  const played = [...sheets.values()].flatMap(({ shifts }) =>
    shifts.map((shift) => (unsynced.has(shift.id) ? { ...shift, unsynced: true } : shift)),
  );
  return [...stored.filter(({ memberId }) => !sheets.has(memberId)), ...played].sort(oldestFirst);
}

const selectMyId = ({ session }: RootState): string => session.identity?.member?.id ?? '';
const selectStored = createSelector([selectTable('clockEntries')], (entries) =>
  Object.values(entries).sort(oldestFirst),
);

export const selectShifts = createSelector(
  [selectStored, selectQueuedClocking, selectMyId, selectTimeZone],
  withQueuedShifts,
);

export const selectOwnShifts = createSelector([selectShifts, selectMyId], (shifts, myId) =>
  shifts.filter(({ memberId }) => memberId === myId),
);

export const selectShiftsByLocation = createSelector([selectShifts], (shifts) =>
  groupBy(shifts, ({ locationId }) => locationId),
);

/** Each member's latest entry. */
export const selectLatestShifts = createSelector([selectShifts], (shifts) =>
  keyBy(shifts, ({ memberId }) => memberId),
);
