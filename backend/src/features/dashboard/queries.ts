import { instantOf, type Dashboard, type DashboardQuery } from '@graat/domain';
import sql, { type Sql } from 'sql-template-tag';
import { allOf, jsonRows } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { LONGEST_SHIFT, flaggedAt } from '../clocking/queries.ts';
import { atOwnLocations, workFilter } from '../records/view.ts';

type Figures<Name extends string> = Record<Name, number>;

/** A period's sums, not yet rounded. */
export interface Sums {
  dates: { date: string; week: string; revenue: number }[];
  locations: ({ locationId: string; clientId: string } & Figures<
    'revenue' | 'netKg' | 'hours' | 'cost' | 'idleCost'
  >)[];
  products: ({ speciesId: string; sizeId: string; yieldPct: number | null } & Figures<
    'revenue' | 'netKg' | 'cost' | 'noRateBatches'
  >)[];
  members: ({ memberId: string } & Figures<'netKg' | 'hours'>)[];
  memberIdsWithoutCost: string[];
  flaggedEntries: number;
  hoursWithoutProduction: Gap;
  kgWithoutHours: Gap;
}

export type Gap = Dashboard['gaps']['kgWithoutHours'];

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

/** For each id, the sum of its parts, and what those get at each location-day's amount per unit. */
function sharedOut(ids: Sql, parts: Sql, perUnit: Sql): Sql {
  return sql`
    select id, sum(part) as own, coalesce(sum(part * per_unit), 0) as share
    from (select unnest(${ids}) as id, unnest(${parts}) as part, ${perUnit} as per_unit from days) parts group by id`;
}

/** How much there is of one thing on the location-days that lack the other, and the latest of those days. */
function gap(amount: Sql, lacking: Sql): Sql {
  return sql`(
    select json_build_object('amount', sum(${amount}) over (), 'date', date, 'locationId', location_id)
    from days where ${amount} > 0 and ${lacking} is null order by date desc, location_id limit 1
  )`;
}

/**
 * Sums each location-day, and shares its cost out over its batches and its kilograms over its hours.
 * Revenue is summed exactly; shares, which are fractions, as doubles. The joins are full ones because
 * PostgreSQL never runs those as nested loops, however stale its statistics are.
 */
export function readSums(
  { db, caller, now }: Reading,
  query: DashboardQuery,
  standardCost: number | null,
): Promise<Sums> {
  const scope = allOf(sql`company_id = ${caller.companyId}`, atOwnLocations(caller), workFilter(query));
  const dates = sql`
    select date, to_char(date, 'IYYY-"W"IW') as week, sum(revenue) as revenue
    from days where kg > 0 group by date order by date`;
  const locations = sql`
    select location_id as "locationId", (select client_id from locations where id = location_id) as "clientId",
           coalesce(sum(revenue), 0) as revenue, coalesce(sum(kg), 0) as "netKg",
           coalesce(sum(hours), 0) as hours, coalesce(sum(cost), 0) as cost,
           coalesce(sum(cost) filter (where kg is null), 0) as "idleCost"
    from days group by location_id`;
  const products = sql`
    select *, (select species_id from sizes where id = "sizeId") as "speciesId" from (
      select size_id as "sizeId", sum(revenue) as revenue, sum(net_kg) as "netKg",
             100 * sum(net_kg) filter (where gross_kg is not null) / sum(gross_kg) as "yieldPct",
             count(*) filter (where rate_applied = 0) as "noRateBatches"
      from batches where ${scope} group by 1
    ) totals full join (
      select id as "sizeId", share as cost from (${sharedOut(sql`size_ids`, sql`kg_parts`, sql`cost / kg`)}) shared
    ) costs using ("sizeId")`;
  const members = sql`
    select id as "memberId", own as hours, share as "netKg"
    from (${sharedOut(sql`member_ids`, sql`hour_parts`, sql`kg / hours`)}) shared`;
  return db.one(sql`
    with days as (
      select * from (
        select date, location_id, sum(net_kg)::float8 as kg, sum(revenue) as revenue,
               array_agg(size_id) as size_ids, array_agg(net_kg::float8) as kg_parts
        from batches where ${scope} group by 1, 2
      ) production full join (
        select date, location_id, nullif(sum(hours), 0) as hours, sum(hours * hourly_cost) as cost,
               array_agg(member_id) as member_ids, array_agg(hours) as hour_parts,
               array_agg(member_id) filter (where hourly_cost = 0 and hours > 0) as costless_ids,
               count(*) filter (where flagged) as flagged
        from (${costedEntries(scope, now, standardCost)}) entry group by 1, 2
      ) labour using (date, location_id)
    )
    select ${jsonRows(dates)} as dates, ${jsonRows(locations)} as locations,
           ${jsonRows(products)} as products, ${jsonRows(members)} as members,
           array(select distinct unnest(costless_ids) from days) as "memberIdsWithoutCost",
           (select coalesce(sum(flagged), 0) from days) as "flaggedEntries",
           ${gap(sql`hours`, sql`kg`)} as "hoursWithoutProduction", ${gap(sql`kg`, sql`hours`)} as "kgWithoutHours"`);
}
