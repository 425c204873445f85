import type { z } from 'zod';
import { phrase, type Language, type Wording, type WordingParams } from '../language.ts';

/** What can be wrong with one field. Each text stands under the field's label. */
const PROBLEMS = {
  required: { nl: 'Vul dit in.', en: 'Fill this in.' },
  invalid: { nl: 'Deze waarde kan hier niet.', en: 'This value is not allowed here.' },
  too_long: { nl: 'Gebruik hoogstens {limit} tekens.', en: 'Use at most {limit} characters.' },
  too_short: { nl: 'Gebruik minstens {limit} tekens.', en: 'Use at least {limit} characters.' },
  too_many: { nl: 'Kies er hoogstens {limit}.', en: 'Choose at most {limit}.' },
  too_few: { nl: 'Kies er minstens {limit}.', en: 'Choose at least {limit}.' },
  at_most: { nl: 'Mag hoogstens {limit} zijn.', en: 'Must be at most {limit}.' },
  at_least: { nl: 'Moet minstens {limit} zijn.', en: 'Must be at least {limit}.' },
  above: { nl: 'Moet meer dan {limit} zijn.', en: 'Must be more than {limit}.' },
  whole: { nl: 'Gebruik een heel getal.', en: 'Use a whole number.' },
  decimals: { nl: 'Gebruik hoogstens {limit} decimalen.', en: 'Use at most {limit} decimals.' },
  unreadable: { nl: '“{typed}” is geen getal.', en: '“{typed}” is not a number.' },
  negative: {
    nl: '“{typed}” is negatief. Dat kan hier niet.',
    en: '“{typed}” is negative. That is not allowed here.',
  },
  ambiguous: { nl: 'Bedoel je {grouped} of {decimal}?', en: 'Do you mean {grouped} or {decimal}?' },
  characters: { nl: 'Hier staat een onzichtbaar teken in.', en: 'This holds an invisible character.' },
  id: { nl: 'Dit is geen UUID.', en: 'This is not a UUID.' },
  date: { nl: 'Dit is geen geldige datum (JJJJ-MM-DD).', en: 'This is not a valid date (YYYY-MM-DD).' },
  instant: { nl: 'Dit is geen geldig tijdstip (ISO 8601).', en: 'This is not a valid time (ISO 8601).' },
  time: { nl: 'Typ een tijd, zoals 06:30.', en: 'Type a time, such as 06:30.' },
  period_reversed: {
    nl: 'De einddatum ligt voor de begindatum.',
    en: 'The end date is before the start date.',
  },
  period_over_years: {
    nl: 'Kies een periode van hoogstens {limit} jaar.',
    en: 'Choose a period of at most {limit} years.',
  },
  period_over_month: {
    nl: 'Een factuur beslaat hoogstens één maand.',
    en: 'An invoice covers at most one month.',
  },
  email: { nl: 'Dit is geen e-mailadres.', en: 'This is not an e-mail address.' },
  code: { nl: 'De code heeft 8 cijfers.', en: 'The code has 8 digits.' },
  iban: { nl: 'Dit IBAN klopt niet. Kijk de cijfers na.', en: 'This IBAN is not right. Check its digits.' },
  vat_number: {
    nl: 'Dit btw-nummer klopt niet. Kijk de landcode en de cijfers na.',
    en: 'This VAT number is not right. Check its country code and digits.',
  },
  coc_number: { nl: 'Een KvK-nummer heeft 8 cijfers.', en: 'A KvK number has 8 digits.' },
  prefix: { nl: 'Gebruik 1 tot 10 letters of cijfers.', en: 'Use 1 to 10 letters or digits.' },
  country: { nl: 'Gebruik een landcode, zoals NL.', en: 'Use a country code, such as NL.' },
  time_zone: {
    nl: 'Gebruik een tijdzone zoals Europe/Amsterdam.',
    en: 'Use a time zone such as Europe/Amsterdam.',
  },
  gross_below_net: { nl: 'Bruto kan niet minder zijn dan netto.', en: 'Gross cannot be less than net.' },
  end_before_start: { nl: 'Het einde moet na het begin liggen.', en: 'The end must be after the start.' },
  reverse_charge_vat: {
    nl: 'Voor btw verlegd is het btw-nummer nodig.',
    en: 'Reverse charge needs the VAT number.',
  },
} as const satisfies Record<string, Wording>;

export type Problem = keyof typeof PROBLEMS;

export function describeProblem(name: Problem, language: Language, params?: WordingParams): string {
  return phrase(PROBLEMS[name], language, params);
}

/** Options for zod's `refine` that name the problem, so that it can be worded in any language. */
export function problem(name: Problem, params?: WordingParams): { params: WordingParams } {
  return { params: { ...params, problem: name } };
}

const FORMATS: Partial<Record<string, Problem>> = {
  guid: 'id',
  date: 'date',
  datetime: 'instant',
  email: 'email',
};

function problemOf(issue: z.core.$ZodRawIssue): [Problem, WordingParams?] {
  if (issue.input == null || issue.input === '') return ['required'];
  switch (issue.code) {
    case 'custom':
      return [issue.params?.problem ?? 'invalid', issue.params];
    case 'invalid_format':
      return [FORMATS[issue.format] ?? 'invalid'];
    case 'invalid_type':
      return [issue.expected === 'int' ? 'whole' : 'invalid'];
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return ['too_long', { limit }];
      return [issue.origin === 'array' ? 'too_many' : 'at_most', { limit }];
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return ['too_short', { limit }];
      if (issue.origin === 'array') return ['too_few', { limit }];
      return [issue.inclusive ? 'at_least' : 'above', { limit }];
    }
    default:
      return ['invalid'];
  }
}

export function describeIssue(issue: z.core.$ZodRawIssue, language: Language): string {
  const [name, params] = problemOf(issue);
  return describeProblem(name, language, params);
}
