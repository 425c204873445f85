export const LIMITS = {
  bodyBytes: 1024 * 1024,
  nameLength: 200,
  noteLength: 2000,
  passwordLength: { least: 10, most: 200 },
  netKg: 10_000,
  grossKg: 1_000_000,
  /** The highest rate per kilogram and the highest hourly cost. */
  price: 999,
  pageSize: 1000,
  dashboardYears: 10,
  invoiceBatches: 20_000,
  /** How many days of batches and hours a phone keeps, today included. */
  recentDays: 14,
} as const;
