import sql from 'sql-template-tag';
import type { Queries } from '../../platform/database.ts';
import { MAIL_DEADLINE_MS } from '../../platform/mailer.ts';

export async function findPdf(db: Queries, invoiceId: string): Promise<Buffer | undefined> {
  return (await db.first<{ pdf: Buffer }>(sql`select pdf from invoice_pdfs where invoice_id = ${invoiceId}`))
    ?.pdf;
}

/** Gives the PDF that stands, which is another request's when that was first. */
export async function storePdf(db: Queries, invoiceId: string, pdf: Buffer): Promise<Buffer> {
  const stored = await db.one<{ pdf: Buffer }>(sql`
    insert into invoice_pdfs values (${invoiceId}, ${pdf})
    on conflict (invoice_id) do update set pdf = invoice_pdfs.pdf returning pdf`);
  return stored.pdf;
}

/** Outlasts any mail, and lapses by itself when its server process has died. */
const CLAIM_SECONDS = MAIL_DEADLINE_MS / 1000 + 3;

/** Claims the right to export an invoice, without holding a lock or a connection while mailing. */
export async function claimExport(db: Queries, id: string): Promise<boolean> {
  const claimed = await db.first(sql`
    update invoices set exporting_until = now() + make_interval(secs => ${CLAIM_SECONDS})
    where id = ${id} and exported_at is null and (exporting_until is null or exporting_until < now())
    returning true`);
  return !!claimed;
}

export async function isBeingExported(db: Queries, id: string): Promise<boolean> {
  return !!(await db.first(sql`select from invoices where id = ${id} and exporting_until >= now()`));
}
