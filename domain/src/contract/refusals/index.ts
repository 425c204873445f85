import { z } from 'zod';
import { phrase, type Language, type WordingParams } from '../../language.ts';
import type { FieldErrors } from '../check.ts';
import { accountRefusals } from './accounts.ts';
import type { RefusalStatus } from './catalogue.ts';
import { clockingRefusals } from './clocking.ts';
import { generalRefusals } from './general.ts';
import { invoiceRefusals } from './invoices.ts';
import { setupRefusals } from './setup.ts';

export const REFUSALS = {
  ...generalRefusals,
  ...accountRefusals,
  ...setupRefusals,
  ...clockingRefusals,
  ...invoiceRefusals,
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export const refusalBody = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    /** The values in the message, so that a client can word it again. */
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type RefusalBody = z.output<typeof refusalBody>;

interface Details {
  params?: WordingParams;
  /** The field under which the refusal's own message belongs. */
  field?: string;
  /** Messages for several fields, already worded. */
  fields?: FieldErrors;
}

/** A rule says no. Thrown by the domain and the server, and worded when the reader is known. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: RefusalStatus;
  readonly details: Details;

  constructor(code: RefusalCode, details: Details = {}) {
    super(code);
    this.code = code;
    this.status = REFUSALS[code].status;
    this.details = details;
  }

  bodyIn(language: Language): RefusalBody {
    const { params, field, fields } = this.details;
    const message = phrase(REFUSALS[this.code], language, params);
    return { error: { code: this.code, message, fields: field ? { [field]: message } : fields, params } };
  }
}
