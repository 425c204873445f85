import type { z } from 'zod';
import type { Language } from '../language.ts';
import { numberFormats } from '../quantities/number-formats.ts';
import { readTypedNumber } from '../quantities/typed-number.ts';
import { describeIssue, describeProblem } from './problems.ts';
import { Refusal } from './refusals/index.ts';

/** A message for each field that is wrong. The key of the input as a whole is `body`. */
export type FieldErrors = Record<string, string>;
export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldErrors };

/**
 * The fields of a form that hold a typed number. A `small` one stays under 1,000, as prices and
 * percentages do, so `1.250` can only mean 1.25. A `large` one, such as a weight, asks.
 */
export type NumberFields = Readonly<Record<string, 'small' | 'large'>>;

const MOST_ERRORS = 30;

/** Checks input against a schema, and words what is wrong. */
export function check<S extends z.ZodType>(
  schema: S,
  input: unknown,
  language: Language,
): Checked<z.output<S>> {
  const result = schema.safeParse(input, { error: (issue) => describeIssue(issue, language) });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldErrors = {};
  for (const { path, message } of result.error.issues.slice(0, MOST_ERRORS)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  return { ok: false, fields };
}

export function checkOrRefuse<S extends z.ZodType>(
  schema: S,
  input: unknown,
  language: Language,
): z.output<S> {
  const checked = check(schema, input, language);
  if (checked.ok) return checked.value;
  const problems = Object.entries(checked.fields).map(([field, message]) => `${field}: ${message}`);
  throw new Refusal('invalid', { fields: checked.fields, params: { problems: problems.join(' ') } });
}

/** Checks a form, whose numbers are still text, against the schema that the server uses. */
export function checkForm<S extends z.ZodType>(
  schema: S,
  values: Readonly<Record<string, unknown>>,
  numbers: NumberFields,
  language: Language,
): Checked<z.output<S>> {
  const input = { ...values };
  const misread: FieldErrors = {};
  for (const [field, size] of Object.entries(numbers)) {
    const typed = values[field];
    if (typeof typed !== 'string') continue;
    const read = readTypedNumber(typed);
    input[field] = undefined;
    if (read.kind === 'number') input[field] = read.value;
    else if (read.kind === 'ambiguous' && size === 'small') input[field] = read.decimal;
    else if (read.kind === 'ambiguous') {
      const { editable } = numberFormats(language);
      const readings = { grouped: editable(read.grouped), decimal: editable(read.decimal) };
      misread[field] = describeProblem('ambiguous', language, readings);
    } else if (read.kind !== 'empty') {
      misread[field] = describeProblem(read.kind, language, { typed: typed.trim() });
    }
  }
  const checked = check(schema, input, language);
  if (Object.keys(misread).length === 0) return checked;
  return { ok: false, fields: { ...(checked.ok ? {} : checked.fields), ...misread } };
}
