import { attempt, limitAsync } from 'es-toolkit';
import type { KeyValueStore } from '../services/services.ts';

const PREFIX = 'graat.';
const FORMAT = 1;

export class StorageFailed extends Error {}

/** The phone's storage, as JSON values that carry their format's version. */
export interface Disk {
  /** Runs work after all that was asked for earlier, so that there is one writer at a time. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Gives `text` whenever something is stored, and `value` when that is in our format. */
  read<Value>(key: string): Promise<{ text?: string; value?: Value }>;
  write(key: string, value: unknown): Promise<void>;
  writeText(key: string, text: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  erase(...prefixes: string[]): Promise<void>;
}

export function openDisk(storage: KeyValueStore): Disk {
  const failed = (cause: unknown): Promise<never> =>
    Promise.reject(new StorageFailed('Storage failed.', { cause }));
  const disk: Disk = {
    inTurn: limitAsync(<Result>(work: () => Promise<Result>) => work(), 1),
    async read(key) {
      const text = await storage.getItem(PREFIX + key).catch(failed);
      if (text === null) return {};
      const [, stored] = attempt(() => JSON.parse(text));
      return { text, value: stored?.format === FORMAT ? stored.value : undefined };
    },
    write: (key, value) => disk.writeText(key, JSON.stringify({ format: FORMAT, value })),
    writeText: (key, text) => storage.setItem(PREFIX + key, text).catch(failed),
    async keys(prefix) {
      const all = await storage.getAllKeys().catch(failed);
      return all.filter((key) => key.startsWith(PREFIX + prefix)).map((key) => key.slice(PREFIX.length));
    },
    async erase(...prefixes) {
      for (const prefix of prefixes) {
        const keys = await disk.keys(prefix);
        if (keys.length > 0) await storage.multiRemove(keys.map((key) => PREFIX + key)).catch(failed);
      }
    },
  };
  return disk;
}

export function storedBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
