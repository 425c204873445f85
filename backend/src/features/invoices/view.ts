import {
  invoiceAmounts,
  nameLines,
  vatPctFor,
  type Amounts,
  type InvoiceDocument,
  type InvoiceLine,
  type InvoiceSummary,
  type PricedKg,
  type ProductName,
} from '@graat/domain';
import { pick } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { jsonRows, selected } from '../../platform/columns.ts';
import { everyRow, type RecordView } from '../records/view.ts';

export type Frozen = Omit<InvoiceDocument, 'work'>;

/** What a draft is worked out from. */
interface Live {
  client: { name: string; vatPct: number | null; reverseCharge: boolean };
  defaultVatPct: number;
  held: (PricedKg & ProductName & { sortOrder: number })[];
  original: Frozen | null;
  standing: PricedKg[];
}

export const AMOUNTS = ['lines', 'subtotal', 'vatPct', 'reverseCharge', 'vatAmount', 'total'] as const;

const STORED = [
  'id',
  'companyId',
  'clientId',
  'periodFrom',
  'periodTo',
  'correctsInvoiceId',
  'issuedAt',
  'sentAt',
  'exportedAt',
  'externalId',
  'exportError',
] as const;

export type InvoiceRow = Pick<InvoiceSummary, (typeof STORED)[number] | 'status'> &
  ({ document: Frozen; live: null } | { document: null; live: Live });

export const INVOICE_STATUS = sql`case
  when issued_at is null then 'draft'
  when exported_at is not null then 'exported'
  when export_error is not null then 'export_failed'
  when sent_at is not null then 'sent'
  else 'final' end`;

/** As JSON, the kilograms of some batches for each size and price, with today's names. */
export function kgPerLine(batches: Sql): Sql {
  return jsonRows(sql`
    select kg.*, species.name as "speciesName", sizes.label as "sizeLabel", sizes.sort_order as "sortOrder"
    from (
      select species_id as "speciesId", size_id as "sizeId", rate_applied as "pricePerKg", sum(net_kg) as "netKg"
      from batches where ${batches} group by 1, 2, 3
    ) kg
    join species on species.id = kg."speciesId"
    join sizes on sizes.id = kg."sizeId"`);
}

const COLUMNS = sql`${selected(STORED)}, ${INVOICE_STATUS} as status, document,
  case when document is null then json_build_object(
    'client', (
      select json_build_object('name', name, 'vatPct', vat_pct, 'reverseCharge', reverse_charge)
      from clients where id = invoices.client_id
    ),
    'defaultVatPct', (select default_vat_pct from companies where id = invoices.company_id),
    'held', ${kgPerLine(sql`draft_id = invoices.id`)},
    'original', (select document from invoices original where original.id = invoices.corrects_invoice_id),
    'standing', ${kgPerLine(sql`invoice_id = invoices.corrects_invoice_id`)}
  ) end as live`;

/** A correction keeps the VAT, the names and the order of the invoice that it corrects. */
function draftAmounts({ client, defaultVatPct, held, original, standing }: Live): Amounts<InvoiceLine> {
  const terms = original
    ? { vatPct: original.vatPct, standing }
    : { vatPct: vatPctFor(client, defaultVatPct), standing: null };
  const products = original?.lines.map((line, sortOrder) => ({ ...line, sortOrder })) ?? held;
  return nameLines(invoiceAmounts(held, terms), products);
}

export const invoiceView: RecordView<InvoiceSummary, InvoiceRow> = {
  table: 'invoices',
  // A draft follows its batches, rates and client, so any change in the company may have changed it.
  rev: ({ caller }) => sql`case when document is null then ${caller.companyRev}::bigint else rev end`,
  columns: () => COLUMNS,
  visible: everyRow,
  finish(row) {
    const stored = pick(row, [...STORED, 'status']);
    if (row.document) {
      const { document } = row;
      const printed = pick(document, ['number', ...AMOUNTS]);
      return { ...stored, ...printed, clientName: document.customer.name, dueAt: document.dueDate };
    }
    const { client, original } = row.live;
    const { reverseCharge } = original ?? client;
    return {
      ...stored,
      ...draftAmounts(row.live),
      reverseCharge,
      clientName: client.name,
      number: null,
      dueAt: null,
    };
  },
};
