import { z } from 'zod';
import { longestInvoicePeriod } from '../billing/terms.ts';
import { LANGUAGES } from '../language.ts';
import { dateField, idField, optional } from './fields.ts';
import { LIMITS } from './limits.ts';
import { problem } from './problems.ts';

/** What a draft is about: a client's period, or the final invoice that it corrects. */
export const draftSubject = z
  .object({
    clientId: optional(idField),
    periodFrom: optional(dateField),
    periodTo: optional(dateField),
    correctsInvoiceId: optional(idField),
  })
  .superRefine((subject, context) => {
    if (subject.correctsInvoiceId) return;
    for (const field of ['clientId', 'periodFrom', 'periodTo'] as const) {
      if (!subject[field]) context.addIssue({ code: 'custom', path: [field], ...problem('required') });
    }
    const { periodFrom: from, periodTo: to } = subject;
    if (from && to && (to < from || to > longestInvoicePeriod(from).to)) {
      context.addIssue({
        code: 'custom',
        path: ['periodTo'],
        ...problem(to < from ? 'period_reversed' : 'period_over_month'),
      });
    }
  });
export type DraftSubject = z.output<typeof draftSubject>;

export const draftInput = draftSubject.safeExtend({
  /** Null: every batch that the draft may take. */
  batchIds: optional(z.array(idField).max(LIMITS.invoiceBatches)),
});
export type DraftInput = z.output<typeof draftInput>;

export const pricedKg = z.object({
  speciesId: z.string(),
  sizeId: z.string(),
  netKg: z.number(),
  pricePerKg: z.number(),
});
export type PricedKg = z.output<typeof pricedKg>;

/** A batch as invoicing sees it. Without a rate its price is 0. */
export const billableBatch = pricedKg.extend({ id: z.string(), date: z.string(), locationId: z.string() });
export type BillableBatch = z.output<typeof billableBatch>;

const productNames = { speciesName: z.string(), sizeLabel: z.string() };
const invoiceLine = pricedKg.extend({ ...productNames, amount: z.number() });
export type InvoiceLine = z.output<typeof invoiceLine>;

export const INVOICE_STATUSES = ['draft', 'final', 'sent', 'exported', 'export_failed'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const invoiceRecord = z.object({
  id: z.string(),
  companyId: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  status: z.enum(INVOICE_STATUSES),
  number: z.string().nullable(),
  periodFrom: z.string(),
  periodTo: z.string(),
  correctsInvoiceId: z.string().nullable(),
  lines: z.array(invoiceLine),
  subtotal: z.number(),
  vatPct: z.number(),
  reverseCharge: z.boolean(),
  vatAmount: z.number(),
  total: z.number(),
  issuedAt: z.string().nullable(),
  dueAt: z.string().nullable(),
  sentAt: z.string().nullable(),
  exportedAt: z.string().nullable(),
  externalId: z.string().nullable(),
  exportError: z.string().nullable(),
});
/** An invoice as lists hold it. */
export type InvoiceSummary = z.output<typeof invoiceRecord>;

export const invoiceDetails = invoiceRecord.extend({
  batchIds: z.array(z.string()),
  /** How many of its batches a new correction could still credit. */
  creditableBatches: z.number(),
  corrections: z.array(z.object({ id: z.string(), number: z.string().nullable() })),
});
export type Invoice = z.output<typeof invoiceDetails>;

const party = z.object({
  name: z.string(),
  address: z.string(),
  postcode: z.string(),
  city: z.string(),
  country: z.string(),
  vatNumber: z.string().nullable(),
  cocNumber: z.string().nullable(),
});
export type InvoiceParty = z.output<typeof party>;

/** Everything that is printed, frozen at Finalize. */
export const invoiceDocument = invoiceRecord
  .pick({
    periodFrom: true,
    periodTo: true,
    lines: true,
    subtotal: true,
    vatPct: true,
    reverseCharge: true,
    vatAmount: true,
    total: true,
  })
  .extend({
    number: z.string(),
    language: z.enum(LANGUAGES),
    issueDate: z.string(),
    dueDate: z.string(),
    reference: z.string().nullable(),
    corrects: z.object({ number: z.string(), issueDate: z.string() }).nullable(),
    supplier: party.extend({ iban: z.string() }),
    customer: party,
    /** The appendix: kilograms per day, location, species and size. */
    work: z.array(
      z.object({
        date: z.string(),
        locationId: z.string(),
        locationName: z.string(),
        ...productNames,
        netKg: z.number(),
      }),
    ),
  });
export type InvoiceDocument = z.output<typeof invoiceDocument>;
