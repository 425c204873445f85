import { companyInput, dateIn, yearOf, type CompanyDetails, type CompanyInput } from '@graat/domain';
import { without } from 'es-toolkit';
import sql from 'sql-template-tag';
import { assigned, inserted, selected } from '../../platform/columns.ts';
import type { Caller } from '../../platform/context.ts';
import type { Queries } from '../../platform/database.ts';

const COLUMNS = selected(['id', ...without(Object.keys(companyInput.shape), 'nextInvoiceNo')]);
export const FIRST_REV = 1;

export function yearIn(now: number, timeZone: string): number {
  return yearOf(dateIn(now, timeZone));
}

export function readCompany({
  db,
  caller,
  now,
}: {
  db: Queries;
  caller: Pick<Caller, 'companyId' | 'timeZone'>;
  now: number;
}): Promise<CompanyDetails> {
  const year = yearIn(now, caller.timeZone);
  return db.one(sql`
    select ${COLUMNS}, accounting_email is not null as "accountingLinked",
           coalesce(
             (select max(sequence) + 1 from invoices where company_id = companies.id and year = ${year}),
             case when first_invoice_year = ${year} then first_invoice_no end,
             1
           ) as "nextInvoiceNo"
    from companies where id = ${caller.companyId}`);
}

export async function hasInvoiceIn(db: Queries, companyId: string, year: number): Promise<boolean> {
  return !!(await db.first(
    sql`select from invoices where company_id = ${companyId} and year = ${year} limit 1`,
  ));
}

function columnValues({ nextInvoiceNo, ...details }: CompanyInput, now: number): object {
  return nextInvoiceNo === null
    ? details
    : { ...details, firstInvoiceNo: nextInvoiceNo, firstInvoiceYear: yearIn(now, details.timeZone) };
}

/** Makes a company with an account as its owner, and gives its id. */
export async function insertCompany(
  db: Queries,
  input: CompanyInput,
  accountId: string,
  now: number,
): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    with company as (insert into companies ${inserted(columnValues(input, now))} returning id),
    revision as (insert into revisions select id, ${FIRST_REV} from company),
    founder as (
      insert into members (id, company_id, rev, account_id, name, email, role)
      select gen_random_uuid(), company.id, ${FIRST_REV}, a.id, a.name, a.email, 'owner'
      from company, accounts a where a.id = ${accountId}
      returning id
    ),
    cost as (insert into hourly_costs select id, '-infinity', 'infinity', 0 from founder)
    select id from company`);
  return id;
}

export async function updateCompany(
  db: Queries,
  id: string,
  input: CompanyInput,
  now: number,
): Promise<void> {
  await db.all(sql`update companies set ${assigned(columnValues(input, now))} where id = ${id}`);
}

/** Deletes a company that has one member and no record, and says whether it did. */
export async function deleteUnusedCompany(db: Queries, id: string): Promise<boolean> {
  const deleted = await db.first(sql`
    delete from companies
    where id = ${id}
      and (select count(*) from members where company_id = ${id}) = 1
      and not exists (select from clients where company_id = ${id})
      and not exists (select from species where company_id = ${id})
      and not exists (select from clock_audit where company_id = ${id} and after is null)
    returning true`);
  return !!deleted;
}
