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
import { readStandardCost, readSums, type Sums } from './queries.ts';

type Keyed<Key extends keyof Sums> = Sums & Record<Key, string>;

function having<Key extends keyof Sums>(rows: readonly Sums[], ...keys: Key[]): Keyed<Key>[] {
  return rows.filter((row): row is Keyed<Key> => keys.every((key) => row[key] !== null));
}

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

const revenueOf = (rows: readonly Sums[]): number => sum(rows.map(({ revenue }) => revenue));

function revenueBy<Key extends keyof Sums>(rows: readonly Keyed<Key>[], key: Key): [string, number][] {
  return Object.entries(groupBy(rows, (row): string => row[key])).map(([value, group]) => [
    value,
    revenueOf(group),
  ]);
}

function unmatched(rows: readonly Sums[]): Dashboard['gaps']['kgWithoutHours'] {
  const last = having(rows, 'lastUnmatched')
    .map((row) => row.lastUnmatched)
    .sort()
    .at(-1);
  const amount = roundedShare(sumBy(rows, (row) => row.unmatched));
  return last && amount > 0 ? { amount, date: last.slice(0, 10), locationId: last.slice(10) } : null;
}

export async function readDashboard(reading: Reading, query: DashboardQuery): Promise<Dashboard> {
  const { caller, now } = reading;
  const seesCosts = may(caller.role, 'seeHourlyCosts');
  const standardHourlyCost = seesCosts ? null : await readStandardCost(reading, dateIn(now, caller.timeZone));
  const rows = await readSums(reading, query, standardHourlyCost);

  const days = having(rows, 'date', 'week').filter(({ netKg }) => netKg > 0);
  const locations = having(rows, 'locationId', 'clientId');
  const products = having(rows, 'sizeId', 'speciesId');
  const members = having(rows, 'memberId');
  const total = (field: 'netKg' | 'hours' | 'cost' | 'unmatchedCost'): number =>
    sumBy(locations, (row) => row[field]);

  return {
    totals: {
      ...earnings(revenueOf(locations), total('cost')),
      ...productivity(total('netKg'), total('hours')),
    },
    revenueByDay: days.map(({ date, revenue }) => ({ date, revenue })),
    revenueByWeek: revenueBy(days, 'week').map(([week, revenue]) => ({ week, revenue })),
    revenueByClient: revenueBy(
      locations.filter(({ netKg }) => netKg > 0),
      'clientId',
    ).map(([clientId, revenue]) => ({ clientId, revenue })),
    employees: members.map(({ memberId, share, hours }) => ({ memberId, ...productivity(share, hours) })),
    products: products.map(({ speciesId, sizeId, netKg, yieldPct, flagged, revenue, share }) => ({
      speciesId,
      sizeId,
      netKg: roundedShare(netKg),
      yieldPct: yieldPct && roundedShare(yieldPct),
      noRateBatches: flagged,
      ...earnings(revenue, share),
    })),
    locations: locations.map(({ locationId, netKg, hours }) => ({
      locationId,
      ...productivity(netKg, hours),
    })),
    unallocatedLaborCost: roundedShare(total('unmatchedCost')),
    standardHourlyCost,
    gaps: {
      noRateBatches: sumBy(products, ({ flagged }) => flagged),
      flaggedEntries: sumBy(members, ({ flagged }) => flagged),
      hoursWithoutProduction: unmatched(members),
      kgWithoutHours: unmatched(products),
      memberIdsWithoutCost: members
        .filter(({ hasFreeHours }) => seesCosts && hasFreeHours)
        .map(({ memberId }) => memberId),
    },
    generatedAt: instantOf(now),
  };
}
