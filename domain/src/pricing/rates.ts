import type { IsoDate } from '../calendar/dates.ts';
import type { Rate } from '../contract/setup.ts';
import { amountOf, yieldOf } from '../quantities/arithmetic.ts';

export interface Pricing {
  rateApplied: number;
  revenue: number;
  noRate: boolean;
  yieldPct: number | null;
}

/** The rate with the latest valid-from date on or before a date. A size belongs to one species. */
export function findRate<R extends Pick<Rate, 'clientId' | 'sizeId' | 'validFrom'>>(
  rates: readonly R[],
  { clientId, sizeId, date }: { clientId: string; sizeId: string; date: IsoDate },
): R | undefined {
  let found: R | undefined;
  for (const rate of rates) {
    const applies = rate.sizeId === sizeId && rate.clientId === clientId && rate.validFrom <= date;
    if (applies && (!found || rate.validFrom > found.validFrom)) found = rate;
  }
  return found;
}

/** What weights earn at a price. Without a price they earn nothing, and are flagged. */
export function priceBatch(
  { netKg, grossKg }: { netKg: number; grossKg?: number | null },
  pricePerKgNet: number | null | undefined,
): Pricing {
  const rateApplied = pricePerKgNet ?? 0;
  return {
    rateApplied,
    revenue: amountOf(netKg, rateApplied),
    noRate: pricePerKgNet == null,
    yieldPct: yieldOf(netKg, grossKg),
  };
}
