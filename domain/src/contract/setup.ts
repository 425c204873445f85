import { z } from 'zod';
import { LANGUAGES } from '../language.ts';
import { addressFields, cocNumberField, dutchCocCheck, vatNumberField } from './business-fields.ts';
import {
  dateField,
  decimalField,
  emailField,
  idField,
  nameField,
  optional,
  orElse,
  vatPctField,
} from './fields.ts';
import { LIMITS } from './limits.ts';
import { problem } from './problems.ts';

const archived = orElse(z.boolean(), false);

export const clientInput = z
  .object({
    name: nameField,
    billingEmail: emailField,
    ...addressFields,
    paymentDays: z.int().min(0).max(365),
    cocNumber: optional(cocNumberField),
    vatNumber: optional(vatNumberField),
    /** Null: the company's default. */
    vatPct: optional(vatPctField),
    reverseCharge: orElse(z.boolean(), false),
    language: orElse(z.enum(LANGUAGES), 'nl'),
    reference: optional(nameField),
    accountingRelationId: optional(nameField),
    archived,
  })
  .check(dutchCocCheck)
  .refine(({ reverseCharge, vatNumber }) => !reverseCharge || vatNumber !== null, {
    ...problem('reverse_charge_vat'),
    path: ['vatNumber'],
  });
export type ClientInput = z.output<typeof clientInput>;

/** A leader gets the id and the name only. */
export const clientRecord = z
  .object({
    companyId: z.string(),
    billingEmail: z.string(),
    address: z.string(),
    postcode: z.string(),
    city: z.string(),
    country: z.string(),
    paymentDays: z.number(),
    cocNumber: z.string().nullable(),
    vatNumber: z.string().nullable(),
    vatPct: z.number().nullable(),
    reverseCharge: z.boolean(),
    language: z.enum(LANGUAGES),
    reference: z.string().nullable(),
    accountingRelationId: z.string().nullable(),
    archived: z.boolean(),
  })
  .partial()
  .extend({ id: z.string(), name: z.string() });
export type Client = z.output<typeof clientRecord>;

export const locationInput = z.object({
  name: nameField,
  clientId: idField,
  leaderIds: z
    .array(idField)
    .max(LIMITS.pageSize)
    .overwrite((ids) => [...new Set(ids)]),
  archived,
});
export type LocationInput = z.output<typeof locationInput>;

/** An employee gets none of the optional fields. */
export const locationRecord = z.object({
  id: z.string(),
  name: z.string(),
  archived: z.boolean(),
  companyId: z.string().optional(),
  clientId: z.string().optional(),
  leaderIds: z.array(z.string()).optional(),
});
export type Location = z.output<typeof locationRecord>;

export const speciesInput = z.object({ name: nameField, archived });
export type SpeciesInput = z.output<typeof speciesInput>;

export const speciesRecord = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  archived: z.boolean(),
});
export type Species = z.output<typeof speciesRecord>;

export const sizeInput = z.object({ speciesId: idField, label: nameField, sortOrder: z.int32(), archived });
export type SizeInput = z.output<typeof sizeInput>;

export const sizeRecord = z.object({
  id: z.string(),
  speciesId: z.string(),
  label: z.string(),
  sortOrder: z.number(),
  archived: z.boolean(),
});
export type Size = z.output<typeof sizeRecord>;

export const rateInput = z.object({
  clientId: idField,
  speciesId: idField,
  sizeId: idField,
  pricePerKgNet: decimalField(4).positive().max(LIMITS.price),
  validFrom: dateField,
});

export const rateRecord = z.object({
  id: z.string(),
  clientId: z.string(),
  speciesId: z.string(),
  sizeId: z.string(),
  pricePerKgNet: z.number(),
  validFrom: z.string(),
});
export type Rate = z.output<typeof rateRecord>;
