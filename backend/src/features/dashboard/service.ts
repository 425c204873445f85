import {
  dateIn,
  difference,
  instantOf,
  may,
  roundedShare,
  sum,
  type Dashboard,
  type DashboardQuery,
} from '@graat/domain';
import { groupBy, sumBy } from 'es-toolkit';
import type { Reading } from '../../platform/context.ts';
import { readStandardCost, readSums, type Gap } from './queries.ts';

function productivity(netKg: number, hours: number): Omit<Dashboard['locations'][number], 'locationId'> {
  return {
    netKg: roundedShare(netKg),
    hours: roundedShare(hours, 4),
    kgPerHour: hours > 0 ? roundedShare(netKg / hours) : null,
  };
}

function earnings(
  revenue: number,
  cost: number,
): Pick<Dashboard['totals'], 'revenue' | 'laborCost' | 'profit'> {
  const laborCost = roundedShare(cost);
  return { revenue, laborCost, profit: difference(revenue, laborCost) };
}

type Earning = { revenue: number };

const revenueOf = (rows: readonly Earning[]): number => sum(rows.map(({ revenue }) => revenue));

function revenueBy<Key extends string>(
  rows: readonly (Earning & Record<NoInfer<Key>, string>)[],
  key: Key,
): [string, number][] {
  return Object.entries(groupBy(rows, (row): string => row[key])).map(([value, group]) => [
    value,
    revenueOf(group),
  ]);
}

function roundedGap(gap: Gap): Gap {
  const amount = roundedShare(gap?.amount ?? 0);
  return gap && amount > 0 ? { ...gap, amount } : null;
}

export async function readDashboard(reading: Reading, query: DashboardQuery): Promise<Dashboard> {
  const { caller, now } = reading;
  const seesCosts = may(caller.role, 'seeHourlyCosts');
  const standardHourlyCost = seesCosts ? null : await readStandardCost(reading, dateIn(now, caller.timeZone));
  const { dates, locations, products, members, ...gaps } = await readSums(reading, query, standardHourlyCost);
  const total = (field: 'netKg' | 'hours' | 'cost' | 'idleCost'): number =>
    sumBy(locations, (row) => row[field]);
  const producing = locations.filter(({ netKg }) => netKg > 0);

  return {
    totals: {
      ...earnings(revenueOf(locations), total('cost')),
      ...productivity(total('netKg'), total('hours')),
    },
    revenueByDay: dates.map(({ date, revenue }) => ({ date, revenue })),
    revenueByWeek: revenueBy(dates, 'week').map(([week, revenue]) => ({ week, revenue })),
    revenueByClient: revenueBy(producing, 'clientId').map(([clientId, revenue]) => ({ clientId, revenue })),
    employees: members.map(({ memberId, netKg, hours }) => ({ memberId, ...productivity(netKg, hours) })),
    products: products.map(({ netKg, yieldPct, revenue, cost, ...product }) => ({
      ...product,
      netKg: roundedShare(netKg),
      yieldPct: yieldPct && roundedShare(yieldPct),
      ...earnings(revenue, cost),
    })),
    locations: locations.map(({ locationId, netKg, hours }) => ({
      locationId,
      ...productivity(netKg, hours),
    })),
    unallocatedLaborCost: roundedShare(total('idleCost')),
    standardHourlyCost,
    gaps: {
      hoursWithoutProduction: roundedGap(gaps.hoursWithoutProduction),
      kgWithoutHours: roundedGap(gaps.kgWithoutHours),
      noRateBatches: sumBy(products, ({ noRateBatches }) => noRateBatches),
      flaggedEntries: gaps.flaggedEntries,
      memberIdsWithoutCost: seesCosts ? gaps.memberIdsWithoutCost : [],
    },
    generatedAt: instantOf(now),
  };
}
