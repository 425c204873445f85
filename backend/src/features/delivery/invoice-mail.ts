import {
  dateFormats,
  invoiceTitle,
  paymentInstruction,
  phrase,
  type InvoiceDocument,
  type Wording,
} from '@graat/domain';
import type { Mail } from '../../platform/mailer.ts';
import { invoiceUbl } from './ubl.ts';

const SUBJECT: Wording = { nl: '{title} {number} van {supplier}', en: '{title} {number} from {supplier}' };
const TEXT: Wording = {
  nl: 'Geachte heer of mevrouw,\n\nIn de bijlage vindt u {kind} {number} voor het fileerwerk van {period}, als pdf en als UBL-bestand.\n\n{payment}\n\nMet vriendelijke groet,\n{supplier}',
  en: 'Dear Sir or Madam,\n\nAttached is {kind} {number} for the filleting of {period}, as a PDF and as a UBL file.\n\n{payment}\n\nKind regards,\n{supplier}',
};

export function invoiceMail(invoice: InvoiceDocument, pdf: Buffer): Omit<Mail, 'to'> {
  const { language, number, supplier } = invoice;
  const title = invoiceTitle(invoice);
  const params = {
    title,
    kind: title.toLowerCase(),
    number,
    supplier: supplier.name,
    period: dateFormats(language).period({ from: invoice.periodFrom, to: invoice.periodTo }),
    payment: paymentInstruction(invoice),
  };
  return {
    senderName: supplier.name,
    subject: phrase(SUBJECT, language, params),
    text: phrase(TEXT, language, params),
    attachments: [
      { filename: `${number}.pdf`, contentType: 'application/pdf', content: pdf },
      {
        filename: `${number}.xml`,
        contentType: 'application/xml',
        content: Buffer.from(invoiceUbl(invoice)),
      },
    ],
  };
}
