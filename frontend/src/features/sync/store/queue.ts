import { StorageFailed, storedBytes } from '../../../store/disk.ts';
import type { Core } from '../../../store/runtime.ts';
import { queueSlice } from './queue-slice.ts';
import { storedQueue, type StoredQueue, type Write } from './writes.ts';

/** Android stores a larger value without complaint, but cannot read back one of about 2 MB. */
const FULL_BYTES = 1_300_000;

/** One member's unsent writes, under one key. Memory changes only after storage has. */
export interface Queue {
  current(): StoredQueue;
  /** Stores writes, in place of a failed one if its key is given. Rejects when they could not be stored. */
  add(writes: readonly Write[], replacing?: string): Promise<void>;
  change(step: (queue: StoredQueue) => Partial<StoredQueue>): Promise<void>;
}

interface Surroundings {
  onChange(queue: StoredQueue): void;
  /** Gives up what can be downloaded again. */
  makeRoom(): Promise<void>;
}

async function load({ disk, services }: Core, key: string): Promise<StoredQueue> {
  const { text, value } = await disk.read(key);
  if (text === undefined) return queueSlice.getInitialState();
  const parsed = storedQueue.safeParse(value);
  if (parsed.success) return parsed.data;
  const fresh = { ...queueSlice.getInitialState(), setAside: true };
  await disk.writeText(`unreadable.${key}.${services.newId()}`, text);
  await disk.write(key, fresh);
  return fresh;
}

export async function openQueue(
  core: Core,
  memberId: string,
  { onChange, makeRoom }: Surroundings,
): Promise<Queue> {
  const { disk, services, store } = core;
  const key = `queue.${memberId}`;
  let queue = await disk.inTurn(() => load(core, key));
  onChange(queue);

  const change: Queue['change'] = (step) =>
    disk.inTurn(async () => {
      const next = { ...queue, ...step(queue) };
      await disk.write(key, next).catch(() => makeRoom().then(() => disk.write(key, next)));
      onChange((queue = next));
    });

  return {
    current: () => queue,
    change,
    add(writes, replacing) {
      const { clockOffset } = store.getState().session;
      const added = writes.map((write) => ({ key: services.newId(), write, clockOffset, sent: false }));
      return change(({ items, failed }) => {
        const next = { items: [...items, ...added], failed: failed.filter((item) => item.key !== replacing) };
        if (!replacing && storedBytes(next) > FULL_BYTES) throw new StorageFailed('The queue is full.');
        return next;
      });
    },
  };
}
