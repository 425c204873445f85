import { Refusal, may, type Company, type CompanyDetails, type CompanyInput } from '@graat/domain';
import { pick } from 'es-toolkit';
import type { AccountVisit, MemberVisit, Reading } from '../../platform/context.ts';
import { refreshViewpoints } from '../records/viewpoints.ts';
import { write } from '../records/writes.ts';
import { FIRST_REV, hasInvoiceIn, insertCompany, readCompany, updateCompany, yearIn } from './queries.ts';

export function createCompany(
  { db, account, now }: AccountVisit,
  input: CompanyInput,
): Promise<CompanyDetails> {
  return db.transaction(async (db) => {
    const companyId = await insertCompany(db, input, account.id, now);
    await refreshViewpoints(db, companyId, FIRST_REV);
    return readCompany({ db, now, caller: { companyId, timeZone: input.timeZone } });
  });
}

export function saveCompany(visit: MemberVisit, input: CompanyInput): Promise<CompanyDetails> {
  return write(visit, async (writing) => {
    const { db, caller, now } = writing;
    const renumbers =
      input.nextInvoiceNo !== null && input.nextInvoiceNo !== (await readCompany(writing)).nextInvoiceNo;
    if (renumbers && (await hasInvoiceIn(db, caller.companyId, yearIn(now, caller.timeZone)))) {
      throw new Refusal('numbering_started', { field: 'nextInvoiceNo' });
    }
    await updateCompany(db, caller.companyId, input, now);
    return readCompany(writing);
  });
}

/** The company, without what the caller's role may not see. */
export async function viewCompany(reading: Reading): Promise<Company> {
  const company = await readCompany(reading);
  return may(reading.caller.role, 'manageSetup') ? company : pick(company, ['id', 'name', 'timeZone']);
}
