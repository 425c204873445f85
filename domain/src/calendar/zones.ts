import { DateTime, IANAZone } from 'luxon';
import { isoDateOf, type IsoDate } from './dates.ts';

/** A moment in ISO 8601, in UTC with milliseconds. These sort and compare as text. */
export type Instant = string;

export const DEFAULT_TIME_ZONE = 'Europe/Amsterdam';

export function instantOf(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function isTimeZone(name: string): boolean {
  // Newer engines also take offsets such as +01:00, which PostgreSQL reads with the opposite sign.
  return /^[a-z]/i.test(name) && IANAZone.isValidZone(name);
}

let latest: DateTime | undefined;

/** Looking up a zone's offset is slow, and a whole crew asks about one moment in a row. */
function inZone(moment: Instant | number, zone: string): DateTime {
  const time = new Date(moment).getTime();
  if (latest?.toMillis() !== time || latest.zoneName !== zone) latest = DateTime.fromMillis(time, { zone });
  return latest;
}

/** The date that the wall calendar in a zone shows at a moment. */
export function dateIn(moment: Instant | number, zone: string): IsoDate {
  return isoDateOf(inZone(moment, zone));
}

/** The `HH:mm` that the wall clock in a zone shows at a moment. */
export function timeIn(moment: Instant | number, zone: string): string {
  const { hour, minute } = inZone(moment, zone);
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** The moment at which a zone's wall clock shows `HH:mm` on a date. */
export function instantAt(date: IsoDate, time: string, zone: string): Instant {
  return instantOf(DateTime.fromISO(`${date}T${time}`, { zone }).toMillis());
}

/** Date pickers speak in times of the device's own zone. These two go there and back without shifting the day. */
export function localNoonOf(date: IsoDate): Date {
  return DateTime.fromISO(`${date}T12:00`).toJSDate();
}

export function dateOfLocalTime(time: Date): IsoDate {
  return isoDateOf(DateTime.fromJSDate(time));
}
