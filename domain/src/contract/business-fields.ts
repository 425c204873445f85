import { countrySpecs, isValidIBAN } from 'ibantools';
import { euVat, stdnum } from 'stdnum';
import { z } from 'zod';
import { nameField, orElse } from './fields.ts';
import { problem } from './problems.ts';

/** A registered number, stored without its spaces, dots and hyphens, in upper case. */
const registration = z.string().overwrite((value) => value.replace(/[\s.-]/g, '').toUpperCase());
const isPlain = (value: string): boolean => /^[A-Z0-9]{1,34}$/.test(value);

export const ibanField = registration.refine(
  (value) => isPlain(value) && isValidIBAN(value),
  problem('iban'),
);
/** The checks for each prefix of a VAT number. Greece's is EL. */
const VAT_CHECKS = new Map(
  Object.entries({
    ...euVat,
    GR: [],
    EL: euVat.GR,
    GB: [stdnum.GB?.vat],
    NO: [stdnum.NO?.mva],
    IS: [stdnum.IS?.vsk],
  }),
);

export const vatNumberField = registration.refine(
  (value) =>
    isPlain(value) && VAT_CHECKS.get(value.slice(0, 2))?.some((check) => check?.validate(value).isValid),
  problem('vat_number'),
);
export const cocNumberField = registration.refine(isPlain, problem('coc_number'));

const countryField = registration.refine((code) => Object.hasOwn(countrySpecs, code), problem('country'));

export const addressFields = {
  address: nameField,
  postcode: nameField.max(20),
  city: nameField,
  country: orElse(countryField, 'NL'),
};

/** In the Netherlands the chamber of commerce number has 8 digits; other countries have their own forms. */
export const dutchCocCheck = z.refine<{ country: string; cocNumber: string | null }>(
  ({ country, cocNumber }) => country !== 'NL' || typeof cocNumber !== 'string' || /^\d{8}$/.test(cocNumber),
  // Runs beside other fields' errors, so that a form shows them all at once.
  { ...problem('coc_number'), path: ['cocNumber'], when: ({ value }) => value instanceof Object },
);
