import type { Routes } from '../../platform/context.ts';
import { readDocument } from '../invoices/queries.ts';
import { pdfOf } from './pdf.ts';
import { emailInvoice, exportInvoice } from './service.ts';
import { invoiceUbl } from './ubl.ts';

export const deliveryRoutes = {
  emailInvoice: (visit, { id }) => emailInvoice(visit, id),
  exportInvoice: (visit, { id }) => exportInvoice(visit, id),
  getInvoicePdf: async (visit, { id }) => pdfOf(visit, id, await readDocument(visit, id)),
  getInvoiceUbl: async (visit, { id }) => Buffer.from(invoiceUbl(await readDocument(visit, id))),
} satisfies Partial<Routes>;
