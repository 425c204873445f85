import { DateTime } from 'luxon';

/** A calendar date, `YYYY-MM-DD`. These sort and compare as text. */
export type IsoDate = string;

/** Dates from one to another, both included. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const day = (date: IsoDate): DateTime => DateTime.fromMillis(Date.parse(date), { zone: 'utc' });

export function isoDateOf(value: DateTime): IsoDate {
  const date = value.toISODate();
  if (date === null) throw new RangeError(`Not a date: ${value.invalidReason}`);
  return date;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return isoDateOf(DateTime.fromMillis(Date.parse(date) + days * DAY_MS, { zone: 'utc' }));
}

/** The same day some months on, or that month's last day when it is shorter. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  return isoDateOf(day(date).plus({ months }));
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isWithin(date: IsoDate, period: Period): boolean {
  return period.from <= date && date <= period.to;
}

/** The ISO week, month, quarter or year that holds a date. */
export function periodAround(date: IsoDate, unit: 'day' | 'week' | 'month' | 'quarter' | 'year'): Period {
  return { from: isoDateOf(day(date).startOf(unit)), to: isoDateOf(day(date).endOf(unit)) };
}

export function yearOf(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

export function isoWeekOf(date: IsoDate): { year: number; week: number } {
  const { weekYear, weekNumber } = day(date);
  return { year: weekYear, week: weekNumber };
}

/** The period that many steps later or earlier. Whole months step by months, any other by its length. */
export function stepPeriod({ from, to }: Period, steps: number): Period {
  const after = addDays(to, 1);
  if (day(from).day === 1 && day(after).day === 1) {
    const months = day(after).diff(day(from), 'months').months * steps;
    return { from: addMonths(from, months), to: addDays(addMonths(after, months), -1) };
  }
  const days = daysBetween(from, after) * steps;
  return { from: addDays(from, days), to: addDays(to, days) };
}
