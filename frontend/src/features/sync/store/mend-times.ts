import { instantOf, stampEdit, type Instant } from '@graat/domain';
import type { Queued, Write } from './writes.ts';

/** The time in a write that came from the phone's clock. */
export function clockTimeOf(write: Write): Instant | undefined {
  if (write.kind === 'clockIn' || (write.kind === 'clockOut' && !write.typed)) return write.body.at;
  return write.kind === 'putBatch' || write.kind === 'putClockEntry' ? write.body.updatedAt : undefined;
}

/** The same write, made at another time. An edit stays later than the version that it was made on. */
export function madeAt(write: Write, time: number, madeOn?: Instant): Write {
  if (!('body' in write)) return write;
  const change =
    'id' in write ? { updatedAt: stampEdit(time, madeOn ?? write.madeOn) } : { at: instantOf(time) };
  return { ...write, ...(madeOn && { madeOn }), body: { ...write.body, ...change } } as Write;
}

/**
 * Moves the unsent times by what the clock offset turned out to be wrong. Times that still lie ahead,
 * because the phone's clock has been put back since, move back together, which keeps their distances.
 */
export function mendTimes(items: readonly Queued[], clockOffset: number, serverTime: number): Queued[] {
  const times = items.map((item) => {
    const time = item.sent ? undefined : clockTimeOf(item.write);
    return time === undefined ? undefined : Date.parse(time) + clockOffset - item.clockOffset;
  });
  const excess = Math.max(serverTime, ...times.filter((time) => time !== undefined)) - serverTime;
  const lastStamps = new Map<string, Instant | undefined>();
  return items.map((item, index) => {
    const time = times[index];
    if (time === undefined) return item;
    const id = 'id' in item.write ? item.write.id : item.key;
    const write = madeAt(item.write, time > serverTime ? time - excess : time, lastStamps.get(id));
    lastStamps.set(id, clockTimeOf(write));
    return { ...item, write, clockOffset };
  });
}
