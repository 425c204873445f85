import { z } from 'zod';
import { DEFAULT_TIME_ZONE, isTimeZone } from '../calendar/zones.ts';
import {
  addressFields,
  cocNumberField,
  dutchCocCheck,
  ibanField,
  vatNumberField,
} from './business-fields.ts';
import type { Endpoint } from './endpoint.ts';
import { emailField, hourlyCostField, nameField, optional, orElse, vatPctField } from './fields.ts';
import { problem } from './problems.ts';

export const companyInput = z
  .object({
    name: nameField,
    ...addressFields,
    vatNumber: vatNumberField,
    cocNumber: cocNumberField,
    iban: ibanField,
    invoicePrefix: z
      .string()
      .trim()
      .refine((value) => /^[a-z0-9]{1,10}$/i.test(value), problem('prefix')),
    defaultVatPct: vatPctField,
    timeZone: orElse(nameField.refine(isTimeZone, problem('time_zone')), DEFAULT_TIME_ZONE),
    accountingEmail: optional(emailField),
    /** Null: the mean of the active members' costs, rounded to €5. */
    standardHourlyCost: optional(hourlyCostField),
    /** Null leaves the numbering as it is. */
    nextInvoiceNo: optional(z.int().min(1).max(999_999)),
  })
  .check(dutchCocCheck);
export type CompanyInput = z.output<typeof companyInput>;

const companyDetails = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  address: z.string(),
  postcode: z.string(),
  city: z.string(),
  country: z.string(),
  vatNumber: z.string(),
  cocNumber: z.string(),
  iban: z.string(),
  invoicePrefix: z.string(),
  defaultVatPct: z.number(),
  accountingEmail: z.string().nullable(),
  accountingLinked: z.boolean(),
  standardHourlyCost: z.number().nullable(),
  nextInvoiceNo: z.number(),
});
/** The company as its owners see it. */
export type CompanyDetails = z.output<typeof companyDetails>;

export const companyRecord = companyDetails.partial().required({ id: true, name: true, timeZone: true });
export type Company = z.output<typeof companyRecord>;

export const companyEndpoints = {
  createCompany: {
    method: 'post',
    path: '/company',
    summary: 'Create a company and become its owner',
    access: 'account',
    body: companyInput,
    reply: companyDetails,
    status: 201,
  },
  getCompany: {
    method: 'get',
    path: '/company',
    summary: 'Read the company',
    access: 'work',
    reply: companyRecord,
  },
  putCompany: {
    method: 'put',
    path: '/company',
    summary: "Replace the company's details",
    access: 'manageSetup',
    body: companyInput,
    reply: companyDetails,
  },
} as const satisfies Record<string, Endpoint>;
