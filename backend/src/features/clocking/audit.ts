import {
  AUDIT_REASONS,
  Refusal,
  instantOf,
  type AuditLine,
  type Shift,
  type ShiftChange,
} from '@graat/domain';
import { pick } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { allOf, inserted, selected } from '../../platform/columns.ts';
import type { MemberVisit, Reading } from '../../platform/context.ts';
import { workFilter, type WorkFilter } from '../records/view.ts';
import { findStored } from '../records/writes.ts';
import { entryView } from './queries.ts';

const timesOf = (shift: Shift): AuditLine['after'] => pick(shift, ['locationId', 'date', 'start', 'end']);

export async function addAuditLine(
  { db, caller, now }: Reading,
  { shift, before, removed, audit }: ShiftChange,
): Promise<void> {
  if (!audit) return;
  const line = {
    ...pick(shift, ['memberId', 'locationId', 'date']),
    companyId: caller.companyId,
    entryId: shift.id,
    editedBy: audit.by,
    editedAt: instantOf(now),
    cause: audit.cause,
    reason: audit.reason ?? null,
    before: before && timesOf(before),
    after: removed ? null : timesOf(shift),
  };
  await db.all(sql`insert into clock_audit ${inserted(line)}`, 'prepared');
}

async function readLines({ db, caller, language }: MemberVisit, which: Sql): Promise<{ items: AuditLine[] }> {
  const rows = await db.all<Omit<AuditLine, 'reason'> & { reason: string | null }>(sql`
    select ${selected(['entryId', 'memberId', 'editedBy', 'editedAt', 'cause', 'reason', 'before', 'after'])},
           (select name from members where id = edited_by) as "editedByName"
    from clock_audit where company_id = ${caller.companyId} and ${which} order by position`);
  return { items: rows.map((row) => ({ ...row, reason: row.reason ?? AUDIT_REASONS[row.cause][language] })) };
}

export async function readAudit(visit: MemberVisit, entryId: string): Promise<{ items: AuditLine[] }> {
  if (!(await findStored(visit, entryView, entryId))) throw new Refusal('not_found');
  return readLines(visit, sql`entry_id = ${entryId}`);
}

export function readRemovals(visit: MemberVisit, filter: WorkFilter): Promise<{ items: AuditLine[] }> {
  return readLines(visit, allOf(sql`after is null`, workFilter(filter), entryView.visible(visit.caller)));
}
