import type { Routes } from '../../platform/context.ts';
import { listRecords, reader } from '../records/reads.ts';
import { workFilter } from '../records/view.ts';
import { readAudit, readRemovals } from './audit.ts';
import { entryView, flaggedAt } from './queries.ts';
import { punchIn, punchOut, saveCorrection, saveRemoval } from './service.ts';

export const clockingRoutes = {
  clockIn: (visit, { body }) => punchIn(visit, body),
  clockOut: (visit, { body }) => punchOut(visit, body),
  listClockEntries: (visit, { query }) =>
    listRecords(visit, entryView, query.updatedSince, {
      filter: workFilter(query),
      itemFilter: query.flagged && flaggedAt(visit.now),
    }),
  getClockEntry: reader(entryView),
  putClockEntry: (visit, { id, body }) => saveCorrection(visit, id, body),
  deleteClockEntry: (visit, { id, query }) => saveRemoval(visit, id, query.reason),
  getClockAudit: (visit, { id }) => readAudit(visit, id),
  listClockRemovals: (visit, { query }) => readRemovals(visit, query),
} satisfies Partial<Routes>;
