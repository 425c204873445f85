import { z } from 'zod';
import { instantOf } from '../calendar/zones.ts';
import { hasAtMostDecimals } from '../quantities/arithmetic.ts';
import { LIMITS } from './limits.ts';
import { problem } from './problems.ts';

/** Control characters, lone surrogates and non-characters, which PostgreSQL or XML cannot hold. */
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}\ufffe\uffff]/u;

const text = z
  .string()
  .trim()
  .refine((value) => !UNSTORABLE.test(value), problem('characters'));
const inKnownYears = (value: string): boolean => value >= '1900' && value < '3000';

export const idField = z.guid().toLowerCase();
export const dateField = z.iso.date({ abort: true }).refine(inKnownYears, problem('date'));
export const instantField = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inKnownYears, problem('instant'))
  .overwrite((value) => instantOf(Date.parse(value)));
/** One line: a pasted line break or a run of spaces becomes one space. */
export const nameField = text
  .overwrite((value) => value.replace(/\s+/g, ' '))
  .min(1)
  .max(LIMITS.nameLength);
export const noteField = text.max(LIMITS.noteLength);
export const emailField = z.string().trim().toLowerCase().max(254, { abort: true }).check(z.email());

export function decimalField(decimals: number): z.ZodNumber {
  return z
    .number()
    .refine((value) => hasAtMostDecimals(value, decimals), problem('decimals', { limit: decimals }));
}

export const hourlyCostField = decimalField(2).min(0).max(LIMITS.price);
export const vatPctField = decimalField(2).min(0).max(100);

const isBlank = (value: unknown): boolean =>
  value == null || (typeof value === 'string' && value.trim() === '');

/** A field that may be left out, null or blank, and then reads as the fallback. */
export function orElse<S extends z.ZodType, const F extends z.output<S> | null>(
  schema: S,
  fallback: F,
): z.ZodDefault<z.ZodType<z.output<S> | F, z.input<S> | null>> {
  const filled = z.preprocess((value) => (isBlank(value) ? fallback : value), schema.nullable());
  return (filled as z.ZodType<z.output<S> | F, z.input<S> | null>).default(fallback as never);
}

/** A field that may be left out, null or blank, and then reads as null. */
export function optional<S extends z.ZodType>(schema: S): ReturnType<typeof orElse<S, null>> {
  return orElse(schema, null);
}
