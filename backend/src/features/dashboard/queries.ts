import { instantOf, type DashboardQuery } from '@graat/domain';
import sql, { type Sql } from 'sql-template-tag';
import { allOf } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { LONGEST_SHIFT, flaggedAt } from '../clocking/queries.ts';
import { atOwnLocations, workFilter } from '../records/view.ts';

/** The sums for one date, location, size or member: whichever of the four is not null. */
export interface Sums {
  date: string | null;
  week: string | null;
  locationId: string | null;
  clientId: string | null;
  sizeId: string | null;
  speciesId: string | null;
  memberId: string | null;
  revenue: number;
  netKg: number;
  hours: number;
  cost: number;
  /** For a size its share of the labour cost; for a member their share of the kilograms. */
  share: number;
  yieldPct: number | null;
  /** For a size its batches without a rate; for a member their flagged entries. */
  flagged: number;
  /** Kilograms of a location-day without hours, or hours of one without kilograms. */
  unmatched: number;
  unmatchedCost: number;
  /** The latest such date, followed by its location's id. */
  lastUnmatched: string | null;
  hasFreeHours: boolean;
}

/** The owner's standard cost, or else the mean of the active members' costs, to the nearest €5. */
export async function readStandardCost({ db, caller }: Reading, today: string): Promise<number> {
  const { cost } = await db.one<{ cost: number }>(sql`
    select coalesce(standard_hourly_cost, (
      select round(avg(cost) / 5) * 5 from members join hourly_costs on member_id = members.id
      where company_id = companies.id and active and cost > 0 and valid_from <= ${today} and valid_until > ${today}
    ), 0) as cost
    from companies where id = ${caller.companyId}`);
  return cost;
}

function costedEntries(scope: Sql, now: number, standardCost: number | null): Sql {
  const entries = sql`
    select date, location_id, member_id, ${flaggedAt(now)} as flagged,
           date_part('epoch', coalesce(
             "end" - start,
             least(greatest(${instantOf(now)}::timestamptz - start, interval '0'), ${LONGEST_SHIFT})
           )) / 3600 as hours
    from clock_entries where ${scope}`;
  return standardCost === null
    ? sql`
        select entry.*, c.cost::float8 as hourly_cost from (${entries}) entry
        join hourly_costs c on c.member_id = entry.member_id and date >= valid_from and date < valid_until`
    : sql`select entry.*, ${standardCost}::float8 as hourly_cost from (${entries}) entry`;
}

/**
 * One pass over a period's batches and hours: a window shares out each location-day, and grouping
 * sets sum every table at once. Revenue is summed exactly; shares, which are fractions, as doubles.
 */
export function readSums(
  { db, caller, now }: Reading,
  query: DashboardQuery,
  standardCost: number | null,
): Promise<Sums[]> {
  const scope = allOf(sql`company_id = ${caller.companyId}`, atOwnLocations(caller), workFilter(query));
  return db.all(sql`
    with work as (
      select date, location_id, size_id, null::uuid as member_id, revenue, net_kg::float8 as kg,
             gross_kg::float8 as gross_kg, null::float8 as hours, null::float8 as cost, rate_applied = 0 as flagged
      from batches where ${scope}
      union all
      select date, location_id, null, member_id, null, null, null, hours, hours * hourly_cost, flagged
      from (${costedEntries(scope, now, standardCost)}) entry
    ), shared as (
      select *, coalesce(kg * sum(cost) over day / sum(kg) over day,
                         hours * sum(kg) over day / nullif(sum(hours) over day, 0)) as share
      from work window day as (partition by date, location_id)
    ), sums as (
      select date, location_id as "locationId", size_id as "sizeId", member_id as "memberId",
             coalesce(sum(revenue), 0) as revenue,
             coalesce(sum(kg), 0) as "netKg",
             coalesce(sum(hours), 0) as hours,
             coalesce(sum(cost), 0) as cost,
             coalesce(sum(share), 0) as share,
             100 * sum(kg) filter (where gross_kg is not null) / sum(gross_kg) as "yieldPct",
             count(*) filter (where flagged) as flagged,
             coalesce(sum(coalesce(kg, hours)) filter (where share is null), 0) as unmatched,
             coalesce(sum(cost) filter (where share is null), 0) as "unmatchedCost",
             max(to_char(date, 'YYYY-MM-DD') || location_id) filter (where share is null) as "lastUnmatched",
             count(*) filter (where cost = 0 and hours > 0) > 0 as "hasFreeHours"
      from shared group by grouping sets ((date), (location_id), (size_id, member_id))
    )
    select sums.*, to_char(date, 'IYYY-"W"IW') as week,
           (select client_id from locations where id = "locationId") as "clientId",
           (select species_id from sizes where id = "sizeId") as "speciesId"
    from sums order by date`);
}
