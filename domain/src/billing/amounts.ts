import { groupBy } from 'es-toolkit';
import type { PricedKg } from '../contract/invoices.ts';
import { amountOf, difference, percentOf, sum } from '../quantities/arithmetic.ts';

export type AmountLine = PricedKg & { amount: number };

export interface Amounts<Line = AmountLine> {
  lines: Line[];
  subtotal: number;
  vatPct: number;
  vatAmount: number;
  total: number;
}

export const lineKey = ({ sizeId, pricePerKg }: PricedKg): string => `${sizeId} ${pricePerKg}`;

/** One line for each size and price. Its amount is its total kilograms times the price, rounded once. */
function linesOf(work: readonly PricedKg[]): AmountLine[] {
  return Object.values(groupBy(work, lineKey)).flatMap((group) =>
    group.slice(0, 1).map(({ speciesId, sizeId, pricePerKg }) => {
      const netKg = sum(group.map((part) => part.netKg));
      return { speciesId, sizeId, pricePerKg, netKg, amount: amountOf(netKg, pricePerKg) };
    }),
  );
}

function charge(work: readonly PricedKg[], vatPct: number): Amounts {
  const lines = linesOf(work);
  const subtotal = sum(lines.map(({ amount }) => amount));
  const vatAmount = percentOf(subtotal, vatPct);
  return { lines, subtotal, vatPct, vatAmount, total: sum([subtotal, vatAmount]) };
}

/** What remains minus what stood, so that crediting everything, in any number of steps, comes to zero. */
function credit(work: readonly PricedKg[], standing: readonly PricedKg[], vatPct: number): Amounts {
  const credited = linesOf(work.map((part) => ({ ...part, netKg: -part.netKg })));
  const before = charge(standing, vatPct);
  const after = charge([...standing, ...credited], vatPct);
  const amountIn = ({ lines }: Amounts, line: PricedKg): number =>
    lines.find((other) => lineKey(other) === lineKey(line))?.amount ?? 0;
  return {
    lines: credited.map((line) => ({
      ...line,
      amount: difference(amountIn(after, line), amountIn(before, line)),
    })),
    subtotal: difference(after.subtotal, before.subtotal),
    vatPct,
    vatAmount: difference(after.vatAmount, before.vatAmount),
    total: difference(after.total, before.total),
  };
}

/** The lines and totals for some work: a charge, or a credit against what still stands on an invoice. */
export function invoiceAmounts(
  work: readonly PricedKg[],
  { vatPct, standing }: { vatPct: number; standing: readonly PricedKg[] | null },
): Amounts {
  return standing ? credit(work, standing, vatPct) : charge(work, vatPct);
}
