import { addDays, addMonths, type IsoDate, type Period } from '../calendar/dates.ts';

/** A periodic invoice covers at most one month: it ends before the same day of the next. */
export function longestInvoicePeriod(from: IsoDate): Period {
  const monthLater = addMonths(from, 1);
  const hasSameDay = monthLater.slice(-2) === from.slice(-2);
  return { from, to: hasSameDay ? addDays(monthLater, -1) : monthLater };
}

export function vatPctFor(
  client: { reverseCharge: boolean; vatPct: number | null },
  defaultVatPct: number,
): number {
  return client.reverseCharge ? 0 : (client.vatPct ?? defaultVatPct);
}

export function invoiceNumber(prefix: string, year: number, sequence: number): string {
  return `${prefix}-${year}-${String(sequence).padStart(4, '0')}`;
}
