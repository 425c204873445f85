import { sortBy } from 'es-toolkit';
import { MINUTE_MS } from '../calendar/dates.ts';
import { refuseStampAhead } from '../calendar/stamps.ts';
import { dateIn, instantOf, type Instant } from '../calendar/zones.ts';
import type { AuditCause, ClockInInput } from '../contract/clocking.ts';
import { Refusal } from '../contract/refusals/index.ts';
import { LONGEST_SHIFT_MS, type Shift } from './hours.ts';
import {
  applyChange,
  closedAt,
  reaches,
  type Clocker,
  type ClockInPunch,
  type Timesheet,
} from './timesheet.ts';

// Clocking in and out are events with a time, so that the crew clock and a worker's own phone mix
// in any order of arrival.

/** How far a clock time may lie ahead of the server. */
export const CLOCK_LEEWAY_MS = 5 * MINUTE_MS;
const SAME_ARRIVAL_MS = 15 * MINUTE_MS;
const LATE_MS = 15 * MINUTE_MS;

const msBetween = (from: Instant, to: Instant): number => Date.parse(to) - Date.parse(from);
const isLate = (at: Instant, now: number): boolean => now - Date.parse(at) > LATE_MS;

function causeOf(sheet: Timesheet, { at, by }: { at: Instant; by: string }, now: number): AuditCause | null {
  if (isLate(at, now)) return 'synced_later';
  return by === sheet.memberId ? null : 'for_other';
}

function entriesAround(sheet: Timesheet, at: Instant): { running?: Shift; next?: Shift } {
  return {
    running: sheet.shifts.find(({ start, end }) => start <= at && (end === null || at < end)),
    next: sortBy(sheet.shifts, ['start']).find(({ start }) => start > at),
  };
}

/** The entry that makes a clock-in needless. */
function entryCovering(sheet: Timesheet, { at, locationId }: ClockInPunch): Shift | undefined {
  const { running, next } = entriesAround(sheet, at);
  if (running?.start === at) return running;
  if (running?.locationId === locationId && msBetween(running.start, at) < LONGEST_SHIFT_MS) return running;
  return next?.locationId === locationId && msBetween(at, next.start) <= SAME_ARRIVAL_MS ? next : undefined;
}

function startEntry(sheet: Timesheet, punch: ClockInPunch, { now, timeZone }: Clocker): Shift {
  const { id, at, by, locationId } = punch;
  const { running, next } = entriesAround(sheet, at);
  if (running) applyChange(sheet, { shift: closedAt(running, at), audit: { cause: 'auto_closed', by } });

  const clockOut = sortBy(sheet.clockOuts, ['at']).find(
    (out) => out.at > at && reaches(out.reach, locationId),
  );
  const started: Shift = {
    id,
    memberId: sheet.memberId,
    locationId,
    date: dateIn(at, timeZone),
    start: at,
    end: clockOut?.at ?? null,
    autoClosed: false,
    endCorrected: false,
    syncedLater: isLate(at, now),
    editedBy: null,
    editReason: null,
    updatedAt: instantOf(Math.min(now, Date.parse(at))),
  };
  const limit = next?.start ?? sheet.leftAt;
  const shift =
    limit !== null && (started.end === null || started.end > limit) ? closedAt(started, limit) : started;
  const cause = shift.autoClosed ? 'auto_closed' : causeOf(sheet, punch, now);
  return applyChange(sheet, { shift, audit: cause ? { cause, by } : undefined });
}

function settleClockIn(sheet: Timesheet, punch: ClockInPunch, clocker: Clocker): Shift {
  const covering = entryCovering(sheet, punch);
  sheet.clockIns = [...sheet.clockIns.filter(({ id }) => id !== punch.id), { ...punch, covered: !!covering }];
  return covering ?? startEntry(sheet, punch, clocker);
}

/** Clocks in, and gives the entry that stands; null when a repeat finds that it has been removed. */
export function clockIn(
  sheet: Timesheet,
  { id, at, locationId }: ClockInInput,
  clocker: Clocker,
): Shift | null {
  const own = sheet.shifts.find((shift) => shift.id === id);
  if (own) return own;
  const known = sheet.clockIns.find((punch) => punch.id === id);
  if (known) return entryCovering(sheet, known) ?? null;

  refuseStampAhead(at, clocker.now, CLOCK_LEEWAY_MS);
  if (sheet.leftAt !== null && at >= sheet.leftAt) throw new Refusal('member_inactive');
  return settleClockIn(sheet, { id, at, locationId, by: clocker.by, covered: false }, clocker);
}

function endEntry(sheet: Timesheet, running: Shift, at: Instant, clocker: Clocker): Shift {
  const { by, now } = clocker;
  const cause = running.end === null ? causeOf(sheet, { at, by }, now) : 'end_moved';
  const shift = {
    ...running,
    end: at,
    autoClosed: false,
    syncedLater: running.syncedLater || isLate(at, now),
  };
  applyChange(sheet, { shift, audit: cause ? { cause, by } : undefined });

  // A clock-in that only this entry covered was a return to work, and its hours must not be lost.
  const uncovered = sheet.clockIns.filter(
    (punch) => punch.covered && punch.at >= at && (running.end === null || punch.at < running.end),
  );
  for (const punch of sortBy(uncovered, ['at'])) settleClockIn(sheet, punch, clocker);
  return shift;
}

/** Clocks out, and gives the entry that stands. */
export function clockOut(sheet: Timesheet, at: Instant, clocker: Clocker): Shift | null {
  const { by, reach, now } = clocker;
  const last = sortBy(sheet.shifts, ['start'])
    .filter(({ start }) => start < at)
    .at(-1);
  if (sheet.clockOuts.some((punch) => punch.at === at && punch.by === by)) return last ?? null;

  refuseStampAhead(at, now, CLOCK_LEEWAY_MS);
  if (!last || msBetween(last.end ?? at, at) > LONGEST_SHIFT_MS) throw new Refusal('not_clocked_in');
  sheet.clockOuts = [...sheet.clockOuts, { at, by, reach }];

  const runsThen = last.end === null || at < last.end || (at === last.end && last.autoClosed);
  return runsThen && !last.endCorrected && reaches(reach, last.locationId)
    ? endEntry(sheet, last, at, clocker)
    : last;
}
