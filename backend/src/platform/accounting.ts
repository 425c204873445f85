import type { Mail, Mailer } from './mailer.ts';

/** The way into a company's accounting package. */
export interface AccountingLink {
  /** Hands over one invoice, as a UBL file and a PDF, and gives the reference under which it went. */
  handOver(invoice: Mail): Promise<string>;
}

/** Dutch accounting packages give each administration an inbox address for invoices. */
export function accountingInbox(mailer: Mailer): AccountingLink {
  return { handOver: (invoice) => mailer.send(invoice) };
}
