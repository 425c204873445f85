export type TypedNumber =
  | { kind: 'number'; value: number }
  | { kind: 'empty' | 'negative' | 'unreadable' }
  /** `1.250` is 1250 to a Dutch reader and 1.25 to an English one. */
  | { kind: 'ambiguous'; grouped: number; decimal: number };

const UNITS = /^€\s*|\s*(kg|%|[.,]-)$/gi;
const AMBIGUOUS = /^([1-9]\d{0,2})[.,](\d{3})$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three under one separator, then perhaps decimals after another. */
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** A double holds this many digits without changing one. */
const EXACT_DIGITS = 15;

function fromDigits(whole = '', fraction = ''): TypedNumber {
  const digits = whole.replace(/\D/g, '');
  const length = digits.length + fraction.length;
  return length === 0 || length > EXACT_DIGITS
    ? { kind: 'unreadable' }
    : { kind: 'number', value: Number(`0${digits}.${fraction}0`) };
}

/** Reads a number as people type it: a comma or a point, spaces, `€` before it, `kg` or `%` after. */
export function readTypedNumber(typed: string): TypedNumber {
  const text = typed.trim().replace(UNITS, '').replace(/\s/g, '');
  if (text === '') return { kind: 'empty' };
  if (/^[-−–]/.test(text)) return { kind: 'negative' };

  const [, thousands, rest] = AMBIGUOUS.exec(text) ?? [];
  if (thousands && rest) {
    return { kind: 'ambiguous', grouped: Number(thousands + rest), decimal: Number(`${thousands}.${rest}`) };
  }
  const plain = PLAIN.exec(text);
  if (plain) return fromDigits(plain[1], plain[2]);
  const grouped = GROUPED.exec(text);
  return grouped ? fromDigits(grouped[1], grouped[3]) : { kind: 'unreadable' };
}
