import { z } from 'zod';
import { addMonths } from '../calendar/dates.ts';
import type { Endpoint } from './endpoint.ts';
import { dateField, idField } from './fields.ts';
import { LIMITS } from './limits.ts';
import { problem } from './problems.ts';

export const dashboardQuery = z
  .object({ from: dateField, to: dateField, clientId: idField.optional() })
  .refine(({ from, to }) => from <= to, { ...problem('period_reversed'), path: ['to'] })
  .refine(({ from, to }) => to < addMonths(from, 12 * LIMITS.dashboardYears), {
    ...problem('period_over_years', { limit: LIMITS.dashboardYears }),
    path: ['to'],
  });
export type DashboardQuery = z.output<typeof dashboardQuery>;

const revenue = z.number();
const productivity = { netKg: z.number(), hours: z.number(), kgPerHour: z.number().nullable() };
const earnings = { revenue, laborCost: z.number(), profit: z.number() };

/** How much of something there is, and the latest day and location at which to mend it. */
const gap = z.object({ amount: z.number(), date: z.string(), locationId: z.string() }).nullable();

const dashboard = z.object({
  totals: z.object({ ...earnings, ...productivity }),
  /** Only days, weeks and clients that have batches. */
  revenueByDay: z.array(z.object({ date: z.string(), revenue })),
  revenueByWeek: z.array(z.object({ week: z.string(), revenue })),
  revenueByClient: z.array(z.object({ clientId: z.string(), revenue })),
  employees: z.array(z.object({ memberId: z.string(), ...productivity })),
  products: z.array(
    z.object({
      speciesId: z.string(),
      sizeId: z.string(),
      netKg: z.number(),
      /** Over the batches that have a gross weight. */
      yieldPct: z.number().nullable(),
      noRateBatches: z.number(),
      ...earnings,
    }),
  ),
  locations: z.array(z.object({ locationId: z.string(), ...productivity })),
  unallocatedLaborCost: z.number(),
  /** The one cost behind a leader's figures; null for an owner, who gets true costs. */
  standardHourlyCost: z.number().nullable(),
  /** What makes the figures incomplete. */
  gaps: z.object({
    noRateBatches: z.number(),
    flaggedEntries: z.number(),
    hoursWithoutProduction: gap,
    kgWithoutHours: gap,
    /** Empty for a leader. */
    memberIdsWithoutCost: z.array(z.string()),
  }),
  generatedAt: z.string(),
});
export type Dashboard = z.output<typeof dashboard>;

export const dashboardEndpoints = {
  getDashboard: {
    method: 'get',
    path: '/dashboard',
    summary: 'Read revenue, productivity and profit for a period',
    access: 'readDashboard',
    query: dashboardQuery,
    reply: dashboard,
  },
} as const satisfies Record<string, Endpoint>;
