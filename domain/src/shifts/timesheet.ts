import { instantOf, type Instant } from '../calendar/zones.ts';
import type { AuditCause } from '../contract/clocking.ts';
import { LONGEST_SHIFT_MS, type Shift } from './hours.ts';

/** The locations at which someone may act on a timesheet; null for all. */
export type Reach = readonly string[] | null;

export interface ClockInPunch {
  id: string;
  at: Instant;
  by: string;
  locationId: string;
  /** It changed nothing, because another entry covered its time. */
  covered: boolean;
}

export interface ClockOutPunch {
  at: Instant;
  by: string;
  reach: Reach;
}

export interface ShiftChange {
  /** The entry as it is after the change, or as it was when it was removed. */
  shift: Shift;
  before: Shift | null;
  removed?: true;
  /** Absent for a member's own, timely clocking. */
  audit?: { cause: AuditCause; by: string; reason?: string };
}

/**
 * One member's entries and punches around the time in question. The rules change it in place and
 * list each step in `changes`, in an order in which no two entries ever overlap.
 */
export interface Timesheet {
  memberId: string;
  /** When the member was deactivated. */
  leftAt: Instant | null;
  shifts: Shift[];
  clockIns: ClockInPunch[];
  clockOuts: ClockOutPunch[];
  changes: ShiftChange[];
}

/** Who acts on a timesheet, and when. */
export interface Clocker {
  by: string;
  reach: Reach;
  now: number;
  timeZone: string;
}

export function timesheetOf(memberId: string, known: Partial<Timesheet> = {}): Timesheet {
  return { memberId, leftAt: null, shifts: [], clockIns: [], clockOuts: [], changes: [], ...known };
}

export function reaches(reach: Reach, locationId: string): boolean {
  return reach === null || reach.includes(locationId);
}

export function applyChange(sheet: Timesheet, change: Omit<ShiftChange, 'before'>): Shift {
  const before = sheet.shifts.find(({ id }) => id === change.shift.id) ?? null;
  sheet.shifts = sheet.shifts.filter((shift) => shift !== before).concat(change.removed ? [] : change.shift);
  sheet.changes.push({ ...change, before });
  return change.shift;
}

/** The entry ended where it would run into something else, and after 16 hours at most. */
export function closedAt(shift: Shift, limit: Instant): Shift {
  const end = Math.min(Date.parse(limit), Date.parse(shift.start) + LONGEST_SHIFT_MS);
  return { ...shift, end: instantOf(end), autoClosed: true, endCorrected: false };
}

/** Closes the open entry of a member who is being deactivated. */
export function closeOnLeaving(sheet: Timesheet, { by, now }: Pick<Clocker, 'by' | 'now'>): void {
  const open = sheet.shifts.find(({ end }) => end === null);
  if (!open) return;
  // A clock-in may lie a few minutes ahead, and an end must follow its start.
  const limit = instantOf(Math.max(now, Date.parse(open.start) + 1));
  applyChange(sheet, { shift: closedAt(open, limit), audit: { cause: 'auto_closed', by } });
}
