import Big from 'big.js';

// Euros and kilograms travel as plain numbers, each standing for the decimal that it prints as.
// All arithmetic on them goes through this file, so that it is exact.

/** Rounds halves away from zero, and never gives negative zero. */
function rounded(value: Big, decimals: number): number {
  return value.round(decimals, Big.roundHalfUp).toNumber() + 0;
}

/** Kilograms times a price per kilogram, in whole cents. */
export function amountOf(kg: number, pricePerKg: number): number {
  return rounded(new Big(kg).times(pricePerKg), 2);
}

/** A percentage of an amount, in whole cents. */
export function percentOf(amount: number, pct: number): number {
  return rounded(new Big(amount).times(pct).div(100), 2);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total.plus(value), new Big(0)).toNumber() + 0;
}

export function difference(from: number, less: number): number {
  return sum([from, -less]);
}

/** Net as a percentage of gross, to two decimals; null without a gross weight. */
export function yieldOf(netKg: number, grossKg: number | null | undefined): number | null {
  return grossKg ? rounded(new Big(netKg).times(100).div(grossKg), 2) : null;
}

export function hasAtMostDecimals(value: number, decimals: number): boolean {
  return new Big(value).round(decimals, Big.roundDown).eq(value);
}

/** Rounds a figure that was worked out in doubles, without letting their error tip a half. */
export function roundedShare(value: number, decimals = 2): number {
  const scale = 10 ** decimals;
  const steps = Math.round(Number((Math.abs(value) * scale).toPrecision(13)));
  return (Math.sign(value) * steps) / scale + 0;
}
