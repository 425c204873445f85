import { z } from 'zod';
import { resource, workListQuery, type Endpoint } from './endpoint.ts';
import { dateField, decimalField, idField, instantField, noteField, optional, orElse } from './fields.ts';
import { LIMITS } from './limits.ts';
import { problem } from './problems.ts';

const weight = decimalField(2).positive();

export const batchInput = z
  .object({
    date: dateField,
    locationId: idField,
    speciesId: idField,
    sizeId: idField,
    grossKg: optional(weight.max(LIMITS.grossKg)),
    netKg: weight.max(LIMITS.netKg),
    note: orElse(noteField, ''),
    updatedAt: instantField,
  })
  .refine(({ grossKg, netKg }) => grossKg === null || grossKg >= netKg, {
    ...problem('gross_below_net'),
    path: ['grossKg'],
  });
export type BatchInput = z.output<typeof batchInput>;

export const batchRecord = z.object({
  id: z.string(),
  companyId: z.string(),
  date: z.string(),
  locationId: z.string(),
  clientId: z.string(),
  speciesId: z.string(),
  sizeId: z.string(),
  grossKg: z.number().nullable(),
  netKg: z.number(),
  note: z.string(),
  rateApplied: z.number(),
  revenue: z.number(),
  noRate: z.boolean(),
  yieldPct: z.number().nullable(),
  createdBy: z.string(),
  /** Null until the invoice is final. */
  invoiceId: z.string().nullable(),
  /** The `updatedAt` of the batch's first version. */
  recordedAt: z.string(),
  updatedAt: z.string(),
});
export type Batch = z.output<typeof batchRecord>;

const batchFilter = z.object({
  from: dateField,
  to: dateField,
  clientId: idField.optional(),
  locationId: idField.optional(),
  speciesId: idField.optional(),
  sizeId: idField.optional(),
  status: z.enum(['noRate', 'uninvoiced', 'invoiced']).optional(),
});
export type BatchFilter = z.output<typeof batchFilter>;

const productTotal = z.object({
  speciesId: z.string(),
  sizeId: z.string(),
  batches: z.number(),
  noRateBatches: z.number(),
  netKg: z.number(),
  revenue: z.number(),
});
export type ProductTotal = z.output<typeof productTotal>;

export const BATCH_LOG_PAGE = 100;

const batchLog = z.object({
  /** Newest first, by date, `recordedAt` and id. */
  items: z.array(batchRecord),
  /** Over every batch that matches. Only the first page has them. */
  totals: z.array(productTotal).optional(),
  /** The `after` of the next page; null on the last. */
  next: z.string().nullable(),
});
export type BatchLog = z.output<typeof batchLog>;

const batches = resource({
  path: '/batches',
  noun: 'a batch',
  record: batchRecord,
  input: batchInput,
  query: workListQuery,
  read: 'recordProduction',
  write: 'recordProduction',
});

export const productionEndpoints = {
  listBatches: batches.list,
  getBatch: batches.get,
  putBatch: batches.put,
  deleteBatch: batches.remove,
  getBatchLog: {
    method: 'get',
    path: '/batch-log',
    summary: "Browse a period's batches, newest first, with totals by species and size",
    access: 'recordProduction',
    query: batchFilter.extend({ after: workListQuery.shape.updatedSince }),
    reply: batchLog,
  },
} as const satisfies Record<string, Endpoint>;
