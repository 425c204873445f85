import { HOUR_MS, addDays, type IsoDate } from '../calendar/dates.ts';
import { dateIn, instantAt, type Instant } from '../calendar/zones.ts';
import type { ClockEntry } from '../contract/clocking.ts';

/** A clock entry without the figures that depend on the time of asking. */
export type Shift = Omit<ClockEntry, 'hours' | 'flagged'>;
type Span = Pick<Shift, 'start' | 'end'>;

export const LONGEST_SHIFT_HOURS = 16;
export const LONGEST_SHIFT_MS = LONGEST_SHIFT_HOURS * HOUR_MS;

function elapsedMs({ start, end }: Span, now: number): number {
  return Math.max(0, (end === null ? now : Date.parse(end)) - Date.parse(start));
}

/** An open entry counts up to now, and for at most 16 hours. */
export function hoursOf(span: Span, now: number): number {
  const hours = elapsedMs(span, now) / HOUR_MS;
  return span.end === null ? Math.min(hours, LONGEST_SHIFT_HOURS) : hours;
}

export function totalHours(spans: readonly Span[], now: number): number {
  return spans.reduce((total, span) => total + hoursOf(span, now), 0);
}

export function isOverlong(span: Span, now: number): boolean {
  return elapsedMs(span, now) > LONGEST_SHIFT_MS;
}

/** Open, and young enough to be work in progress rather than a forgotten clock-out. */
export function isRunning(span: Span, now: number): boolean {
  return span.end === null && !isOverlong(span, now);
}

export function isFlagged(shift: Shift, now: number): boolean {
  return shift.autoClosed || isOverlong(shift, now);
}

export function entryOf(shift: Shift, now: number): ClockEntry {
  return { ...shift, hours: hoursOf(shift, now), flagged: isFlagged(shift, now) };
}

/** The date that someone is working on: that of their running shift, or else today. */
export function workDate(ownOpenShift: Shift | undefined, now: number, timeZone: string): IsoDate {
  return ownOpenShift && isRunning(ownOpenShift, now) ? ownOpenShift.date : dateIn(now, timeZone);
}

/** The first moment after a start at which the wall clock shows `HH:mm`, so also past midnight. */
export function nextTimeAfter(start: Instant, time: string, timeZone: string): Instant {
  const date = dateIn(start, timeZone);
  const sameDay = instantAt(date, time, timeZone);
  return sameDay > start ? sameDay : instantAt(addDays(date, 1), time, timeZone);
}
