import { addDays } from '../calendar/dates.ts';
import { refuseStampAhead } from '../calendar/stamps.ts';
import { dateIn, timeIn } from '../calendar/zones.ts';
import type { ClockEntryInput } from '../contract/clocking.ts';
import { Refusal } from '../contract/refusals/index.ts';
import type { Shift } from './hours.ts';
import { CLOCK_LEEWAY_MS } from './punches.ts';
import { applyChange, reaches, type Clocker, type Timesheet } from './timesheet.ts';

function isRepeat(shift: Shift, stored: Shift): boolean {
  const same = (['locationId', 'date', 'start', 'editReason'] as const).every(
    (key) => shift[key] === stored[key],
  );
  // Since this very correction was stored, a punch may have moved the end.
  const endMovedSince = shift.updatedAt === stored.updatedAt && !stored.endCorrected;
  return same && (endMovedSince || (shift.end === stored.end && shift.autoClosed === stored.autoClosed));
}

function refuseImpossible(shift: Shift, sheet: Timesheet, { now, timeZone }: Clocker): void {
  for (const field of ['start', 'end'] as const) {
    const time = shift[field];
    if (time !== null && Date.parse(time) > now + CLOCK_LEEWAY_MS) throw new Refusal('time_ahead', { field });
  }
  const startDate = dateIn(shift.start, timeZone);
  if (![startDate, addDays(startDate, -1)].includes(shift.date)) {
    throw new Refusal('entry_date', { field: 'date' });
  }
  if (shift.end === null && sheet.leftAt !== null) throw new Refusal('member_inactive', { field: 'end' });
}

function refuseOverlap(shift: Shift, sheet: Timesheet, { reach, timeZone }: Clocker): void {
  const clash = sheet.shifts.find(
    ({ id, start, end }) =>
      id !== shift.id && (shift.end === null || start < shift.end) && (end === null || shift.start < end),
  );
  if (!clash) return;
  if (!reaches(reach, clash.locationId)) throw new Refusal('overlap_elsewhere');
  const start = timeIn(clash.start, timeZone);
  throw clash.end === null
    ? new Refusal('still_clocked_in', { params: { start } })
    : new Refusal('overlap', { params: { start, end: timeIn(clash.end, timeZone) } });
}

/** Adds a missed entry or changes one. */
export function correctEntry(sheet: Timesheet, id: string, input: ClockEntryInput, clocker: Clocker): Shift {
  const stored = sheet.shifts.find((shift) => shift.id === id);
  // A correction that was made while the entry was open does not undo the punch that has ended it since.
  const endedSince = input.end === null && stored?.end && !stored.endCorrected && stored.end > input.start;
  const shift: Shift = {
    ...input,
    id,
    date: input.date ?? dateIn(input.start, clocker.timeZone),
    end: endedSince ? stored.end : input.end,
    autoClosed: endedSince ? stored.autoClosed : false,
    endCorrected: input.end !== null && (input.end !== stored?.end || stored.endCorrected),
    syncedLater: stored?.syncedLater ?? false,
    editedBy: clocker.by,
  };
  if (stored && isRepeat(shift, stored)) return stored;

  refuseStampAhead(input.updatedAt, clocker.now);
  refuseImpossible(shift, sheet, clocker);
  if (stored && input.updatedAt <= stored.updatedAt) throw new Refusal('stale');
  refuseOverlap(shift, sheet, clocker);
  return applyChange(sheet, {
    shift,
    audit: { cause: 'corrected', by: clocker.by, reason: input.editReason },
  });
}

export function removeEntry(sheet: Timesheet, id: string, reason: string, by: string): Shift | null {
  const shift = sheet.shifts.find((stored) => stored.id === id);
  return shift
    ? applyChange(sheet, { shift, removed: true, audit: { cause: 'corrected', by, reason } })
    : null;
}
