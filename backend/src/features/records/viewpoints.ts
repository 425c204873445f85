import sql from 'sql-template-tag';
import { selected } from '../../platform/columns.ts';
import type { Reading, Viewpoint } from '../../platform/context.ts';
import type { Queries } from '../../platform/database.ts';

/** Notes a new viewpoint for each member whose role, locations or clients are no longer what they were. */
export async function refreshViewpoints(db: Queries, companyId: string, rev: number): Promise<void> {
  await db.all(sql`
    insert into viewpoints
    select m.id, ${rev}, m.role, led.location_ids, led.client_ids
    from members m
    cross join lateral (
      select coalesce(array_agg(l.id order by l.id), '{}') as location_ids,
             coalesce(array_agg(distinct l.client_id order by l.client_id), '{}') as client_ids
      from locations l
      where m.role = 'leader' and l.company_id = m.company_id and m.id = any(l.leader_ids)
    ) led
    left join lateral (select * from viewpoints where member_id = m.id order by rev desc limit 1) was on true
    where m.company_id = ${companyId}
      and (m.role, led.location_ids, led.client_ids) is distinct from (was.role, was.location_ids, was.client_ids)`);
}

/** Every viewpoint that the caller has had since a rev, today's included. */
export function viewpointsSince({ db, caller }: Reading, rev: number): Promise<Viewpoint[]> {
  return db.all(sql`
    select ${selected(['memberId', 'role', 'locationIds', 'clientIds'])}
    from viewpoints where member_id = ${caller.memberId} and rev >= ${rev}`);
}
