import { PRICE_OF_BATCH } from '@graat/backend/src/features/rates/queries.ts';
import { takeTurn } from '@graat/backend/src/features/records/writes.ts';
import type { Services } from '@graat/backend/src/platform/context.ts';
import { DEFAULT_TIME_ZONE, instantOf, type IsoDate } from '@graat/domain';
import sql from 'sql-template-tag';
import type { Plan } from './plans.ts';
import type { SampleSetup } from './setup.ts';

/**
 * Writes the shifts and batches of every weekday straight into the database. Today's shift began
 * about four hours ago, whatever the time, and the last location has not started yet.
 */
export async function addWork(
  { db, clock }: Services,
  companyId: string,
  plan: Plan,
  setup: SampleSetup,
  today: IsoDate,
): Promise<void> {
  const { locationIds, workerIds, sizeIds } = setup;
  const now = sql`${instantOf(clock())}::timestamptz`;
  const kgPerBatch = (40 * 8 * plan.workers) / plan.locations / plan.batches;
  await db.transaction(async (db) => {
    const rev = await takeTurn(db, companyId);
    const shifts = sql`
      select ${companyId}::uuid as company_id, ${rev}::bigint + day as rev, date, place, l.id as location_id, l.client_id,
             case when date < ${today} then (date + time '06:00') at time zone ${DEFAULT_TIME_ZONE}
                  else greatest(date::timestamp at time zone ${DEFAULT_TIME_ZONE}, date_trunc('hour', ${now}) - interval '4 hours')
             end as start
      from generate_series(0, ${plan.days}::int) day, lateral (select ${today}::date - ${plan.days}::int + day as date) dates,
           unnest(${locationIds}::uuid[]) with ordinality places (id, place) join locations l using (id)
      where case when date < ${today} then date_part('isodow', date) < 6 else place < ${plan.locations} end`;

    await db.all(sql`select setseed(0.42)`);
    await db.all(sql`
      insert into clock_entries (id, company_id, rev, member_id, location_id, date, start, "end", updated_at,
                                 auto_closed, end_corrected, synced_later)
      select md5(concat(member_id, date))::uuid, company_id, rev, member_id, location_id, date, start,
             case when date < ${today} then start + floor(30 + random() * 5) * interval '15 minutes' end, start,
             false, false, false
      from (${shifts}) shift
      join unnest(${workerIds}::uuid[]) with ordinality workers (member_id, n) on (n - 1) % ${plan.locations} + 1 = place
      order by date`);
    await db.all(sql`
      insert into batches (id, company_id, rev, date, location_id, client_id, species_id, size_id, created_by,
                           recorded_at, updated_at, net_kg, gross_kg, rate_applied, note)
      select md5(concat(location_id, date, n))::uuid, batch.company_id, batch.rev, date, location_id, client_id,
             species_id, size_id, (${workerIds}::uuid[])[place], at, at, net_kg, round(net_kg / yield),
             ${PRICE_OF_BATCH}, ''
      from (
        select shift.*, n, date_trunc('second', start + (n - random() / 2) * interval '7 hours' / ${plan.batches}) as at,
               (${sizeIds}::uuid[])[1 + floor(random() ^ 1.6 * ${sizeIds.length - 1})::int] as size_id,
               round((${kgPerBatch}::float8 * (1.2 + random() * 1.6))::numeric) / 2 as net_kg,
               case when random() < 0.6 then 0.39 + random() * 0.09 end as yield
        from (${shifts}) shift, generate_series(1, ${plan.batches}::int) n
      ) batch
      join sizes on sizes.id = size_id
      where at < ${now} order by at`);
    await db.all(sql`update revisions set rev = rev + ${plan.days} where company_id = ${companyId}`);
  });
  await db.all(sql`analyze`);
}
