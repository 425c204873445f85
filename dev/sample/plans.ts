import type { Language } from '@graat/domain';

/** The size of a made-up company. Its workers are spread evenly over its locations. */
export interface Plan {
  language: Language;
  clients: number;
  locations: number;
  workers: number;
  species: number;
  days: number;
  /** At one location on one day. */
  batches: number;
  /** How many weeks one invoice covers. */
  invoiceWeeks: number;
}

export const SMALL: Plan = {
  language: 'en',
  clients: 3,
  locations: 4,
  workers: 12,
  species: 4,
  days: 56,
  batches: 5,
  invoiceWeeks: 1,
};
export const LARGE: Plan = {
  language: 'en',
  clients: 10,
  locations: 20,
  workers: 200,
  species: 10,
  days: 1826,
  batches: 19,
  invoiceWeeks: 4,
};
