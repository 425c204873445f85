import { dateIn, hourlyCostOn, may, type HourlyCost, type Instant, type Member } from '@graat/domain';
import sql from 'sql-template-tag';
import { selected } from '../../platform/columns.ts';
import type { Reading } from '../../platform/context.ts';
import { everyRow, type RecordView } from '../records/view.ts';

const FOR_LEADERS = selected(['id', 'name', 'role', 'active']);
const FOR_THEMSELVES = sql`${FOR_LEADERS}, company_id as "companyId", email`;
const FOR_OWNERS = sql`${FOR_THEMSELVES}, account_id as "authUserId", (
  select json_agg(json_build_object('from', nullif(valid_from, '-infinity'), 'cost', cost) order by valid_from)
  from hourly_costs where member_id = members.id
) as "hourlyCosts"`;

export const memberView: RecordView<Member> = {
  table: 'members',
  columns({ role }) {
    if (may(role, 'seeHourlyCosts')) return FOR_OWNERS;
    return may(role, 'leadCrew') ? FOR_LEADERS : FOR_THEMSELVES;
  },
  visible: ({ role, memberId }) => (may(role, 'leadCrew') ? everyRow() : sql`id = ${memberId}`),
  finish: (member, { now, caller }) =>
    member.hourlyCosts
      ? { ...member, hourlyCost: hourlyCostOn(member.hourlyCosts, dateIn(now, caller.timeZone)) }
      : member,
};

/** A member as they see themselves. */
export const selfView: RecordView<Member> = {
  ...memberView,
  columns: ({ role }) => (may(role, 'seeHourlyCosts') ? FOR_OWNERS : FOR_THEMSELVES),
};

export async function countMembers({ db, caller }: Reading, ids: readonly string[]): Promise<number> {
  return (
    await db.all(sql`select from members where company_id = ${caller.companyId} and id = any(${ids}::uuid[])`)
  ).length;
}

/** When a member was deactivated; nothing for an id that is not of the caller's company. */
export function findEmployment(
  { db, caller }: Reading,
  id: string,
): Promise<{ leftAt: Instant | null } | undefined> {
  return db.first(
    sql`select deactivated_at as "leftAt" from members where id = ${id} and company_id = ${caller.companyId}`,
    'prepared',
  );
}

export async function hasOwnerWithLogin({ db, caller }: Reading): Promise<boolean> {
  const owner = await db.first(sql`
    select from members where company_id = ${caller.companyId} and role = 'owner' and active and account_id is not null`);
  return !!owner;
}

export async function storeHourlyCosts(
  { db }: Reading,
  memberId: string,
  costs: readonly HourlyCost[],
): Promise<void> {
  await db.all(sql`delete from hourly_costs where member_id = ${memberId}`);
  await db.all(sql`
    insert into hourly_costs
    select ${memberId}, coalesce("from", '-infinity'), lead("from", 1, 'infinity') over (order by "from" nulls first), cost
    from json_to_recordset(${JSON.stringify(costs)}) as given ("from" date, cost numeric)`);
}
