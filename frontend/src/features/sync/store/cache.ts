import { groupBy } from 'es-toolkit';
import type { Disk } from '../../../store/disk.ts';
import { memorySlice, type Memory } from './memory-slice.ts';
import { KINDS, NO_RECORDS, type Records } from './records.ts';

// Each kind of record is spread over sixteen values by the first digit of its id, so that none is
// large. The head holds the cursor and is written last: parts that got ahead of it are synced again.

const HEAD = 'cache.head';
type Head = Omit<Records, 'tables'> & { parts: string[] };

export interface Cache {
  records: Records;
  memory: Partial<Memory>;
  save(records: Records): Promise<void>;
  saveMemory(memory: Partial<Memory>): Promise<void>;
  erase(): Promise<void>;
  /** Erases the batches and hours. The set-up stays, so the app can still start and record offline. */
  makeRoom(): Promise<void>;
}

export const eraseCache = (disk: Disk): Promise<void> => disk.erase(HEAD, 'cache.');

function partsOf({ tables }: Records): Record<string, { id: string }[]> {
  const perKind = KINDS.map((kind) =>
    groupBy(Object.values<{ id: string }>(tables[kind]), ({ id }) => `cache.${kind}.${id.charAt(0)}`),
  );
  return Object.assign({}, ...perKind);
}

async function loadRecords(disk: Disk, { parts, ...known }: Head): Promise<Records> {
  const loaded = await Promise.all(
    parts.map(async (key) => ({ key, ...(await disk.read<{ id: string }[]>(key)) })),
  );
  const tables = KINDS.map((kind) => {
    const rows = loaded.flatMap(({ key, value = [] }) => (key.startsWith(`cache.${kind}.`) ? value : []));
    return [kind, Object.fromEntries(rows.map((row) => [row.id, row]))];
  });
  return {
    ...known,
    tables: Object.fromEntries(tables),
    cursor: loaded.every(({ value }) => value) ? known.cursor : null,
  };
}

async function loadMemory(disk: Disk): Promise<Partial<Memory>> {
  const names = Object.keys(memorySlice.getInitialState());
  const stored = await Promise.all(
    names.map(async (name) => [name, (await disk.read(`cache.memory.${name}`)).value]),
  );
  return Object.fromEntries(stored.filter(([, value]) => value));
}

/** The caller takes its turn on the disk for each of these. */
export async function openCache(disk: Disk): Promise<Cache> {
  let head = await disk.read<Head>(HEAD).then(
    ({ value }) => value,
    () => undefined,
  );
  const records = head ? await loadRecords(disk, head).catch(() => NO_RECORDS) : NO_RECORDS;
  let saved = partsOf(records);

  async function saveHead(next: Head): Promise<void> {
    await disk.write(HEAD, next);
    head = next;
  }

  return {
    records,
    memory: await loadMemory(disk).catch(() => ({})),
    async save(next) {
      const { tables, ...known } = next;
      // No sync brings back a dropped day, so the head lets go of it before any part does.
      if (head && head.recentFrom < known.recentFrom) {
        await saveHead({ ...head, recentFrom: known.recentFrom });
      }
      const parts = partsOf(next);
      for (const key of Object.keys({ ...saved, ...parts })) {
        const [rows = [], before] = [parts[key], saved[key]];
        if (before?.length === rows.length && rows.every((row, index) => row === before[index])) continue;
        await disk.write(key, rows);
        saved[key] = rows;
      }
      await saveHead({ ...known, parts: Object.keys(parts) });
    },
    async saveMemory(memory) {
      for (const [name, value] of Object.entries(memory)) await disk.write(`cache.memory.${name}`, value);
    },
    erase() {
      head = undefined;
      saved = {};
      return eraseCache(disk);
    },
    makeRoom() {
      saved = {};
      return disk.erase('cache.batches.', 'cache.clockEntries.', 'cache.memory.snapshots');
    },
  };
}
