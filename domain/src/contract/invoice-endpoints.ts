import { z } from 'zod';
import { cursorField, listQuery, pageOf, resource, type Endpoint } from './endpoint.ts';
import { idField } from './fields.ts';
import {
  INVOICE_STATUSES,
  billableBatch,
  draftInput,
  draftSubject,
  invoiceDetails,
  invoiceDocument,
  invoiceRecord,
  pricedKg,
} from './invoices.ts';

const access = 'manageInvoices';

const unbilled = z.object({
  clientId: z.string(),
  batches: z.number(),
  noRateBatches: z.number(),
  revenue: z.number(),
  oldestDate: z.string(),
  latestDate: z.string(),
});
/** A client's batches that are on no invoice or draft. */
export type Unbilled = z.output<typeof unbilled>;

const draftChoices = z.object({
  /** The free batches, and those that the draft already holds. */
  batches: z.array(billableBatch),
  vatPct: z.number(),
  reverseCharge: z.boolean(),
  /** For a correction: what has not yet been credited on the original. */
  standing: z.array(pricedKg).nullable(),
  /** The client's free batches before the period. */
  earlier: unbilled.nullable(),
});
export type DraftChoices = z.output<typeof draftChoices>;

const invoices = resource({
  path: '/invoices',
  noun: 'a draft invoice',
  record: invoiceDetails,
  input: draftInput,
  query: listQuery,
  read: access,
  write: access,
});

export const invoiceEndpoints = {
  listInvoices: { ...invoices.list, reply: pageOf(invoiceRecord) },
  getInvoice: { ...invoices.get, summary: 'Read an invoice' },
  putInvoice: invoices.put,
  deleteInvoice: invoices.remove,
  finalizeInvoice: {
    method: 'post',
    path: '/invoices/{id}/finalize',
    summary: 'Number a draft, freeze it and lock its batches',
    access,
    body: z.object({ expectedTotal: z.number() }),
    reply: invoiceDetails,
  },
  emailInvoice: {
    method: 'post',
    path: '/invoices/{id}/email',
    summary: 'Mail the PDF and the UBL file to the client',
    access,
    reply: invoiceDetails,
  },
  exportInvoice: {
    method: 'post',
    path: '/invoices/{id}/export',
    summary: 'Hand an invoice to the accounting package, once',
    access,
    reply: invoiceDetails,
  },
  getInvoicePdf: {
    method: 'get',
    path: '/invoices/{id}/pdf',
    summary: "Download a final invoice's PDF",
    access,
    file: 'application/pdf',
  },
  getInvoiceUbl: {
    method: 'get',
    path: '/invoices/{id}/ubl',
    summary: "Download a final invoice's UBL file",
    access,
    file: 'application/xml',
  },
  getInvoiceDocument: {
    method: 'get',
    path: '/invoices/{id}/document',
    summary: 'Read everything that a final invoice prints',
    access,
    reply: invoiceDocument,
  },
  getInvoiceLog: {
    method: 'get',
    path: '/invoice-log',
    summary: 'Browse invoices: drafts first, then the newest',
    access,
    query: z.object({
      status: z.enum(INVOICE_STATUSES).optional(),
      clientId: idField.optional(),
      after: cursorField.optional(),
    }),
    reply: z.object({ items: z.array(invoiceRecord), next: z.string().nullable() }),
  },
  listUnbilled: {
    method: 'get',
    path: '/unbilled',
    summary: 'Read what each client has not yet been invoiced for',
    access,
    reply: z.object({ items: z.array(unbilled) }),
  },
  getDraftChoices: {
    method: 'get',
    path: '/draft-choices',
    summary: 'Read the batches that a draft may take, and its VAT',
    access,
    query: draftSubject.safeExtend({ draftId: idField.optional() }),
    reply: draftChoices,
  },
} as const satisfies Record<string, Endpoint>;
