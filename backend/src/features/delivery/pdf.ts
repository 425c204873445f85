import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Refusal, invoiceHtml, type InvoiceDocument } from '@graat/domain';
import type { MemberVisit } from '../../platform/context.ts';
import { findPdf, storePdf } from './queries.ts';

const { resolve } = createRequire(import.meta.url);
const WEIGHTS = { 400: '400Regular', 700: '700Bold' };

/** Roboto covers Latin, Greek and Cyrillic, whatever fonts the server has. */
async function fontFaces(): Promise<string> {
  const faces = Object.entries(WEIGHTS).map(async ([weight, name]) => {
    const font = await readFile(resolve(`@expo-google-fonts/roboto/${name}/Roboto_${name}.ttf`), 'base64');
    return `@font-face { font-family: Roboto; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}); }`;
  });
  return (await Promise.all(faces)).join('\n');
}

/** A final invoice's PDF, which is printed once and then kept. */
export async function pdfOf(
  { db, printer, log }: MemberVisit,
  id: string,
  document: InvoiceDocument,
): Promise<Buffer> {
  const kept = await findPdf(db, id);
  if (kept) return kept;
  const printed = await printer.toPdf(invoiceHtml(document, await fontFaces())).catch((err: unknown) => {
    log.error({ err }, 'an invoice could not be printed');
    throw new Refusal('print_failed');
  });
  return storePdf(db, id, printed);
}
