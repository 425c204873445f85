import { z } from 'zod';
import { resource, workListQuery, type Endpoint } from './endpoint.ts';
import { dateField, idField, instantField, noteField, optional } from './fields.ts';
import { problem } from './problems.ts';

const reasonField = noteField.min(1);

export const clockOutInput = z.object({ memberId: idField, at: instantField });
export type ClockOutInput = z.output<typeof clockOutInput>;

export const clockInInput = clockOutInput.extend({ id: idField, locationId: idField });
export type ClockInInput = z.output<typeof clockInInput>;

export const clockEntryInput = z
  .object({
    memberId: idField,
    locationId: idField,
    start: instantField,
    end: optional(instantField),
    date: optional(dateField),
    editReason: reasonField,
    updatedAt: instantField,
  })
  .refine(({ start, end }) => end === null || end > start, { ...problem('end_before_start'), path: ['end'] });
export type ClockEntryInput = z.output<typeof clockEntryInput>;

export const clockEntryRecord = z.object({
  id: z.string(),
  memberId: z.string(),
  locationId: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string().nullable(),
  hours: z.number(),
  /** Auto-closed, or longer than 16 hours. */
  flagged: z.boolean(),
  autoClosed: z.boolean(),
  /** A leader set the end, so a clock-out leaves it alone. */
  endCorrected: z.boolean(),
  syncedLater: z.boolean(),
  editedBy: z.string().nullable(),
  editReason: z.string().nullable(),
  updatedAt: z.string(),
});
export type ClockEntry = z.output<typeof clockEntryRecord>;

const auditedTimes = clockEntryRecord.pick({ locationId: true, date: true, start: true, end: true });

const auditLine = z.object({
  entryId: z.string(),
  memberId: z.string(),
  editedBy: z.string(),
  editedByName: z.string(),
  editedAt: z.string(),
  cause: z.enum(['corrected', 'for_other', 'auto_closed', 'end_moved', 'synced_later']),
  reason: z.string(),
  /** Null when the entry was added. */
  before: auditedTimes.nullable(),
  /** Null when the entry was removed. */
  after: auditedTimes.nullable(),
});
export type AuditLine = z.output<typeof auditLine>;
export type AuditCause = AuditLine['cause'];
const auditList = z.object({ items: z.array(auditLine) });

const entryListQuery = workListQuery.extend({
  memberId: idField.optional(),
  flagged: z.literal('true').optional(),
});

const entries = resource({
  path: '/clock-entries',
  noun: 'a clock entry',
  record: clockEntryRecord,
  input: clockEntryInput,
  query: entryListQuery,
  read: 'work',
  write: 'leadCrew',
});

export const clockingEndpoints = {
  clockIn: {
    method: 'post',
    path: '/clock-in',
    summary: 'Clock a member in',
    access: 'work',
    body: clockInInput,
    reply: clockEntryRecord.nullable(),
  },
  clockOut: {
    method: 'post',
    path: '/clock-out',
    summary: 'Clock a member out',
    access: 'work',
    body: clockOutInput,
    reply: clockEntryRecord.nullable(),
  },
  listClockEntries: entries.list,
  getClockEntry: entries.get,
  putClockEntry: entries.put,
  deleteClockEntry: { ...entries.remove, query: z.object({ reason: reasonField }) },
  getClockAudit: {
    method: 'get',
    path: '/clock-entries/{id}/audit',
    summary: "Read an entry's audit list, oldest first",
    access: 'work',
    reply: auditList,
  },
  listClockRemovals: {
    method: 'get',
    path: '/clock-removals',
    summary: "Read the audit lines of a period's removed entries",
    access: 'work',
    query: entryListQuery
      .pick({ memberId: true, locationId: true })
      .extend({ from: dateField, to: dateField }),
    reply: auditList,
  },
} as const satisfies Record<string, Endpoint>;
