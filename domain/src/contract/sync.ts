import { z } from 'zod';
import { clockEntryRecord } from './clocking.ts';
import { companyRecord } from './company.ts';
import { changesOf, cursorField, type Endpoint } from './endpoint.ts';
import { memberRecord } from './members.ts';
import { batchRecord } from './production.ts';
import { clientRecord, locationRecord, rateRecord, sizeRecord, speciesRecord } from './setup.ts';

const syncChanges = z.object({
  members: changesOf(memberRecord),
  clients: changesOf(clientRecord),
  locations: changesOf(locationRecord),
  species: changesOf(speciesRecord),
  sizes: changesOf(sizeRecord),
  rates: changesOf(rateRecord),
  batches: changesOf(batchRecord),
  clockEntries: changesOf(clockEntryRecord),
});

/** The kinds of record that a phone keeps. */
export type SyncedKind = keyof typeof syncChanges.shape;
export type SyncedRecord<Kind extends SyncedKind> = z.output<typeof syncChanges>[Kind]['items'][number];

const syncReply = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * This page starts a full copy, because there was no cursor or the caller's role or locations changed.
   * A full copy holds all set-up, batches and entries from `recentFrom` on, and every open entry.
   */
  reset: z.boolean(),
  recentFrom: z.string(),
  serverTime: z.string(),
  /** The caller and the company come with a full copy, and when they change. */
  me: memberRecord.optional(),
  company: companyRecord.optional(),
  /** Only the kinds in which something changed. */
  changes: syncChanges.partial(),
});
export type SyncReply = z.output<typeof syncReply>;

export const syncEndpoints = {
  sync: {
    method: 'get',
    path: '/sync',
    summary: 'Read everything that changed for a phone since its cursor',
    access: 'work',
    query: z.object({ cursor: cursorField.optional() }),
    reply: syncReply,
  },
} as const satisfies Record<string, Endpoint>;
