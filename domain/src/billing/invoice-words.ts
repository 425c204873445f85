import { dateFormats } from '../calendar/date-formats.ts';
import type { InvoiceDocument } from '../contract/invoices.ts';
import { phrase, type Language, type Wording } from '../language.ts';
import { numberFormats } from '../quantities/number-formats.ts';
import { friendlyFormatIBAN } from 'ibantools';

const en = {
  invoice: 'Invoice',
  creditNote: 'Credit note',
  billedTo: 'Billed to',
  number: 'Invoice number',
  issueDate: 'Invoice date',
  dueDate: 'Due date',
  period: 'Period of work',
  reference: 'Your reference',
  corrects: 'Corrects invoice',
  vatNumber: 'VAT no.',
  cocNumber: 'Chamber of commerce no.',
  description: 'Description',
  filleting: 'Filleting',
  netKg: 'Net kg',
  price: 'Price per kg',
  amount: 'Amount',
  subtotal: 'Subtotal excl. VAT',
  vat: 'VAT',
  reverseCharge: 'VAT reverse-charged (btw verlegd)',
  total: 'Total',
  appendix: 'Appendix: kilograms per day',
  date: 'Date',
  location: 'Location',
  species: 'Species',
  size: 'Size',
};

const nl: typeof en = {
  invoice: 'Factuur',
  creditNote: 'Creditfactuur',
  billedTo: 'Aan',
  number: 'Factuurnummer',
  issueDate: 'Factuurdatum',
  dueDate: 'Vervaldatum',
  period: 'Periode van het werk',
  reference: 'Uw referentie',
  corrects: 'Correctie op factuur',
  vatNumber: 'Btw-nr.',
  cocNumber: 'KvK-nr.',
  description: 'Omschrijving',
  filleting: 'Fileren',
  netKg: 'Netto kg',
  price: 'Prijs per kg',
  amount: 'Bedrag',
  subtotal: 'Subtotaal excl. btw',
  vat: 'Btw',
  reverseCharge: 'btw verlegd',
  total: 'Totaal',
  appendix: 'Bijlage: kilo’s per dag',
  date: 'Datum',
  location: 'Locatie',
  species: 'Vissoort',
  size: 'Maat',
};

/** The words on an invoice, which is in the client's language. */
export const INVOICE_WORDS: Record<Language, typeof en> = { nl, en };

const PAY: Wording = {
  nl: 'Graag {total} uiterlijk {dueDate} overmaken naar {iban} ten name van {supplier}, onder vermelding van {number}.',
  en: 'Please pay {total} by {dueDate} to {iban} in the name of {supplier}, quoting {number}.',
};
const SETTLE: Wording = {
  nl: 'Wij verrekenen {total} met factuur {original}, of betalen het bedrag terug als die factuur al is voldaan.',
  en: 'We will set {total} off against invoice {original}, or refund it if that invoice has been paid.',
};

export function invoiceTitle({ corrects, language }: InvoiceDocument): string {
  return INVOICE_WORDS[language][corrects ? 'creditNote' : 'invoice'];
}

export function printedIban(iban: string): string {
  return friendlyFormatIBAN(iban, '\u00a0') ?? iban;
}

export function paymentInstruction(invoice: InvoiceDocument): string {
  const { language, corrects, supplier } = invoice;
  return phrase(corrects ? SETTLE : PAY, language, {
    total: numberFormats(language).euro(Math.abs(invoice.total)),
    dueDate: dateFormats(language).longDate(invoice.dueDate),
    iban: printedIban(supplier.iban),
    supplier: supplier.name,
    number: invoice.number,
    original: corrects?.number ?? '',
  });
}
