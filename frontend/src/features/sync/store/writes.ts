import { batchInput, clockEntryInput, clockInInput, clockOutInput, refusalBody } from '@graat/domain';
import { z } from 'zod';

const id = z.string();
/** The `updatedAt` of the version that was edited. */
const madeOn = z.string().optional();

/** A request that waits on the phone, named after its endpoint. A deletion keeps what it is about, to show. */
const write = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('putBatch'), id, body: batchInput, madeOn }),
  z.object({ kind: z.literal('deleteBatch'), id, was: batchInput }),
  z.object({ kind: z.literal('clockIn'), body: clockInInput }),
  /** A typed time did not come from the phone's clock. */
  z.object({ kind: z.literal('clockOut'), body: clockOutInput, typed: z.boolean() }),
  z.object({ kind: z.literal('putClockEntry'), id, body: clockEntryInput, madeOn }),
  z.object({
    kind: z.literal('deleteClockEntry'),
    id,
    query: z.object({ reason: z.string() }),
    was: z.object({ memberId: id, start: z.string() }),
  }),
]);
export type Write = z.output<typeof write>;

export function isBatchWrite(given: Write): given is Extract<Write, { kind: 'putBatch' | 'deleteBatch' }> {
  return given.kind === 'putBatch' || given.kind === 'deleteBatch';
}

const queued = z.object({
  key: id,
  write,
  /** The clock offset with which its time was taken. */
  clockOffset: z.number(),
  /** The server has it. It stays, and so stays on screen, until the cache has it too. */
  sent: z.boolean(),
});
export type Queued = z.output<typeof queued>;

const failed = z.object({ key: id, write, reason: refusalBody.shape.error.omit({ fields: true }) });
export type Failed = z.output<typeof failed>;

export const storedQueue = z.object({
  items: z.array(queued),
  failed: z.array(failed),
  /** An unreadable queue was set aside, and the user has not yet dismissed the news. */
  setAside: z.boolean(),
});
export type StoredQueue = z.output<typeof storedQueue>;
