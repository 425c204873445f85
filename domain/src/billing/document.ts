import { sortBy } from 'es-toolkit';
import type { InvoiceLine } from '../contract/invoices.ts';
import type { Amounts } from './amounts.ts';

export interface ProductName {
  speciesName: string;
  sizeLabel: string;
}

export function productTitle({ speciesName, sizeLabel }: ProductName): string {
  return `${speciesName} · ${sizeLabel}`;
}

/** Names the lines, and puts them in their printed order: by species, size and price. */
export function nameLines(
  amounts: Amounts,
  products: readonly (ProductName & { sizeId: string; sortOrder: number })[],
): Amounts<InvoiceLine> {
  const named = amounts.lines.map((line) => {
    const {
      speciesName = '',
      sizeLabel = '',
      sortOrder = 0,
    } = products.find(({ sizeId }) => sizeId === line.sizeId) ?? {};
    return { ...line, speciesName, sizeLabel, sortOrder };
  });
  const sorted = sortBy(named, [
    (line) => line.speciesName.toLowerCase(),
    'sortOrder',
    'sizeLabel',
    'pricePerKg',
  ]);
  return { ...amounts, lines: sorted.map(({ sortOrder, ...line }) => line) };
}
