import type { Routes } from '../../platform/context.ts';
import { listRecords, reader } from '../records/reads.ts';
import { workFilter } from '../records/view.ts';
import { deleter } from '../records/writes.ts';
import { batchView, readBatchLog } from './queries.ts';
import { refuseInvoiced, saveBatch } from './service.ts';

export const batchRoutes = {
  listBatches: (visit, { query }) =>
    listRecords(visit, batchView, query.updatedSince, { filter: workFilter(query) }),
  getBatch: reader(batchView),
  putBatch: (visit, { id, body }) => saveBatch(visit, id, body),
  deleteBatch: deleter(batchView, refuseInvoiced),
  getBatchLog: (visit, { query }) => readBatchLog(visit, query),
} satisfies Partial<Routes>;
