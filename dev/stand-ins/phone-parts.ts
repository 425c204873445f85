import { randomUUID } from 'node:crypto';
import type { KeyValueStore, Services } from '@graat/frontend/src/services/services.ts';
import { noop, sumBy } from 'es-toolkit';

const ANDROID = { totalBytes: 6 * 1024 * 1024, valueBytes: 2 * 1024 * 1024 };

export interface MemoryStorage extends KeyValueStore {
  values: Map<string, string>;
  full: boolean;
}

/** AsyncStorage in memory, with Android's limits: 6 MB in all, and no reading back a value of 2 MB. */
function memoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    full: false,
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID.valueBytes) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      const total = sumBy([...new Map(values).set(key, value).values()], ({ length }) => length);
      if (this.full || total > ANDROID.totalBytes) throw new Error('database or disk is full');
      values.set(key, value);
    },
    getAllKeys: async () => [...values.keys()],
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A phone's services without a phone. What it stores outlives any number of app starts. */
export function phoneParts(connect: Services['connect']): Services & { storage: MemoryStorage } {
  let token: string | null = null;
  return {
    connect,
    storage: memoryStorage(),
    tokens: {
      read: async () => token,
      write: async (given) => void (token = given),
      erase: async () => void (token = null),
    },
    watchConnected: () => noop,
    watchForeground: () => noop,
    sharePdf: async () => undefined,
    buzz: noop,
    newId: randomUUID,
    clock: () => Date.now(),
    language: 'en',
  };
}
