import {
  Refusal,
  clockIn,
  clockOut,
  closeOnLeaving,
  correctEntry,
  entryOf,
  instantOf,
  may,
  reaches,
  removeEntry,
  type ClockEntry,
  type ClockEntryInput,
  type ClockInInput,
  type ClockOutInput,
  type Clocker,
  type Shift,
} from '@graat/domain';
import type { MemberVisit, Reading } from '../../platform/context.ts';
import { reachOf, refuseForeignLocation } from '../records/view.ts';
import { findLiving, findStored, write, type Writing } from '../records/writes.ts';
import { entryView, hasLocation } from './queries.ts';
import { onTimesheet } from './timesheets.ts';

/** Members reach their own entries everywhere, and a leader those of others at their own locations. */
function clockerFor({ caller, now }: Reading, memberId: string): Clocker {
  const own = memberId === caller.memberId;
  if (!own && !may(caller.role, 'leadCrew')) throw new Refusal('forbidden');
  return { by: caller.memberId, reach: own ? null : reachOf(caller), now, timeZone: caller.timeZone };
}

function shownTo({ reach, now }: Clocker, shift: Shift | null): ClockEntry | null {
  return shift && reaches(reach, shift.locationId) ? entryOf(shift, now) : null;
}

async function refuseLocation(reading: Reading, locationId: string): Promise<void> {
  if (!(await hasLocation(reading, locationId))) throw new Refusal('unknown_id', { field: 'locationId' });
  if (may(reading.caller.role, 'leadCrew')) refuseForeignLocation(reading.caller, locationId);
}

function refuseOtherMember(stored: ClockEntry | undefined, memberId: string): void {
  if (stored && stored.memberId !== memberId) throw new Refusal('entry_member_stays', { field: 'memberId' });
}

export function punchIn(visit: MemberVisit, input: ClockInInput): Promise<ClockEntry | null> {
  const { id, memberId, at } = input;
  const clocker = clockerFor(visit, memberId);
  return write(visit, async (writing) => {
    await refuseLocation(writing, input.locationId);
    const stored = await findStored(writing, entryView, id);
    if (stored === 'deleted') return null;
    refuseOtherMember(stored, memberId);
    return shownTo(
      clocker,
      await onTimesheet(writing, { memberId, from: at, id }, (sheet) => clockIn(sheet, input, clocker)),
    );
  });
}

export async function punchOut(
  visit: MemberVisit,
  { memberId, at }: ClockOutInput,
): Promise<ClockEntry | null> {
  const clocker = clockerFor(visit, memberId);
  const shift = await write(visit, (writing) =>
    onTimesheet(writing, { memberId, from: at }, (sheet) => clockOut(sheet, at, clocker)),
  );
  return shownTo(clocker, shift);
}

export function saveCorrection(visit: MemberVisit, id: string, input: ClockEntryInput): Promise<ClockEntry> {
  const { memberId, start } = input;
  const clocker = clockerFor(visit, memberId);
  return write(visit, async (writing) => {
    const stored = await findLiving(writing, entryView, id);
    await refuseLocation(writing, input.locationId);
    if (stored) refuseForeignLocation(visit.caller, stored.locationId);
    refuseOtherMember(stored, memberId);
    const shift = await onTimesheet(writing, { memberId, from: start, id }, (sheet) =>
      correctEntry(sheet, id, input, clocker),
    );
    return entryOf(shift, visit.now);
  });
}

export function saveRemoval(visit: MemberVisit, id: string, reason: string): Promise<void> {
  return write(visit, async (writing) => {
    const stored = await findStored(writing, entryView, id);
    if (!stored) throw new Refusal('not_found');
    if (stored === 'deleted') return;
    refuseForeignLocation(visit.caller, stored.locationId);
    const excerpt = { memberId: stored.memberId, from: instantOf(visit.now), id };
    await onTimesheet(writing, excerpt, (sheet) => removeEntry(sheet, id, reason, visit.caller.memberId));
  });
}

export function closeOpenEntry(writing: Writing, memberId: string): Promise<void> {
  const clocker = clockerFor(writing, memberId);
  return onTimesheet(writing, { memberId, from: instantOf(writing.now) }, (sheet) =>
    closeOnLeaving(sheet, clocker),
  );
}
