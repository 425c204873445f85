import Mustache from 'mustache';
import { dateFormats } from '../calendar/date-formats.ts';
import type { InvoiceDocument } from '../contract/invoices.ts';
import { sum } from '../quantities/arithmetic.ts';
import { numberFormats } from '../quantities/number-formats.ts';
import { countryName } from './countries.ts';
import { productTitle } from './document.ts';
import { INVOICE_TEMPLATE, PARTY_TEMPLATE } from './invoice-template.ts';
import { INVOICE_WORDS, invoiceTitle, paymentInstruction, printedIban } from './invoice-words.ts';

/**
 * The page that both the phone and the server print. A printer without fonts of its own passes
 * `@font-face` rules for Roboto.
 */
export function invoiceHtml(invoice: InvoiceDocument, fontFaces = ''): string {
  const { language, corrects, supplier, customer } = invoice;
  const words = INVOICE_WORDS[language];
  const { euro, price, number } = numberFormats(language);
  const dates = dateFormats(language);
  const facts = [
    { label: words.number, value: invoice.number },
    { label: words.issueDate, value: dates.longDate(invoice.issueDate) },
    corrects
      ? { label: words.corrects, value: `${corrects.number} (${dates.date(corrects.issueDate)})` }
      : { label: words.dueDate, value: dates.longDate(invoice.dueDate) },
    { label: words.period, value: dates.period({ from: invoice.periodFrom, to: invoice.periodTo }) },
    { label: words.reference, value: invoice.reference },
  ];
  const view = {
    language,
    words,
    fontFaces,
    title: invoiceTitle(invoice),
    number: invoice.number,
    supplier: {
      ...supplier,
      countryName: countryName(supplier.country, language),
      iban: printedIban(supplier.iban),
    },
    customer: { ...customer, countryName: countryName(customer.country, language) },
    facts: facts.filter(({ value }) => value),
    lines: invoice.lines.map((line) => ({
      description: `${words.filleting}: ${productTitle(line)}`,
      netKg: number(line.netKg),
      price: price(line.pricePerKg),
      amount: euro(line.amount),
    })),
    subtotal: euro(invoice.subtotal),
    vatLabel: invoice.reverseCharge
      ? `0%, ${words.reverseCharge}`
      : `${words.vat} ${number(invoice.vatPct)}%`,
    vatAmount: euro(invoice.vatAmount),
    total: euro(invoice.total),
    payment: paymentInstruction(invoice),
    work: invoice.work.map((row) => ({ ...row, date: dates.date(row.date), netKg: number(row.netKg) })),
    totalKg: number(sum(invoice.lines.map(({ netKg }) => netKg))),
  };
  return Mustache.render(INVOICE_TEMPLATE, view, { party: PARTY_TEMPLATE });
}
