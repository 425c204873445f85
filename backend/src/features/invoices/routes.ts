import type { Routes } from '../../platform/context.ts';
import { lister } from '../records/reads.ts';
import { deleter } from '../records/writes.ts';
import { readUnbilled } from './batch-queries.ts';
import { readDraftChoices, refuseFinal, saveDraft } from './drafts.ts';
import { finalize } from './finalize.ts';
import { readDocument, readInvoice, readInvoiceLog } from './queries.ts';
import { invoiceView } from './view.ts';

export const invoiceRoutes = {
  listInvoices: lister(invoiceView),
  getInvoice: (visit, { id }) => readInvoice(visit, id),
  putInvoice: (visit, { id, body }) => saveDraft(visit, id, body),
  deleteInvoice: deleter(invoiceView, refuseFinal),
  finalizeInvoice: (visit, { id, body }) => finalize(visit, id, body.expectedTotal),
  getInvoiceDocument: (visit, { id }) => readDocument(visit, id),
  getInvoiceLog: (visit, { query }) => readInvoiceLog(visit, query),
  listUnbilled: async (visit) => ({ items: await readUnbilled(visit) }),
  getDraftChoices: (visit, { query }) => readDraftChoices(visit, query),
} satisfies Partial<Routes>;
