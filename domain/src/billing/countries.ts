import type { Language, Wording } from '../language.ts';

// Spelled out because Hermes has no Intl.DisplayNames.
const EU: Record<string, Wording> = {
  AT: { nl: 'Oostenrijk', en: 'Austria' },
  BE: { nl: 'België', en: 'Belgium' },
  BG: { nl: 'Bulgarije', en: 'Bulgaria' },
  CY: { nl: 'Cyprus', en: 'Cyprus' },
  CZ: { nl: 'Tsjechië', en: 'Czechia' },
  DE: { nl: 'Duitsland', en: 'Germany' },
  DK: { nl: 'Denemarken', en: 'Denmark' },
  EE: { nl: 'Estland', en: 'Estonia' },
  ES: { nl: 'Spanje', en: 'Spain' },
  FI: { nl: 'Finland', en: 'Finland' },
  FR: { nl: 'Frankrijk', en: 'France' },
  GR: { nl: 'Griekenland', en: 'Greece' },
  HR: { nl: 'Kroatië', en: 'Croatia' },
  HU: { nl: 'Hongarije', en: 'Hungary' },
  IE: { nl: 'Ierland', en: 'Ireland' },
  IT: { nl: 'Italië', en: 'Italy' },
  LT: { nl: 'Litouwen', en: 'Lithuania' },
  LU: { nl: 'Luxemburg', en: 'Luxembourg' },
  LV: { nl: 'Letland', en: 'Latvia' },
  MT: { nl: 'Malta', en: 'Malta' },
  NL: { nl: 'Nederland', en: 'Netherlands' },
  PL: { nl: 'Polen', en: 'Poland' },
  PT: { nl: 'Portugal', en: 'Portugal' },
  RO: { nl: 'Roemenië', en: 'Romania' },
  SE: { nl: 'Zweden', en: 'Sweden' },
  SI: { nl: 'Slovenië', en: 'Slovenia' },
  SK: { nl: 'Slowakije', en: 'Slovakia' },
};

const NAMES: Record<string, Wording> = {
  ...EU,
  CH: { nl: 'Zwitserland', en: 'Switzerland' },
  GB: { nl: 'Verenigd Koninkrijk', en: 'United Kingdom' },
  IS: { nl: 'IJsland', en: 'Iceland' },
  NO: { nl: 'Noorwegen', en: 'Norway' },
};

export const NAMED_COUNTRIES = Object.keys(NAMES);

export function countryName(code: string, language: Language): string {
  return NAMES[code]?.[language] ?? code;
}

export function mayReverseCharge(clientCountry: string, companyCountry: string): boolean {
  return clientCountry !== companyCountry && Object.hasOwn(EU, clientCountry);
}
