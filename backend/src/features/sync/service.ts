import {
  LIMITS,
  addDays,
  dateIn,
  instantOf,
  may,
  type Changes,
  type Permission,
  type SyncReply,
  type SyncedKind,
} from '@graat/domain';
import sql from 'sql-template-tag';
import { z } from 'zod';
import type { Reading } from '../../platform/context.ts';
import { batchView } from '../batches/queries.ts';
import { entryView } from '../clocking/queries.ts';
import { viewCompany } from '../company/service.ts';
import { memberView, selfView } from '../members/queries.ts';
import { rateView } from '../rates/queries.ts';
import { position, readChanges, revField, type ChangeRange } from '../records/changes.ts';
import { cursorFormat } from '../records/cursor.ts';
import { readRecord } from '../records/reads.ts';
import type { RecordView } from '../records/view.ts';
import { clientView, locationView, sizeView, speciesView } from '../setup/queries.ts';

interface Source {
  kind: SyncedKind;
  view: RecordView<unknown, unknown>;
  access: Permission;
  recent?: (from: string, fullCopy: boolean) => Pick<ChangeRange, 'filter' | 'itemFilter'>;
}

const SOURCES: Source[] = [
  { kind: 'members', view: memberView, access: 'work' },
  { kind: 'locations', view: locationView, access: 'work' },
  { kind: 'clients', view: clientView, access: 'recordProduction' },
  { kind: 'species', view: speciesView, access: 'recordProduction' },
  { kind: 'sizes', view: sizeView, access: 'recordProduction' },
  { kind: 'rates', view: rateView, access: 'recordProduction' },
  {
    kind: 'batches',
    view: batchView,
    access: 'recordProduction',
    recent: (from) => ({ filter: sql`date >= ${from}` }),
  },
  {
    kind: 'clockEntries',
    view: entryView,
    access: 'work',
    // Later changes come whatever their date, so that a phone hears when an old open entry closes.
    recent: (from, fullCopy) => (fullCopy ? { itemFilter: sql`date >= ${from} or "end" is null` } : {}),
  },
];

/** A round brings everything between two revs, source by source, over as many pages as it takes. */
const round = z.object({ upTo: revField, source: z.int().min(0), after: position });
const syncCursor = cursorFormat(
  'cursor',
  z.object({ viewpoint: revField, since: revField, round: round.optional() }),
);

export async function readSync(reading: Reading, cursor: string | undefined): Promise<SyncReply> {
  const { caller, now } = reading;
  const viewpoint = caller.viewpointRev;
  const given = cursor ? syncCursor.read(cursor) : undefined;
  const known = given?.viewpoint === viewpoint && given.since <= caller.companyRev ? given : undefined;
  const since = known?.since ?? 0;
  const {
    upTo,
    source: first,
    after,
  } = known?.round ?? { upTo: caller.companyRev, source: 0, after: { rev: since } };

  const changes: Partial<Record<SyncedKind, Changes<unknown>>> = {};
  const reply: SyncReply = {
    cursor: syncCursor.write({ viewpoint, since: upTo }),
    hasMore: false,
    reset: !known,
    recentFrom: addDays(dateIn(now, caller.timeZone), 1 - LIMITS.recentDays),
    serverTime: instantOf(now),
    changes: changes as SyncReply['changes'],
  };
  if (since === upTo) return reply;
  if (!known?.round) {
    [reply.me, reply.company] = await Promise.all([
      readRecord(reading, selfView, caller.memberId),
      viewCompany(reading),
    ]);
  }

  for (const [index, { kind, view, access, recent }] of SOURCES.entries()) {
    if (index < first || !may(caller.role, access)) continue;
    const { next, ...found } = await readChanges(reading, view, {
      ...recent?.(reply.recentFrom, since === 0),
      after: index === first ? after : { rev: since },
      upTo,
      withDepartures: since > 0,
    });
    if (found.items.length + found.deletedIds.length > 0) changes[kind] = found;
    if (next) {
      return {
        ...reply,
        hasMore: true,
        cursor: syncCursor.write({ viewpoint, since, round: { upTo, source: index, after: next } }),
      };
    }
  }
  return reply;
}
